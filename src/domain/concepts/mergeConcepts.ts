import { absorbConcept } from "@/domain/concepts/merging/absorbConcept";
import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import type { Database } from "@/storage/database";

/** Moves the sources, links and names of `mergedConceptId` to `targetConceptId`. Throws `ConceptError`. */
export async function mergeConcepts(
    database: Database,
    mergedConceptId: string,
    targetConceptId: string,
): Promise<void> {
    if (mergedConceptId === targetConceptId) {
        throw new Error(`mergedConceptId and targetConceptId must differ, received "${mergedConceptId}" for both`);
    }
    await database.runTransaction(async (transaction) => {
        const merged = await getMergeRoot(transaction, mergedConceptId);
        const target = await getMergeRoot(transaction, targetConceptId);
        if (merged.id !== target.id) {
            await absorbConcept(transaction, merged, target, "user");
        }
    });
}
