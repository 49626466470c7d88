import type { LibraryItem } from "@/models/library";
import type { Queryable } from "@/storage/database";

/** Returns the IDs of the `limit` most recently saved articles. */
export async function listNewestArticleIds(queryable: Queryable, limit: number): Promise<string[]> {
    const rows = await queryable.selectRows<{ id: string }>(
        "SELECT id FROM articles ORDER BY createdAt DESC, id DESC LIMIT ?",
        [limit],
    );
    return rows.map((row) => row.id);
}

/** Returns the Library rows of `articleIds`, in that order. */
export function findLibraryItems(queryable: Queryable, articleIds: string[]): Promise<LibraryItem[]> {
    return queryable.selectRows(
        `SELECT articles.id, kind, title, sourceUrl, audioDurationSeconds, originalLang, articles.outputLang, status,
                articles.createdAt, iif(jobs.state = 'pending', jobs.errorCode, NULL) AS retryErrorCode
         FROM json_each(?) AS requested
         CROSS JOIN articles ON articles.id = requested.value
         LEFT JOIN jobs ON jobs.articleId = articles.id
         ORDER BY requested.key`,
        [JSON.stringify(articleIds)],
    );
}
