import { updateConcept } from "@/domain/concepts/conceptRecords";
import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import type { Database } from "@/storage/database";
import { deleteConceptJob } from "@/storage/jobs";

/** Hides a concept. It keeps collecting sources, without model calls. Throws `ConceptError`. */
export function hideConcept(database: Database, conceptId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const concept = await getMergeRoot(transaction, conceptId);
        await updateConcept(transaction, concept, { hidden: true }, "user");
        await deleteConceptJob(transaction, concept.id);
    });
}
