import { applyAvailability } from "@/domain/pipeline/applyAvailability";
import { createJobSelector } from "@/domain/pipeline/createJobSelector";
import type { StepPool } from "@/domain/pipeline/createStepPool";
import { deleteUnreferencedFiles } from "@/domain/pipeline/deleteUnreferencedFiles";
import { releaseJob, startJob } from "@/domain/pipeline/jobTransitions";
import type { WorkerDependencies } from "@/domain/pipeline/workerTypes";
import type { Job, JobLane } from "@/models/job";
import { listJobCounts } from "@/storage/jobCounts";
import { findJobById } from "@/storage/jobs";
import { clearElapsedDelays, findEarliestAttemptTime, listRunningJobs } from "@/storage/jobScheduling";

const DELAY_BATCH_SIZE = 500;

/** Starts every job that can run. Returns the next time at which another one can, or null when none is delayed. */
type Dispatcher = () => Promise<number | null>;

/** Creates the dispatcher. Its calls must not overlap, and none costs more when the backlog grows. */
export function createDispatcher(
    { services, database, availabilityMonitor }: WorkerDependencies,
    pool: StepPool,
): Dispatcher {
    const selectNextJob = createJobSelector();

    function isModelAvailable(): boolean {
        return availabilityMonitor.availability.getValue() === "available";
    }

    function canStartJob(lane: JobLane): boolean {
        const lacksResource =
            (lane === "network" && !services.isOnline.getValue()) || (lane === "model" && !isModelAvailable());
        return !lacksResource && pool.hasFreeSlot(lane);
    }

    /** Aborts each step whose job is gone, and releases each job that a termination left in the running state. */
    async function reconcileRunningJobs(): Promise<void> {
        const runs = pool.listRuns();
        const storedJobIds = (await listRunningJobs(database)).map(({ id }) => id);
        for (const run of runs.filter(({ job }) => !storedJobIds.includes(job.id))) {
            run.controller.abort();
        }
        for (const jobId of storedJobIds.filter((id) => !runs.some(({ job }) => job.id === id))) {
            await database.runTransaction(async (transaction) => {
                const job = await findJobById(transaction, jobId);
                if (job) {
                    await releaseJob(transaction, job);
                }
            });
        }
    }

    async function endElapsedBackoffs(currentTime: number): Promise<void> {
        const earliestAttemptTime = await findEarliestAttemptTime(database);
        if (earliestAttemptTime !== null && earliestAttemptTime <= currentTime) {
            await database.runTransaction((transaction) => clearElapsedDelays(transaction, DELAY_BATCH_SIZE));
        }
    }

    function claimNextJob(lane: JobLane): Promise<Job | null> {
        return database.runTransaction(async (transaction) => {
            const job = await selectNextJob(transaction, lane);
            if (!job || pool.exceedsBulkConcurrency(job)) {
                return null;
            }
            await startJob(transaction, job);
            return job;
        });
    }

    async function fillLane(lane: JobLane): Promise<void> {
        while (canStartJob(lane)) {
            const job = await claimNextJob(lane);
            if (!job) {
                return;
            }
            pool.startStep(job);
        }
    }

    async function findNextWakeTime(dispatchTime: number): Promise<number | null> {
        const deferralEndTimes = pool.listDeferralEndTimes().filter((endTime) => endTime > dispatchTime);
        const wakeTime = Math.min((await findEarliestAttemptTime(database)) ?? Infinity, ...deferralEndTimes);
        return wakeTime === Infinity ? null : wakeTime;
    }

    async function startReadyJobs(dispatchTime: number): Promise<void> {
        await reconcileRunningJobs();
        await endElapsedBackoffs(dispatchTime);
        const jobCounts = await listJobCounts(database);
        await applyAvailability(database, jobCounts, isModelAvailable());
        for (const { lane } of jobCounts.filter(({ state }) => state === "pending")) {
            await fillLane(lane);
        }
    }

    return async function dispatchJobs() {
        const dispatchTime = services.getCurrentTime();
        try {
            await startReadyJobs(dispatchTime);
        } finally {
            // On a full disk no job can start until this has freed space.
            await deleteUnreferencedFiles(database, services.files);
        }
        return findNextWakeTime(dispatchTime);
    };
}
