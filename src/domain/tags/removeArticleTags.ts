import { listArticleTagRecordsByArticle } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { deleteRecord } from "@/storage/records";

/** Deletes every ArticleTag record of an article that is being deleted. */
export async function removeArticleTags(transaction: Transaction, articleId: string): Promise<void> {
    for (const { id } of await listArticleTagRecordsByArticle(transaction, articleId)) {
        await deleteRecord(transaction, "articleTag", id, "system");
    }
}
