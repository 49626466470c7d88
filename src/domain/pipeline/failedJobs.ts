import { deleteArticleRecords } from "@/domain/articles/deleteArticleRecords";
import { requeueArticle } from "@/domain/articles/requeueArticle";
import { updateArticleState } from "@/domain/articles/updateArticleState";
import type { Job } from "@/models/job";
import { findArticleState } from "@/storage/articles";
import type { Database, Transaction } from "@/storage/database";
import { deleteJob, enqueueArticleJob, enqueueConceptRefresh, findJobById } from "@/storage/jobs";
import { listFailedJobIds } from "@/storage/queueItems";
import { splitIntoBatches } from "@/utils/lists/splitIntoBatches";

const BATCH_SIZE = 25;

/** Enqueues every failed job again at its previous priority, with a new set of attempts. */
export function retryFailedJobs(database: Database): Promise<void> {
    return forEachFailedJob(database, async (transaction, job) => {
        if (job.conceptId !== null) {
            await enqueueConceptRefresh(transaction, job.conceptId, job.priority);
        } else if (job.articleId !== null && job.isRegeneration) {
            await enqueueArticleJob(transaction, job.articleId, job);
        } else if (job.articleId !== null) {
            await requeueArticle(transaction, job.articleId, job.priority);
        }
    });
}

/**
 * Removes every failed job. An article that was never organized is deleted with its job.
 * A concept, and an article that has earlier results, are kept.
 */
export function deleteFailedJobs(database: Database): Promise<void> {
    return forEachFailedJob(database, async (transaction, job) => {
        await deleteJob(transaction, job);
        if (job.articleId === null) {
            return;
        }
        const state = await findArticleState(transaction, job.articleId);
        if (state?.outputLang === null) {
            await deleteArticleRecords(transaction, job.articleId, "user");
        } else {
            await updateArticleState(transaction, job.articleId, { status: "done", errorCode: null });
        }
    });
}

async function forEachFailedJob(
    database: Database,
    handleJob: (transaction: Transaction, job: Job) => Promise<void>,
): Promise<void> {
    // The IDs are read once, so that a retried job that fails again is not handled twice.
    const jobIds = await listFailedJobIds(database);
    for (const batch of splitIntoBatches(jobIds, BATCH_SIZE)) {
        await database.runTransaction(async (transaction) => {
            for (const jobId of batch) {
                const job = await findJobById(transaction, jobId);
                if (job?.state === "failed") {
                    await handleJob(transaction, job);
                }
            }
        });
    }
}
