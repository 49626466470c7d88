import type { Concept } from "@/models/concept";
import { PRIORITIES, type Priority } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { deleteConceptJob, enqueueConceptRefresh } from "@/storage/jobs";

/**
 * Queues a refresh, unless the concept is hidden or merged. Either way a refresh in flight becomes stale, so it can
 * store nothing that it derived from the previous sources.
 */
export async function requestRefresh(
    transaction: Transaction,
    concept: Concept,
    priority: Priority = PRIORITIES.interactive,
): Promise<void> {
    if (concept.hidden || concept.mergedInto !== null) {
        await deleteConceptJob(transaction, concept.id);
        return;
    }
    await enqueueConceptRefresh(transaction, concept.id, priority);
}
