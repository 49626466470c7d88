import { renameArticle } from "@/domain/articles/renameArticle";
import { searchArticles } from "@/domain/search/searchArticles";
import { mergeVersions } from "@/domain/sync/mergeVersions";
import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import { SyncError } from "@/models/syncStore";
import { getArticle } from "@/storage/articles";
import { selectRecords } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { returnToForeground } from "@test/createTestServices";
import { createThreadVersion } from "@test/sync/createThreadVersion";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startDevicePair, startSyncDevice, syncDevices, type SyncDevice } from "@test/sync/startSyncDevice";

const TEXT = "The Moon causes the tide. Most coasts see two a day. Spring ones are the highest.";

function isOnServer({ syncStore }: SyncDevice, articleId: string): boolean {
    return syncStore.cloud.recordsByName.has(`article_${articleId}`);
}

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

    test("pushes a local change within 3 seconds, and then holds no timer", async () => {
        const device = await startSyncDevice();

        const articleId = await device.saveArticle(TEXT);
        await jest.advanceTimersByTimeAsync(3000);

        expect(isOnServer(device, articleId)).toBe(true);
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

    test("starts without waiting for a slow server, and pushes the changes of the previous launch", async () => {
        const device = await startSyncDevice();
        await device.syncEngine.stopEngine();
        const articleId = await device.saveArticle(TEXT);
        device.syncStore.conditions.latencyMs = 10_000;

        const syncEngine = await startSyncEngine(device);
        expect(syncEngine.status.getValue()).toEqual({ state: "syncing" });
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

    test("waits as long as a busy server asks", async () => {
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

describe("failures", () => {
    test.each(["quotaExceeded", "permissionDenied", "zoneDeleted", "formatTooNew"] as const)(
        "turns sync off after %s and leaves the library unchanged",
        async (errorCode) => {
            const { database, syncStore, syncEngine, saveArticle } = await startSyncDevice();
            await saveArticle(TEXT);
            const snapshot = await readLibrarySnapshot(database);
            syncStore.conditions.errorCode = errorCode;

            await syncEngine.syncNow();

            expect(syncEngine.status.getValue()).toEqual({ state: "off", disabledReason: errorCode });
            expect(await getSettings(database)).toMatchObject({ syncEnabled: false });
            expect(await readLibrarySnapshot(database)).toEqual(snapshot);
        },
    );

    test("keeps the reason for a refusal after a restart", async () => {
        const device = await startSyncDevice();
        device.syncStore.conditions.errorCode = "quotaExceeded";
        await device.syncEngine.syncNow();
        await device.syncEngine.stopEngine();

        const syncEngine = await startSyncEngine(device);

        expect(syncEngine.status.getValue()).toEqual({ state: "off", disabledReason: "quotaExceeded" });
    });

    test("turns sync off and uploads nothing when another account signs in", async () => {
        const device = await startSyncDevice();
        const articleId = await device.saveArticle(TEXT);

        device.syncStore.setAccountId("account-2");
        await jest.runAllTimersAsync();

        expect(device.syncEngine.status.getValue()).toEqual({ state: "off", disabledReason: "accountChanged" });
        expect(isOnServer(device, articleId)).toBe(false);
    });

    test("resumes when the same account signs in again", async () => {
        const device = await startSyncDevice();
        device.syncStore.setAccountId(null);
        const articleId = await device.saveArticle(TEXT);
        await jest.runAllTimersAsync();
        expect(device.syncEngine.status.getValue()).toEqual({ state: "signedOut" });

        device.syncStore.setAccountId("account-1");
        await jest.runAllTimersAsync();

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("creates a missing zone and pushes everything", async () => {
        const device = await startSyncDevice();
        const articleId = await device.saveArticle(TEXT);
        await device.syncEngine.syncNow();
        device.syncStore.cloud.zoneState = "missing";
        device.syncStore.cloud.recordsByName.clear();

        await device.syncEngine.syncNow();

        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("uploads to a zone that the user deleted only after sync is turned on again", async () => {
        const device = await startSyncDevice();
        const articleId = await device.saveArticle(TEXT);
        await device.syncEngine.syncNow();
        device.syncStore.cloud.zoneState = "deletedByUser";
        device.syncStore.cloud.recordsByName.clear();

        await device.syncEngine.syncNow();
        expect(isOnServer(device, articleId)).toBe(false);
        await setSyncEnabled(device.database, true);
        await device.syncEngine.syncNow();
        expect(isOnServer(device, articleId)).toBe(true);
    });

    test("pulls everything and uploads nothing after its token has expired", async () => {
        const { syncStore, syncEngine, saveArticle } = await startSyncDevice();
        await saveArticle(TEXT);
        await syncEngine.syncNow();
        const pushRecords = jest.spyOn(syncStore, "pushRecords");
        const pullRecords = jest
            .spyOn(syncStore, "pullRecords")
            .mockRejectedValueOnce(new SyncError("tokenExpired", ""));

        await syncEngine.syncNow();

        expect(pullRecords).toHaveBeenLastCalledWith(null);
        expect(pushRecords).not.toHaveBeenCalled();
    });

    test("pushes a change that was made while the previous version was in flight", async () => {
        const [phone, tablet] = await startDevicePair();
        const articleId = await phone.saveArticle(TEXT);
        const { pushRecords } = phone.syncStore;
        jest.spyOn(phone.syncStore, "pushRecords").mockImplementationOnce(async (versions) => {
            await renameArticle(phone.database, articleId, "Renamed in flight");
            await pushRecords(versions);
        });

        await syncDevices(phone, tablet);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ title: "Renamed in flight" });
    });
});

describe("pulling", () => {
    test("resumes a pull that was interrupted halfway, and loses nothing", async () => {
        const [phone, tablet] = await startDevicePair();
        await phone.saveArticle(TEXT);
        await phone.syncEngine.syncNow();
        tablet.syncStore.conditions.pageSize = 4;
        const pullPage = tablet.syncStore.pullRecords;
        const pullRecords = jest
            .spyOn(tablet.syncStore, "pullRecords")
            .mockImplementationOnce(pullPage)
            .mockRejectedValueOnce(new SyncError("offline", "Simulated interruption"));
        await tablet.syncEngine.syncNow();
        pullRecords.mockClear();

        await tablet.syncEngine.syncNow();

        expect(pullRecords).toHaveBeenNthCalledWith(1, "4");
        expect(await readLibrarySnapshot(tablet.database)).toEqual(await readLibrarySnapshot(phone.database));
    });

    test("accepts records that arrive before their parents", async () => {
        const [phone, tablet] = await startDevicePair();
        await phone.saveArticle(TEXT);
        await phone.syncEngine.syncNow();
        const { records, token } = await phone.syncStore.pullRecords(null);

        for (const record of records.reverse()) {
            jest.spyOn(tablet.syncStore, "pullRecords").mockResolvedValueOnce({
                records: [record],
                token,
                hasMore: false,
            });
            await tablet.syncEngine.syncNow();
        }

        expect(await readLibrarySnapshot(tablet.database)).toEqual(await readLibrarySnapshot(phone.database));
    });

    test.each([
        ["null", null],
        ["an unknown type", { ...createThreadVersion(), type: "settings" }],
        ["a field of the wrong type", createThreadVersion({ title: 5 as never })],
        ["a negative timestamp", createThreadVersion({ updatedAt: -1 })],
    ])("skips a record with %s and merges the rest of its page", async (_description, invalidRecord) => {
        jest.spyOn(console, "warn").mockImplementation(() => {});
        const { database, syncStore, syncEngine } = await startSyncDevice();
        const records = [invalidRecord, createThreadVersion({ id: "valid" })];
        jest.spyOn(syncStore, "pullRecords").mockResolvedValueOnce({ records, token: "0", hasMore: false });

        await syncEngine.syncNow();

        expect(await selectRecords(database, "chatThread", "")).toMatchObject([{ id: "valid" }]);
    });

    test("indexes a pulled article for search", async () => {
        const [phone, tablet] = await startDevicePair();
        const articleId = await phone.saveArticle(TEXT);

        await syncDevices(phone, tablet);

        expect(await searchArticles(tablet.database, { query: "coasts", tagId: null, limit: 5 })).toEqual([articleId]);
    });

    test("indexes at launch what was merged before a termination, also while sync is off", async () => {
        const phone = await startSyncDevice();
        const record = await getArticle(phone.database, await phone.saveArticle(TEXT));
        const { database, services } = await startSyncDevice({ syncEnabled: false });
        await database.runTransaction((transaction) =>
            mergeVersions(transaction, [{ type: "article", deleted: false, record }], "backup"),
        );

        await startSyncEngine({ services, database });
        await jest.runAllTimersAsync();

        expect(await searchArticles(database, { query: "coasts", tagId: null, limit: 5 })).toEqual([record.id]);
    });
});
