import type { ArticleTag, TagLabel } from "@/models/tag";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { selectValues } from "@/storage/selectValues";

/** Returns the visible tags of an article in alphabetical order. */
export function listArticleTags(queryable: Queryable, articleId: string): Promise<TagLabel[]> {
    // CROSS JOIN fixes the join order, so that the query never scans the tags.
    return queryable.selectRows(
        `SELECT tags.id, tags.name FROM tagMemberships CROSS JOIN tags ON tags.id = tagMemberships.tagId
         WHERE tagMemberships.articleId = ? AND tags.hidden = 0 AND tags.mergedInto IS NULL ORDER BY tags.nameKey`,
        [articleId],
    );
}

/** Returns the IDs of the articles that have the tag, newest article first. */
export function listArticleIdsByTag(queryable: Queryable, tagId: string, limit: number): Promise<string[]> {
    return selectValues(
        queryable,
        "SELECT articleId FROM tagMemberships WHERE tagId = ? ORDER BY articleCreatedAt DESC, articleId DESC LIMIT ?",
        [tagId, limit],
    );
}

/** Returns every ArticleTag record of an article, including those of removed and hidden tags. */
export function listArticleTagRecordsByArticle(queryable: Queryable, articleId: string): Promise<ArticleTag[]> {
    return selectRecords(queryable, "articleTag", "WHERE articleId = ?", [articleId]);
}

/** Returns every ArticleTag record of a tag, including the removed ones. */
export function listArticleTagRecordsByTag(queryable: Queryable, tagId: string): Promise<ArticleTag[]> {
    return selectRecords(queryable, "articleTag", "WHERE tagId = ?", [tagId]);
}
