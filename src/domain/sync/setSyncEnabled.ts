import type { SyncDisabledReason } from "@/models/syncStore";
import type { Database } from "@/storage/database";
import { updateSettings } from "@/storage/settings";
import { updateSyncState } from "@/storage/syncState";

/**
 * Turns sync on or off, which the engine observes. `disabledReason` is given when sync turns itself off.
 * After sync is turned on, it compares the whole library with the account that is signed in then.
 */
export function setSyncEnabled(
    database: Database,
    syncEnabled: boolean,
    disabledReason: SyncDisabledReason | null = null,
): Promise<void> {
    return database.runTransaction(async (transaction) => {
        await updateSettings(transaction, { syncEnabled });
        await updateSyncState(transaction, { accountId: null, disabledReason });
    });
}
