import { mergeVersions } from "@/domain/sync/mergeVersions";
import { runPendingRepairs } from "@/domain/sync/runPendingRepairs";
import { sendRequest, type SyncContext } from "@/domain/sync/sendRequest";
import { parseVersion, type RecordVersion } from "@/models/recordVersion";
import { getSyncState, updateSyncState } from "@/storage/syncState";

/** Merges every page of the server's changes. Each page commits with its token, so an interrupted pull resumes. */
export async function pullChanges(context: SyncContext): Promise<void> {
    const { database, signal } = context;
    let hasMore = true;
    while (hasMore) {
        const { changeToken } = await getSyncState(database);
        const page = await sendRequest(context, (syncStore) => syncStore.pullRecords(changeToken));
        await database.runTransaction(async (transaction) => {
            await mergeVersions(transaction, parseVersions(page.records), "pull");
            await updateSyncState(transaction, { changeToken: page.token, isPullIncomplete: page.hasMore });
        });
        hasMore = page.hasMore;
        // Before the last page, the other repairs would take a record that has not arrived for a missing one.
        await runPendingRepairs(database, hasMore ? { signal, kinds: ["searchIndex"] } : { signal });
    }
}

function parseVersions(records: unknown[]): RecordVersion[] {
    const versions = records.map(parseVersion).filter((version) => version !== null);
    if (versions.length < records.length) {
        console.warn(`Skipped ${records.length - versions.length} pulled records that failed validation`);
    }
    return versions;
}
