import { listLibraryItems, type LibraryRequest } from "@/domain/library/listLibraryItems";
import { findSearchMatch, type SearchMatch } from "@/domain/search/findSearchMatch";
import type { LibraryItem } from "@/models/library";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getChildrenTag, getEntityTag, getMembershipTag } from "@/store/cacheTags";

export const libraryApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        // The result repeats its request, because the previous result stays on screen while the next one loads.
        listLibraryItems: build.query<{ request: LibraryRequest; items: LibraryItem[] }, LibraryRequest>({
            queryFn: createQueryFn(async ({ database }, request: LibraryRequest) => ({
                request,
                items: await listLibraryItems(database, request),
            })),
            providesTags: (result, _error, { query, tagId }) => [
                query === "" ? getMembershipTag("article") : getAnyChangeTag("article"),
                ...(tagId === null ? [] : [getChildrenTag("articleTag", tagId)]),
                ...(result?.items ?? []).flatMap(({ id }) => [getEntityTag("article", id), getEntityTag("job", id)]),
            ],
        }),
        findSearchMatch: build.query<SearchMatch, { articleId: string; query: string }>({
            queryFn: createQueryFn(({ database }, { articleId, query }) => findSearchMatch(database, articleId, query)),
            providesTags: (_result, _error, { articleId }) => [getEntityTag("article", articleId)],
        }),
    }),
});

export const { useListLibraryItemsQuery, useFindSearchMatchQuery } = libraryApi;
