import type { RecordCounts } from "@/models/backup";
import type { SerializedAppError } from "@/models/errors";
import type { LinkImportPreview, LinkImportResult } from "@/models/linkImport";

export type TransferFlow = "links" | "markdown" | "backup" | "restore";

export type TransferActivity = "reading" | "importing" | "writing" | "restoring";

/** What a task ends with: a preview that awaits confirmation, or a summary. */
export type TransferOutcome =
    | { type: "linkPreview"; preview: LinkImportPreview }
    | { type: "linksImported"; preview: LinkImportPreview; result: LinkImportResult }
    | { type: "backupPreview"; uri: string; createdAt: number; counts: RecordCounts }
    | { type: "restored"; counts: RecordCounts }
    | { type: "fileReady"; uri: string; mimeType: string; counts: Partial<RecordCounts> }
    | { type: "libraryEmpty" };

export type TransferState =
    | { type: "running"; activity: TransferActivity; percent: number }
    | { type: "failed"; error: SerializedAppError }
    | TransferOutcome;
