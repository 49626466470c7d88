import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import { createFakeCloud, createFakeSyncStore } from "@dev/fakeSyncStore";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { startTestWorker } from "@test/startTestWorker";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

export type SyncDevice = Awaited<ReturnType<typeof startSyncDevice>>;

const stopFunctions: (() => Promise<void>)[] = [];

// Every reading of the clock is later than the previous one on any device, so the order of a test's steps decides.
let currentTime = Date.UTC(2027, 0, 1);

afterEach(() => Promise.all(stopFunctions.splice(0).map((stopEngine) => stopEngine())));

/** Starts a worker and a sync engine. The fake AI finds the concepts "Tide" and "Moon", and the tag "Ocean". */
export async function startSyncDevice({ cloud = createFakeCloud(), clockSkewMs = 0, syncEnabled = true } = {}) {
    const syncStore = createFakeSyncStore({ cloud });
    const services = createTestServices({
        syncStore,
        systemAI: createFakeSystemAI({ conceptTitles: ["Tide", "Moon"], tagNames: ["Ocean"] }),
        getCurrentTime: () => (currentTime += 10) + clockSkewMs,
    });
    const { database, worker, availabilityMonitor } = await startTestWorker(services);
    if (syncEnabled) {
        await setSyncEnabled(database, true);
    }
    const syncEngine = await startSyncEngine({ services, database });
    stopFunctions.push(syncEngine.stopEngine);
    await syncEngine.syncNow();

    function saveArticle(text: string): Promise<string> {
        return saveProcessedArticle({ database, worker }, text);
    }

    return { services, syncStore, database, worker, availabilityMonitor, syncEngine, saveArticle };
}

/** Starts two devices of one reader. */
export async function startDevicePair({ secondClockSkewMs = 0 } = {}): Promise<[SyncDevice, SyncDevice]> {
    const cloud = createFakeCloud();
    return [await startSyncDevice({ cloud }), await startSyncDevice({ cloud, clockSkewMs: secondClockSkewMs })];
}

/** Processes and syncs the devices in turn, until the server's records no longer change. */
export async function syncDevices(...devices: [SyncDevice, ...SyncDevice[]]): Promise<void> {
    const { cloud } = devices[0].syncStore;
    let previousSequence: number;
    do {
        previousSequence = cloud.lastSequence;
        for (const { worker, syncEngine } of devices) {
            await syncEngine.syncNow();
            await worker.waitUntilIdle();
            await syncEngine.syncNow();
        }
    } while (cloud.lastSequence !== previousSequence);
}
