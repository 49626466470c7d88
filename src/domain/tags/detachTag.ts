import { getJoinRecordId } from "@/models/record";
import { listArticleTags } from "@/storage/articleTags";
import type { Database } from "@/storage/database";
import { updateRecord } from "@/storage/records";

/** Removes the tag named `name` from an article. The record stays, so that automatic tagging never restores the tag. */
export function detachTag(database: Database, articleId: string, name: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const tag = (await listArticleTags(transaction, articleId)).find((articleTag) => articleTag.name === name);
        if (tag) {
            await updateRecord(
                transaction,
                "articleTag",
                getJoinRecordId(articleId, tag.id),
                { removed: true },
                "user",
            );
        }
    });
}
