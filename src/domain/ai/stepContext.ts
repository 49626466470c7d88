import type { SystemAI } from "@/models/systemAI";
import type { Queryable, Transaction } from "@/storage/database";

export type ModelCall<Result> = (systemAI: SystemAI, signal: AbortSignal) => Promise<Result>;

/** What the worker provides to the step of one job. */
export interface StepContext {
    database: Queryable;
    /** Runs `modelCall` through the scheduler at the job's priority, with a timeout. */
    runModelCall<Result>(modelCall: ModelCall<Result>): Promise<Result>;
    /** Returns the JSON value that the job stored under `key`, or computes and stores it. */
    runWithCheckpoint<Result>(key: string, computeResult: () => Promise<Result>): Promise<Result>;
    /** Commits `operation` only while the job is current. Otherwise it rejects, and the worker abandons the step. */
    commitIfCurrent(operation: (transaction: Transaction) => Promise<void>): Promise<void>;
    /** Reports the completed fraction of the step, from 0 to 1. */
    reportProgress(fraction: number): void;
}
