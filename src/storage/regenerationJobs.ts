import { PRIORITIES, type Job, type RegenerationProgress } from "@/models/job";
import type { Language } from "@/models/language";
import type { Queryable, Transaction } from "@/storage/database";
import { reportBulkJobChange, selectJobs } from "@/storage/jobs";

/** Enqueues every "done" article whose output is not in `language`, and records their number. */
export async function insertRegenerationJobs(transaction: Transaction, language: Language): Promise<void> {
    await transaction.runStatement(
        `INSERT INTO jobs (id, articleId, step, lane, priority, isRegeneration, createdAt)
         SELECT ? || '_' || id, id, 'detectLanguage', 'model', ?, 1, createdAt
         FROM articles WHERE status = 'done' AND outputLang <> ?
         ON CONFLICT DO NOTHING`,
        [transaction.createId(), PRIORITIES.bulk, language],
    );
    await transaction.runStatement("UPDATE regeneration SET totalCount = changes()");
    reportBulkJobChange(transaction, "insert");
}

/** Deletes the jobs of "Regenerate all" in every state. */
export async function deleteRegenerationJobs(transaction: Transaction): Promise<void> {
    await transaction.runStatement("DELETE FROM jobs WHERE isRegeneration = 1");
    reportBulkJobChange(transaction, "delete");
}

/** Returns the unfinished jobs whose AI steps started in another language than `language`. */
export function listJobsInOtherLanguages(queryable: Queryable, language: Language): Promise<Job[]> {
    return selectJobs(queryable, "WHERE outputLang <> ? AND state <> 'failed'", [language]);
}

/** Returns null when no regeneration job is unfinished. A failed job counts as completed. */
export function findRegenerationProgress(queryable: Queryable): Promise<RegenerationProgress | null> {
    return queryable.selectFirstRow(
        `SELECT totalCount - remainingCount AS completedCount, totalCount
         FROM regeneration,
              (SELECT sum(jobCount) AS remainingCount FROM jobCounts WHERE isRegeneration = 1 AND state <> 'failed')
         WHERE remainingCount > 0`,
    );
}
