import { createCloudSyncStore } from "@/services/syncStore/createCloudSyncStore";
import { createCloudError, createFakeCloudSyncModule } from "@test/sync/createFakeCloudSyncModule";
import { createThreadVersion } from "@test/sync/createThreadVersion";

async function createAdapter() {
    const { nativeModule, server } = createFakeCloudSyncModule();
    const saveRecords = jest.fn(nativeModule.saveRecords);
    const store = createCloudSyncStore({ ...nativeModule, saveRecords });
    await store.createZone();
    const listBatchSizes = () => saveRecords.mock.calls.map(([records]) => records.length);
    return { store, nativeModule, server, saveRecords, listBatchSizes };
}

function createVersions(versionCount: number, title = "Tides") {
    return Array.from({ length: versionCount }, (_, index) => createThreadVersion({ id: `thread-${index}`, title }));
}

function createCloudRecord(payload: string) {
    return { recordName: "record", revision: "1", payload, isAsset: false, systemFields: null };
}

test.each([
    ["quotaExceeded", "quotaExceeded"],
    ["permissionFailure", "permissionDenied"],
    ["managedAccountRestricted", "permissionDenied"],
    ["notAuthenticated", "signedOut"],
    ["accountTemporarilyUnavailable", "signedOut"],
    ["requestRateLimited", "throttled"],
    ["zoneBusy", "throttled"],
    ["serviceUnavailable", "throttled"],
    ["networkUnavailable", "offline"],
    ["networkFailure", "offline"],
    ["serverResponseLost", "offline"],
    ["changeTokenExpired", "tokenExpired"],
    ["zoneNotFound", "zoneNotFound"],
    ["userDeletedZone", "zoneDeleted"],
    ["other", "unexpected"],
] as const)("maps the CloudKit error %s to %s", async (cloudCode, expectedCode) => {
    const { store, server } = await createAdapter();

    server.error = createCloudError(cloudCode);

    await expect(store.pullRecords(null)).rejects.toMatchObject({ code: expectedCode });
});

test("passes on the delay that CloudKit asks for", async () => {
    const { store, server } = await createAdapter();

    server.error = createCloudError("requestRateLimited", { retryAfterSeconds: 4 });

    await expect(store.pullRecords(null)).rejects.toMatchObject({ details: { retryAfterMs: 4000 } });
});

test("maps a partial failure by the errors of its items", async () => {
    const { store, saveRecords } = await createAdapter();
    const itemErrors = [createCloudError("serverRecordChanged"), createCloudError("quotaExceeded")];

    saveRecords.mockResolvedValue({ error: createCloudError("partialFailure", { itemErrors }) });

    await expect(store.pushRecords(createVersions(2))).rejects.toMatchObject({ code: "quotaExceeded" });
});

test("rejects a push when one record of a successful request fails", async () => {
    const { store, saveRecords } = await createAdapter();

    saveRecords.mockResolvedValue({ value: true, itemErrors: [createCloudError("networkFailure")] });

    await expect(store.pushRecords(createVersions(2))).rejects.toMatchObject({ code: "offline" });
});

test("saves at most 200 records in a request", async () => {
    const { store, listBatchSizes } = await createAdapter();

    await store.pushRecords(createVersions(450));

    expect(listBatchSizes()).toEqual([200, 200, 50]);
});

test("saves at most 1.5 MB in a request", async () => {
    const { store, listBatchSizes } = await createAdapter();

    await store.pushRecords(createVersions(3, "潮".repeat(200_000)));

    expect(listBatchSizes()).toEqual([2, 1]);
});

test.each([
    [699_000, false],
    [701_000, true],
])("stores %i bytes as an asset: %s", async (byteCount, isAsset) => {
    const { store, saveRecords } = await createAdapter();

    await store.pushRecords(createVersions(1, "a".repeat(byteCount)));

    expect(saveRecords.mock.lastCall?.[0][0]?.isAsset).toBe(isAsset);
});

test("halves a batch that exceeds a limit", async () => {
    const { store, saveRecords, listBatchSizes } = await createAdapter();
    saveRecords.mockResolvedValueOnce({ error: createCloudError("limitExceeded") });

    await store.pushRecords(createVersions(5));

    expect(listBatchSizes()).toEqual([5, 3, 2]);
});

test.each([
    { competingUpdatedAt: 15, expectedUpdatedAt: 20 },
    { competingUpdatedAt: 25, expectedUpdatedAt: 25 },
])(
    "compares again when another device saves updatedAt $competingUpdatedAt first",
    async ({ competingUpdatedAt, expectedUpdatedAt }) => {
        const { store, nativeModule, saveRecords } = await createAdapter();
        saveRecords.mockImplementationOnce(async (records) => {
            await createCloudSyncStore(nativeModule).pushRecords([
                createThreadVersion({ updatedAt: competingUpdatedAt }),
            ]);
            return nativeModule.saveRecords(records);
        });

        await store.pushRecords([createThreadVersion({ updatedAt: 20 })]);

        expect((await store.pullRecords(null)).records).toMatchObject([{ record: { updatedAt: expectedUpdatedAt } }]);
    },
);

test("backs off when a conflict persists", async () => {
    const { store, saveRecords } = await createAdapter();

    saveRecords.mockResolvedValue({ value: true, itemErrors: [createCloudError("serverRecordChanged")] });

    await expect(store.pushRecords(createVersions(1))).rejects.toMatchObject({ code: "throttled" });
});

test("returns null for a payload that is not JSON", async () => {
    const { store, nativeModule } = await createAdapter();

    await nativeModule.saveRecords([createCloudRecord("{")]);

    expect((await store.pullRecords(null)).records).toEqual([null]);
});

test("rejects a pull that holds a newer record format", async () => {
    const { store, nativeModule } = await createAdapter();

    await nativeModule.saveRecords([createCloudRecord('{"formatVersion":2}')]);

    await expect(store.pullRecords(null)).rejects.toMatchObject({ code: "formatTooNew" });
});
