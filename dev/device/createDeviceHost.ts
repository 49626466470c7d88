import { reloadAppAsync } from "expo";
import { deleteDatabaseAsync } from "expo-sqlite";
import { Storage } from "expo-sqlite/kv-store";

import { createDeviceServices } from "@/services/createDeviceServices";
import type { DevHost } from "@dev/session/devHost";
import { DEVICE_VALUE, mergeDevOptions, type DevOptions } from "@dev/session/devOptions";

const DATABASE_NAME = "tidefolio-dev.db";
const OPTIONS_KEY = "devOptions";

const DEFAULT_OPTIONS: DevOptions = {
    scenario: "sample",
    isScenarioLoaded: false,
    aiAvailability: DEVICE_VALUE,
    deviceLanguage: DEVICE_VALUE,
    modelState: "normal",
    databaseState: "normal",
    networkState: "online",
    syncState: DEVICE_VALUE,
};

/** Creates the host of a dev client: the real adapters, with a database and files apart from the release app's. */
export function createDeviceHost(): DevHost {
    const services = createDeviceServices({ databaseName: DATABASE_NAME, fileDirectoryName: "dev-attachments" });
    return {
        services,
        initialOptions: mergeDevOptions(DEFAULT_OPTIONS, JSON.parse(Storage.getItemSync(OPTIONS_KEY) ?? "{}")),
        saveOptions: (options) => Storage.setItemSync(OPTIONS_KEY, JSON.stringify(options)),
        async eraseLibrary() {
            // deleteDatabaseAsync rejects when the file does not exist, and opening the database creates it.
            const driver = await services.openSqliteDriver();
            await driver.closeConnection();
            await deleteDatabaseAsync(DATABASE_NAME);
            for (const fileRef of await services.files.listFileRefs()) {
                await services.files.deleteFile(fileRef);
            }
        },
        restartApp: () => reloadAppAsync(),
    };
}
