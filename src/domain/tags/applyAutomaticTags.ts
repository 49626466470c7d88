import { resolveProposedTag } from "@/domain/tags/resolveProposedTag";
import { saveArticleTag } from "@/domain/tags/saveArticleTag";
import { filterValidTagNames } from "@/domain/tags/tagNames";
import type { ProposedTag } from "@/models/systemAI";
import { listArticleTagRecordsByArticle } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { deleteRecord } from "@/storage/records";

const MAX_AUTOMATIC_TAG_COUNT = 5;

/**
 * Replaces an article's automatic tags with the first five of `proposals`. A tag that the user added to the article or
 * removed from it is left as it is. A hidden tag is attached and stays hidden, so that restoring it is complete.
 */
export async function applyAutomaticTags(
    transaction: Transaction,
    articleId: string,
    proposals: ProposedTag[],
): Promise<void> {
    const articleTags = await listArticleTagRecordsByArticle(transaction, articleId);
    const proposedTagIds = new Set<string>();
    for (const proposal of proposals) {
        const [name] = filterValidTagNames([proposal.name]);
        if (name !== undefined && proposedTagIds.size < MAX_AUTOMATIC_TAG_COUNT) {
            const [englishName = name] = filterValidTagNames([proposal.englishName]);
            const tag = await resolveProposedTag(transaction, { name, englishName }, articleTags);
            proposedTagIds.add(tag.id);
        }
    }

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
