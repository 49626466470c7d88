import type { ArticleStatus } from "@/models/article";
import type { LibraryItem } from "@/models/library";

export type DisplayStatus = ArticleStatus | "offline" | "retrying";

/** Refines the stored status with the reason that an article is waiting. */
export function getDisplayStatus(
    { status, sourceUrl, originalLang, outputLang, retryErrorCode }: LibraryItem,
    isOnline: boolean,
): DisplayStatus {
    if (status === "done" || status === "failed" || status === "paused") {
        return status;
    }
    // Either language implies that the text has been fetched.
    const awaitsFetch = status === "queued" && sourceUrl !== null && originalLang === null && outputLang === null;
    if (awaitsFetch && !isOnline) {
        return "offline";
    }
    return retryErrorCode === null ? status : "retrying";
}
