import { sendRequest, type SyncContext } from "@/domain/sync/sendRequest";
import { BATCH_RECORD_LIMIT, type RecordVersion } from "@/models/recordVersion";
import type { Transaction } from "@/storage/database";
import { listOutboxEntries, removePushedEntries, type OutboxEntry } from "@/storage/outbox";
import { findVersions, getBatchLength } from "@/storage/recordVersions";

type PushBatch = { entries: OutboxEntry[]; versions: RecordVersion[] };

/** Sends the outbox in `TRANSFER_ORDER`, and returns the number of entries that it sent. */
export async function pushChanges(context: SyncContext): Promise<number> {
    let pushedCount = 0;
    let batchLength: number;
    do {
        batchLength = await pushNextBatch(context);
        pushedCount += batchLength;
    } while (batchLength > 0);
    return pushedCount;
}

async function pushNextBatch(context: SyncContext): Promise<number> {
    const { entries, versions } = await context.database.runTransaction(readNextBatch);
    if (entries.length === 0) {
        return 0;
    }
    const liveVersions = versions.filter((version) => !version.deleted);
    const deletedVersions = versions.filter((version) => version.deleted);
    await sendRequest(context, (syncStore) =>
        liveVersions.length > 0 ? syncStore.pushRecords(liveVersions) : syncStore.deleteRecords(deletedVersions),
    );
    await context.database.runTransaction((transaction) => removePushedEntries(transaction, entries));
    return entries.length;
}

/** A batch holds either records or tombstones. */
async function readNextBatch(transaction: Transaction): Promise<PushBatch> {
    const candidates = await listOutboxEntries(transaction, BATCH_RECORD_LIMIT);
    const lengthLimit = await getBatchLength(
        transaction,
        candidates.map((entry) => entry.recordId),
    );
    const endIndex = candidates.findIndex(
        (entry, index) => index === lengthLimit || entry.deleted !== candidates[0]?.deleted,
    );
    const entries = endIndex === -1 ? candidates : candidates.slice(0, endIndex);

    const versions: RecordVersion[] = [];
    for (const type of new Set(entries.map((entry) => entry.recordType))) {
        const recordIds = entries.filter((entry) => entry.recordType === type).map((entry) => entry.recordId);
        versions.push(...(await findVersions(transaction, type, recordIds)).values());
    }
    return { entries, versions };
}
