import type { BaseRecord, ChangeOrigin } from "@/models/record";
import type { EntityChange, RecordByType, RecordType } from "@/models/recordTypes";
import type { SqlValue } from "@/models/sqliteDriver";
import type { Queryable, Transaction } from "@/storage/database";
import { addOutboxEntries } from "@/storage/outbox";
import {
    decodeRecordRow,
    deleteRecordRows,
    encodeFieldValue,
    getHeaderColumns,
    getParentIds,
    getTableName,
    insertRecordRows,
    type RecordHeader,
    type SqlRow,
} from "@/storage/recordRows";
import { removeTombstones, saveTombstones } from "@/storage/tombstones";

// Every local change to a synced record goes through the insert, update and delete functions here. They stamp the
// record, write its outbox entry and report the change in the caller's transaction.

type Timestamps = Pick<BaseRecord, "updatedAt" | "userUpdatedAt">;

type ContentTimestamps = { contentUpdatedAt?: number; contentUserUpdatedAt?: number };

type TimestampField = keyof Timestamps | keyof ContentTimestamps;

export type NewRecord<Type extends RecordType> = Omit<RecordByType[Type], TimestampField> & { id: string };

export type RecordChanges<Type extends RecordType> = Partial<Omit<RecordByType[Type], TimestampField | "id">>;

const ARTICLE_TITLE_FIELDS = ["title", "originalTitle", "titleOrigin"];

/** Returns the records selected by `clauses`, the SQL that follows "FROM table". */
export async function selectRecords<Type extends RecordType>(
    queryable: Queryable,
    type: Type,
    clauses: string,
    parameters: SqlValue[] = [],
): Promise<RecordByType[Type][]> {
    const tableName = getTableName(type);
    const rows = await queryable.selectRows<SqlRow>(`SELECT ${tableName}.* FROM ${tableName} ${clauses}`, parameters);
    return rows.map((row) => decodeRecordRow(type, row));
}

/** Returns the record with `id`, or null when it does not exist. */
export async function findRecord<Type extends RecordType>(
    queryable: Queryable,
    type: Type,
    id: string,
): Promise<RecordByType[Type] | null> {
    const [record] = await selectRecords(queryable, type, "WHERE id = ?", [id]);
    return record ?? null;
}

/** Returns those of the records with `ids` that exist. */
export function findRecords<Type extends RecordType>(
    queryable: Queryable,
    type: Type,
    ids: string[],
): Promise<RecordByType[Type][]> {
    return selectRecords(queryable, type, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
}

/** Inserts a record. When its ID has a tombstone, the record replaces it and is stamped later. */
export async function insertRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    fields: NewRecord<Type>,
    origin: ChangeOrigin,
): Promise<RecordByType[Type]> {
    const [record] = await insertRecords(transaction, type, [fields], origin);
    return record as RecordByType[Type];
}

/** Inserts records with distinct IDs as `insertRecord` does, without a statement for each. */
export async function insertRecords<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    newRecords: NewRecord<Type>[],
    origin: ChangeOrigin,
): Promise<RecordByType[Type][]> {
    if (newRecords.length === 0) {
        return [];
    }
    const tombstones = await removeTombstones(transaction, type, listIds(newRecords));
    const tombstonesById = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
    const records = newRecords.map((fields) => {
        const timestamps = getNextTimestamps(transaction, tombstonesById.get(fields.id) ?? null, origin);
        return stampFields(type, fields, timestamps) as RecordByType[Type];
    });
    await insertRecordRows(transaction, type, records);
    await publishChanges(transaction, type, "insert", records);
    return records;
}

/** Applies `changes` to an existing record and stamps it. A field whose value is undefined is left unchanged. */
export async function updateRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    id: string,
    changes: RecordChanges<Type>,
    origin: ChangeOrigin,
): Promise<void> {
    const header = await findRecordHeader(transaction, type, id);
    if (!header) {
        throw new Error(`Cannot update ${type} "${id}": the record does not exist`);
    }
    const stampedChanges = stampFields(type, changes, getNextTimestamps(transaction, header, origin));
    const assignments = Object.entries(stampedChanges).filter(([, value]) => value !== undefined);
    await transaction.runStatement(
        `UPDATE ${getTableName(type)} SET ${assignments.map(([fieldName]) => `${fieldName} = ?`).join(", ")} WHERE id = ?`,
        [...assignments.map(([, value]) => encodeFieldValue(value)), id],
    );
    await publishChanges(transaction, type, "update", [header]);
}

/** Replaces a record with its tombstone. Does nothing when the record does not exist. */
export function deleteRecord(
    transaction: Transaction,
    type: RecordType,
    id: string,
    origin: ChangeOrigin,
): Promise<void> {
    return deleteRecords(transaction, type, [id], origin);
}

/** Deletes records as `deleteRecord` does, without a statement for each. */
export async function deleteRecords(
    transaction: Transaction,
    type: RecordType,
    ids: string[],
    origin: ChangeOrigin,
): Promise<void> {
    const headers = ids.length === 0 ? [] : await deleteRecordRows(transaction, type, ids);
    if (headers.length === 0) {
        return;
    }
    const tombstones = headers.map((header) => ({
        id: header.id,
        mergedInto: null,
        ...getNextTimestamps(transaction, header, origin),
    }));
    await saveTombstones(transaction, type, tombstones);
    await publishChanges(transaction, type, "delete", headers);
}

/** Reads the timestamps and parent IDs of a record without its content. */
export function findRecordHeader(queryable: Queryable, type: RecordType, id: string): Promise<RecordHeader | null> {
    return queryable.selectFirstRow(`SELECT ${getHeaderColumns(type)} FROM ${getTableName(type)} WHERE id = ?`, [id]);
}

/** Returns timestamps that are later than `previous`, even when the clock is behind. */
export function getNextTimestamps(
    transaction: Transaction,
    previous: Timestamps | null,
    origin: ChangeOrigin,
): Timestamps {
    const updatedAt = Math.max(transaction.timestamp, (previous?.updatedAt ?? 0) + 1);
    return { updatedAt, userUpdatedAt: origin === "user" ? updatedAt : (previous?.userUpdatedAt ?? 0) };
}

function stampFields(type: RecordType, fields: object, timestamps: Timestamps): Record<string, unknown> {
    return {
        ...fields,
        ...timestamps,
        ...(type === "article" && getContentTimestamps(fields, timestamps)),
    };
}

// Sync merges an article's title and its other fields separately, so a rename leaves these timestamps unchanged.
function getContentTimestamps(fields: object, { updatedAt, userUpdatedAt }: Timestamps): ContentTimestamps {
    if (Object.keys(fields).every((fieldName) => ARTICLE_TITLE_FIELDS.includes(fieldName))) {
        return {};
    }
    const isInsertion = "id" in fields;
    const isTextReplacedByUser = "originalText" in fields && userUpdatedAt === updatedAt;
    return {
        contentUpdatedAt: updatedAt,
        contentUserUpdatedAt: isInsertion || isTextReplacedByUser ? userUpdatedAt : undefined,
    };
}

async function publishChanges(
    transaction: Transaction,
    type: RecordType,
    operation: EntityChange["operation"],
    records: BaseRecord[],
): Promise<void> {
    await addOutboxEntries(transaction, { type, deleted: operation === "delete" }, listIds(records));
    for (const record of records) {
        transaction.reportChange({ type, id: record.id, operation, parentIds: getParentIds(record) });
    }
}

function listIds(records: { id: string }[]): string[] {
    return records.map(({ id }) => id);
}
