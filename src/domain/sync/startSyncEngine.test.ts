import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import { getArticle } from "@/storage/articles";
import { returnToForeground } from "@test/createTestServices";
import { isOnServer, TEXT } from "@test/sync/engineFixtures";
import { startDevicePair, startSyncDevice } from "@test/sync/startSyncDevice";

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

describe("scheduling", () => {
    test("is off by default, and then requests only the account status", async () => {
        const device = await startSyncDevice({ syncEnabled: false });

        await device.saveArticle(TEXT);
        returnToForeground(device.services);
        await jest.runAllTimersAsync();

        expect(device.syncEngine.status.getValue()).toEqual({ state: "off", disabledReason: null });
        expect(device.syncStore.requestNames).toEqual([]);
    });

    test("uploads the existing library when sync is turned on", async () => {
        const device = await startSyncDevice({ syncEnabled: false });
        const articleId = await device.saveArticle(TEXT);

        await setSyncEnabled(device.database, true);
        await jest.advanceTimersByTimeAsync(0);

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("pushes a local change within 3 seconds", async () => {
        const device = await startSyncDevice();

        const articleId = await device.saveArticle(TEXT);
        await jest.advanceTimersByTimeAsync(3000);

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("has no timer after a push", async () => {
        const device = await startSyncDevice();

        await device.saveArticle(TEXT);
        await jest.advanceTimersByTimeAsync(3000);

        expect(jest.getTimerCount()).toBe(0);
    });

    test("pushes an offline change when the connection returns", async () => {
        const device = await startSyncDevice();
        device.services.isOnline.setValue(false);
        const articleId = await device.saveArticle(TEXT);
        await jest.runAllTimersAsync();
        expect(isOnServer(device, articleId)).toBe(false);

        device.services.isOnline.setValue(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("starts without waiting for a slow server", async () => {
        const device = await startSyncDevice();
        await device.syncEngine.stopEngine();
        device.syncStore.conditions.latencyMs = 10_000;

        const syncEngine = await startSyncEngine(device);
        const initialStatus = syncEngine.status.getValue();
        await jest.runAllTimersAsync();

        expect(initialStatus).toEqual({ state: "syncing" });
    });

    test("pushes the changes of the previous launch to a slow server", async () => {
        const device = await startSyncDevice();
        await device.syncEngine.stopEngine();
        const articleId = await device.saveArticle(TEXT);
        device.syncStore.conditions.latencyMs = 10_000;

        await startSyncEngine(device);
        await jest.runAllTimersAsync();

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("pulls when the app returns to the foreground", async () => {
        const [phone, tablet] = await startDevicePair();
        const articleId = await phone.saveArticle(TEXT);
        await phone.syncEngine.syncNow();

        returnToForeground(tablet.services);
        await jest.advanceTimersByTimeAsync(0);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ status: "done" });
    });

    test("uploads nothing after sync is turned off during a slow request", async () => {
        const device = await startSyncDevice();
        const articleId = await device.saveArticle(TEXT);
        device.syncStore.conditions.latencyMs = 10_000;
        await jest.advanceTimersByTimeAsync(3000);

        await setSyncEnabled(device.database, false);
        await jest.runAllTimersAsync();

        expect(isOnServer(device, articleId)).toBe(false);
    });

    test("waits for the retry delay of a throttled request", async () => {
        const device = await startSyncDevice();
        const articleId = await device.saveArticle(TEXT);
        device.syncStore.conditions.errorCode = "throttled";
        await device.syncEngine.syncNow();
        device.syncStore.conditions.errorCode = null;

        await jest.advanceTimersByTimeAsync(29_999);
        expect(isOnServer(device, articleId)).toBe(false);
        await jest.advanceTimersByTimeAsync(1);
        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("times out a request that never returns", async () => {
        const { syncStore, syncEngine } = await startSyncDevice();
        jest.spyOn(syncStore, "pullRecords").mockReturnValueOnce(new Promise(() => {}));

        void syncEngine.syncNow();
        await jest.runAllTimersAsync();

        expect(syncEngine.status.getValue()).toEqual({ state: "waitingForConnection" });
    });
});
