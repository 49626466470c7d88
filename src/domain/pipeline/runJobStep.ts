import { classifyStepError, type StepFailure } from "@/domain/pipeline/classifyStepError";
import { createJobContext } from "@/domain/pipeline/createJobContext";
import { backOffJob, failJob, pauseJob, releaseJob } from "@/domain/pipeline/jobTransitions";
import { runStep } from "@/domain/pipeline/steps/runStep";
import type { StepControls, WorkerDependencies } from "@/domain/pipeline/workerTypes";
import type { ProcessingErrorCode } from "@/models/errors";
import type { Job } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { findJobById } from "@/storage/jobs";
import type { ObservableValue } from "@/utils/async/createObservableValue";

/** The wait after a failure that is not an attempt. */
export const DEFERRAL_DELAY_MS = 10_000;

/** What a request ends with when iOS suspends the app, or the connection drops, while it is in flight. */
const INTERRUPTION_ERROR_CODES: ProcessingErrorCode[] = ["pageTimeout", "pageUnreachable", "modelTimeout"];

type StepOutcome = { shouldDeferLane: boolean };

type StepConditions = { wasInBackground: boolean; wasOffline: boolean };

/** Runs the current step of a running job. When the step fails, the job is delayed, paused or failed. */
export async function runJobStep(
    dependencies: WorkerDependencies,
    job: Job,
    controls: StepControls,
): Promise<StepOutcome> {
    const foregroundWatch = watchCondition(dependencies.services.isForeground);
    const connectionWatch = watchCondition(dependencies.services.isOnline);
    try {
        await runStep(createJobContext(dependencies, job, controls));
        return { shouldDeferLane: false };
    } catch (error) {
        if (controls.signal.aborted) {
            return { shouldDeferLane: false };
        }
        return await recordFailure(dependencies, job.id, classifyStepError(error), {
            wasInBackground: foregroundWatch.wasEverFalse(),
            wasOffline: connectionWatch.wasEverFalse(),
        });
    } finally {
        foregroundWatch.stopWatching();
        connectionWatch.stopWatching();
    }
}

async function recordFailure(
    { database, availabilityMonitor }: WorkerDependencies,
    jobId: string,
    failure: StepFailure,
    conditions: StepConditions,
): Promise<StepOutcome> {
    // The system can report "available" while its assets are missing. Without a delay the job would resume at once.
    const isMisreported =
        failure.type === "unavailable" && (await availabilityMonitor.refreshAvailability()) === "available";
    await database.runTransaction(async (transaction) => {
        const job = await findJobById(transaction, jobId);
        if (job && isMisreported) {
            await pauseJob(transaction, job, transaction.timestamp + DEFERRAL_DELAY_MS);
        } else if (job) {
            await applyFailure(transaction, job, failure, conditions);
        }
    });
    return { shouldDeferLane: failure.type === "deferred" || isMisreported };
}

function applyFailure(
    transaction: Transaction,
    job: Job,
    failure: StepFailure,
    conditions: StepConditions,
): Promise<void> {
    switch (failure.type) {
        case "interrupted":
            return releaseJob(transaction, job);
        case "deferred":
            return releaseJob(transaction, job, { errorCode: failure.errorCode });
        case "unavailable":
            return pauseJob(transaction, job);
        case "permanent":
            return failJob(transaction, job, failure.errorCode);
        case "transient":
            return applyTransientFailure(transaction, job, failure.errorCode, conditions);
    }
}

function applyTransientFailure(
    transaction: Transaction,
    job: Job,
    errorCode: ProcessingErrorCode,
    { wasInBackground, wasOffline }: StepConditions,
): Promise<void> {
    const isInterruption = INTERRUPTION_ERROR_CODES.includes(errorCode);
    if (isInterruption && wasOffline && job.lane === "network") {
        return releaseJob(transaction, job);
    }
    if (isInterruption && wasInBackground) {
        return releaseJob(transaction, job, { nextAttemptAt: transaction.timestamp + DEFERRAL_DELAY_MS });
    }
    return backOffJob(transaction, job, errorCode);
}

function watchCondition(condition: ObservableValue<boolean>): { wasEverFalse(): boolean; stopWatching(): void } {
    let wasEverFalse = !condition.getValue();
    const stopWatching = condition.subscribe((value) => {
        wasEverFalse ||= !value;
    });
    return { wasEverFalse: () => wasEverFalse, stopWatching };
}
