import type { Queryable } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** Returns the detected languages of the newest `articleLimit` articles, most frequent first. */
export function listRecentArticleLanguages(queryable: Queryable, articleLimit: number): Promise<string[]> {
    return selectValues(
        queryable,
        `SELECT originalLang FROM (SELECT originalLang FROM articles ORDER BY createdAt DESC LIMIT ?)
         WHERE originalLang IS NOT NULL GROUP BY originalLang ORDER BY count(*) DESC, originalLang`,
        [articleLimit],
    );
}
