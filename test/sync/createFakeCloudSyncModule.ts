import { createObservableValue } from "@/utils/async/createObservableValue";
import { sumValues } from "@/utils/lists/sumValues";
import type {
    CloudError,
    CloudErrorCode,
    CloudRecord,
    CloudResult,
    CloudSyncModule,
} from "@modules/cloud-sync/cloudSyncModule.types";

type ServerRecord = CloudRecord & { changeTag: number };

// CloudKit's documented limits.
const REQUEST_RECORD_LIMIT = 400;
const REQUEST_BYTE_LIMIT = 2_000_000;
const RECORD_BYTE_LIMIT = 1_000_000;

export function createCloudError(code: CloudErrorCode, fields: Partial<CloudError> = {}): CloudError {
    return { code, message: `Simulated ${code}`, ...fields };
}

/** Creates a `CloudSyncModule` that, like CloudKit, compares change tags and never looks at a revision. */
export function createFakeCloudSyncModule() {
    const recordsByName = new Map<string, ServerRecord>();
    const accountId = createObservableValue<string | null>("account-1");
    const server = { hasZone: false, lastChangeTag: 0, error: null as CloudError | null };

    async function sendRequest<Value>(handleRequest: () => CloudResult<Value>): Promise<CloudResult<Value>> {
        const error = accountId.getValue() === null ? createCloudError("notAuthenticated") : server.error;
        return error ? { error } : handleRequest();
    }

    function sendZoneRequest<Value>(handleRequest: () => CloudResult<Value>): Promise<CloudResult<Value>> {
        return sendRequest(() => (server.hasZone ? handleRequest() : { error: createCloudError("zoneNotFound") }));
    }

    function saveRecord(record: CloudRecord): CloudError[] {
        if (record.systemFields !== (recordsByName.get(record.recordName)?.changeTag.toString() ?? null)) {
            return [createCloudError("serverRecordChanged")];
        }
        server.lastChangeTag += 1;
        recordsByName.delete(record.recordName);
        recordsByName.set(record.recordName, { ...record, changeTag: server.lastChangeTag });
        return [];
    }

    const nativeModule: CloudSyncModule = {
        getAccountStatus: async () => ({ value: accountId.getValue() ? "available" : "noAccount", itemErrors: [] }),
        getUserRecordName: () => sendRequest(() => ({ value: String(accountId.getValue()), itemErrors: [] })),
        addListener: (_eventName, listener) => ({ remove: accountId.subscribe(() => listener()) }),
        createZone: () =>
            sendRequest(() => {
                server.hasZone = true;
                return { value: true, itemErrors: [] };
            }),
        fetchHeaders: (recordNames) =>
            sendZoneRequest(() => ({
                value: recordNames
                    .flatMap((recordName) => recordsByName.get(recordName) ?? [])
                    .map(({ recordName, revision, changeTag }) => ({
                        recordName,
                        revision,
                        systemFields: String(changeTag),
                    })),
                itemErrors: recordNames
                    .filter((name) => !recordsByName.has(name))
                    .map(() => createCloudError("unknownItem")),
            })),
        saveRecords: (records) =>
            sendZoneRequest(() =>
                exceedsLimits(records)
                    ? { error: createCloudError("limitExceeded") }
                    : { value: true, itemErrors: records.flatMap(saveRecord) },
            ),
        fetchChanges: (changeToken, resultsLimit) =>
            sendZoneRequest(() => {
                const sinceTag = Number(changeToken);
                if (Number.isNaN(sinceTag)) {
                    return { error: createCloudError("changeTokenExpired") };
                }
                const changedRecords = [...recordsByName.values()].filter((record) => record.changeTag > sinceTag);
                const pageRecords = changedRecords.slice(0, resultsLimit);
                const value = {
                    payloads: pageRecords.map((record) => record.payload),
                    changeToken: String(pageRecords.at(-1)?.changeTag ?? sinceTag),
                    moreComing: changedRecords.length > resultsLimit,
                };
                return { value, itemErrors: [] };
            }),
    };

    return { nativeModule, server, setAccountId: accountId.setValue };
}

function exceedsLimits(records: CloudRecord[]): boolean {
    const byteCounts = records.map((record) => (record.isAsset ? 0 : Buffer.byteLength(record.payload)));
    return (
        records.length > REQUEST_RECORD_LIMIT ||
        Math.max(...byteCounts) > RECORD_BYTE_LIMIT ||
        sumValues(byteCounts) > REQUEST_BYTE_LIMIT
    );
}
