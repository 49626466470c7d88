import { searchArticles } from "@/domain/search/searchArticles";
import { mergeVersions } from "@/domain/sync/mergeVersions";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import { SyncError } from "@/models/syncStore";
import { getArticle } from "@/storage/articles";
import { selectRecords } from "@/storage/records";
import { createThreadVersion } from "@test/sync/createThreadVersion";
import { TEXT } from "@test/sync/engineFixtures";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startDevicePair, startSyncDevice, syncDevices } from "@test/sync/startSyncDevice";

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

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
