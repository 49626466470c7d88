import { getJoinRecordId, type ChangeOrigin } from "@/models/record";
import type { ArticleTag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { deleteRecord, findRecord, insertRecord, updateRecord } from "@/storage/records";

/** Moves `source` to another article or another tag, and combines it with the record that is already there. */
export async function moveArticleTagRecord(
    transaction: Transaction,
    source: ArticleTag,
    destination: { articleId: string } | { tagId: string },
    mergeOrigin: ChangeOrigin,
): Promise<void> {
    const { articleId, tagId } = { ...source, ...destination };
    const id = getJoinRecordId(articleId, tagId);
    const existing = await findRecord(transaction, "articleTag", id);
    const { auto, removed } = !existing || hasPrecedence(source, existing, mergeOrigin) ? source : existing;
    // The user's decision keeps its rank in a sync conflict, whatever caused the move.
    const origin = auto && !removed ? "system" : "user";
    if (existing) {
        // An unchanged record is stamped too. Otherwise, opposite merges on two devices would delete both records.
        await updateRecord(transaction, "articleTag", id, { auto, removed }, origin);
    } else {
        await insertRecord(transaction, "articleTag", { id, articleId, tagId, auto, removed }, origin);
    }
    await deleteRecord(transaction, "articleTag", source.id, "system");
}

function hasPrecedence(source: ArticleTag, existing: ArticleTag, mergeOrigin: ChangeOrigin): boolean {
    // A manual tag always wins. An automatic tag overrides a removal only in a merge that the user asked for.
    if (source.removed) {
        return existing.auto && mergeOrigin === "system";
    }
    return !source.auto || (existing.removed && mergeOrigin === "user");
}
