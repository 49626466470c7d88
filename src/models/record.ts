import { z } from "zod";

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

export const recordIdSchema = z.string().min(1);

export const baseRecordSchema = z.object({
    id: recordIdSchema,
    /** Time of the last change of any origin. It increases with every change, even when the clock is behind. */
    updatedAt: timestampSchema,
    /** Time of the last change that the user made, or 0 when the user never changed the record. */
    userUpdatedAt: timestampSchema,
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;

export const tombstoneSchema = baseRecordSchema.extend({
    /** The record that replaced a deleted duplicate. It receives what other devices add to the duplicate. */
    mergedInto: recordIdSchema.nullable(),
});

/** What remains of a deleted record. */
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** "user" for a change that the user asked for, "system" for a change made by background processing. */
export type ChangeOrigin = "user" | "system";

/** Derives the ID of a join record from its two keys, so that every device computes the same ID. */
export function getJoinRecordId(firstId: string, secondId: string): string {
    return `${firstId}_${secondId}`;
}

/** Returns the two keys of a join record's ID, which is all that its tombstone keeps of them. */
export function splitJoinRecordId(id: string): [firstId: string, secondId: string] {
    const [firstId = "", secondId = ""] = id.split("_");
    return [firstId, secondId];
}
