import { findArticleState, type ArticleState } from "@/storage/articles";
import type { Transaction } from "@/storage/database";
import { updateRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";

/**
 * Writes the article's processing state, unless it is unchanged. The write is never a user's edit, even when the user
 * asked for the processing: on sync it must not revive an article, or overwrite an edit, from another device.
 */
export async function updateArticleState(
    transaction: Transaction,
    articleId: string,
    changes: Partial<ArticleState>,
): Promise<void> {
    const state = await findArticleState(transaction, articleId);
    const fieldNames = Object.keys(changes) as (keyof ArticleState)[];
    if (fieldNames.some((fieldName) => state?.[fieldName] !== changes[fieldName])) {
        await updateRecord(transaction, "article", articleId, changes, "system");
    }
}

/** Marks the article as queued, with this device as the one that processes it. The caller enqueues its job. */
export async function markArticleQueued(transaction: Transaction, articleId: string): Promise<void> {
    const { deviceId } = await getSettings(transaction);
    await updateArticleState(transaction, articleId, {
        status: "queued",
        errorCode: null,
        processingDeviceId: deviceId,
    });
}
