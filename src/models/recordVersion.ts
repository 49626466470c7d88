import { z } from "zod";

import { getJoinRecordId, tombstoneSchema, type Tombstone } from "@/models/record";
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordByType, type RecordType } from "@/models/recordTypes";
import { computeChecksum } from "@/utils/text/computeChecksum";

/** Version of the record format in iCloud and in backup files. Increment it with any change to a record schema. */
export const RECORD_FORMAT_VERSION = 1;

/** Limits of the records that are read, merged or sent at once. A single larger record is a batch of its own. */
export const BATCH_RECORD_LIMIT = 200;
export const BATCH_BYTE_LIMIT = 1_500_000;

export type LiveVersion = {
    [Type in RecordType]: { type: Type; deleted: false; record: RecordByType[Type] };
}[RecordType];

export type DeletedVersion = { type: RecordType; deleted: true; record: Tombstone };

/** One state of a record: its fields, or its tombstone. */
export type RecordVersion = LiveVersion | DeletedVersion;

export type VersionKind = { type: RecordType; deleted: boolean };

/**
 * The order in which versions are pushed, merged and backed up. No prefix of it looks like damage to a repair: a
 * concept follows its sources, and a moved source precedes the tombstone of the old one. Article tombstones come
 * first, so that a page that was deleted and saved again is not merged into its deleted copy.
 */
export const TRANSFER_ORDER: VersionKind[] = [
    { type: "article", deleted: true },
    ...RECORD_TYPES.map((type) => ({ type, deleted: false })),
    ...RECORD_TYPES.filter((type) => type !== "article").map((type) => ({ type, deleted: true })),
];

const TIMESTAMP_DIGIT_COUNT = 16;

// Deleting an article deletes its fileRef, so a fileRef from outside must not be a path that leaves the file store.
const FILE_NAME = /^\w[^/\\:]*$/;

const envelopeSchema = z.object({
    type: z.enum(RECORD_TYPES),
    deleted: z.boolean().default(false),
    record: z.unknown(),
});

/** Returns true when both describe live records, or both tombstones, of the same type. */
export function isSameKind(first: VersionKind, second: VersionKind): boolean {
    return first.type === second.type && first.deleted === second.deleted;
}

/** Validates a value from iCloud or from a backup file, and returns null when it is not a valid version. */
export function parseVersion(value: unknown): RecordVersion | null {
    const envelope = envelopeSchema.safeParse(value).data;
    if (!envelope) {
        return null;
    }
    const schema = envelope.deleted ? tombstoneSchema : RECORD_SCHEMAS[envelope.type];
    const record = schema.safeParse(envelope.record).data;
    if (!record) {
        return null;
    }
    const version = { ...envelope, record } as RecordVersion;
    return version.deleted || hasValidReferences(version) ? version : null;
}

/**
 * Returns a string that sorts later for the later of two versions of a record, and is equal for identical versions.
 * `updatedAt` decides. The tie-breaks are `userUpdatedAt`, a live record over a tombstone, and a content checksum.
 */
export function getRevision({ deleted, record }: RecordVersion): string {
    const timestamps = [record.updatedAt, record.userUpdatedAt];
    return [
        ...timestamps.map((timestamp) => String(timestamp).padStart(TIMESTAMP_DIGIT_COUNT, "0")),
        Number(!deleted),
        computeChecksum(JSON.stringify(record, sortObjectKeys)),
    ].join("-");
}

/** Returns the name that identifies a record among the records of all types. */
export function getRecordName({ type, record }: RecordVersion): string {
    return `${type}_${record.id}`;
}

function hasValidReferences({ type, record }: LiveVersion): boolean {
    switch (type) {
        case "article":
            return record.fileRef === null || FILE_NAME.test(record.fileRef);
        case "conceptSource":
            return record.id === getJoinRecordId(record.conceptId, record.articleId);
        case "conceptLink":
            return record.id === getJoinRecordId(record.fromId, record.toId);
        case "articleTag":
            return record.id === getJoinRecordId(record.articleId, record.tagId);
        default:
            return true;
    }
}

function sortObjectKeys(_key: string, value: unknown): unknown {
    if (typeof value !== "object" || value === null || Array.isArray(value)) {
        return value;
    }
    return Object.fromEntries(Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)));
}
