import type { Job, JobLane, Priority } from "@/models/job";
import type { Queryable } from "@/storage/database";
import { findNextReadyJob, findReadyConceptRefresh } from "@/storage/jobScheduling";

const MAX_ARTICLES_BETWEEN_REFRESHES = 20;

type JobSelector = (queryable: Queryable, lane: JobLane) => Promise<Job | null>;

/**
 * Returns the function that selects a lane's next job: by priority, articles before concept refreshes, newest first.
 * After every 20 articles the refreshes go first, so that concept pages are generated during a long import.
 */
export function createJobSelector(): JobSelector {
    const linkedArticleCounts = new Map<Priority, number>();

    return async function selectNextJob(queryable, lane) {
        const job = await findNextReadyJob(queryable, lane);
        if (job?.lane !== "model") {
            return job;
        }
        let linkedArticleCount = linkedArticleCounts.get(job.priority) ?? 0;
        if (linkedArticleCount >= MAX_ARTICLES_BETWEEN_REFRESHES) {
            const refreshJob = await findReadyConceptRefresh(queryable, job.priority);
            if (refreshJob) {
                return refreshJob;
            }
            linkedArticleCount = 0;
        }
        linkedArticleCounts.set(job.priority, job.step === "link" ? linkedArticleCount + 1 : linkedArticleCount);
        return job;
    };
}
