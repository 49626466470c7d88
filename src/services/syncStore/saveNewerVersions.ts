import {
    BATCH_BYTE_LIMIT,
    BATCH_RECORD_LIMIT,
    getRecordName,
    getRevision,
    type RecordVersion,
} from "@/models/recordVersion";
import { listCloudErrors, unwrapResult } from "@/services/syncStore/cloudErrors";
import { encodePayload } from "@/services/syncStore/payloads";
import type { CloudErrorCode, CloudResult, CloudSyncModule } from "@modules/cloud-sync/cloudSyncModule.types";

type EncodedVersion = { recordName: string; revision: string; payload: string; byteCount: number };

/** CloudKit limits the fields of a record to 1 MB. */
const INLINE_PAYLOAD_BYTE_LIMIT = 700_000;

const CONFLICT_RETRY_LIMIT = 3;

/** Saves each of `versions` that is later than the server's version of its record. Rejects with a `SyncError`. */
export async function saveNewerVersions(nativeModule: CloudSyncModule, versions: RecordVersion[]): Promise<void> {
    for (const batch of splitByRequestLimits(versions.map(encodeVersion))) {
        await saveBatch(nativeModule, batch);
    }
}

function encodeVersion(version: RecordVersion): EncodedVersion {
    const payload = encodePayload(version);
    const byteCount = new TextEncoder().encode(payload).length;
    return { recordName: getRecordName(version), revision: getRevision(version), payload, byteCount };
}

function* splitByRequestLimits(versions: EncodedVersion[]): Generator<EncodedVersion[]> {
    let batch: EncodedVersion[] = [];
    let byteCount = 0;
    for (const version of versions) {
        const isFull = batch.length === BATCH_RECORD_LIMIT || byteCount + version.byteCount > BATCH_BYTE_LIMIT;
        if (isFull && batch.length > 0) {
            yield batch;
            batch = [];
            byteCount = 0;
        }
        batch.push(version);
        byteCount += version.byteCount;
    }
    if (batch.length > 0) {
        yield batch;
    }
}

async function saveBatch(nativeModule: CloudSyncModule, batch: EncodedVersion[], retryCount = 0): Promise<void> {
    const result = await compareAndSave(nativeModule, batch);
    if (hasOnlyErrorCode(result, "limitExceeded") && batch.length > 1) {
        const middleIndex = Math.ceil(batch.length / 2);
        await saveBatch(nativeModule, batch.slice(0, middleIndex));
        await saveBatch(nativeModule, batch.slice(middleIndex));
    } else if (hasOnlyErrorCode(result, "serverRecordChanged") && retryCount < CONFLICT_RETRY_LIMIT) {
        await saveBatch(nativeModule, batch, retryCount + 1);
    } else {
        unwrapResult(result);
    }
}

/** CloudKit does not compare revisions. It only rejects a record that has changed since its header was fetched. */
async function compareAndSave(nativeModule: CloudSyncModule, batch: EncodedVersion[]): Promise<CloudResult<true>> {
    const fetchResult = await nativeModule.fetchHeaders(batch.map((version) => version.recordName));
    if ("error" in fetchResult) {
        return fetchResult;
    }
    const headersByName = new Map(
        unwrapResult(fetchResult, "unknownItem").map((header) => [header.recordName, header]),
    );
    const newerRecords = batch
        .filter(({ recordName, revision }) => revision > (headersByName.get(recordName)?.revision ?? ""))
        .map(({ byteCount, ...fields }) => ({
            ...fields,
            isAsset: byteCount > INLINE_PAYLOAD_BYTE_LIMIT,
            systemFields: headersByName.get(fields.recordName)?.systemFields ?? null,
        }));
    return newerRecords.length > 0 ? nativeModule.saveRecords(newerRecords) : { value: true, itemErrors: [] };
}

function hasOnlyErrorCode(result: CloudResult<unknown>, code: CloudErrorCode): boolean {
    const errors = listCloudErrors(result);
    return errors.length > 0 && errors.every((error) => error.code === code);
}
