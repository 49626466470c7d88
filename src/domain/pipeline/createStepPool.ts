import { DEFERRAL_DELAY_MS, runJobStep } from "@/domain/pipeline/runJobStep";
import type { WorkerDependencies } from "@/domain/pipeline/workerTypes";
import { PRIORITIES, type Job, type JobLane } from "@/models/job";

/** A second recognition slot keeps a long transcription, which cannot be preempted, from blocking a photo. */
const CONCURRENCY_BY_LANE: Record<JobLane, number> = { index: 1, file: 1, network: 4, recognition: 2, model: 1 };

/** Leaves a slot for the link that the user has just saved. */
const BULK_CONCURRENCY = 3;

type StepRun = { job: Job; controller: AbortController; stepProgress: number };

type StepPoolListener = { isSuspended(): boolean; onProgress(): void; onStepSettled(): void };

/** The running steps, and the capacity that they leave in each lane. */
export interface StepPool {
    listRuns(): StepRun[];
    hasFreeSlot(lane: JobLane): boolean;
    exceedsBulkConcurrency(job: Job): boolean;
    /** Runs the current step of `job`, whose stored state must be "running". A suspended worker starts nothing. */
    startStep(job: Job): void;
    /** Returns the time at which the latest deferral of each lane ends or ended. */
    listDeferralEndTimes(): number[];
    clearDeferrals(): void;
}

/** Creates an empty pool. */
export function createStepPool(dependencies: WorkerDependencies, listener: StepPoolListener): StepPool {
    const { services } = dependencies;
    const runs = new Set<StepRun>();
    const deferralEndTimes = new Map<JobLane, number>();

    function countRuns(lane: JobLane): number {
        return [...runs].filter(({ job }) => job.lane === lane).length;
    }

    function deferLane(lane: JobLane): void {
        deferralEndTimes.set(lane, services.getCurrentTime() + DEFERRAL_DELAY_MS);
    }

    function isLaneDeferred(lane: JobLane): boolean {
        return (deferralEndTimes.get(lane) ?? 0) > services.getCurrentTime();
    }

    async function executeRun(run: StepRun): Promise<void> {
        runs.add(run);
        try {
            const { shouldDeferLane } = await runJobStep(dependencies, run.job, {
                signal: run.controller.signal,
                isSuspended: listener.isSuspended,
                reportProgress(fraction) {
                    run.stepProgress = Math.max(run.stepProgress, fraction);
                    listener.onProgress();
                },
            });
            if (shouldDeferLane) {
                deferLane(run.job.lane);
            }
        } catch (error) {
            // The job is still stored as running. The next dispatch returns it to the queue.
            console.error(`Could not record the failure of job "${run.job.id}"`, error);
            deferLane(run.job.lane);
        } finally {
            runs.delete(run);
            listener.onStepSettled();
        }
    }

    return {
        listRuns: () => [...runs],
        hasFreeSlot: (lane) =>
            !listener.isSuspended() && !isLaneDeferred(lane) && countRuns(lane) < CONCURRENCY_BY_LANE[lane],
        exceedsBulkConcurrency: (job) => job.priority === PRIORITIES.bulk && countRuns(job.lane) >= BULK_CONCURRENCY,
        startStep(job) {
            if (!listener.isSuspended()) {
                void executeRun({ job, controller: new AbortController(), stepProgress: 0 });
            }
        },
        listDeferralEndTimes: () => [...deferralEndTimes.values()],
        clearDeferrals: () => deferralEndTimes.clear(),
    };
}
