import { createDispatcher } from "@/domain/pipeline/createDispatcher";
import { createStepPool } from "@/domain/pipeline/createStepPool";
import { getQueueActivity, IDLE_ACTIVITY } from "@/domain/pipeline/getQueueActivity";
import { DEFERRAL_DELAY_MS } from "@/domain/pipeline/runJobStep";
import type { WorkerDependencies } from "@/domain/pipeline/workerTypes";
import type { QueueActivity } from "@/models/job";
import type { EntityChange } from "@/models/recordTypes";
import { releaseFileReservations } from "@/storage/unreferencedFiles";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

export interface Worker {
    activity: ObservableValue<QueueActivity>;
    /** Resolves when no step is running or can start now. Delayed, paused and offline jobs are not waited for. */
    waitUntilIdle(): Promise<void>;
    /** Starts no further step, and resolves when the running ones have reached their next checkpoint. */
    suspendWorker(): Promise<void>;
    resumeWorker(): void;
    /** Aborts the running steps. Their jobs continue from their checkpoints at the next launch. */
    stopWorker(): Promise<void>;
}

/** Starts running the job queue. The worker wakes on events, and holds a timer only while a job is delayed. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Worker> {
    const { services, database, availabilityMonitor } = dependencies;
    const activity = createObservableValue(IDLE_ACTIVITY);
    const idleCallbacks: (() => void)[] = [];
    let mode: "active" | "suspended" | "stopped" = "active";
    let isDispatching = false;
    let isDispatchRequested = false;
    let wakeTimer: ReturnType<typeof setTimeout> | undefined;

    const pool = createStepPool(dependencies, {
        isSuspended: () => mode !== "active",
        onProgress: publishActivity,
        onStepSettled: requestDispatch,
    });
    const dispatchJobs = createDispatcher(dependencies, pool);

    function requestDispatch(): void {
        isDispatchRequested = true;
        if (!isDispatching) {
            void runDispatchLoop();
        }
    }

    async function runDispatchLoop(): Promise<void> {
        isDispatching = true;
        while (isDispatchRequested && mode === "active") {
            isDispatchRequested = false;
            scheduleWakeUp(await dispatchJobs().catch(handleDispatchError));
            // The pool can be empty between two steps, which the user must not see as an idle queue.
            if (pool.listRuns().length > 0) {
                publishActivity();
            }
        }
        isDispatching = false;
        publishActivity();
        if (pool.listRuns().length === 0) {
            idleCallbacks.splice(0).forEach((callback) => callback());
        }
    }

    function handleDispatchError(error: unknown): number {
        console.error("Could not dispatch jobs", error);
        return services.getCurrentTime() + DEFERRAL_DELAY_MS;
    }

    function scheduleWakeUp(wakeTime: number | null): void {
        clearTimeout(wakeTimer);
        if (wakeTime !== null && mode === "active") {
            wakeTimer = setTimeout(requestDispatch, Math.max(0, wakeTime - services.getCurrentTime()));
        }
    }

    function publishActivity(): void {
        const nextActivity = getQueueActivity(pool.listRuns());
        if (JSON.stringify(nextActivity) !== JSON.stringify(activity.getValue())) {
            activity.setValue(nextActivity);
        }
    }

    /** A rate limit or a missing model may have ended with the change that calls this. */
    function retryDeferredLanes(): void {
        pool.clearDeferrals();
        requestDispatch();
    }

    function waitUntilIdle(): Promise<void> {
        return new Promise((resolve) => {
            idleCallbacks.push(resolve);
            requestDispatch();
        });
    }

    await database.runTransaction(releaseFileReservations).catch((error: unknown) => {
        // The app must open on a full disk, so that the user can delete something.
        console.error("Could not release the file reservations", error);
    });
    const unsubscribeFunctions = [
        database.subscribeToChanges((changes) => changes.some(affectsQueue) && requestDispatch()),
        services.isOnline.subscribe(requestDispatch),
        services.isForeground.subscribe(retryDeferredLanes),
        availabilityMonitor.availability.subscribe(retryDeferredLanes),
    ];
    requestDispatch();

    return {
        activity,
        waitUntilIdle,
        suspendWorker() {
            mode = mode === "stopped" ? mode : "suspended";
            clearTimeout(wakeTimer);
            return waitUntilIdle();
        },
        resumeWorker() {
            mode = mode === "stopped" ? mode : "active";
            requestDispatch();
        },
        stopWorker() {
            mode = "stopped";
            clearTimeout(wakeTimer);
            unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            pool.listRuns().forEach(({ controller }) => controller.abort());
            return waitUntilIdle();
        },
    };
}

/** Deleting an article or a concept deletes its job by cascade, which reports no job change. */
function affectsQueue({ type, operation }: EntityChange): boolean {
    return type === "job" || (operation === "delete" && (type === "article" || type === "concept"));
}
