import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { storeArticleFile } from "@/domain/articles/storeArticleFile";
import { validateArticleFile } from "@/domain/articles/validateArticleFile";
import type { Article, SaveResult } from "@/models/article";
import type { FileStore } from "@/models/fileStore";
import type { Database } from "@/storage/database";

export type FileArticleInput = {
    kind: "pdf" | "photo" | "audio";
    sourceUri: string;
    title: string;
    titleOrigin?: Article["titleOrigin"];
    audioDurationSeconds?: number | null;
    spokenLang?: string | null;
};

/** Copies a PDF, photo or recording into the app's storage and saves its article. Throws `InputError`. */
export async function saveFileArticle(
    database: Database,
    files: FileStore,
    input: FileArticleInput,
): Promise<SaveResult> {
    const { sourceUri, ...fields } = input;
    const { extension } = await validateArticleFile(files, input);
    const articleId = await storeArticleFile({ database, files, extension }, async (fileRef) => {
        await files.copyFile(sourceUri, fileRef);
        return database.runTransaction((transaction) => insertQueuedArticle(transaction, { ...fields, fileRef }));
    });
    return { articleId, isDuplicate: false };
}
