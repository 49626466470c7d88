import type { ArticleTitles, RetrievedExcerpt } from "@/models/chat";
import type { Queryable } from "@/storage/database";

/** Returns the excerpts of a concept's newest sources. */
export function listConceptExcerpts(
    queryable: Queryable,
    conceptId: string,
    limit: number,
): Promise<RetrievedExcerpt[]> {
    return queryable.selectRows(
        `SELECT articleId, title AS articleTitle, excerpt AS text,
                iif(translatedText IS NULL, originalLang, outputLang) AS languageTag
         FROM conceptSources CROSS JOIN articles ON articles.id = articleId
         WHERE conceptId = ? ORDER BY ordinal DESC LIMIT ?`,
        [conceptId, limit],
    );
}

/** Returns the titles of those of `articleIds` that exist. */
export async function getArticleTitles(queryable: Queryable, articleIds: string[]): Promise<ArticleTitles> {
    const rows = await queryable.selectRows<{ id: string; title: string }>(
        "SELECT id, title FROM articles WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(articleIds)],
    );
    return Object.fromEntries(rows.map((row) => [row.id, row.title]));
}
