import type { AvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import type { ModelScheduler } from "@/domain/ai/createModelScheduler";
import type { StepContext } from "@/domain/ai/stepContext";
import type { Job } from "@/models/job";
import type { Services } from "@/models/services";
import type { Database, Transaction } from "@/storage/database";

type WorkerServices = Pick<
    Services,
    | "systemAI"
    | "fetch"
    | "files"
    | "pdfReader"
    | "isOnline"
    | "isForeground"
    | "getDeviceLanguageTag"
    | "getCurrentTime"
>;

export type WorkerDependencies = {
    services: WorkerServices;
    database: Database;
    modelScheduler: ModelScheduler;
    availabilityMonitor: AvailabilityMonitor;
};

/** The step that a job continues with, or null when the job is finished. */
export type NextStep = (Pick<Job, "step"> & Partial<Pick<Job, "priority" | "outputLang">>) | null;

/** The worker's side of one running step. */
export type StepControls = {
    /** Aborts when the job has been deleted or replaced, or the worker stops. */
    signal: AbortSignal;
    isSuspended(): boolean;
    reportProgress(fraction: number): void;
};

export interface JobContext extends StepContext {
    job: Job;
    database: Database;
    services: WorkerServices;
    signal: AbortSignal;
    /** Rejects when the worker is suspended or a more urgent job needs the lane. The step resumes from its checkpoints. */
    throwIfPreempted(): Promise<void>;
    /** Commits the writes of `saveResults` together with the step that it returns, while the job is current. */
    completeStep(saveResults: (transaction: Transaction) => Promise<NextStep>): Promise<void>;
}
