import type { Language } from "@/models/language";
import type { Queryable } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** Bounds the cost of the query in a large library. */
const RECENT_ARTICLE_COUNT = 200;

/** Returns the most used visible tags among those of the latest articles that were organized in `outputLang`. */
export function listTagNamesInLanguage(queryable: Queryable, outputLang: Language, limit: number): Promise<string[]> {
    return selectValues(
        queryable,
        `SELECT name
         FROM (SELECT id FROM articles WHERE status = 'done' AND outputLang = ? ORDER BY createdAt DESC LIMIT ?) AS recent
         CROSS JOIN tagMemberships ON articleId = recent.id
         CROSS JOIN tags ON tags.id = tagId
         WHERE mergedInto IS NULL AND hidden = 0
         GROUP BY tags.id ORDER BY articleCount DESC, nameKey LIMIT ?`,
        [outputLang, RECENT_ARTICLE_COUNT, limit],
    );
}
