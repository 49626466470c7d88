import { clear, createStore } from "idb-keyval";

import { createObservableValue } from "@/utils/async/createObservableValue";
import { applyUrlOptions } from "@dev/browser/applyUrlOptions";
import { createBrowserFileStore } from "@dev/browser/createBrowserFileStore";
import { fetchThroughRelay } from "@dev/browser/fetchThroughRelay";
import { loadBrowserFonts } from "@dev/browser/loadBrowserFonts";
import { openWasmSqliteDriver } from "@dev/browser/openWasmSqliteDriver";
import { readPdfPageTexts } from "@dev/browser/readPdfPageTexts";
import { suppressClickAfterDrag } from "@dev/browser/suppressClickAfterDrag";
import { createExtractiveSystemAI } from "@dev/extractiveSystemAI";
import type { DevHost } from "@dev/session/devHost";
import { createMemoryShareInbox } from "@dev/standIns/createMemoryShareInbox";

const OPTIONS_KEY = "tidefolio.devOptions";

/** Creates the host of the browser preview, in which every service is a stand-in. */
export async function createBrowserHost(): Promise<DevHost> {
    const saveOptions: DevHost["saveOptions"] = (options) => localStorage.setItem(OPTIONS_KEY, JSON.stringify(options));
    const { options, remainingUrl } = applyUrlOptions(
        location.href,
        JSON.parse(localStorage.getItem(OPTIONS_KEY) ?? "{}"),
    );
    saveOptions(options);
    history.replaceState(history.state, "", remainingUrl);
    suppressClickAfterDrag();

    const [sqlite] = await Promise.all([sqlite3InitModule(), loadBrowserFonts()]);
    const databaseStore = createStore("tidefolio-database", "snapshots");
    const fileStore = createStore("tidefolio-files", "files");

    return {
        initialOptions: options,
        saveOptions,
        services: {
            openSqliteDriver: () => openWasmSqliteDriver(sqlite, databaseStore),
            systemAI: createExtractiveSystemAI(),
            syncStore: null,
            fetch: fetchThroughRelay,
            files: createBrowserFileStore(fileStore),
            pdfReader: { readPageTexts: readPdfPageTexts },
            shareInbox: createMemoryShareInbox({ bytesByUri: new Map() }),
            isOnline: createObservableValue(true),
            isForeground: createObservableValue(true),
            requestBackgroundTime: (work) => work,
            getDeviceLanguageTag: () => navigator.language,
            createId: () => crypto.randomUUID(),
            getCurrentTime: () => Date.now(),
        },
        async eraseLibrary() {
            await Promise.all([clear(databaseStore), clear(fileStore)]);
        },
        restartApp: async () => location.assign("/"),
    };
}
