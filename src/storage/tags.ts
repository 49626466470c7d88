import type { Tag, TagSummary } from "@/models/tag";
import type { Queryable, Transaction } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { selectCount, selectValues } from "@/storage/selectValues";
import { foldCase } from "@/utils/text/foldCase";

// A tag without articles keeps its record, because another device may be attaching it, but it is never listed.
const IS_LISTED = "mergedInto IS NULL AND hidden = 0 AND articleCount > 0";

/** Returns the visible tags whose name contains `query`, most used first. */
export function searchTags(queryable: Queryable, query: string, limit: number): Promise<TagSummary[]> {
    return queryable.selectRows(
        `SELECT id, name, articleCount FROM tags WHERE ${IS_LISTED} AND instr(nameKey, ?) > 0
         ORDER BY articleCount DESC, nameKey LIMIT ?`,
        [foldCase(query), limit],
    );
}

/** Counts the visible tags. */
export function countTags(queryable: Queryable): Promise<number> {
    return selectCount(queryable, `SELECT count(*) FROM tags WHERE ${IS_LISTED}`);
}

/** Returns the tag with `tagId`, or null when it is hidden, merged or without articles. */
export function findVisibleTag(queryable: Queryable, tagId: string): Promise<TagSummary | null> {
    return queryable.selectFirstRow(`SELECT id, name, articleCount FROM tags WHERE id = ? AND ${IS_LISTED}`, [tagId]);
}

/** Returns the hidden tags in alphabetical order. */
export function listHiddenTags(queryable: Queryable): Promise<TagSummary[]> {
    return queryable.selectRows(
        "SELECT id, name, articleCount FROM tags WHERE mergedInto IS NULL AND hidden = 1 ORDER BY nameKey",
    );
}

/** Returns those of the tags with `tagIds` that exist, merged ones included, by ID. */
export function listTagsById(queryable: Queryable, tagIds: string[]): Promise<Tag[]> {
    return selectRecords(queryable, "tag", "WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id", [
        JSON.stringify(tagIds),
    ]);
}

/** Returns the unmerged tags that are named `name`, by ID. There are several only between a pull and its repair. */
export function listTagsByCurrentName(queryable: Queryable, name: string): Promise<Tag[]> {
    return selectRecords(queryable, "tag", "WHERE nameKey = ? AND mergedInto IS NULL ORDER BY id", [foldCase(name)]);
}

/** Returns the tags with `englishName`, merged ones included, by ID. */
export function listTagsByEnglishName(queryable: Queryable, englishName: string): Promise<Tag[]> {
    return selectRecords(queryable, "tag", "WHERE englishNameKey = ? ORDER BY id", [foldCase(englishName)]);
}

/** Returns the tag that most recently had `name` before a rename or a merge, or null when none had it. */
export async function findTagByFormerName(queryable: Queryable, name: string): Promise<Tag | null> {
    const nameKey = foldCase(name);
    const [tag] = await selectRecords(
        queryable,
        "tag",
        `WHERE id IN (
             SELECT id FROM tags WHERE nameKey = ? AND mergedInto IS NOT NULL
             UNION SELECT tagId FROM tagFormerNames WHERE nameKey = ?
         ) ORDER BY updatedAt DESC, id LIMIT 1`,
        [nameKey, nameKey],
    );
    return tag ?? null;
}

/** Returns the IDs of the tags that were merged into `tagId`, directly or through other tags. */
export function listMergedTagIds(queryable: Queryable, tagId: string): Promise<string[]> {
    return selectValues(
        queryable,
        `WITH RECURSIVE mergedTags (id) AS (
             SELECT id FROM tags WHERE mergedInto = ?
             UNION SELECT tags.id FROM tags JOIN mergedTags ON tags.mergedInto = mergedTags.id
         ) SELECT id FROM mergedTags ORDER BY id`,
        [tagId],
    );
}

/** Rebuilds the device-local keys by which `tag` is found. Call it after every write of its names. */
export async function indexTagNames(
    transaction: Transaction,
    tag: Pick<Tag, "id" | "name" | "englishName" | "formerNames">,
): Promise<void> {
    await transaction.runStatement("UPDATE tags SET nameKey = ?, englishNameKey = ? WHERE id = ?", [
        foldCase(tag.name),
        tag.englishName && foldCase(tag.englishName),
        tag.id,
    ]);
    await transaction.runStatement("DELETE FROM tagFormerNames WHERE tagId = ?", [tag.id]);
    await transaction.runStatement(
        "INSERT INTO tagFormerNames (tagId, nameKey) SELECT DISTINCT ?, value FROM json_each(?)",
        [tag.id, JSON.stringify(tag.formerNames.map(foldCase))],
    );
}
