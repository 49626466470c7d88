import { editConcept, type ConceptEdit } from "@/domain/concepts/editConcept";
import { hideConcept } from "@/domain/concepts/hideConcept";
import { loadConceptPage } from "@/domain/concepts/loadConceptPage";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { listMergeCandidates } from "@/domain/concepts/merging/listMergeCandidates";
import { restoreConcept } from "@/domain/concepts/restoreConcept";
import { retryConceptRefresh } from "@/domain/concepts/retryConceptRefresh";
import { searchConcepts, type ConceptSearch } from "@/domain/concepts/searchConcepts";
import type { ConceptListItem, ConceptPage } from "@/models/concept";
import { countVisibleConcepts, listHiddenConcepts } from "@/storage/concepts";
import { BULK_JOB_CHANGE_ID, findJobByConceptId, prioritizeConceptRefresh } from "@/storage/jobs";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getChildrenTag, getEntityTag, getMembershipTag } from "@/store/cacheTags";

const CONCEPT_LIST_TAGS = [getAnyChangeTag("concept"), getAnyChangeTag("conceptSource")];
const BULK_JOB_TAG = getEntityTag("job", BULK_JOB_CHANGE_ID);

export const conceptApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        listConcepts: build.query<{ concepts: ConceptListItem[]; totalCount: number }, ConceptSearch>({
            queryFn: createQueryFn(async ({ database }, search: ConceptSearch) => ({
                concepts: await searchConcepts(database, search),
                totalCount: await countVisibleConcepts(database),
            })),
            providesTags: (result) => [
                ...CONCEPT_LIST_TAGS,
                BULK_JOB_TAG,
                ...(result?.concepts ?? []).map(({ id }) => getEntityTag("job", id)),
            ],
        }),
        listHiddenConcepts: build.query({
            queryFn: createQueryFn(({ database }, _: void) => listHiddenConcepts(database)),
            providesTags: CONCEPT_LIST_TAGS,
        }),
        listMergeCandidates: build.query({
            queryFn: createQueryFn(({ database }, request: { conceptId: string; query: string }) =>
                listMergeCandidates(database, request),
            ),
            providesTags: [getMembershipTag("concept")],
        }),
        getConceptPage: build.query<ConceptPage | null, string>({
            queryFn: createQueryFn(({ database }, conceptId: string) => loadConceptPage(database, conceptId)),
            providesTags: (page, _error, conceptId) => [
                // Any concept can enter the page: a linked one that is restored is not among `relatedConcepts` yet.
                getAnyChangeTag("concept"),
                getChildrenTag("conceptSource", page?.id ?? conceptId),
                getChildrenTag("conceptLink", page?.id ?? conceptId),
                getMembershipTag("correction"),
                ...(page?.sources ?? []).map(({ articleId }) => getEntityTag("article", articleId)),
            ],
        }),
        findRefreshJob: build.query({
            queryFn: createQueryFn(({ database }, conceptId: string) => findJobByConceptId(database, conceptId)),
            providesTags: (_job, _error, conceptId) => [getEntityTag("job", conceptId), BULK_JOB_TAG],
        }),
        editConcept: build.mutation({
            queryFn: createQueryFn(({ database }, { conceptId, ...edit }: ConceptEdit & { conceptId: string }) =>
                editConcept(database, conceptId, edit),
            ),
        }),
        mergeConcepts: build.mutation({
            queryFn: createQueryFn(({ database }, request: { mergedConceptId: string; targetConceptId: string }) =>
                mergeConcepts(database, request.mergedConceptId, request.targetConceptId),
            ),
        }),
        hideConcept: build.mutation({
            queryFn: createQueryFn(({ database }, conceptId: string) => hideConcept(database, conceptId)),
        }),
        restoreConcept: build.mutation({
            queryFn: createQueryFn(({ database }, conceptId: string) => restoreConcept(database, conceptId)),
        }),
        retryConceptRefresh: build.mutation({
            queryFn: createQueryFn(({ database }, conceptId: string) => retryConceptRefresh(database, conceptId)),
        }),
        prioritizeConceptRefresh: build.mutation({
            queryFn: createQueryFn(({ database }, conceptId: string) =>
                database.runTransaction((transaction) => prioritizeConceptRefresh(transaction, conceptId)),
            ),
        }),
    }),
});

export const {
    useListConceptsQuery,
    useListHiddenConceptsQuery,
    useListMergeCandidatesQuery,
    useGetConceptPageQuery,
    useFindRefreshJobQuery,
    useEditConceptMutation,
    useMergeConceptsMutation,
    useHideConceptMutation,
    useRestoreConceptMutation,
    useRetryConceptRefreshMutation,
    usePrioritizeConceptRefreshMutation,
} = conceptApi;
