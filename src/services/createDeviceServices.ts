import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { Services } from "@/models/services";
import { requestBackgroundTime } from "@/services/background/requestBackgroundTime";
import { observeForeground } from "@/services/device/observeForeground";
import { openSqliteDriver } from "@/services/device/openSqliteDriver";
import { createFileStore } from "@/services/files/createFileStore";
import { readPdfPageTexts } from "@/services/files/readPdfPageTexts";
import { fetchWithoutCookies } from "@/services/network/fetchWithoutCookies";
import { observeConnectivity } from "@/services/network/observeConnectivity";
import { createShareInbox } from "@/services/sharing/createShareInbox";
import { createCloudSyncStore } from "@/services/syncStore/createCloudSyncStore";
import { createSystemAI } from "@/services/systemAI/createSystemAI";
import { cloudSyncModule } from "@modules/cloud-sync";
import { systemAIModule } from "@modules/system-ai";

type StorageNames = {
    databaseName: string;
    /** Each database needs its own directory, because the app deletes the files that no article refers to. */
    fileDirectoryName: string;
};

/** Creates the real adapters of a phone. */
export function createDeviceServices({ databaseName, fileDirectoryName }: StorageNames): Services {
    const isForeground = observeForeground();
    return {
        openSqliteDriver: () => openSqliteDriver(databaseName),
        systemAI: createSystemAI({ nativeModule: systemAIModule, isForeground }),
        syncStore: cloudSyncModule && createCloudSyncStore(cloudSyncModule),
        fetch: fetchWithoutCookies,
        files: createFileStore(fileDirectoryName),
        pdfReader: { readPageTexts: readPdfPageTexts },
        shareInbox: createShareInbox(),
        isOnline: observeConnectivity(isForeground),
        isForeground,
        requestBackgroundTime,
        getDeviceLanguageTag: () => getLocales()[0].languageTag,
        createId: randomUUID,
        getCurrentTime: Date.now,
    };
}
