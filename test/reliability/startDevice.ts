import { initializeApp } from "@/initializeApp";
import { createFakeSyncStore, type FakeCloud } from "@dev/fakeSyncStore";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { readLibraryState } from "@test/reliability/readLibraryState";
import { observeStatements } from "@test/support/observeStatements";
import { TIDES_TEXT } from "@test/support/pipelineFixtures";

export const GERMAN_PDF_URL = "https://example.com/tides.pdf";

/** Everything that outlives the app's process. */
export type StoredData = { databaseBytes?: Buffer; bytesByUri: Map<string, Uint8Array>; cloud: FakeCloud };

export type Device = Awaited<ReturnType<typeof startDevice>>;

/** Launches the app on a copy of `storedData`, and waits until it is idle. Requires Jest's fake timers. */
export async function startDevice(storedData: StoredData) {
    const connection = openNodeConnection(storedData.databaseBytes);
    const listener = { onStatement(_sql: string): void {} };
    const services = createTestServices({
        openSqliteDriver: async () =>
            observeStatements(createNodeSqliteDriver(connection), (sql) => listener.onStatement(sql)),
        systemAI: createFakeSystemAI({
            conceptTitles: ["Moon", "Harbor"],
            tagNames: ["Sea"],
            tasks: { recognizeText: async () => TIDES_TEXT },
        }),
        syncStore: createFakeSyncStore({ cloud: copyCloud(storedData.cloud), pageSize: 4 }),
        fetch: createFakeFetch({ [GERMAN_PDF_URL]: { body: "%PDF-1.7" } }),
        pdfReader: { readPageTexts: async () => ["Der Mond ist nah. Das Meer steigt. Die Flut kommt."] },
    });
    storedData.bytesByUri.forEach((bytes, uri) => services.files.bytesByUri.set(uri, bytes));
    const runtime = await initializeApp(services);
    await runtime.worker.waitUntilIdle();

    function copyFilesAndCloud(): StoredData {
        return { bytesByUri: new Map(services.files.bytesByUri), cloud: copyCloud(services.syncStore.cloud) };
    }

    /** Lets all background work finish, stops the app, and returns what it has stored. */
    async function finishRun() {
        await jest.advanceTimersByTimeAsync(20_000);
        // A failed sync is tried again when the user returns to the app.
        if (runtime.syncEngine.status.getValue().state === "delayed") {
            returnToForeground(services);
            await jest.advanceTimersByTimeAsync(20_000);
        }
        listener.onStatement = () => {};
        const state = {
            ...(await readLibraryState(runtime)),
            cloudRecordCount: services.syncStore.cloud.recordsByName.size,
        };
        await runtime.stopApp();
        const databaseBytes = connection.serialize();
        connection.close();
        return { state, storedData: { ...copyFilesAndCloud(), databaseBytes } };
    }

    return { ...runtime, services, connection, listener, copyFilesAndCloud, finishRun };
}

function copyCloud(cloud: FakeCloud): FakeCloud {
    return { ...cloud, recordsByName: new Map(cloud.recordsByName) };
}
