import { runPendingRepairs } from "@/domain/sync/runPendingRepairs";
import { runSyncCycle } from "@/domain/sync/runSyncCycle";
import { sendRequest } from "@/domain/sync/sendRequest";
import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import type { Services } from "@/models/services";
import { SYNC_DISABLED_REASONS, SyncError, type SyncStatus } from "@/models/syncStore";
import type { Database } from "@/storage/database";
import { getSettings } from "@/storage/settings";
import { getSyncState } from "@/storage/syncState";

type SyncAttempt = {
    services: Pick<Services, "syncStore" | "isOnline" | "getCurrentTime">;
    database: Database;
    signal: AbortSignal;
    /** True until the delay that the server asked for has passed. */
    isThrottled: boolean;
    onCycleStart(): void;
    onThrottle(retryAfterMs: number): void;
};

/** Runs a sync cycle if one is possible. Returns the resulting status, or null when the attempt was aborted. */
export async function attemptSync(attempt: SyncAttempt): Promise<SyncStatus | null> {
    try {
        await resumeRepairs(attempt);
        return await runCycleIfPossible(attempt);
    } catch (error) {
        return attempt.signal.aborted ? null : handleFailure(attempt, error);
    }
}

/** Returns null when sync is on. */
export async function findOffStatus(database: Database): Promise<SyncStatus | null> {
    const { syncEnabled } = await getSettings(database);
    return syncEnabled ? null : { state: "off", disabledReason: (await getSyncState(database)).disabledReason };
}

/** Finishes a pull or a restore that was terminated after its merge. This needs neither sync nor a connection. */
async function resumeRepairs({ database, signal }: SyncAttempt): Promise<void> {
    const { isPullIncomplete } = await getSyncState(database);
    if (!isPullIncomplete || !(await getSettings(database)).syncEnabled) {
        await runPendingRepairs(database, { signal });
    }
}

async function runCycleIfPossible({
    services,
    database,
    signal,
    isThrottled,
    onCycleStart,
}: SyncAttempt): Promise<SyncStatus> {
    if (!services.syncStore) {
        return { state: "unavailable" };
    }
    const context = { database, syncStore: services.syncStore, signal };
    if (!(await sendRequest(context, (syncStore) => syncStore.isSignedIn()))) {
        return { state: "signedOut" };
    }
    const offStatus = await findOffStatus(database);
    if (offStatus) {
        return offStatus;
    }
    if (!services.isOnline.getValue()) {
        return { state: "waitingForConnection" };
    }
    if (isThrottled) {
        return { state: "delayed" };
    }
    onCycleStart();
    await runSyncCycle(context);
    return { state: "synced", syncedAt: services.getCurrentTime() };
}

async function handleFailure({ services, database, onThrottle }: SyncAttempt, error: unknown): Promise<SyncStatus> {
    const { code, details } = error instanceof SyncError ? error : new SyncError("unexpected", String(error));
    const disabledReason = SYNC_DISABLED_REASONS.find((reason) => reason === code);
    if (disabledReason && (await getSettings(database)).syncEnabled) {
        await setSyncEnabled(database, false, disabledReason);
    } else if (code === "throttled") {
        onThrottle(Number(details.retryAfterMs));
    } else if (code === "unexpected") {
        console.error("The sync attempt failed", error);
    }

    if (!services.syncStore) {
        return { state: "unavailable" };
    }
    if (code === "signedOut") {
        return { state: "signedOut" };
    }
    return (await findOffStatus(database)) ?? { state: code === "offline" ? "waitingForConnection" : "delayed" };
}
