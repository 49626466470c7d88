import type { Tombstone } from "@/models/record";
import { RECORD_TYPES } from "@/models/recordTypes";
import type { LiveVersion } from "@/models/recordVersion";
import type { Transaction } from "@/storage/database";
import { addPendingRepairs } from "@/storage/pendingRepairs";
import { findRecordHeader, getNextTimestamps } from "@/storage/records";
import { findMergeTargetId, listTombstones } from "@/storage/tombstones";

/**
 * Stamps the backup's version of each deleted article and chat thread as a user's edit, so that it wins the merge
 * against its tombstone, and does the same for the records that were deleted with it. Any other deleted record, such
 * as a correction that the user removed, keeps its timestamps and stays deleted.
 * `revivedIds` collects the revived parents across the batches of one restore.
 */
export async function stampRevivedRecords(
    transaction: Transaction,
    versions: LiveVersion[],
    revivedIds: Set<string>,
): Promise<LiveVersion[]> {
    const stampedVersions: LiveVersion[] = [];
    for (const type of RECORD_TYPES.filter((candidate) => versions.some((version) => version.type === candidate))) {
        const versionsOfType = versions.filter((version) => version.type === type);
        const tombstones = await listTombstones(
            transaction,
            type,
            versionsOfType.map(({ record }) => record.id),
        );
        for (const version of versionsOfType) {
            const tombstone = tombstones.find(({ id }) => id === version.record.id);
            if (tombstone && (await isRevived(transaction, version, tombstone, revivedIds))) {
                await registerRevival(transaction, version, revivedIds);
                stampedVersions.push(stampAsUserEdit(transaction, version, tombstone));
            } else {
                stampedVersions.push(version);
            }
        }
    }
    return stampedVersions;
}

async function isRevived(
    transaction: Transaction,
    { type, record }: LiveVersion,
    tombstone: Tombstone,
    revivedIds: Set<string>,
): Promise<boolean> {
    switch (type) {
        case "article":
            return (await findMergeTargetId(transaction, type, tombstone)) === null;
        case "chatThread":
        case "tag":
            return true;
        case "correction":
            // A deletion together with the article is not a user change of the correction.
            return revivedIds.has(record.articleId) && tombstone.userUpdatedAt < tombstone.updatedAt;
        case "articleTag":
        case "conceptSource":
            return revivedIds.has(record.articleId);
        case "concept":
            return revivedIds.has(record.mergedInto ?? record.id);
        case "conceptLink":
            return revivedIds.has(record.fromId) || revivedIds.has(record.toId);
        case "chatMessage":
            return revivedIds.has(record.threadId);
    }
}

async function registerRevival(
    transaction: Transaction,
    { type, record }: LiveVersion,
    revivedIds: Set<string>,
): Promise<void> {
    if (type === "article" || type === "chatThread") {
        revivedIds.add(record.id);
    } else if (type === "conceptSource" && !revivedIds.has(record.conceptId)) {
        revivedIds.add(record.conceptId);
        // A concept that outlived the article has dropped the points that cited it. A deleted one returns complete.
        if (await findRecordHeader(transaction, "concept", record.conceptId)) {
            await addPendingRepairs(transaction, [{ kind: "conceptRefresh", recordId: record.conceptId }]);
        }
    }
}

function stampAsUserEdit<Version extends LiveVersion>(
    transaction: Transaction,
    version: Version,
    tombstone: Tombstone,
): Version {
    const latest = version.record.updatedAt > tombstone.updatedAt ? version.record : tombstone;
    return { ...version, record: { ...version.record, ...getNextTimestamps(transaction, latest, "user") } };
}
