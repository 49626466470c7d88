import type { JobLane, JobState, QueueCounts } from "@/models/job";
import type { Queryable } from "@/storage/database";

export type JobCount = { state: JobState; lane: JobLane; jobCount: number };

/** Returns the number of jobs of each state and lane that has any. Triggers maintain the counts. */
export function listJobCounts(queryable: Queryable): Promise<JobCount[]> {
    return queryable.selectRows(
        "SELECT state, lane, sum(jobCount) AS jobCount FROM jobCounts WHERE jobCount > 0 GROUP BY state, lane",
    );
}

/** Returns the number of jobs in each state. */
export async function getQueueCounts(queryable: Queryable): Promise<QueueCounts> {
    const counts = { pending: 0, running: 0, paused: 0, failed: 0 };
    for (const { state, jobCount } of await listJobCounts(queryable)) {
        counts[state] += jobCount;
    }
    return counts;
}
