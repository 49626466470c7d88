import { updateArticleState } from "@/domain/articles/updateArticleState";
import type { NextStep } from "@/domain/pipeline/workerTypes";
import type { ArticleStatus } from "@/models/article";
import type { ProcessingErrorCode } from "@/models/errors";
import type { Job, JobStep } from "@/models/job";
import { findArticleState } from "@/storage/articles";
import type { Transaction } from "@/storage/database";
import { deleteJob, updateJob, type JobChanges } from "@/storage/jobs";
import { findNextReadyJob } from "@/storage/jobScheduling";

// Each transition changes a job and the status of its article in the caller's transaction.

const MINUTE_MS = 60_000;
const BACKOFF_DELAYS_MS = [1 * MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];

const STATUSES_BY_STEP: Partial<Record<JobStep, ArticleStatus>> = {
    fetch: "extracting",
    extract: "extracting",
    recognize: "extracting",
    translate: "translating",
    summarize: "summarizing",
    tag: "summarizing",
    link: "linking",
};

/** Marks a pending job as running. */
export async function startJob(transaction: Transaction, job: Job): Promise<void> {
    await updateJob(transaction, job, { state: "running" });
    await setArticleStatus(transaction, job, STATUSES_BY_STEP[job.step] ?? "queued");
}

/** Moves the job to `nextStep` with a new set of attempts, or deletes it when it is finished. */
export async function advanceJob(transaction: Transaction, job: Job, nextStep: NextStep): Promise<void> {
    if (nextStep === null) {
        await deleteJob(transaction, job);
        return;
    }
    await updateJob(transaction, job, { ...nextStep, state: "pending", attemptCount: 0, errorCode: null });
    // A job that continues at once keeps its status, so that "queued" does not flash between two steps.
    const nextJob = await findNextReadyJob(transaction, job.lane);
    if (nextJob?.id !== job.id) {
        await setArticleStatus(transaction, job, "queued");
    }
}

/** Returns the job to the queue at its current step. */
export async function releaseJob(transaction: Transaction, job: Job, changes: JobChanges = {}): Promise<void> {
    await updateJob(transaction, job, { ...changes, state: "pending" });
    await setArticleStatus(transaction, job, "queued");
}

/** Pauses the job until the AI is available, and at least until `nextAttemptAt`. */
export async function pauseJob(transaction: Transaction, job: Job, nextAttemptAt = 0): Promise<void> {
    await updateJob(transaction, job, { state: "paused", nextAttemptAt, errorCode: null });
    await setArticleStatus(transaction, job, "paused");
}

/** Marks the job as failed. It stays in the queue until the user retries or deletes it. */
export async function failJob(transaction: Transaction, job: Job, errorCode: ProcessingErrorCode): Promise<void> {
    await updateJob(transaction, job, { state: "failed", attemptCount: job.attemptCount + 1, errorCode });
    await setArticleStatus(transaction, job, "failed", errorCode);
}

/** Counts a failed attempt and delays the next one. The job fails when no delay is left. */
export async function backOffJob(transaction: Transaction, job: Job, errorCode: ProcessingErrorCode): Promise<void> {
    const delayMs = BACKOFF_DELAYS_MS[job.attemptCount];
    if (delayMs === undefined) {
        await failJob(transaction, job, errorCode);
        return;
    }
    const nextAttemptAt = transaction.timestamp + delayMs;
    await releaseJob(transaction, job, { attemptCount: job.attemptCount + 1, nextAttemptAt, errorCode });
}

async function setArticleStatus(
    transaction: Transaction,
    { articleId }: Job,
    status: ArticleStatus,
    errorCode: ProcessingErrorCode | null = null,
): Promise<void> {
    if (articleId === null) {
        return;
    }
    // The job of a "done" article, such as a regeneration, changes nothing until it publishes.
    const state = await findArticleState(transaction, articleId);
    if (state?.status !== "done") {
        await updateArticleState(transaction, articleId, { status, errorCode });
    }
}
