import { insertTag } from "@/domain/tags/insertTag";
import { resolveMergedTag } from "@/domain/tags/resolveMergedTag";
import type { ProposedTag } from "@/models/systemAI";
import type { ArticleTag, Tag } from "@/models/tag";
import type { Queryable, Transaction } from "@/storage/database";
import { findRecords, updateRecord } from "@/storage/records";
import {
    findTagByFormerName,
    findVisibleTag,
    indexTagNames,
    listMergedTagIds,
    listTagsByCurrentName,
    listTagsByEnglishName,
} from "@/storage/tags";
import { foldCase } from "@/utils/text/foldCase";

/**
 * Returns the tag that `proposal` stands for on the article with `articleTags`, and inserts it when there is none.
 * A tag in another language is used only when it carries a decision of the user, so any other one is regenerated.
 */
export async function resolveProposedTag(
    transaction: Transaction,
    { name, englishName }: ProposedTag,
    articleTags: ArticleTag[],
): Promise<Tag> {
    const namedTag = await findTagByName(transaction, name);
    if (namedTag?.englishName === null && foldCase(namedTag.name) === foldCase(name)) {
        await updateRecord(transaction, "tag", namedTag.id, { englishName }, "system");
        await indexTagNames(transaction, { ...namedTag, englishName });
    }

    const candidates = [namedTag, ...(await listEquivalentTags(transaction, englishName))];
    const curatedTags: Tag[] = [];
    for (const tag of candidates.filter((candidate) => candidate !== null)) {
        const articleTag = articleTags.find(({ tagId }) => tagId === tag.id);
        const isCurated = await isCuratedTag(transaction, tag);
        if (articleTag && (isCurated || articleTag.removed || !articleTag.auto)) {
            return tag;
        }
        if (isCurated) {
            curatedTags.push(tag);
        }
    }
    // A user who hid "Baking" while "Backen" was listed beside it chose to keep "Backen".
    if (namedTag && (await findVisibleTag(transaction, namedTag.id))) {
        return namedTag;
    }
    return curatedTags[0] ?? namedTag ?? insertTag(transaction, name, englishName);
}

/** Follows renames and merges. */
async function findTagByName(queryable: Queryable, name: string): Promise<Tag | null> {
    const [currentTag] = await listTagsByCurrentName(queryable, name);
    const tag = currentTag ?? (await findTagByFormerName(queryable, name));
    return tag && resolveMergedTag(queryable, tag);
}

/** Returns the unmerged tags that `englishName` leads to, as an English name or as a name that the user typed. */
async function listEquivalentTags(queryable: Queryable, englishName: string): Promise<Tag[]> {
    const tags = await listTagsByEnglishName(queryable, englishName);
    const currentTags = await Promise.all(tags.map((tag) => resolveMergedTag(queryable, tag)));
    const namedTag = await findTagByName(queryable, englishName);
    return namedTag ? [...currentTags, namedTag] : currentTags;
}

/** Returns true when the user hid or renamed `tag`, or merged another tag into it. Sync merges only equal names. */
async function isCuratedTag(queryable: Queryable, tag: Tag): Promise<boolean> {
    if (tag.hidden || tag.formerNames.length > 0) {
        return true;
    }
    const mergedTags = await findRecords(queryable, "tag", await listMergedTagIds(queryable, tag.id));
    return mergedTags.some(({ name }) => foldCase(name) !== foldCase(tag.name));
}
