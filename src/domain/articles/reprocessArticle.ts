import { requeueArticle } from "@/domain/articles/requeueArticle";
import type { Database } from "@/storage/database";

/** Organizes the article again from its stored text. An article without text is fetched or read again. */
export function reprocessArticle(database: Database, articleId: string): Promise<void> {
    return database.runTransaction((transaction) => requeueArticle(transaction, articleId));
}
