import { saveFileArticle, type FileArticleInput } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import type { SaveResult } from "@/models/article";
import { baseApi, createQueryFn } from "@/store/baseApi";

const saveApi = baseApi.injectEndpoints({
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
        findFileUri: build.query<string | null, string>({
            queryFn: createQueryFn(({ services }, fileRef) => services.files.findFileUri(fileRef)),
        }),
    }),
});

export const { useSaveUrlMutation, useSaveTextMutation, useSaveFileMutation, useFindFileUriQuery } = saveApi;
