import { addChosenTags } from "@/domain/tags/addChosenTags";
import { getJoinRecordId } from "@/models/record";
import type { TagSelection } from "@/models/shareInbox";
import { listArticleTags } from "@/storage/articleTags";
import type { Database, Transaction } from "@/storage/database";
import { deleteRecord, findRecordHeader } from "@/storage/records";
import { findShareReceipt, saveShareReceipt } from "@/storage/shareReceipts";

/**
 * Gives the imported items of a share the selected tags. Selections may arrive repeatedly and in any order: the
 * highest revision wins. Deselecting removes only a tag that this share added.
 */
export function applyTagSelection(database: Database, selection: TagSelection): Promise<void> {
    return database.runTransaction(async (transaction) => {
        for (const itemId of selection.itemIds) {
            await updateItemTags(transaction, itemId, selection);
        }
    });
}

async function updateItemTags(
    transaction: Transaction,
    itemId: string,
    { tagNames, revision }: TagSelection,
): Promise<void> {
    const receipt = await findShareReceipt(transaction, itemId);
    if (!receipt || receipt.tagRevision >= revision) {
        return;
    }
    const { articleId } = receipt;
    if (!(await findRecordHeader(transaction, "article", articleId))) {
        return;
    }

    const currentTagIds = (await listArticleTags(transaction, articleId)).map((tag) => tag.id);
    const preexistingTagIds = currentTagIds.filter((tagId) => !receipt.addedTagIds.includes(tagId));
    const selectedTagIds = await addChosenTags(transaction, articleId, tagNames);
    for (const tagId of receipt.addedTagIds) {
        if (!selectedTagIds.includes(tagId)) {
            await deleteRecord(transaction, "articleTag", getJoinRecordId(articleId, tagId), "user");
        }
    }
    const addedTagIds = selectedTagIds.filter((tagId) => !preexistingTagIds.includes(tagId));
    await saveShareReceipt(transaction, { ...receipt, addedTagIds, tagRevision: revision });
}
