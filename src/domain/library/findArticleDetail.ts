import type { Article, Correction } from "@/models/article";
import type { LibraryItem } from "@/models/library";
import { listCorrections } from "@/storage/corrections";
import type { Queryable } from "@/storage/database";
import { findLibraryItems } from "@/storage/libraryItems";
import { findRecord } from "@/storage/records";

export type ArticleDetail = Article & LibraryItem & { corrections: Correction[] };

/** Returns an article with its processing state and its corrections, or null when the article does not exist. */
export async function findArticleDetail(queryable: Queryable, articleId: string): Promise<ArticleDetail | null> {
    // The queries are queued together, so no commit falls between them.
    const [article, [libraryItem], corrections] = await Promise.all([
        findRecord(queryable, "article", articleId),
        findLibraryItems(queryable, [articleId]),
        listCorrections(queryable, [articleId]),
    ]);
    return article && libraryItem ? { ...article, ...libraryItem, corrections } : null;
}
