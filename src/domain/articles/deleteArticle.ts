import { deleteArticleRecords } from "@/domain/articles/deleteArticleRecords";
import type { Database } from "@/storage/database";

/** Deletes the article and everything derived from it in one transaction, at the user's request. */
export function deleteArticle(database: Database, articleId: string): Promise<void> {
    return database.runTransaction((transaction) => deleteArticleRecords(transaction, articleId, "user"));
}
