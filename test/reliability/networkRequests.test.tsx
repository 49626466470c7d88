import { screen } from "@testing-library/react-native";

import type { AppRuntime } from "@/domain/appRuntime";
import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { restoreBackup } from "@/domain/backup/restoreBackup";
import { writeBackup } from "@/domain/backup/writeBackup";
import { importLinks } from "@/domain/linkImport/importLinks";
import { fetchWithoutCookies } from "@/services/network/fetchWithoutCookies";
import { createFakeSyncStore } from "@dev/fakeSyncStore";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { createImportedLinks } from "@test/reliability/createImportedLinks";
import { pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";
import { SHARED_PAGE_HTML } from "@test/support/sharedPage";

const PAGE_WITH_SUBRESOURCES = SHARED_PAGE_HTML.replace(
    "</h1>",
    `</h1><img src="https://example.org/pixel.png"><script src="https://example.org/tracker.js"></script>
    <iframe src="https://example.org/embed"></iframe><link rel="icon" href="https://example.org/icon.png">`,
);

const GET_WITHOUT_COOKIES = { method: "GET", credentials: "omit", headers: [], redirect: "follow" };

/** Replaces the native side of expo/fetch and the global network APIs. Returns the arguments of each request. */
function recordNetworkRequests(): unknown[][] {
    const requests: unknown[][] = [];
    const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
    NativeRequest.prototype.start = (...requestArguments: unknown[]) => requests.push(requestArguments);
    Object.assign(NativeResponse.prototype, {
        status: 200,
        _rawHeaders: [["set-cookie", "session=1"]],
        startStreaming: async () => new TextEncoder().encode(PAGE_WITH_SUBRESOURCES),
    });
    for (const name of ["fetch", "XMLHttpRequest", "WebSocket"]) {
        globalThis[name] = jest.fn((...requestArguments) => requests.push([name, ...requestArguments]));
    }
    return requests;
}

async function runLibraryOperations(runtime: AppRuntime): Promise<void> {
    const { database, services, worker, chatRunner } = runtime;
    const articleId = await saveProcessedArticle(runtime, "https://example.net/saved");
    await saveProcessedArticle(runtime, "The Moon is near. Compare https://example.org/a with https://example.org/b.");
    await importLinks({ database, links: createImportedLinks(1) });
    await addCorrection(database, articleId, "The Sun also pulls");
    await worker.waitUntilIdle();
    await chatRunner.askQuestion(null, "What does the Moon pull?");
    await chatRunner.waitUntilIdle();
    const { uri } = await writeBackup({ database, files: services.files });
    await deleteArticle(database, articleId);
    await restoreBackup({ database, files: services.files, uri });
    await worker.waitUntilIdle();
}

test("a full run requests only each saved URL, once and without cookies", async () => {
    const requests = recordNetworkRequests();
    const services = createTestServices({
        fetch: fetchWithoutCookies,
        syncStore: createFakeSyncStore(),
        systemAI: createFakeSystemAI({ conceptTitles: ["Moon"] }),
    });
    services.shareInbox.addEntry(
        "shared-page",
        { version: 1, createdAt: Date.now(), kind: "url", url: "https://example.com/shared", fileName: "page.html" },
        { "page.html": PAGE_WITH_SUBRESOURCES },
    );

    await runLibraryOperations(await startTestApp(services));
    await renderApp(services);
    await pressControl(/example\.net, .*Organized$/);
    await screen.findByText("Key points");

    expect(requests).toEqual([
        ["https://example.net/saved", GET_WITHOUT_COOKIES, null],
        ["https://example.com/imported/0", GET_WITHOUT_COOKIES, null],
    ]);
    expect(services.syncStore.requestNames).toEqual([]);
    // A native image view would load a remote source without any of the recorded APIs.
    expect(screen.root.findAll(({ props }) => /https?:/.test(props.source?.uri))).toHaveLength(0);
});
