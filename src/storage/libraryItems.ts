import type { LibraryItem } from "@/models/library";
import type { Queryable } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** Returns the IDs of the `limit` most recently saved articles. */
export function listNewestArticleIds(queryable: Queryable, limit: number): Promise<string[]> {
    return selectValues(queryable, "SELECT id FROM articles ORDER BY createdAt DESC, id DESC LIMIT ?", [limit]);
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
