import type { ProcessingErrorCode } from "@/models/errors";
import type { Language } from "@/models/language";

/** Order of model calls and jobs. A lower value runs first. */
export const PRIORITIES = { chat: 0, interactive: 1, longDocument: 2, bulk: 3 } as const;

export type Priority = (typeof PRIORITIES)[keyof typeof PRIORITIES];

export type JobStep = "extract" | "detectLanguage" | "translate" | "summarize" | "tag" | "link" | "refreshConcept";

export type JobState = "pending" | "running" | "paused" | "failed";

/** A device-local unit of work. Exactly one of `articleId` and `conceptId` is set. */
export type Job = {
    /** Enqueuing again replaces the row with a new ID, so a step whose job ID no longer exists is stale. */
    id: string;
    articleId: string | null;
    conceptId: string | null;
    step: JobStep;
    state: JobState;
    priority: Priority;
    /** The generation language at the time that the AI steps started. */
    outputLang: Language | null;
    attemptCount: number;
    nextAttemptAt: number;
    errorCode: ProcessingErrorCode | null;
    createdAt: number;
};

export type QueueActivity = {
    isWorking: boolean;
    /** The job that holds the model, or else a job that is extracting. */
    currentJob: Pick<Job, "articleId" | "conceptId" | "step"> | null;
    /** Completed fraction of the current job, from 0 to 1. */
    progress: number;
};
