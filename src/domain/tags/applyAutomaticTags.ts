import { insertTag } from "@/domain/tags/insertTag";
import { resolveMergedTag } from "@/domain/tags/resolveMergedTag";
import { saveArticleTag } from "@/domain/tags/saveArticleTag";
import { filterValidTagNames } from "@/domain/tags/tagNames";
import type { Tag } from "@/models/tag";
import { listArticleTagRecordsByArticle } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { deleteRecord } from "@/storage/records";
import { findTagByFormerName, listTagsByCurrentName } from "@/storage/tags";

const MAX_AUTOMATIC_TAG_COUNT = 5;

/**
 * Replaces an article's automatic tags with the first five of `names`. A tag that the user added to the article or
 * removed from it is left as it is. A hidden tag is attached and stays hidden, so that restoring it is complete.
 */
export async function applyAutomaticTags(transaction: Transaction, articleId: string, names: string[]): Promise<void> {
    const proposedTagIds = new Set<string>();
    for (const name of filterValidTagNames(names)) {
        if (proposedTagIds.size < MAX_AUTOMATIC_TAG_COUNT) {
            proposedTagIds.add((await resolveProposedName(transaction, name)).id);
        }
    }

    const articleTags = await listArticleTagRecordsByArticle(transaction, articleId);
    for (const { id, tagId, auto, removed } of articleTags) {
        if (auto && !removed && !proposedTagIds.has(tagId)) {
            await deleteRecord(transaction, "articleTag", id, "system");
        }
    }
    for (const tagId of proposedTagIds) {
        if (!articleTags.some((articleTag) => articleTag.tagId === tagId)) {
            await saveArticleTag(transaction, { articleId, tagId, auto: true, removed: false }, "system");
        }
    }
}

async function resolveProposedName(transaction: Transaction, name: string): Promise<Tag> {
    const [currentTag] = await listTagsByCurrentName(transaction, name);
    const tag = currentTag ?? (await findTagByFormerName(transaction, name));
    return tag ? resolveMergedTag(transaction, tag) : insertTag(transaction, name);
}
