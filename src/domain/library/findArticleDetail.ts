import type { Article, Correction } from "@/models/article";
import type { LibraryItem } from "@/models/library";
import { listCorrections } from "@/storage/corrections";
import type { Queryable } from "@/storage/database";
import { findJobByArticleId } from "@/storage/jobs";
import { findLibraryItems } from "@/storage/libraryItems";
import { findRecord } from "@/storage/records";

export type ArticleDetail = Article &
    LibraryItem & {
        corrections: Correction[];
        /** True when this device or another one is going to process the article. */
        hasPendingWork: boolean;
    };

/** Returns an article with its processing state and its corrections, or null when the article does not exist. */
export async function findArticleDetail(queryable: Queryable, articleId: string): Promise<ArticleDetail | null> {
    // The queries are queued together, so no commit falls between them.
    const [article, [libraryItem], corrections, job] = await Promise.all([
        findRecord(queryable, "article", articleId),
        findLibraryItems(queryable, [articleId]),
        listCorrections(queryable, [articleId]),
        findJobByArticleId(queryable, articleId),
    ]);
    if (!article || !libraryItem) {
        return null;
    }
    const hasPendingWork = job ? job.state !== "failed" : article.status !== "done" && article.status !== "failed";
    return { ...article, ...libraryItem, corrections, hasPendingWork };
}
