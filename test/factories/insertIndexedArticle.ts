import { indexArticle } from "@/domain/search/indexArticle";
import type { Article } from "@/models/article";
import type { Database } from "@/storage/database";
import type { NewRecord } from "@/storage/records";
import { insertTestArticle } from "@test/factories/articleFactories";

/** Inserts an organized article and indexes it for search. */
export async function insertIndexedArticle(
    database: Database,
    fields: Partial<NewRecord<"article">> = {},
): Promise<Article> {
    const article = await insertTestArticle(database, fields);
    await database.runTransaction((transaction) => indexArticle(transaction, article.id));
    return article;
}
