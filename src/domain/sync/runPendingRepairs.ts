import { deleteThreadMessages } from "@/domain/chat/threads";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { repairConcepts } from "@/domain/concepts/repair/repairConcepts";
import type { TaskControls } from "@/domain/reportProgress";
import { indexArticle } from "@/domain/search/indexArticle";
import {
    repairOrphanedSources,
    repairDeletedArticles,
    repairDuplicateArticles,
    repairLostSources,
} from "@/domain/sync/articleRepairs";
import { repairTags } from "@/domain/tags/repairTags";
import { PRIORITIES } from "@/models/job";
import type { Database, Transaction } from "@/storage/database";
import { countPendingRepairs, REPAIR_KINDS, takePendingRepairs, type RepairKind } from "@/storage/pendingRepairs";
import { findRecord } from "@/storage/records";
import { listTombstones } from "@/storage/tombstones";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { sumValues } from "@/utils/lists/sumValues";

type RepairOptions = TaskControls & { kinds?: readonly RepairKind[] };

/** Screens wait for the database while a batch runs. */
const REPAIR_BATCH_SIZE = 20;

const REPAIR_FUNCTIONS: Record<RepairKind, (transaction: Transaction, recordIds: string[]) => Promise<void>> = {
    deletedArticle: repairDeletedArticles,
    deletedThread: repairDeletedThreads,
    tag: repairTags,
    concept: repairConcepts,
    orphanedSources: repairOrphanedSources,
    duplicateArticle: repairDuplicateArticles,
    lostSources: repairLostSources,
    conceptRefresh: refreshConcepts,
    searchIndex: indexArticles,
};

/** Runs the repairs that merges have left. When `signal` aborts, it returns and the remaining repairs stay pending. */
export async function runPendingRepairs(
    database: Database,
    { kinds = REPAIR_KINDS, signal, onProgress }: RepairOptions = {},
): Promise<void> {
    const countsByKind = await countPendingRepairs(database, kinds);
    const totalCount = sumValues([...countsByKind.values()]);
    let completedCount = 0;
    for (const kind of kinds.filter((candidate) => countsByKind.has(candidate))) {
        while (!signal?.aborted) {
            const batchSize = await database.runTransaction((transaction) => runRepairBatch(transaction, kind));
            completedCount += batchSize;
            onProgress?.(Math.min(completedCount / totalCount, 1));
            if (batchSize < REPAIR_BATCH_SIZE) {
                break;
            }
            await waitForDelay(0);
        }
    }
}

async function runRepairBatch(transaction: Transaction, kind: RepairKind): Promise<number> {
    const recordIds = await takePendingRepairs(transaction, kind, REPAIR_BATCH_SIZE);
    await REPAIR_FUNCTIONS[kind](transaction, recordIds);
    return recordIds.length;
}

async function repairDeletedThreads(transaction: Transaction, threadIds: string[]): Promise<void> {
    for (const tombstone of await listTombstones(transaction, "chatThread", threadIds)) {
        await deleteThreadMessages(transaction, tombstone.id);
    }
}

async function refreshConcepts(transaction: Transaction, conceptIds: string[]): Promise<void> {
    for (const conceptId of conceptIds) {
        const concept = await findRecord(transaction, "concept", conceptId);
        if (concept) {
            await requestRefresh(transaction, concept, PRIORITIES.bulk);
        }
    }
}

async function indexArticles(transaction: Transaction, articleIds: string[]): Promise<void> {
    for (const articleId of articleIds) {
        await indexArticle(transaction, articleId);
    }
}
