import type { Job, JobStep, QueueActivity } from "@/models/job";

export const IDLE_ACTIVITY: QueueActivity = { isWorking: false, currentJob: null, progress: 0 };

/** The fractions of a job at which each step starts and ends. */
const PROGRESS_RANGES: Record<JobStep, [start: number, end: number]> = {
    index: [0, 0],
    fetch: [0.05, 0.05],
    extract: [0.05, 0.05],
    recognize: [0.05, 0.2],
    detectLanguage: [0.2, 0.2],
    translate: [0.2, 0.45],
    summarize: [0.45, 0.7],
    tag: [0.7, 0.75],
    link: [0.75, 1],
    refreshConcept: [0, 1],
};

/** Describes the running steps to the user. The step that uses the model is the current one. */
export function getQueueActivity(runs: { job: Job; stepProgress: number }[]): QueueActivity {
    const currentRun = runs.find(({ job }) => job.lane === "model") ?? runs[0];
    if (!currentRun) {
        return IDLE_ACTIVITY;
    }
    const { articleId, conceptId, step } = currentRun.job;
    const [start, end] = PROGRESS_RANGES[step];
    return {
        isWorking: true,
        currentJob: { articleId, conceptId, step },
        progress: start + (end - start) * currentRun.stepProgress,
    };
}
