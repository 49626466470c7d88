import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { removeCorrection } from "@/domain/articles/removeCorrection";
import { renameArticle } from "@/domain/articles/renameArticle";
import { replaceArticleText } from "@/domain/articles/replaceArticleText";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { findArticleDetail, type ArticleDetail } from "@/domain/library/findArticleDetail";
import type { ConceptReference } from "@/models/concept";
import { countConceptsRemovedWithArticle, listArticleConcepts } from "@/storage/conceptSources";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getChildrenTag, getEntityTag, getMembershipTag } from "@/store/cacheTags";

type ArticleTextInput = { articleId: string; text: string };

export const articleApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        getArticleDetail: build.query<ArticleDetail | null, string>({
            queryFn: createQueryFn(({ database }, articleId: string) => findArticleDetail(database, articleId)),
            providesTags: (_result, _error, articleId) => [
                getEntityTag("article", articleId),
                getEntityTag("job", articleId),
                getChildrenTag("correction", articleId),
            ],
        }),
        listArticleConcepts: build.query<ConceptReference[], string>({
            queryFn: createQueryFn(({ database }, articleId: string) => listArticleConcepts(database, articleId)),
            providesTags: (_result, _error, articleId) => [
                getChildrenTag("conceptSource", articleId),
                getAnyChangeTag("concept"),
            ],
        }),
        countConceptsRemovedWithArticle: build.query<number, string>({
            queryFn: createQueryFn(({ database }, articleId: string) =>
                countConceptsRemovedWithArticle(database, articleId),
            ),
            providesTags: [getMembershipTag("conceptSource")],
        }),
        deleteArticle: build.mutation({
            queryFn: createQueryFn(({ database }, articleId: string) => deleteArticle(database, articleId)),
        }),
        reprocessArticle: build.mutation({
            queryFn: createQueryFn(({ database }, articleId: string) => reprocessArticle(database, articleId)),
        }),
        renameArticle: build.mutation({
            queryFn: createQueryFn(({ database }, { articleId, text }: ArticleTextInput) =>
                renameArticle(database, articleId, text),
            ),
        }),
        replaceArticleText: build.mutation({
            queryFn: createQueryFn(({ database }, { articleId, text }: ArticleTextInput) =>
                replaceArticleText(database, articleId, text),
            ),
        }),
        addCorrection: build.mutation({
            queryFn: createQueryFn(({ database }, { articleId, text }: ArticleTextInput) =>
                addCorrection(database, articleId, text),
            ),
        }),
        removeCorrection: build.mutation({
            queryFn: createQueryFn(({ database }, correctionId: string) => removeCorrection(database, correctionId)),
        }),
    }),
});

export const {
    useGetArticleDetailQuery,
    useListArticleConceptsQuery,
    useCountConceptsRemovedWithArticleQuery,
    useDeleteArticleMutation,
    useReprocessArticleMutation,
    useRenameArticleMutation,
    useReplaceArticleTextMutation,
    useAddCorrectionMutation,
    useRemoveCorrectionMutation,
} = articleApi;
