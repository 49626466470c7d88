import { SyncError, type SyncStore } from "@/models/syncStore";
import type { Database } from "@/storage/database";
import { runWithTimeout } from "@/utils/async/runWithTimeout";

/** `signal` aborts when sync is turned off, the account changes or the app stops. */
export type SyncContext = { database: Database; syncStore: SyncStore; signal: AbortSignal };

const REQUEST_TIMEOUT_MS = 5 * 60_000;

/** Calls the store. Rejects at once when the context's signal aborts, and when the call outlasts its timeout. */
export function sendRequest<Result>(
    { syncStore, signal }: SyncContext,
    request: (syncStore: SyncStore) => Promise<Result>,
): Promise<Result> {
    return runWithTimeout(() => request(syncStore), {
        timeoutMs: REQUEST_TIMEOUT_MS,
        signal,
        createError: (reason) => new SyncError("offline", `The SyncStore request ended with reason "${reason}"`),
    });
}
