import { readBackup, type BackupSource } from "@/domain/backup/readBackup";
import { stampRevivedRecords } from "@/domain/backup/stampRevivedRecords";
import { mergeVersions } from "@/domain/sync/mergeVersions";
import { runPendingRepairs } from "@/domain/sync/runPendingRepairs";
import type { RecordCounts } from "@/models/backup";
import type { Database, Transaction } from "@/storage/database";

/** The fraction of the progress that the merge takes. The rest is for the repairs, mostly for the search index. */
const MERGE_PROGRESS_FRACTION = 0.4;

const REPORTED_INSERTION_LIMIT = 500;

/**
 * Merges a backup into the library as a pull does, so later edits stay, and revives the deleted articles that it holds.
 * The merge is one transaction: an invalid file or a cancellation during it changes nothing.
 * Returns the counts of the records in the file.
 */
export async function restoreBackup({
    database,
    ...source
}: BackupSource & { database: Database }): Promise<{ counts: RecordCounts }> {
    const { signal, onProgress } = source;
    const { counts } = await database.runTransaction((transaction) =>
        mergeBackup(limitReportedChanges(transaction), {
            ...source,
            onProgress: (fraction) => onProgress?.(fraction * MERGE_PROGRESS_FRACTION),
        }),
    );
    await runPendingRepairs(database, {
        signal,
        onProgress: (fraction) => onProgress?.(MERGE_PROGRESS_FRACTION + fraction * (1 - MERGE_PROGRESS_FRACTION)),
    });
    if (signal?.aborted) {
        // The records have committed, so a cancellation only ends the wait for the repairs.
        runPendingRepairs(database).catch(console.error);
    }
    return { counts };
}

function mergeBackup(transaction: Transaction, source: BackupSource): Promise<{ counts: RecordCounts }> {
    const revivedIds = new Set<string>();
    return readBackup(source, async (versions) => {
        await mergeVersions(transaction, await stampRevivedRecords(transaction, versions, revivedIds), "backup");
    });
}

/**
 * A transaction holds its reported changes in memory until the commit. No cached query refers to a record that is
 * only now inserted, and one insertion refreshes the lists of its type, so further insertions are not reported.
 */
function limitReportedChanges(transaction: Transaction): Transaction {
    const insertionCounts = new Map<string, number>();
    return {
        ...transaction,
        reportChange(change) {
            const insertionCount = insertionCounts.get(change.type) ?? 0;
            if (change.operation !== "insert") {
                transaction.reportChange(change);
            } else if (insertionCount < REPORTED_INSERTION_LIMIT) {
                insertionCounts.set(change.type, insertionCount + 1);
                transaction.reportChange(change);
            }
        },
    };
}
