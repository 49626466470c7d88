import type { z } from "zod";

import type { BaseRecord } from "@/models/record";
import { RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/recordTypes";
import { BATCH_RECORD_LIMIT } from "@/models/recordVersion";
import type { SqlValue } from "@/models/sqliteDriver";
import type { Transaction } from "@/storage/database";
import { splitIntoBatches } from "@/utils/lists/splitIntoBatches";

export type SqlRow = Record<string, SqlValue>;

/** The ID, timestamps and parent IDs of a record. */
export type RecordHeader = BaseRecord & SqlRow;

const PARENT_ID_FIELDS = ["articleId", "conceptId", "tagId", "threadId", "fromId", "toId"];

/** Returns the table of a record type, whose columns are named after the record's fields. */
export function getTableName(type: RecordType): string {
    return `${type}s`;
}

/** Returns the fields of a record type. Its table can have further, device-local columns. */
export function getFieldNames(type: RecordType): string[] {
    return Object.keys(RECORD_SCHEMAS[type].shape);
}

/** Returns the IDs of the records that `record` refers to. */
export function getParentIds(record: Record<string, unknown>): string[] {
    return PARENT_ID_FIELDS.map((fieldName) => record[fieldName]).filter((value) => typeof value === "string");
}

/** Returns the column list that selects a `RecordHeader`. */
export function getHeaderColumns(type: RecordType): string {
    const parentIdFields = getFieldNames(type).filter((fieldName) => PARENT_ID_FIELDS.includes(fieldName));
    return ["id", "updatedAt", "userUpdatedAt", ...parentIdFields].join(", ");
}

/** Inserts the rows of `records`, in batches that stay below SQLite's limit of bound parameters. */
export async function insertRecordRows(
    transaction: Transaction,
    type: RecordType,
    records: Record<string, unknown>[],
    conflictClause = "",
): Promise<void> {
    const fieldNames = getFieldNames(type);
    const rowPlaceholders = `(${fieldNames.map(() => "?").join(", ")})`;
    for (const batch of splitIntoBatches(records, BATCH_RECORD_LIMIT)) {
        await transaction.runStatement(
            `INSERT INTO ${getTableName(type)} (${fieldNames.join(", ")})
             VALUES ${batch.map(() => rowPlaceholders).join(", ")} ${conflictClause}`,
            batch.flatMap((record) => fieldNames.map((fieldName) => encodeFieldValue(record[fieldName]))),
        );
    }
}

/** Deletes the rows with `ids`, and returns the headers of those that existed. */
export function deleteRecordRows(transaction: Transaction, type: RecordType, ids: string[]): Promise<RecordHeader[]> {
    return transaction.selectRows(
        `DELETE FROM ${getTableName(type)} WHERE id IN (SELECT value FROM json_each(?))
         RETURNING ${getHeaderColumns(type)}`,
        [JSON.stringify(ids)],
    );
}

/** Converts a field value to its column value: a boolean to 0 or 1, and an array to JSON. */
export function encodeFieldValue(value: unknown): SqlValue {
    if (typeof value === "boolean") {
        return Number(value);
    }
    return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

/** Converts a row that has a column for every field to a record. */
export function decodeRecordRow<Type extends RecordType>(type: Type, row: SqlRow): RecordByType[Type] {
    const record: Record<string, unknown> = {};
    for (const [fieldName, fieldSchema] of Object.entries<z.ZodType>(RECORD_SCHEMAS[type].shape)) {
        record[fieldName] = decodeColumnValue(fieldSchema, row[fieldName]);
    }
    return record as RecordByType[Type];
}

function decodeColumnValue(fieldSchema: z.ZodType, value: SqlValue | undefined): unknown {
    switch (fieldSchema.type) {
        case "boolean":
            return value === 1;
        case "array":
            return JSON.parse(String(value));
        default:
            return value;
    }
}
