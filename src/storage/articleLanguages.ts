import type { Queryable } from "@/storage/database";

/** Returns the detected languages of the newest `articleLimit` articles, most frequent first. */
export async function listRecentArticleLanguages(queryable: Queryable, articleLimit: number): Promise<string[]> {
    const rows = await queryable.selectRows<{ originalLang: string }>(
        `SELECT originalLang FROM (SELECT originalLang FROM articles ORDER BY createdAt DESC LIMIT ?)
         WHERE originalLang IS NOT NULL GROUP BY originalLang ORDER BY count(*) DESC, originalLang`,
        [articleLimit],
    );
    return rows.map((row) => row.originalLang);
}
