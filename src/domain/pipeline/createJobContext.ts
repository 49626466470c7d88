import { advanceJob } from "@/domain/pipeline/jobTransitions";
import { StepInterruptedError } from "@/domain/pipeline/StepInterruptedError";
import type { JobContext, StepControls, WorkerDependencies } from "@/domain/pipeline/workerTypes";
import type { Job } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { findJobResult, saveJobResult } from "@/storage/jobResults";
import { findJobById } from "@/storage/jobs";
import { findNextReadyJob } from "@/storage/jobScheduling";

/** Creates the context through which one step of `job` calls the model and writes to the database. */
export function createJobContext(
    { services, database, modelScheduler }: WorkerDependencies,
    job: Job,
    { signal, isSuspended, reportProgress }: StepControls,
): JobContext {
    function commitIfCurrent(operation: (transaction: Transaction) => Promise<void>): Promise<void> {
        return database.runTransaction(async (transaction) => {
            if (!(await findJobById(transaction, job.id))) {
                throw new StepInterruptedError(`Job "${job.id}" was deleted or replaced`);
            }
            await operation(transaction);
        });
    }

    async function throwIfPreempted(): Promise<void> {
        const nextJob = await findNextReadyJob(database, job.lane);
        if (isSuspended() || (nextJob && nextJob.priority < job.priority)) {
            throw new StepInterruptedError(`Job "${job.id}" was preempted`);
        }
    }

    async function runWithCheckpoint<Result>(key: string, computeResult: () => Promise<Result>): Promise<Result> {
        const checkpoint = await findJobResult(database, job.id, `checkpoint:${key}`);
        if (checkpoint) {
            return checkpoint.result as Result;
        }
        const result = await computeResult();
        await commitIfCurrent((transaction) => saveJobResult(transaction, job.id, `checkpoint:${key}`, { result }));
        return result;
    }

    return {
        job,
        database,
        services,
        signal,
        reportProgress,
        commitIfCurrent,
        throwIfPreempted,
        runWithCheckpoint,
        async runModelCall(modelCall) {
            await throwIfPreempted();
            return modelScheduler.runModelCall(modelCall, { priority: job.priority, signal });
        },
        completeStep: (saveResults) =>
            commitIfCurrent(async (transaction) => advanceJob(transaction, job, await saveResults(transaction))),
    };
}
