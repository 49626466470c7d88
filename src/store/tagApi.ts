import { attachTag } from "@/domain/tags/attachTag";
import { detachTag } from "@/domain/tags/detachTag";
import { mergeTags } from "@/domain/tags/mergeTags";
import { renameTag, type RenameTagResult } from "@/domain/tags/renameTag";
import { setTagHidden } from "@/domain/tags/setTagHidden";
import { normalizeTagName } from "@/domain/tags/tagNames";
import type { TagLabel, TagSummary } from "@/models/tag";
import { listArticleTags } from "@/storage/articleTags";
import { countTags, findVisibleTag, listHiddenTags, searchTags } from "@/storage/tags";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getChildrenTag, getMembershipTag } from "@/store/cacheTags";

// An article that is pulled after its ArticleTag records changes the counts too.
const TAG_LIST_CACHE_TAGS = [getAnyChangeTag("tag"), getAnyChangeTag("articleTag"), getMembershipTag("article")];

export const tagApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        listTags: build.query<TagSummary[], { query?: string; limit: number }>({
            queryFn: createQueryFn(({ database }, { query = "", limit }) =>
                searchTags(database, normalizeTagName(query), limit),
            ),
            providesTags: TAG_LIST_CACHE_TAGS,
        }),
        countTags: build.query<number, void>({
            queryFn: createQueryFn(({ database }) => countTags(database)),
            providesTags: TAG_LIST_CACHE_TAGS,
        }),
        findVisibleTag: build.query<TagSummary | null, string>({
            queryFn: createQueryFn(({ database }, tagId) => findVisibleTag(database, tagId)),
            providesTags: TAG_LIST_CACHE_TAGS,
        }),
        listHiddenTags: build.query<TagSummary[], void>({
            queryFn: createQueryFn(({ database }) => listHiddenTags(database)),
            providesTags: TAG_LIST_CACHE_TAGS,
        }),
        listArticleTags: build.query<TagLabel[], string>({
            queryFn: createQueryFn(({ database }, articleId) => listArticleTags(database, articleId)),
            providesTags: (_result, _error, articleId) => [
                getAnyChangeTag("tag"),
                getChildrenTag("articleTag", articleId),
            ],
        }),
        attachTag: build.mutation<void, { articleId: string; name: string }>({
            queryFn: createQueryFn(({ database }, { articleId, name }) => attachTag(database, articleId, name)),
        }),
        detachTag: build.mutation<void, { articleId: string; name: string }>({
            queryFn: createQueryFn(({ database }, { articleId, name }) => detachTag(database, articleId, name)),
        }),
        renameTag: build.mutation<RenameTagResult, { tagId: string; name: string }>({
            queryFn: createQueryFn(({ database }, { tagId, name }) => renameTag(database, tagId, name)),
        }),
        mergeTags: build.mutation<void, { mergedTagId: string; targetTagId: string }>({
            queryFn: createQueryFn(({ database }, { mergedTagId, targetTagId }) =>
                mergeTags(database, mergedTagId, targetTagId),
            ),
        }),
        hideTag: build.mutation<void, string>({
            queryFn: createQueryFn(({ database }, tagId) => setTagHidden(database, tagId, true)),
        }),
        restoreTag: build.mutation<void, string>({
            queryFn: createQueryFn(({ database }, tagId) => setTagHidden(database, tagId, false)),
        }),
    }),
});

export const {
    useListTagsQuery,
    useCountTagsQuery,
    useFindVisibleTagQuery,
    useListHiddenTagsQuery,
    useListArticleTagsQuery,
    useAttachTagMutation,
    useDetachTagMutation,
    useRenameTagMutation,
    useMergeTagsMutation,
    useHideTagMutation,
    useRestoreTagMutation,
} = tagApi;
