import { searchArticles } from "@/domain/search/searchArticles";
import type { Database } from "@/storage/database";

/** Returns the IDs of the first 10 articles that match `query`, without a tag filter. */
export function searchLibrary(database: Database, query: string): Promise<string[]> {
    return searchArticles(database, { query, tagId: null, limit: 10 });
}
