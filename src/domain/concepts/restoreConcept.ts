import { updateConcept } from "@/domain/concepts/conceptRecords";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import { removeEmptyConcept } from "@/domain/concepts/sources/sourceRecords";
import { hasSources } from "@/storage/conceptSources";
import type { Database } from "@/storage/database";

/** Shows a hidden concept again and refreshes it. One without sources is deleted, which frees its names. */
export function restoreConcept(database: Database, conceptId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const hiddenConcept = await getMergeRoot(transaction, conceptId);
        const concept = await updateConcept(transaction, hiddenConcept, { hidden: false }, "user");
        if (await hasSources(transaction, concept.id)) {
            await requestRefresh(transaction, concept);
        } else {
            await removeEmptyConcept(transaction, concept);
        }
    });
}
