import { pauseJob, releaseJob } from "@/domain/pipeline/jobTransitions";
import type { JobLane } from "@/models/job";
import type { Database } from "@/storage/database";
import type { JobCount } from "@/storage/jobCounts";
import { listJobsInRunOrder } from "@/storage/jobScheduling";

/** Keeps each transaction short. Its commit wakes the worker, which then takes the next batch. */
const BATCH_SIZE = 25;

/** Pauses a batch of the jobs that need an unavailable AI, or resumes a batch of paused jobs. Urgent jobs go first. */
export async function applyAvailability(
    database: Database,
    jobCounts: JobCount[],
    isAvailable: boolean,
): Promise<void> {
    for (const { state, lane } of jobCounts) {
        if (isAvailable && state === "paused") {
            await resumeJobBatch(database, lane);
        } else if (!isAvailable && state === "pending" && lane === "model") {
            await pauseJobBatch(database, lane);
        }
    }
}

function pauseJobBatch(database: Database, lane: JobLane): Promise<void> {
    return database.runTransaction(async (transaction) => {
        for (const job of await listJobsInRunOrder(transaction, { state: "pending", lane, limit: BATCH_SIZE })) {
            await pauseJob(transaction, job);
        }
    });
}

function resumeJobBatch(database: Database, lane: JobLane): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const jobs = await listJobsInRunOrder(transaction, { state: "paused", lane, limit: BATCH_SIZE });
        for (const job of jobs.filter(({ nextAttemptAt }) => nextAttemptAt === 0)) {
            await releaseJob(transaction, job);
        }
    });
}
