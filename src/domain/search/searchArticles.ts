import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { buildMatchExpression } from "@/domain/search/searchTerm";
import type { Queryable } from "@/storage/database";
import { listMatchingArticleIds } from "@/storage/passageSearch";

/** Returns the IDs of the articles that contain every term of `query`: title matches first, then the newest. */
export async function searchArticles(
    queryable: Queryable,
    { query, tagId, limit }: { query: string; tagId: string | null; limit: number },
): Promise<string[]> {
    for (const terms of parseSearchQuery(query)) {
        const matchExpressions = [...new Set(terms.map(buildMatchExpression))];
        const articleIds = await listMatchingArticleIds(queryable, { matchExpressions, tagId, limit });
        if (articleIds.length > 0) {
            return articleIds;
        }
    }
    return [];
}
