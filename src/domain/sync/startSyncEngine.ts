import { attemptSync, findOffStatus } from "@/domain/sync/attemptSync";
import { RECORD_SCHEMAS, type EntityChange } from "@/models/recordTypes";
import type { Services } from "@/models/services";
import type { SyncStatus } from "@/models/syncStore";
import type { Database } from "@/storage/database";
import { listOutboxEntries } from "@/storage/outbox";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

export interface SyncEngine {
    status: ObservableValue<SyncStatus>;
    /** Resolves after an attempt that started after this call. It never rejects: a failure is reported in `status`. */
    syncNow(): Promise<void>;
    stopEngine(): Promise<void>;
}

type SyncEngineOptions = {
    services: Pick<Services, "syncStore" | "isOnline" | "isForeground" | "getCurrentTime">;
    database: Database;
};

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Collects the commits of a running pipeline into one push. */
const PUSH_DELAY_MS = 3000;

const INACTIVE_STATES: SyncStatus["state"][] = ["unavailable", "signedOut", "off"];

/**
 * Syncs at launch, after local changes, when the app enters or leaves the foreground, and when the connection or the
 * account changes. Starting it does not wait for the network.
 */
export async function startSyncEngine({ services, database }: SyncEngineOptions): Promise<SyncEngine> {
    const status = createObservableValue<SyncStatus>(
        services.syncStore ? ((await findOffStatus(database)) ?? { state: "syncing" }) : { state: "unavailable" },
    );
    const enqueueTask = createSerialQueue();
    let queuedAttempt: Promise<void> | null = null;
    let controller = new AbortController();
    let pushTimer: Timer;
    let throttleTimer: Timer;
    let isStopped = false;

    function syncNow(): Promise<void> {
        queuedAttempt ??= enqueueTask(runAttempt).catch(console.error);
        return queuedAttempt;
    }

    async function runAttempt(): Promise<void> {
        queuedAttempt = null;
        if (isStopped) {
            return;
        }
        controller = new AbortController();
        const nextStatus = await attemptSync({
            services,
            database,
            signal: controller.signal,
            isThrottled: throttleTimer !== undefined,
            onCycleStart: () => status.setValue({ state: "syncing" }),
            onThrottle: scheduleRetry,
        });
        status.setValue(nextStatus ?? status.getValue());
    }

    function restartSync(): void {
        controller.abort();
        void syncNow();
    }

    function scheduleRetry(retryAfterMs: number): void {
        clearTimeout(throttleTimer);
        throttleTimer = setTimeout(() => {
            throttleTimer = undefined;
            void syncNow();
        }, retryAfterMs);
    }

    async function pushLocalChanges(): Promise<void> {
        pushTimer = undefined;
        // Pulled records are reported as changes too, but leave the outbox empty.
        if ((await listOutboxEntries(database, 1)).length > 0) {
            await syncNow();
        }
    }

    function handleChanges(changes: EntityChange[]): void {
        if (changes.some(({ type, id }) => type === "settings" && id === "syncEnabled")) {
            restartSync();
        } else if (
            !INACTIVE_STATES.includes(status.getValue().state) &&
            changes.some(({ type }) => type in RECORD_SCHEMAS)
        ) {
            pushTimer ??= setTimeout(() => pushLocalChanges().catch(console.error), PUSH_DELAY_MS);
        }
    }

    const unsubscribeFunctions = services.syncStore
        ? [
              database.subscribeToChanges(handleChanges),
              services.isOnline.subscribe(restartSync),
              services.isForeground.subscribe(syncNow),
              services.syncStore.subscribeToAccountChanges(restartSync),
          ]
        : [];
    void syncNow();

    return {
        status,
        syncNow,
        async stopEngine() {
            isStopped = true;
            unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            controller.abort();
            await syncNow();
            clearTimeout(pushTimer);
            clearTimeout(throttleTimer);
        },
    };
}
