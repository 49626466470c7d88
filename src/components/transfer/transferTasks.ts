import type { TransferActivity, TransferFlow, TransferOutcome } from "@/components/transfer/transferState";
import type { AppRuntime } from "@/domain/appRuntime";
import { inspectBackup } from "@/domain/backup/inspectBackup";
import { restoreBackup } from "@/domain/backup/restoreBackup";
import { writeBackup } from "@/domain/backup/writeBackup";
import { importLinks } from "@/domain/linkImport/importLinks";
import type { NoteLabels } from "@/domain/markdownExport/noteFormat";
import type { TaskControls } from "@/domain/reportProgress";
import type { LinkImportPreview } from "@/models/linkImport";
import { countArticles } from "@/storage/articles";

// These tasks are not store mutations, because RTK Query postpones all cache invalidation while one is pending.
// The parsers, the charset tables and the compressor are imported on first use, so that launch does not evaluate them.

export type TransferTask = {
    flow: TransferFlow;
    activity: TransferActivity;
    runTask(runtime: AppRuntime, controls: Required<TaskControls>): Promise<TransferOutcome>;
};

/** Reads the links in the file at `uri` without saving them. */
export function createLinkPreviewTask(uri: string): TransferTask {
    return {
        flow: "links",
        activity: "reading",
        async runTask({ database, services: { files } }, controls) {
            const { previewLinkImport } = await import("@/domain/linkImport/previewLinkImport");
            return { type: "linkPreview", preview: await previewLinkImport({ database, files, uri, ...controls }) };
        },
    };
}

/** Saves the new links of `preview`. */
export function createLinkImportTask(preview: LinkImportPreview): TransferTask {
    return {
        flow: "links",
        activity: "importing",
        async runTask({ database }, controls) {
            const result = await importLinks({ database, links: preview.links, ...controls });
            return { type: "linksImported", preview, result };
        },
    };
}

/** Writes the Markdown archive. */
export function createMarkdownTask(labels: NoteLabels): TransferTask {
    return {
        flow: "markdown",
        activity: "writing",
        async runTask({ database, services: { files, getCurrentTime } }, controls) {
            if ((await countArticles(database)) === 0) {
                return { type: "libraryEmpty" };
            }
            const { exportMarkdown } = await import("@/domain/markdownExport/exportMarkdown");
            const file = await exportMarkdown({ database, files, labels, exportedAt: getCurrentTime(), ...controls });
            return { type: "fileReady", mimeType: "application/zip", ...file };
        },
    };
}

/** Writes a backup file. */
export function createBackupTask(): TransferTask {
    return {
        flow: "backup",
        activity: "writing",
        async runTask({ database, services: { files } }, controls) {
            const file = await writeBackup({ database, files, ...controls });
            const isEmpty = Object.values(file.counts).every((count) => count === 0);
            return isEmpty
                ? { type: "libraryEmpty" }
                : { type: "fileReady", mimeType: "application/octet-stream", ...file };
        },
    };
}

/** Validates the backup at `uri` without changing the library. */
export function createBackupPreviewTask(uri: string): TransferTask {
    return {
        flow: "restore",
        activity: "reading",
        async runTask({ services: { files } }, controls) {
            return { type: "backupPreview", uri, ...(await inspectBackup({ files, uri, ...controls })) };
        },
    };
}

/** Merges the backup at `uri` into the library. */
export function createRestoreTask(uri: string): TransferTask {
    return {
        flow: "restore",
        activity: "restoring",
        async runTask({ database, services: { files } }, controls) {
            return { type: "restored", ...(await restoreBackup({ database, files, uri, ...controls })) };
        },
    };
}
