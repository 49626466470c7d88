import { CodedError } from "@/models/errors";
import type { RecordType } from "@/models/recordTypes";

export type RecordCounts = Record<RecordType, number>;

/** The refusal of a backup file. Nothing has been written. */
export class BackupError extends CodedError<"backupInvalid" | "backupTruncated" | "backupTooNew"> {}
