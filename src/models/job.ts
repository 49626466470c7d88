import type { ProcessingErrorCode } from "@/models/errors";
import type { Language } from "@/models/language";

/** Order of model calls and jobs. A lower value runs first. */
export const PRIORITIES = { chat: 0, interactive: 1, longDocument: 2, bulk: 3 } as const;

export type Priority = (typeof PRIORITIES)[keyof typeof PRIORITIES];

/** Lanes run independently of each other, so that no step waits for a resource that it does not use. */
export type JobLane = "index" | "file" | "network" | "recognition" | "model";

export const LANES_BY_STEP = {
    index: "index",
    fetch: "network",
    /** Reads shared HTML or the text layer of a PDF. */
    extract: "file",
    /** Recognizes the text of a photo or of scanned PDF pages, or transcribes a recording. */
    recognize: "recognition",
    detectLanguage: "model",
    translate: "model",
    summarize: "model",
    tag: "model",
    link: "model",
    refreshConcept: "model",
} as const satisfies Record<string, JobLane>;

export type JobStep = keyof typeof LANES_BY_STEP;

export type JobState = "pending" | "running" | "paused" | "failed";

/** A device-local unit of work. Exactly one of `articleId` and `conceptId` is set. */
export type Job = {
    /** Enqueuing again replaces the row with a new ID, so a step whose job ID no longer exists is stale. */
    id: string;
    articleId: string | null;
    conceptId: string | null;
    step: JobStep;
    lane: JobLane;
    state: JobState;
    priority: Priority;
    /** The generation language at the time that the AI steps started. */
    outputLang: Language | null;
    /** True for a job of "Regenerate all". Its article stays "done" until the new results replace the old ones. */
    isRegeneration: boolean;
    /** Failed attempts at the current step. */
    attemptCount: number;
    /** The end of the job's backoff, or 0 when the job is ready. */
    nextAttemptAt: number;
    /** The reason of the last failed attempt. */
    errorCode: ProcessingErrorCode | null;
    createdAt: number;
};

export type JobSubject = Pick<Job, "articleId" | "conceptId">;

/** A job whose last attempt failed. `languageTag` is the language that the failed step worked in. */
export type QueueFailure = JobSubject & {
    jobId: string;
    title: string;
    errorCode: ProcessingErrorCode;
    nextAttemptAt: number;
    languageTag: string | null;
};

export type QueueCounts = Record<JobState, number>;

export type RegenerationProgress = { completedCount: number; totalCount: number };

export type QueueActivity = {
    isWorking: boolean;
    /** The job that holds the model, or else a job that is extracting. */
    currentJob: Pick<Job, "articleId" | "conceptId" | "step"> | null;
    /** Completed fraction of the current job, from 0 to 1. */
    progress: number;
};

/** Returns the ID of the job's article or concept. */
export function getJobSubjectId({ articleId, conceptId }: JobSubject): string {
    const subjectId = articleId ?? conceptId;
    if (subjectId === null) {
        throw new Error("One of articleId and conceptId must be set");
    }
    return subjectId;
}

/** Returns the priority with which the job continues: a long document must not delay the user's other work. */
export function getDocumentPriority({ priority }: Job, isLongDocument: boolean): Priority {
    return isLongDocument && priority < PRIORITIES.longDocument ? PRIORITIES.longDocument : priority;
}
