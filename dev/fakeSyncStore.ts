import { getRecordName, getRevision, type RecordVersion } from "@/models/recordVersion";
import { SyncError, type PulledPage, type SyncErrorCode, type SyncStore } from "@/models/syncStore";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { waitForDelay } from "@/utils/async/waitForDelay";

type StoredRecord = { sequence: number; revision: string; payload: string };

/** The private database of one account. Stores that share it simulate the devices of one reader. */
export type FakeCloud = {
    zoneState: "missing" | "created" | "deletedByUser";
    /** In order of last change. */
    recordsByName: Map<string, StoredRecord>;
    lastSequence: number;
};

/** Assign to a property at any time to change the behavior of the following requests. */
type FakeSyncConditions = {
    latencyMs: number;
    pageSize: number;
    /** Every request fails with this code, such as "offline" or "quotaExceeded". */
    errorCode: SyncErrorCode | null;
};

export type FakeSyncStore = SyncStore & {
    cloud: FakeCloud;
    conditions: FakeSyncConditions;
    /** The name of each called method other than `isSignedIn`, in call order. */
    requestNames: (keyof SyncStore)[];
    /** Signs in to `accountId`, or signs out when it is null. */
    setAccountId(accountId: string | null): void;
};

type FakeSyncStoreOptions = Partial<FakeSyncConditions> & { cloud?: FakeCloud; accountId?: string | null };

const RETRY_AFTER_MS = 30_000;

/** Creates a private database without a zone. */
export function createFakeCloud(): FakeCloud {
    return { zoneState: "missing", recordsByName: new Map(), lastSequence: 0 };
}

/** Creates the `SyncStore` of one device over records in memory. */
export function createFakeSyncStore({
    cloud = createFakeCloud(),
    accountId: initialAccountId = "account-1",
    ...initialConditions
}: FakeSyncStoreOptions = {}): FakeSyncStore {
    const conditions: FakeSyncConditions = { latencyMs: 0, pageSize: 100, errorCode: null, ...initialConditions };
    const accountId = createObservableValue(initialAccountId);
    const requestNames: FakeSyncStore["requestNames"] = [];

    async function sendRequest<Result>(
        name: keyof SyncStore,
        handleRequest: (accountId: string) => Result,
    ): Promise<Result> {
        requestNames.push(name);
        if (conditions.latencyMs > 0) {
            await waitForDelay(conditions.latencyMs);
        }
        const currentAccountId = accountId.getValue();
        if (currentAccountId === null) {
            throw new SyncError("signedOut", `${name} was called without an account`);
        }
        if (conditions.errorCode) {
            throw new SyncError(conditions.errorCode, `Simulated failure of ${name}`, {
                details: conditions.errorCode === "throttled" ? { retryAfterMs: RETRY_AFTER_MS } : {},
            });
        }
        return handleRequest(currentAccountId);
    }

    return {
        cloud,
        conditions,
        requestNames,
        setAccountId: accountId.setValue,
        isSignedIn: async () => accountId.getValue() !== null,
        getAccountId: () => sendRequest("getAccountId", (currentAccountId) => currentAccountId),
        subscribeToAccountChanges: (listener) => accountId.subscribe(() => listener()),
        createZone: () =>
            sendRequest("createZone", () => {
                cloud.zoneState = "created";
            }),
        pushRecords: (versions) => sendRequest("pushRecords", () => saveNewerVersions(cloud, versions)),
        deleteRecords: (versions) => sendRequest("deleteRecords", () => saveNewerVersions(cloud, versions)),
        pullRecords: (sinceToken) => sendRequest("pullRecords", () => readPage(cloud, sinceToken, conditions.pageSize)),
    };
}

function saveNewerVersions(cloud: FakeCloud, versions: RecordVersion[]): void {
    assertZoneExists(cloud);
    for (const version of versions) {
        const recordName = getRecordName(version);
        const revision = getRevision(version);
        if (revision > (cloud.recordsByName.get(recordName)?.revision ?? "")) {
            cloud.lastSequence += 1;
            cloud.recordsByName.delete(recordName);
            cloud.recordsByName.set(recordName, {
                sequence: cloud.lastSequence,
                revision,
                payload: JSON.stringify(version),
            });
        }
    }
}

function readPage(cloud: FakeCloud, sinceToken: string | null, pageSize: number): PulledPage {
    assertZoneExists(cloud);
    const sinceSequence = Number(sinceToken);
    if (!Number.isInteger(sinceSequence) || sinceSequence > cloud.lastSequence) {
        throw new SyncError("tokenExpired", `sinceToken "${sinceToken}" was not issued by this database`);
    }
    const changedRecords = [...cloud.recordsByName.values()].filter((record) => record.sequence > sinceSequence);
    const pageRecords = changedRecords.slice(0, pageSize);
    return {
        records: pageRecords.map((record): unknown => JSON.parse(record.payload)),
        token: String(pageRecords.at(-1)?.sequence ?? sinceSequence),
        hasMore: changedRecords.length > pageSize,
    };
}

function assertZoneExists({ zoneState }: FakeCloud): void {
    if (zoneState !== "created") {
        throw new SyncError(zoneState === "missing" ? "zoneNotFound" : "zoneDeleted", `zoneState is "${zoneState}"`);
    }
}
