import { setRecordingDraft } from "@/domain/articles/recordingDraft";
import { saveFileArticle, type FileArticleInput } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import type { SaveResult } from "@/models/article";
import type { RecordingDraft } from "@/models/settings";
import { baseApi, createQueryFn } from "@/store/baseApi";

export const saveApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        saveUrl: build.mutation<SaveResult, string>({
            queryFn: createQueryFn(({ database }, input) => saveUrlArticle(database, input)),
        }),
        saveText: build.mutation<SaveResult, string>({
            queryFn: createQueryFn(({ database }, input) => saveTextArticle(database, input)),
        }),
        saveFile: build.mutation<SaveResult, FileArticleInput>({
            queryFn: createQueryFn(({ database, services }, input) => saveFileArticle(database, services.files, input)),
        }),
        setRecordingDraft: build.mutation<void, RecordingDraft | null>({
            queryFn: createQueryFn(({ database }, draft) => setRecordingDraft(database, draft)),
        }),
        findFileUri: build.query<string | null, string>({
            queryFn: createQueryFn(({ services }, fileRef) => services.files.findFileUri(fileRef)),
        }),
    }),
});

export const {
    useSaveUrlMutation,
    useSaveTextMutation,
    useSaveFileMutation,
    useSetRecordingDraftMutation,
    useFindFileUriQuery,
} = saveApi;
