import { searchArticles } from "@/domain/search/searchArticles";
import type { LibraryFilter, LibraryItem } from "@/models/library";
import { listArticleIdsByTag } from "@/storage/articleTags";
import type { Queryable } from "@/storage/database";
import { findLibraryItems, listNewestArticleIds } from "@/storage/libraryItems";

export type LibraryRequest = LibraryFilter & { limit: number };

/** Returns the first `limit` Library rows that match the search query and the tag. */
export async function listLibraryItems(queryable: Queryable, request: LibraryRequest): Promise<LibraryItem[]> {
    return findLibraryItems(queryable, await listMatchingArticleIds(queryable, request));
}

function listMatchingArticleIds(queryable: Queryable, request: LibraryRequest): Promise<string[]> {
    if (request.query !== "") {
        return searchArticles(queryable, request);
    }
    if (request.tagId !== null) {
        return listArticleIdsByTag(queryable, request.tagId, request.limit);
    }
    return listNewestArticleIds(queryable, request.limit);
}
