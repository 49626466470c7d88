import { getJoinRecordId } from "@/models/record";
import type { Database } from "@/storage/database";
import { findRecord, updateRecord } from "@/storage/records";

/** Removes a tag from an article. The record stays, so that automatic tagging never restores the tag. */
export function detachTag(database: Database, articleId: string, tagId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const articleTag = await findRecord(transaction, "articleTag", getJoinRecordId(articleId, tagId));
        if (articleTag && !articleTag.removed) {
            await updateRecord(transaction, "articleTag", articleTag.id, { removed: true }, "user");
        }
    });
}
