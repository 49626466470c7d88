import { getJoinRecordId, type ChangeOrigin } from "@/models/record";
import type { ArticleTag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { deleteRecords, findRecords, insertRecords, updateRecord, type NewRecord } from "@/storage/records";

/** Moves the records of one article to another article, or those of one tag to another tag, and combines duplicates. */
export async function moveArticleTagRecords(
    transaction: Transaction,
    sources: ArticleTag[],
    destination: { articleId: string } | { tagId: string },
    mergeOrigin: ChangeOrigin,
): Promise<void> {
    const movedRecords = sources.map((source) => {
        const { articleId, tagId } = { ...source, ...destination };
        return { ...source, id: getJoinRecordId(articleId, tagId), articleId, tagId };
    });
    const movedIds = movedRecords.map(({ id }) => id);
    const existingRecords = await findRecords(transaction, "articleTag", movedIds);
    const existingRecordsById = new Map(existingRecords.map((record) => [record.id, record]));

    const newRecordsByOrigin: Record<ChangeOrigin, NewRecord<"articleTag">[]> = { system: [], user: [] };
    for (const record of movedRecords) {
        const existing = existingRecordsById.get(record.id);
        const { auto, removed } = !existing || hasPrecedence(record, existing, mergeOrigin) ? record : existing;
        // The user's decision keeps its rank in a sync conflict, whatever caused the move.
        const origin = auto && !removed ? "system" : "user";
        if (existing) {
            // An unchanged record is stamped too. Otherwise, opposite merges on two devices would delete both records.
            await updateRecord(transaction, "articleTag", record.id, { auto, removed }, origin);
        } else {
            newRecordsByOrigin[origin].push(record);
        }
    }
    await insertRecords(transaction, "articleTag", newRecordsByOrigin.system, "system");
    await insertRecords(transaction, "articleTag", newRecordsByOrigin.user, "user");
    const sourceIds = sources.map(({ id }) => id);
    await deleteRecords(transaction, "articleTag", sourceIds, "system");
}

function hasPrecedence(source: ArticleTag, existing: ArticleTag, mergeOrigin: ChangeOrigin): boolean {
    // A manual tag always wins. An automatic tag overrides a removal only in a merge that the user asked for.
    if (source.removed) {
        return existing.auto && mergeOrigin === "system";
    }
    return !source.auto || (existing.removed && mergeOrigin === "user");
}
