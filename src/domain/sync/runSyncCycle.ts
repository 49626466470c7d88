import { pullChanges } from "@/domain/sync/pullChanges";
import { pushChanges } from "@/domain/sync/pushChanges";
import { sendRequest, type SyncContext } from "@/domain/sync/sendRequest";
import { SyncError } from "@/models/syncStore";
import { addAllOutboxEntries } from "@/storage/outbox";
import { getSyncState, updateSyncState } from "@/storage/syncState";

/** Exchanges changes with the server until both have the same records. */
export async function runSyncCycle(context: SyncContext): Promise<void> {
    const accountId = await sendRequest(context, (syncStore) => syncStore.getAccountId());
    const state = await getSyncState(context.database);
    if (state.accountId === null) {
        await prepareFullSync(context, accountId);
    } else if (state.accountId !== accountId) {
        throw new SyncError("accountChanged", "accountId differs from the account for which sync was turned on");
    }

    try {
        await exchangeChanges(context);
    } catch (error) {
        // An expired token can also mean that another device created the zone again, without this device's records.
        if (!(error instanceof SyncError && (error.code === "zoneNotFound" || error.code === "tokenExpired"))) {
            throw error;
        }
        await prepareFullSync(context, accountId);
        await exchangeChanges(context);
    }
}

/** The full pull removes the outbox entry of each record that the server already has, so only the rest is uploaded. */
async function prepareFullSync(context: SyncContext, accountId: string): Promise<void> {
    await sendRequest(context, (syncStore) => syncStore.createZone());
    await context.database.runTransaction(async (transaction) => {
        await addAllOutboxEntries(transaction);
        await updateSyncState(transaction, { accountId, changeToken: null });
    });
}

// The server silently ignores a pushed version when another device has just pushed a later one. The pull after every
// push finds that version, and stamps a user's edit again if it lost to background work.
async function exchangeChanges(context: SyncContext): Promise<void> {
    let pushedCount: number;
    do {
        await pullChanges(context);
        pushedCount = await pushChanges(context);
    } while (pushedCount > 0);
}
