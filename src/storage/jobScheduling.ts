import type { Job, JobLane, JobState, Priority } from "@/models/job";
import type { Queryable, Transaction } from "@/storage/database";
import { reportJobChange, selectFirstJob, selectJobs } from "@/storage/jobs";

// The column order of the jobsByRunOrder index: articles precede the concept refreshes of their priority.
const RUN_ORDER = "ORDER BY nextAttemptAt, priority, articleId IS NULL, createdAt DESC";

const READY_CONDITION = "state = 'pending' AND lane = ? AND nextAttemptAt = 0";

/** Returns the lane's most urgent job that is ready to run, or null. */
export function findNextReadyJob(queryable: Queryable, lane: JobLane): Promise<Job | null> {
    return selectFirstJob(queryable, `WHERE ${READY_CONDITION} ${RUN_ORDER}`, [lane]);
}

/** Returns a concept refresh of `priority` that is ready to run, or null. */
export function findReadyConceptRefresh(queryable: Queryable, priority: Priority): Promise<Job | null> {
    return selectFirstJob(queryable, `WHERE ${READY_CONDITION} AND priority = ? AND (articleId IS NULL) = 1`, [
        "model",
        priority,
    ]);
}

/** Returns the first `limit` jobs of a state and lane, in the order in which they would run. */
export function listJobsInRunOrder(
    queryable: Queryable,
    { state, lane, limit }: { state: JobState; lane: JobLane; limit: number },
): Promise<Job[]> {
    return selectJobs(queryable, `WHERE state = ? AND lane = ? ${RUN_ORDER} LIMIT ?`, [state, lane, limit]);
}

/** Returns the jobs whose stored state is "running". */
export function listRunningJobs(queryable: Queryable): Promise<Job[]> {
    return selectJobs(queryable, "WHERE state = 'running'");
}

/** Returns the time at which the earliest backoff ends, or null when no job is delayed. */
export async function findEarliestAttemptTime(queryable: Queryable): Promise<number | null> {
    const job = await selectFirstJob(queryable, "WHERE nextAttemptAt > 0 ORDER BY nextAttemptAt", []);
    return job?.nextAttemptAt ?? null;
}

/** Marks up to `limit` jobs whose backoff has ended as ready, so that selecting a job never scans delayed ones. */
export async function clearElapsedDelays(transaction: Transaction, limit: number): Promise<void> {
    const jobs = await transaction.selectRows<Pick<Job, "articleId" | "conceptId">>(
        `UPDATE jobs SET nextAttemptAt = 0
         WHERE rowid IN (SELECT rowid FROM jobs WHERE nextAttemptAt > 0 AND nextAttemptAt <= ? LIMIT ?)
         RETURNING articleId, conceptId`,
        [transaction.timestamp, limit],
    );
    jobs.forEach((job) => reportJobChange(transaction, job, "update"));
}
