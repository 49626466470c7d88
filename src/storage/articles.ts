import type { Article } from "@/models/article";
import type { Language } from "@/models/language";
import type { Queryable, Transaction } from "@/storage/database";
import { findRecord } from "@/storage/records";
import { selectCount } from "@/storage/selectValues";

export type ArticleState = Pick<Article, "status" | "errorCode" | "outputLang" | "processingDeviceId">;

/** Returns the article with its text. Throws when it does not exist. */
export async function getArticle(queryable: Queryable, articleId: string): Promise<Article> {
    const article = await findRecord(queryable, "article", articleId);
    if (!article) {
        throw new Error(`No article has articleId "${articleId}"`);
    }
    return article;
}

/** Returns the article's processing state without reading its text, or null when it does not exist. */
export function findArticleState(queryable: Queryable, articleId: string): Promise<ArticleState | null> {
    return queryable.selectFirstRow(
        "SELECT status, errorCode, outputLang, processingDeviceId FROM articles WHERE id = ?",
        [articleId],
    );
}

/** Returns the ID of an article that was saved under `normalizedUrl`, or null. */
export async function findArticleIdByNormalizedUrl(
    queryable: Queryable,
    normalizedUrl: string,
): Promise<string | null> {
    const row = await queryable.selectFirstRow<{ id: string }>(
        "SELECT id FROM articles WHERE normalizedUrl = ? LIMIT 1",
        [normalizedUrl],
    );
    return row?.id ?? null;
}

/** Returns another article with the same `text` that was saved under, or redirected to, `normalizedUrl`. */
export async function findDuplicateArticle(
    queryable: Queryable,
    { articleId, normalizedUrl, text }: { articleId: string; normalizedUrl: string; text: string },
): Promise<{ id: string; isOlder: boolean } | null> {
    const row = await queryable.selectFirstRow<{ id: string; isOlder: number }>(
        `SELECT id, (createdAt, id) < (SELECT createdAt, id FROM articles WHERE id = ?) AS isOlder FROM articles
         WHERE (normalizedUrl = ? OR normalizedRedirectUrl = ?) AND id <> ? AND originalText = ? LIMIT 1`,
        [articleId, normalizedUrl, normalizedUrl, articleId, text],
    );
    return row && { id: row.id, isOlder: row.isOlder === 1 };
}

/** Returns those of `articleIds` that have a job, or that have unfinished work on the device `deviceId`. */
export function listArticlesWithWork(
    queryable: Queryable,
    articleIds: string[],
    deviceId: string,
): Promise<(ArticleState & { id: string })[]> {
    return queryable.selectRows(
        `SELECT id, status, errorCode, outputLang, processingDeviceId FROM articles
         WHERE id IN (SELECT value FROM json_each(?)) AND (
             EXISTS (SELECT 1 FROM jobs WHERE articleId = articles.id)
             OR processingDeviceId = ? AND (
                 status <> 'done' OR EXISTS (SELECT 1 FROM corrections WHERE articleId = articles.id AND NOT applied)
             )
         )`,
        [JSON.stringify(articleIds), deviceId],
    );
}

/** Records where the article's fetch was redirected to. The column is device-local, so the record is not stamped. */
export async function saveRedirectUrl(
    transaction: Transaction,
    articleId: string,
    normalizedUrl: string,
): Promise<void> {
    await transaction.runStatement(
        "UPDATE articles SET normalizedRedirectUrl = ? WHERE id = ? AND normalizedUrl <> ?",
        [normalizedUrl, articleId, normalizedUrl],
    );
}

/** Returns the number of articles. Triggers maintain the count. */
export function countArticles(queryable: Queryable): Promise<number> {
    return selectCount(queryable, "SELECT sum(articleCount) FROM articleCounts");
}

/** Returns the number of "done" articles whose output is in another language than `language`. */
export function countDoneArticlesInOtherLanguages(queryable: Queryable, language: Language): Promise<number> {
    return selectCount(queryable, "SELECT sum(articleCount) FROM articleCounts WHERE doneLang NOT IN ('', ?)", [
        language,
    ]);
}
