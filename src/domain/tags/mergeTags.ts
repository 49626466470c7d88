import { getCurrentTag } from "@/domain/tags/getCurrentTag";
import { moveMergedArticleTags } from "@/domain/tags/moveMergedArticleTags";
import type { Database } from "@/storage/database";
import { updateRecord } from "@/storage/records";

/** Moves the articles of `mergedTagId` to `targetTagId`. A hidden target is restored, so that they keep a visible tag. */
export function mergeTags(database: Database, mergedTagId: string, targetTagId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const mergedTag = await getCurrentTag(transaction, mergedTagId);
        const targetTag = await getCurrentTag(transaction, targetTagId);
        if (mergedTag.id === targetTag.id) {
            return;
        }
        if (targetTag.hidden) {
            await updateRecord(transaction, "tag", targetTag.id, { hidden: false }, "user");
        }
        await updateRecord(transaction, "tag", mergedTag.id, { mergedInto: targetTag.id }, "user");
        await moveMergedArticleTags(transaction, targetTag.id, "user");
    });
}
