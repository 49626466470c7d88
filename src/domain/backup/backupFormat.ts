import { z } from "zod";

import type { RecordCounts } from "@/models/backup";
import { timestampSchema } from "@/models/record";
import { RECORD_TYPES } from "@/models/recordTypes";

// A backup is JSON Lines: a header, one line for each record, and a trailer. See docs/backup-format.md.

export const BACKUP_FORMAT_NAME = "tidefolio-backup";

/** The header fields that every future format keeps, so that this release can recognize a newer file. */
export const formatMarkerSchema = z.object({
    format: z.literal(BACKUP_FORMAT_NAME),
    formatVersion: z.int().positive(),
});

export const headerSchema = formatMarkerSchema.extend({ createdAt: timestampSchema });

export const trailerSchema = z.object({ counts: z.record(z.enum(RECORD_TYPES), z.int().nonnegative()) });

/** Returns a count of 0 for every record type. */
export function createEmptyCounts(): RecordCounts {
    return Object.fromEntries(RECORD_TYPES.map((type) => [type, 0])) as RecordCounts;
}
