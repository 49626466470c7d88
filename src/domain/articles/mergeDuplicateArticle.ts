import { deleteArticleRecords } from "@/domain/articles/deleteArticleRecords";
import { requeueArticle } from "@/domain/articles/requeueArticle";
import { moveArticleSources } from "@/domain/concepts/sources/moveArticleSources";
import { indexArticle } from "@/domain/search/indexArticle";
import { moveArticleTags } from "@/domain/tags/moveArticleTags";
import type { Article } from "@/models/article";
import { getArticle } from "@/storage/articles";
import { listCorrections } from "@/storage/corrections";
import type { Transaction } from "@/storage/database";
import { findRecord, updateRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { markTombstoneMerged } from "@/storage/tombstones";

/**
 * Moves the tags, corrections, concept sources and user's title of `duplicateId` to `targetId`, then deletes it.
 * The target must be the older article, or two devices would delete each other's copy. The duplicate's row may be gone.
 */
export async function mergeDuplicateArticle(
    transaction: Transaction,
    duplicateId: string,
    targetId: string,
): Promise<void> {
    if (duplicateId === targetId) {
        throw new Error(`duplicateId and targetId must differ, received "${targetId}" for both`);
    }
    const target = await getArticle(transaction, targetId);
    await moveUserTitle(transaction, duplicateId, target);
    await moveCorrections(transaction, duplicateId, target);
    await moveArticleTags(transaction, duplicateId, targetId);
    await moveArticleSources(transaction, duplicateId, targetId);
    await deleteArticleRecords(transaction, duplicateId, "system");
    await markTombstoneMerged(transaction, "article", duplicateId, targetId);
}

async function moveUserTitle(transaction: Transaction, duplicateId: string, target: Article): Promise<void> {
    const duplicate = await findRecord(transaction, "article", duplicateId);
    if (duplicate?.titleOrigin !== "user" || target.titleOrigin === "user") {
        return;
    }
    const { title, titleOrigin, originalTitle } = duplicate;
    await updateRecord(transaction, "article", target.id, { title, titleOrigin, originalTitle }, "user");
    await indexArticle(transaction, target.id);
}

async function moveCorrections(transaction: Transaction, duplicateId: string, target: Article): Promise<void> {
    const corrections = await listCorrections(transaction, [duplicateId]);
    for (const correction of corrections) {
        await updateRecord(transaction, "correction", correction.id, { articleId: target.id, applied: false }, "user");
    }
    // Another device's article is queued by that device, when it pulls the corrections.
    const { deviceId } = await getSettings(transaction);
    if (corrections.length > 0 && target.processingDeviceId === deviceId) {
        await requeueArticle(transaction, target.id);
    }
}
