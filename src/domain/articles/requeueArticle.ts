import { markArticleQueued } from "@/domain/articles/updateArticleState";
import { PRIORITIES, type Job, type Priority } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { enqueueArticleJob, findJobByArticleId, updateJob } from "@/storage/jobs";

/** Processes the article again on this device. Its published results stay until the new ones replace them. */
export async function requeueArticle(
    transaction: Transaction,
    articleId: string,
    priority: Priority = PRIORITIES.interactive,
): Promise<void> {
    const job = await findJobByArticleId(transaction, articleId);
    await markArticleQueued(transaction, articleId);
    if (!job || !canResumeExtraction(job)) {
        await enqueueArticleJob(transaction, articleId, { priority });
        return;
    }
    await updateJob(transaction, job, {
        state: job.state === "running" ? "running" : "pending",
        priority,
        attemptCount: 0,
        nextAttemptAt: 0,
        errorCode: null,
    });
}

/** An unfinished extraction keeps its shared HTML and its recognized pages. HTML that has failed is discarded. */
function canResumeExtraction(job: Job): boolean {
    const hasFailedToExtract = job.step === "extract" && job.state === "failed";
    return job.lane !== "model" && !job.isRegeneration && !hasFailedToExtract;
}
