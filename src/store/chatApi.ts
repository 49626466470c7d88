import { deleteThread, findThreadDetail, renameThread } from "@/domain/chat/threads";
import type { ChatThreadDetail } from "@/models/chat";
import { listChatThreads } from "@/storage/chatThreads";
import { listTopConcepts } from "@/storage/concepts";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getAnyChangeTag, getChildrenTag, getEntityTag, getMembershipTag } from "@/store/cacheTags";

const chatApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        listChatThreads: build.query({
            queryFn: createQueryFn(({ database }, limit: number) => listChatThreads(database, limit)),
            providesTags: [getAnyChangeTag("chatThread"), getAnyChangeTag("chatMessage")],
        }),
        findChatThread: build.query<ChatThreadDetail | null, string>({
            queryFn: createQueryFn(({ database }, threadId: string) => findThreadDetail(database, threadId)),
            providesTags: (thread, _error, threadId) => [
                getEntityTag("chatThread", threadId),
                getChildrenTag("chatMessage", threadId),
                ...(thread?.turns ?? [])
                    .flatMap((turn) => turn.answer?.citations ?? [])
                    .map((citation) => getEntityTag("article", citation.articleId)),
            ],
        }),
        listSuggestedConcepts: build.query({
            queryFn: createQueryFn(({ database }, limit: number) => listTopConcepts(database, limit)),
            providesTags: [getAnyChangeTag("concept"), getMembershipTag("conceptSource")],
        }),
        askQuestion: build.mutation({
            queryFn: createQueryFn(({ chatRunner }, { threadId, text }: { threadId: string | null; text: string }) =>
                chatRunner.askQuestion(threadId, text),
            ),
        }),
        retryAnswer: build.mutation({
            queryFn: createQueryFn(({ chatRunner }, threadId: string) => chatRunner.retryAnswer(threadId)),
        }),
        stopAnswer: build.mutation({
            queryFn: createQueryFn(async ({ chatRunner }, threadId: string) => chatRunner.stopAnswer(threadId)),
        }),
        renameChatThread: build.mutation({
            queryFn: createQueryFn(({ database }, { threadId, title }: { threadId: string; title: string }) =>
                renameThread(database, threadId, title),
            ),
        }),
        deleteChatThread: build.mutation({
            queryFn: createQueryFn(({ database, chatRunner }, threadId: string) => {
                chatRunner.stopAnswer(threadId);
                return deleteThread(database, threadId);
            }),
        }),
    }),
});

export const {
    useListChatThreadsQuery,
    useFindChatThreadQuery,
    useListSuggestedConceptsQuery,
    useAskQuestionMutation,
    useRetryAnswerMutation,
    useStopAnswerMutation,
    useRenameChatThreadMutation,
    useDeleteChatThreadMutation,
} = chatApi;
