import { countRegenerableArticles, startRegeneration, stopRegeneration } from "@/domain/pipeline/regeneration";
import type { QueueCounts, QueueFailure, RegenerationProgress } from "@/models/job";
import { getQueueCounts } from "@/storage/jobCounts";
import { countUnorganizedFailedArticles, findJobSubjectTitle, listQueueFailures } from "@/storage/queueItems";
import { findRegenerationProgress } from "@/storage/regenerationJobs";
import { countRemoteArticles } from "@/storage/syncedArticles";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getEntityTag } from "@/store/cacheTags";

export const queueApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        getQueueCounts: build.query<QueueCounts, void>({
            queryFn: createQueryFn(({ database }) => getQueueCounts(database)),
            providesTags: [getAnyChangeTag("job")],
        }),
        listQueueFailures: build.query<QueueFailure[], { state: "failed" | "pending"; limit: number }>({
            queryFn: createQueryFn(({ database }, { state, limit }) => listQueueFailures(database, state, limit)),
            providesTags: [getAnyChangeTag("job"), getAnyChangeTag("article")],
        }),
        findJobSubjectTitle: build.query<string | null, string>({
            queryFn: createQueryFn(({ database }, subjectId) => findJobSubjectTitle(database, subjectId)),
            providesTags: (_title, _error, subjectId) => [getEntityTag("job", subjectId)],
        }),
        countUnorganizedFailedArticles: build.query<number, void>({
            queryFn: createQueryFn(({ database }) => countUnorganizedFailedArticles(database)),
        }),
        countRemoteArticles: build.query<number, void>({
            queryFn: createQueryFn(({ database }) => countRemoteArticles(database)),
            providesTags: [getAnyChangeTag("article")],
        }),
        countRegenerableArticles: build.query<number, void>({
            queryFn: createQueryFn(({ database }) => countRegenerableArticles(database)),
            providesTags: [getAnyChangeTag("article"), getEntityTag("settings", "generationLang")],
        }),
        getRegenerationProgress: build.query<RegenerationProgress | null, void>({
            queryFn: createQueryFn(({ database }) => findRegenerationProgress(database)),
            providesTags: [getAnyChangeTag("job")],
        }),
        startRegeneration: build.mutation<void, void>({
            queryFn: createQueryFn(({ database }) => startRegeneration(database)),
        }),
        stopRegeneration: build.mutation<void, void>({
            queryFn: createQueryFn(({ database }) => stopRegeneration(database)),
        }),
    }),
});

export const {
    useGetQueueCountsQuery,
    useListQueueFailuresQuery,
    useFindJobSubjectTitleQuery,
    useLazyCountUnorganizedFailedArticlesQuery,
    useCountRemoteArticlesQuery,
    useCountRegenerableArticlesQuery,
    useGetRegenerationProgressQuery,
    useStartRegenerationMutation,
    useStopRegenerationMutation,
} = queueApi;
