import { updateArticleState } from "@/domain/articles/updateArticleState";
import type { MergeOutcome } from "@/domain/sync/listRepairs";
import type { Transaction } from "@/storage/database";
import { getSettings, updateSettings } from "@/storage/settings";
import { listUnfinishedArticleIdsWithJob } from "@/storage/syncedArticles";

/**
 * A phone that was set up from another's device backup has the same `deviceId`, and would process articles whose files
 * it lacks. The first one to pull an article that the other has saved takes a new ID, together with its own jobs.
 */
export async function replaceClonedDeviceId(transaction: Transaction, pulledOutcomes: MergeOutcome[]): Promise<void> {
    const { deviceId } = await getSettings(transaction);
    if (!pulledOutcomes.some((outcome) => findSavingDeviceId(outcome) === deviceId)) {
        return;
    }
    const newDeviceId = transaction.createId();
    await updateSettings(transaction, { deviceId: newDeviceId });
    for (const articleId of await listUnfinishedArticleIdsWithJob(transaction, deviceId)) {
        await updateArticleState(transaction, articleId, { processingDeviceId: newDeviceId });
    }
}

/** Returns the device that saved an article that is new here, or null when that is not certain. */
function findSavingDeviceId({ local, merged }: MergeOutcome): string | null {
    if (local || merged.type !== "article" || merged.deleted) {
        return null;
    }
    // Merging duplicates can assign a fetched page to a device that has not pulled it yet.
    const isFetchedPage = merged.record.normalizedUrl !== null && merged.record.originalText !== "";
    return isFetchedPage ? null : merged.record.processingDeviceId;
}
