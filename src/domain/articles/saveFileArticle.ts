import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { storeArticleFile } from "@/domain/articles/storeArticleFile";
import type { Article, SaveResult } from "@/models/article";
import { InputError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import { BYTES_PER_MEGABYTE, LIMITS } from "@/models/limits";
import type { Database } from "@/storage/database";

const SECONDS_PER_MINUTE = 60;
const DEFAULT_EXTENSIONS = { pdf: "pdf", photo: "jpg", audio: "m4a" };
const FILE_EXTENSION = /\.([a-z0-9]{2,5})$/i;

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
    validateAudioDuration(fields.audioDurationSeconds ?? 0);
    await validateFileSize(files, sourceUri);
    // The system's audio decoder selects the format by the file extension.
    const extension = FILE_EXTENSION.exec(sourceUri)?.[1]?.toLowerCase() ?? DEFAULT_EXTENSIONS[fields.kind];
    const articleId = await storeArticleFile({ database, files, extension }, async (fileRef) => {
        await files.copyFile(sourceUri, fileRef);
        return database.runTransaction((transaction) => insertQueuedArticle(transaction, { ...fields, fileRef }));
    });
    return { articleId, isDuplicate: false };
}

function validateAudioDuration(durationSeconds: number): void {
    // A recording that stops at the limit is a fraction of a second longer than the limit.
    if (Math.floor(durationSeconds) > LIMITS.audioSeconds) {
        throw new InputError("audioTooLong", `durationSeconds ${durationSeconds} exceeds ${LIMITS.audioSeconds}`, {
            details: { limit: LIMITS.audioSeconds / SECONDS_PER_MINUTE },
        });
    }
}

async function validateFileSize(files: FileStore, sourceUri: string): Promise<void> {
    const byteCount = await files.getByteCount(sourceUri).catch((cause: unknown) => {
        throw new InputError("fileUnreadable", "getByteCount rejected for sourceUri", { cause });
    });
    if (byteCount === 0) {
        throw new InputError("fileUnreadable", "The file at sourceUri has 0 bytes");
    }
    if (byteCount > LIMITS.fileBytes) {
        throw new InputError("fileTooLarge", `byteCount ${byteCount} exceeds ${LIMITS.fileBytes}`, {
            details: { limit: LIMITS.fileBytes / BYTES_PER_MEGABYTE },
        });
    }
}
