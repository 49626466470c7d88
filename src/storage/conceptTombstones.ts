import type { ConceptSource } from "@/models/concept";
import { getJoinRecordId } from "@/models/record";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { selectValues } from "@/storage/selectValues";

const HIGHEST_CODE_POINT = "\u{10FFFF}";

/** Returns those of `articleIds` that have a tombstone, or whose source record for `conceptId` has one. */
export function listRemovedArticleIds(
    queryable: Queryable,
    conceptId: string,
    articleIds: string[],
): Promise<string[]> {
    return selectValues(
        queryable,
        `SELECT value AS articleId FROM json_each(?)
         WHERE EXISTS (SELECT 1 FROM tombstones WHERE recordType = 'article' AND tombstones.id = value)
            OR EXISTS (SELECT 1 FROM tombstones WHERE recordType = 'conceptSource' AND tombstones.id = ? || value)`,
        [JSON.stringify(articleIds), getJoinRecordId(conceptId, "")],
    );
}

/** Returns true when a source record of `conceptId` has a tombstone. */
export async function hasRemovedSources(queryable: Queryable, conceptId: string): Promise<boolean> {
    const row = await queryable.selectFirstRow(
        "SELECT 1 FROM tombstones WHERE recordType = 'conceptSource' AND id BETWEEN ? AND ? LIMIT 1",
        [getJoinRecordId(conceptId, ""), getJoinRecordId(conceptId, HIGHEST_CODE_POINT)],
    );
    return row !== null;
}

/** Returns the source records of a concept whose article has a tombstone. */
export function listSourcesOfDeletedArticles(queryable: Queryable, conceptId: string): Promise<ConceptSource[]> {
    return selectRecords(
        queryable,
        "conceptSource",
        "CROSS JOIN tombstones ON recordType = 'article' AND tombstones.id = articleId WHERE conceptId = ?",
        [conceptId],
    );
}
