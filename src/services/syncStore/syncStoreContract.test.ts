import type { DeletedVersion } from "@/models/recordVersion";
import type { SyncStore } from "@/models/syncStore";
import { createCloudSyncStore } from "@/services/syncStore/createCloudSyncStore";
import { createFakeSyncStore } from "@dev/fakeSyncStore";
import { createCloudError, createFakeCloudSyncModule } from "@test/sync/createFakeCloudSyncModule";
import { createThreadVersion } from "@test/sync/createThreadVersion";

type StoreFixture = {
    store: SyncStore;
    setAccountId(accountId: string | null): void;
    failRequests(code: "offline" | "quotaExceeded"): void;
};

const TOMBSTONE: DeletedVersion = {
    type: "chatThread",
    deleted: true,
    record: { id: "thread", updatedAt: 20, userUpdatedAt: 20, mergedInto: null },
};

function createFakeFixture(): StoreFixture {
    const store = createFakeSyncStore();
    return { store, setAccountId: store.setAccountId, failRequests: (code) => (store.conditions.errorCode = code) };
}

function createAdapterFixture(): StoreFixture {
    const { nativeModule, server, setAccountId } = createFakeCloudSyncModule();
    return {
        store: createCloudSyncStore(nativeModule),
        setAccountId,
        failRequests: (code) => (server.error = createCloudError(code === "offline" ? "networkUnavailable" : code)),
    };
}

describe.each([
    ["the fake", createFakeFixture],
    ["the CloudKit adapter", createAdapterFixture],
])("SyncStore contract of %s", (_name, createFixture) => {
    async function createStoreWithZone(): Promise<SyncStore> {
        const { store } = createFixture();
        await store.createZone();
        return store;
    }

    test.each([
        ["account-1", true],
        [null, false],
    ])("reports the account %s as signed in: %s", async (accountId, expected) => {
        const { store, setAccountId } = createFixture();

        setAccountId(accountId);

        expect(await store.isSignedIn()).toBe(expected);
    });

    test("reports a change of account", async () => {
        const { store, setAccountId } = createFixture();
        const listener = jest.fn();
        store.subscribeToAccountChanges(listener);

        setAccountId("account-2");

        expect(listener).toHaveBeenCalledTimes(1);
        expect(await store.getAccountId()).toBe("account-2");
    });

    test("rejects a request while signed out", async () => {
        const { store, setAccountId } = createFixture();

        setAccountId(null);

        await expect(store.pullRecords(null)).rejects.toMatchObject({ code: "signedOut" });
    });

    test.each(["offline", "quotaExceeded"] as const)("rejects a push with the code %s", async (code) => {
        const { store, failRequests } = createFixture();

        failRequests(code);

        await expect(store.pushRecords([createThreadVersion()])).rejects.toMatchObject({ code });
    });

    test("rejects a pull before the zone exists", async () => {
        await expect(createFixture().store.pullRecords(null)).rejects.toMatchObject({ code: "zoneNotFound" });
    });

    test("rejects a token that it did not issue", async () => {
        const store = await createStoreWithZone();

        await expect(store.pullRecords("unknown")).rejects.toMatchObject({ code: "tokenExpired" });
    });

    test("keeps its records when the zone is created again", async () => {
        const store = await createStoreWithZone();
        await store.pushRecords([createThreadVersion()]);

        await store.createZone();

        expect((await store.pullRecords(null)).records).toEqual([createThreadVersion()]);
    });

    test("returns only the changes after a token", async () => {
        const store = await createStoreWithZone();
        await store.pushRecords([createThreadVersion({ id: "first" })]);
        const { token } = await store.pullRecords(null);

        await store.pushRecords([createThreadVersion({ id: "second" })]);

        expect((await store.pullRecords(token)).records).toMatchObject([{ record: { id: "second" } }]);
    });

    test("reports no change when a version is pushed again", async () => {
        const store = await createStoreWithZone();
        await store.pushRecords([createThreadVersion()]);
        const { token } = await store.pullRecords(null);

        await store.pushRecords([createThreadVersion()]);

        expect((await store.pullRecords(token)).records).toEqual([]);
    });

    test.each([
        [99, 100],
        [100, 99],
    ])("keeps the latest updatedAt when %i is pushed before %i", async (firstUpdatedAt, secondUpdatedAt) => {
        const store = await createStoreWithZone();

        await store.pushRecords([createThreadVersion({ updatedAt: firstUpdatedAt })]);
        await store.pushRecords([createThreadVersion({ updatedAt: secondUpdatedAt })]);

        expect((await store.pullRecords(null)).records).toMatchObject([{ record: { updatedAt: 100 } }]);
    });

    test("breaks a tie independently of the order of the pushes", async () => {
        const [firstStore, secondStore] = [await createStoreWithZone(), await createStoreWithZone()];

        await firstStore.pushRecords([createThreadVersion({ title: "Tides" })]);
        await firstStore.pushRecords([createThreadVersion({ title: "Waves" })]);
        await secondStore.pushRecords([createThreadVersion({ title: "Waves" })]);
        await secondStore.pushRecords([createThreadVersion({ title: "Tides" })]);

        expect((await firstStore.pullRecords(null)).records).toEqual((await secondStore.pullRecords(null)).records);
    });

    test("delivers a deletion as a tombstone", async () => {
        const store = await createStoreWithZone();
        await store.pushRecords([createThreadVersion({ updatedAt: 10 })]);

        await store.deleteRecords([TOMBSTONE]);

        expect((await store.pullRecords(null)).records).toEqual([TOMBSTONE]);
    });

    test("ignores a deletion that is older than the record", async () => {
        const store = await createStoreWithZone();
        await store.pushRecords([createThreadVersion({ updatedAt: 30 })]);

        await store.deleteRecords([TOMBSTONE]);

        expect((await store.pullRecords(null)).records).toMatchObject([{ deleted: false }]);
    });

    test("delivers 450 records over several pages", async () => {
        const store = await createStoreWithZone();
        const versions = Array.from({ length: 450 }, (_, index) => createThreadVersion({ id: `thread-${index}` }));
        await store.pushRecords(versions);

        const pages = [await store.pullRecords(null)];
        while (pages.at(-1)!.hasMore) {
            pages.push(await store.pullRecords(pages.at(-1)!.token));
        }

        expect(pages.length).toBeGreaterThan(1);
        expect(pages.flatMap((page) => page.records)).toEqual(versions);
    });

    test("stores a record of 3 MB", async () => {
        const store = await createStoreWithZone();
        const version = createThreadVersion({ title: "潮".repeat(1_000_000) });

        await store.pushRecords([version]);

        expect((await store.pullRecords(null)).records).toEqual([version]);
    });
});
