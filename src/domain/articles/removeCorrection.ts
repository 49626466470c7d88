import { requeueArticle } from "@/domain/articles/requeueArticle";
import type { Database } from "@/storage/database";
import { deleteRecord, findRecord } from "@/storage/records";

/** Deletes a correction and organizes its article again without it. Does nothing when it no longer exists. */
export function removeCorrection(database: Database, correctionId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const correction = await findRecord(transaction, "correction", correctionId);
        if (correction) {
            await deleteRecord(transaction, "correction", correctionId, "user");
            await requeueArticle(transaction, correction.articleId);
        }
    });
}
