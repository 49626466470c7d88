import { deleteArticleRecords } from "@/domain/articles/deleteArticleRecords";
import { mergeDuplicateArticle } from "@/domain/articles/mergeDuplicateArticle";
import { repairArticleJobs } from "@/domain/articles/repairArticleJobs";
import { requeueArticle } from "@/domain/articles/requeueArticle";
import { updateArticleState } from "@/domain/articles/updateArticleState";
import { PRIORITIES } from "@/models/job";
import { findArticleState } from "@/storage/articles";
import { listSourcesByArticle } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { deleteRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { listArticleIdsByDevice, listDuplicatePairs } from "@/storage/syncedArticles";
import { findMergeTargetId, findTombstone, listTombstones, listTombstonesMergedInto } from "@/storage/tombstones";

/** Removes what other devices added to deleted articles, or moves it to the article that replaced a duplicate. */
export async function repairDeletedArticles(transaction: Transaction, articleIds: string[]): Promise<void> {
    for (const tombstone of await listTombstones(transaction, "article", articleIds)) {
        const targetId = await findMergeTargetId(transaction, "article", tombstone);
        if (targetId === null) {
            await deleteArticleRecords(transaction, tombstone.id, "system");
        } else if (await findArticleState(transaction, targetId)) {
            await mergeDuplicateArticle(transaction, tombstone.id, targetId);
        }
    }
}

/** Merges articles with the same URL and text into the one that was saved first. */
export async function repairDuplicateArticles(transaction: Transaction, articleIds: string[]): Promise<void> {
    // A duplicate's tombstone can arrive before the article that replaced it.
    const tombstones = await listTombstonesMergedInto(transaction, articleIds);
    await repairDeletedArticles(
        transaction,
        tombstones.map((tombstone) => tombstone.id),
    );

    for (const { duplicateId, targetId } of await listDuplicatePairs(transaction, articleIds)) {
        await reassignStalledTarget(transaction, duplicateId, targetId);
        await mergeDuplicateArticle(transaction, duplicateId, targetId);
    }
}

/** Organizes this device's articles again when they are sources of a concept that no device has kept. */
export async function repairOrphanedSources(transaction: Transaction, articleIds: string[]): Promise<void> {
    for (const articleId of await listOwnArticleIds(transaction, articleIds)) {
        for (const source of await listSourcesByArticle(transaction, articleId)) {
            if (await findTombstone(transaction, "concept", source.conceptId)) {
                await deleteRecord(transaction, "conceptSource", source.id, "system");
                await requeueOrganizedArticle(transaction, articleId);
            }
        }
    }
}

/** Organizes this device's articles again when changes on other devices have left them without any concept. */
export async function repairLostSources(transaction: Transaction, articleIds: string[]): Promise<void> {
    for (const articleId of await listOwnArticleIds(transaction, articleIds)) {
        if ((await listSourcesByArticle(transaction, articleId)).length === 0) {
            await requeueOrganizedArticle(transaction, articleId);
        }
    }
}

/** A target whose device cannot organize it, such as a device without the system AI, moves to the duplicate's device. */
async function reassignStalledTarget(transaction: Transaction, duplicateId: string, targetId: string): Promise<void> {
    const duplicate = await findArticleState(transaction, duplicateId);
    const target = await findArticleState(transaction, targetId);
    if (duplicate?.status === "done" && (target?.status === "paused" || target?.status === "failed")) {
        const { processingDeviceId } = duplicate;
        await updateArticleState(transaction, targetId, { status: "queued", errorCode: null, processingDeviceId });
        await repairArticleJobs(transaction, [targetId]);
    }
}

async function listOwnArticleIds(transaction: Transaction, articleIds: string[]): Promise<string[]> {
    const { deviceId } = await getSettings(transaction);
    return listArticleIdsByDevice(transaction, articleIds, deviceId);
}

async function requeueOrganizedArticle(transaction: Transaction, articleId: string): Promise<void> {
    if ((await findArticleState(transaction, articleId))?.status === "done") {
        await requeueArticle(transaction, articleId, PRIORITIES.bulk);
    }
}
