import { renameArticle } from "@/domain/articles/renameArticle";
import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import { SyncError } from "@/models/syncStore";
import { getArticle } from "@/storage/articles";
import { getSettings } from "@/storage/settings";
import { isOnServer, TEXT } from "@test/sync/engineFixtures";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startDevicePair, startSyncDevice, syncDevices } from "@test/sync/startSyncDevice";

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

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
