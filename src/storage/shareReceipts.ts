import type { Queryable, Transaction } from "@/storage/database";

/** The device-local record that a shared item was imported. */
export type ShareReceipt = {
    itemId: string;
    /** Equals `itemId`, unless the item was a duplicate of another article. */
    articleId: string;
    /** The tags that the article has only because they were selected in this share. */
    addedTagIds: string[];
    /** The revision of the last applied tag selection, or 0 when there was none. */
    tagRevision: number;
};

/** Returns the receipt of a shared item, or null when the item has not been imported. */
export async function findShareReceipt(queryable: Queryable, itemId: string): Promise<ShareReceipt | null> {
    const row = await queryable.selectFirstRow<Omit<ShareReceipt, "addedTagIds"> & { addedTagIds: string }>(
        "SELECT itemId, articleId, addedTagIds, tagRevision FROM shareReceipts WHERE itemId = ?",
        [itemId],
    );
    return row && { ...row, addedTagIds: JSON.parse(row.addedTagIds) };
}

/** Inserts or replaces a receipt. */
export async function saveShareReceipt(transaction: Transaction, receipt: ShareReceipt): Promise<void> {
    await transaction.runStatement(
        "INSERT OR REPLACE INTO shareReceipts (itemId, articleId, addedTagIds, tagRevision) VALUES (?, ?, ?, ?)",
        [receipt.itemId, receipt.articleId, JSON.stringify(receipt.addedTagIds), receipt.tagRevision],
    );
}

/** Points the receipts of `fromArticleId` at `toArticleId`, whose tags a later deselection then leaves in place. */
export async function moveShareReceipts(
    transaction: Transaction,
    fromArticleId: string,
    toArticleId: string,
): Promise<void> {
    await transaction.runStatement("UPDATE shareReceipts SET articleId = ?, addedTagIds = '[]' WHERE articleId = ?", [
        toArticleId,
        fromArticleId,
    ]);
}
