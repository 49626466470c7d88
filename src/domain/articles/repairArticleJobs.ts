import { getInputVersion } from "@/domain/articles/getInputVersion";
import { PRIORITIES, type Job } from "@/models/job";
import { getArticle, listArticlesWithWork, type ArticleState } from "@/storage/articles";
import { listCorrections } from "@/storage/corrections";
import type { Transaction } from "@/storage/database";
import { findJobResult, hasJobResult } from "@/storage/jobResults";
import { deleteJob, enqueueArticleJob, findJobByArticleId, updateJob } from "@/storage/jobs";
import { getSettings } from "@/storage/settings";

/**
 * Makes this device's jobs agree with articles that a pull or a restore has written, or whose corrections it has
 * written. It changes no synced record, and writes nothing when the jobs already agree.
 */
export async function repairArticleJobs(transaction: Transaction, articleIds: string[]): Promise<void> {
    const { deviceId } = await getSettings(transaction);
    for (const { id, ...state } of await listArticlesWithWork(transaction, articleIds, deviceId)) {
        await repairArticleJob(transaction, id, state, state.processingDeviceId === deviceId);
    }
}

async function repairArticleJob(
    transaction: Transaction,
    articleId: string,
    { status, errorCode }: ArticleState,
    isProcessedHere: boolean,
): Promise<void> {
    const job = await findJobByArticleId(transaction, articleId);
    const needsJob =
        status === "done" ? await hasRemainingWork(transaction, articleId, job, isProcessedHere) : isProcessedHere;
    if (!needsJob) {
        if (job) {
            await deleteJob(transaction, job);
        }
        return;
    }
    if (status === "failed") {
        if (job?.state !== "failed") {
            const id = await enqueueArticleJob(transaction, articleId, { priority: PRIORITIES.bulk });
            const changes = { state: "failed", errorCode: errorCode ?? "unexpected" } as const;
            await updateJob(transaction, { id, articleId, conceptId: null }, changes);
        }
        return;
    }
    if (!job || (status !== "done" && (job.state === "failed" || job.isRegeneration))) {
        await enqueueArticleJob(transaction, articleId, { priority: PRIORITIES.bulk });
    } else if (await hasStaleInput(transaction, articleId, job)) {
        await enqueueArticleJob(transaction, articleId, job);
    }
}

/** An organized article has a job for "Regenerate all", for shared HTML, or for a correction from another device. */
async function hasRemainingWork(
    transaction: Transaction,
    articleId: string,
    job: Job | null,
    isProcessedHere: boolean,
): Promise<boolean> {
    if (job && (job.isRegeneration || (await hasJobResult(transaction, job.id, "sharedHtml")))) {
        return true;
    }
    return isProcessedHere && (await listCorrections(transaction, [articleId])).some(({ applied }) => !applied);
}

async function hasStaleInput(transaction: Transaction, articleId: string, job: Job): Promise<boolean> {
    const inputVersion = await findJobResult(transaction, job.id, "inputVersion");
    if (inputVersion === null) {
        return false;
    }
    const article = await getArticle(transaction, articleId);
    return inputVersion !== getInputVersion(article, await listCorrections(transaction, [articleId]));
}
