import type { Article } from "@/models/article";
import type { ProcessingErrorCode } from "@/models/errors";

/** What a Library row shows. It holds none of the article's text. */
export type LibraryItem = Pick<
    Article,
    | "id"
    | "kind"
    | "title"
    | "sourceUrl"
    | "audioDurationSeconds"
    | "originalLang"
    | "outputLang"
    | "status"
    | "createdAt"
> & {
    /** Why the last attempt failed, while the job waits for its next one. */
    retryErrorCode: ProcessingErrorCode | null;
};

export type LibraryFilter = { query: string; tagId: string | null };
