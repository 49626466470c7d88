import { listMergeChain } from "@/domain/mergeChains";
import { ConceptError, type Concept } from "@/models/concept";
import { findConceptById } from "@/storage/concepts";
import type { Queryable } from "@/storage/database";

/** Returns the concept that `conceptId` leads to after all merges, or null when it no longer exists. */
export async function findMergeRoot(queryable: Queryable, conceptId: string): Promise<Concept | null> {
    const chain = await listMergeChain(queryable, "concept", await findConceptById(queryable, conceptId));
    const lastConcept = chain.at(-1);
    return lastConcept?.mergedInto === null ? lastConcept : null;
}

/** Like `findMergeRoot`, but throws `ConceptError` "conceptGone" instead of returning null. */
export async function getMergeRoot(queryable: Queryable, conceptId: string): Promise<Concept> {
    const concept = await findMergeRoot(queryable, conceptId);
    if (!concept) {
        throw new ConceptError("conceptGone", `Concept "${conceptId}" does not exist`);
    }
    return concept;
}
