import type { Tombstone } from "@/models/record";
import type { RecordType } from "@/models/recordTypes";
import { BATCH_BYTE_LIMIT, BATCH_RECORD_LIMIT, type LiveVersion, type RecordVersion } from "@/models/recordVersion";
import type { Queryable, Transaction } from "@/storage/database";
import { deleteRecordRows, getFieldNames, getTableName, insertRecordRows } from "@/storage/recordRows";
import { findRecords, selectRecords } from "@/storage/records";
import { selectCount, selectValues } from "@/storage/selectValues";
import { listTombstones, removeTombstones, saveTombstones } from "@/storage/tombstones";

// Sync and backup read and write whole versions in batches. Unlike records.ts, these functions stamp nothing, write
// no outbox entry and report no change.

/** Returns the record or the tombstone of each of `ids` that has one. */
export async function findVersions(
    queryable: Queryable,
    type: RecordType,
    ids: string[],
): Promise<Map<string, RecordVersion>> {
    const records = await findRecords(queryable, type, ids);
    const tombstones = records.length < ids.length ? await listTombstones(queryable, type, ids) : [];
    const versions: RecordVersion[] = [
        ...records.map((record) => ({ type, deleted: false, record }) as LiveVersion),
        ...tombstones.map((record) => ({ type, deleted: true as const, record })),
    ];
    return new Map(versions.map((version) => [version.record.id, version]));
}

/** Stores `versions`, which are all of `type` and have distinct IDs. Device-local columns keep their values. */
export async function saveVersions(
    transaction: Transaction,
    type: RecordType,
    versions: RecordVersion[],
): Promise<void> {
    const records = versions.flatMap((version) => (version.deleted ? [] : [version.record]));
    const tombstones = versions.flatMap((version) => (version.deleted ? [version.record] : []));
    if (records.length > 0) {
        await upsertRecords(transaction, type, records);
    }
    if (tombstones.length > 0) {
        await replaceWithTombstones(transaction, type, tombstones);
    }
}

/** Returns the number of live records of `type`. */
export function countRecords(queryable: Queryable, type: RecordType): Promise<number> {
    return selectCount(queryable, `SELECT count(*) FROM ${getTableName(type)}`);
}

/** Returns the batch of live records that follows `previousId` in ID order, or an empty array after the last one. */
export async function listRecordBatch(
    queryable: Queryable,
    type: RecordType,
    previousId = "",
): Promise<LiveVersion["record"][]> {
    const clauses = "WHERE id > ? ORDER BY id LIMIT ?";
    const ids = await selectValues<string>(queryable, `SELECT id FROM ${getTableName(type)} ${clauses}`, [
        previousId,
        BATCH_RECORD_LIMIT,
    ]);
    const batchLength = await getBatchLength(queryable, ids);
    return selectRecords(queryable, type, clauses, [previousId, batchLength]);
}

/** Returns how many of the leading `recordIds` make a batch within `BATCH_BYTE_LIMIT`, without reading their text. */
export async function getBatchLength(queryable: Queryable, recordIds: string[]): Promise<number> {
    const rows = await queryable.selectRows<{ byteCount: number }>(
        `SELECT SUM(ifnull(octet_length(originalText), 0) + ifnull(octet_length(translatedText), 0))
                OVER (ORDER BY key) AS byteCount
         FROM json_each(?) LEFT JOIN articles ON articles.id = value ORDER BY key`,
        [JSON.stringify(recordIds)],
    );
    return rows.filter((row, index) => index === 0 || row.byteCount <= BATCH_BYTE_LIMIT).length;
}

async function upsertRecords(
    transaction: Transaction,
    type: RecordType,
    records: (Record<string, unknown> & { id: string })[],
): Promise<void> {
    const fieldNames = getFieldNames(type);
    const assignments = fieldNames.filter((name) => name !== "id").map((name) => `${name} = excluded.${name}`);
    await removeTombstones(
        transaction,
        type,
        records.map((record) => record.id),
    );
    await insertRecordRows(transaction, type, records, `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`);
}

async function replaceWithTombstones(
    transaction: Transaction,
    type: RecordType,
    tombstones: Tombstone[],
): Promise<void> {
    await deleteRecordRows(
        transaction,
        type,
        tombstones.map((tombstone) => tombstone.id),
    );
    await saveTombstones(transaction, type, tombstones);
}
