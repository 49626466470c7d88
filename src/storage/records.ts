import type { BaseRecord, ChangeOrigin } from "@/models/record";
import type { EntityChange, RecordByType, RecordType } from "@/models/recordTypes";
import type { SqlValue } from "@/models/sqliteDriver";
import type { Queryable, Transaction } from "@/storage/database";
import { addOutboxEntries } from "@/storage/outbox";
import { decodeRecordRow, encodeFieldValue, getFieldNames, getTableName, type SqlRow } from "@/storage/recordRows";
import { removeTombstones, saveTombstones } from "@/storage/tombstones";

// Every local change to a synced record goes through insertRecord, updateRecord or deleteRecord. They stamp the
// record, write its outbox entry and report the change in the caller's transaction.

type Timestamps = Pick<BaseRecord, "updatedAt" | "userUpdatedAt">;

type ContentTimestamps = { contentUpdatedAt?: number; contentUserUpdatedAt?: number };

type TimestampField = keyof Timestamps | keyof ContentTimestamps;

export type NewRecord<Type extends RecordType> = Omit<RecordByType[Type], TimestampField> & { id: string };

export type RecordChanges<Type extends RecordType> = Partial<Omit<RecordByType[Type], TimestampField | "id">>;

const PARENT_ID_FIELDS = ["articleId", "conceptId", "tagId", "threadId", "fromId", "toId"];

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

/** Inserts a record. When its ID has a tombstone, the record replaces it and is stamped later. */
export async function insertRecord<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    fields: NewRecord<Type>,
    origin: ChangeOrigin,
): Promise<RecordByType[Type]> {
    const [tombstone = null] = await removeTombstones(transaction, type, [fields.id]);
    const record = stampFields(type, fields, getNextTimestamps(transaction, tombstone, origin));
    const fieldNames = getFieldNames(type);
    await transaction.runStatement(
        `INSERT INTO ${getTableName(type)} (${fieldNames.join(", ")}) VALUES (${fieldNames.map(() => "?").join(", ")})`,
        fieldNames.map((fieldName) => encodeFieldValue(record[fieldName])),
    );
    await publishChange(transaction, { type, id: fields.id, operation: "insert", parentIds: getParentIds(record) });
    return record as RecordByType[Type];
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
    await publishChange(transaction, { type, id, operation: "update", parentIds: getParentIds(header) });
}

/** Replaces a record with its tombstone. Does nothing when the record does not exist. */
export async function deleteRecord(
    transaction: Transaction,
    type: RecordType,
    id: string,
    origin: ChangeOrigin,
): Promise<void> {
    const header = await findRecordHeader(transaction, type, id);
    if (!header) {
        return;
    }
    await transaction.runStatement(`DELETE FROM ${getTableName(type)} WHERE id = ?`, [id]);
    await saveTombstones(transaction, type, [
        { id, mergedInto: null, ...getNextTimestamps(transaction, header, origin) },
    ]);
    await publishChange(transaction, { type, id, operation: "delete", parentIds: getParentIds(header) });
}

/** Returns the IDs of the records that `record` refers to. */
export function getParentIds(record: Record<string, unknown>): string[] {
    return PARENT_ID_FIELDS.map((fieldName) => record[fieldName]).filter((value) => typeof value === "string");
}

/** Reads the timestamps and parent IDs of a record without its content. */
export function findRecordHeader(
    queryable: Queryable,
    type: RecordType,
    id: string,
): Promise<(Timestamps & SqlRow) | null> {
    const parentIdFields = getFieldNames(type).filter((fieldName) => PARENT_ID_FIELDS.includes(fieldName));
    const columnNames = ["updatedAt", "userUpdatedAt", ...parentIdFields];
    return queryable.selectFirstRow(`SELECT ${columnNames.join(", ")} FROM ${getTableName(type)} WHERE id = ?`, [id]);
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

async function publishChange(transaction: Transaction, change: EntityChange & { type: RecordType }): Promise<void> {
    await addOutboxEntries(transaction, { type: change.type, deleted: change.operation === "delete" }, [change.id]);
    transaction.reportChange(change);
}
