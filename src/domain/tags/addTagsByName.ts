import { insertTag } from "@/domain/tags/insertTag";
import { saveArticleTag } from "@/domain/tags/saveArticleTag";
import { filterValidTagNames } from "@/domain/tags/tagNames";
import type { Tag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { listTagsByCurrentName } from "@/storage/tags";

/** Attaches manual tags, creating the missing ones, and returns them. Invalid names are skipped. */
export async function addTagsByName(transaction: Transaction, articleId: string, names: string[]): Promise<Tag[]> {
    const tags: Tag[] = [];
    for (const name of filterValidTagNames(names)) {
        const [existingTag] = await listTagsByCurrentName(transaction, name);
        const tag = existingTag ?? (await insertTag(transaction, name));
        await saveArticleTag(transaction, { articleId, tagId: tag.id, auto: false, removed: false }, "user");
        tags.push(tag);
    }
    return tags;
}
