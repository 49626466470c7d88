import { getJoinRecordId, type ChangeOrigin } from "@/models/record";
import type { ArticleTag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { findRecord, insertRecord, updateRecord } from "@/storage/records";

/** Inserts or updates the record that joins `articleId` and `tagId`. Writes nothing when it is unchanged. */
export async function saveArticleTag(
    transaction: Transaction,
    { articleId, tagId, auto, removed }: Pick<ArticleTag, "articleId" | "tagId" | "auto" | "removed">,
    origin: ChangeOrigin,
): Promise<void> {
    const id = getJoinRecordId(articleId, tagId);
    const existing = await findRecord(transaction, "articleTag", id);
    if (!existing) {
        await insertRecord(transaction, "articleTag", { id, articleId, tagId, auto, removed }, origin);
    } else if (existing.auto !== auto || existing.removed !== removed) {
        await updateRecord(transaction, "articleTag", id, { auto, removed }, origin);
    }
}
