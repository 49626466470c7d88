import type { z } from "zod";

import { RECORD_SCHEMAS, type RecordByType, type RecordType } from "@/models/recordTypes";
import type { SqlValue } from "@/models/sqliteDriver";

export type SqlRow = Record<string, SqlValue>;

/** Returns the table of a record type, whose columns are named after the record's fields. */
export function getTableName(type: RecordType): string {
    return `${type}s`;
}

/** Returns the fields of a record type. Its table can have further, device-local columns. */
export function getFieldNames(type: RecordType): string[] {
    return Object.keys(RECORD_SCHEMAS[type].shape);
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
