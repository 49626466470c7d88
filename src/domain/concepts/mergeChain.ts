import { ConceptError, type Concept } from "@/models/concept";
import { findConceptById } from "@/storage/concepts";
import type { Queryable } from "@/storage/database";

/**
 * Returns the concept with `conceptId`, followed by each concept that it was merged into. After a pull, the last one
 * can still have a `mergedInto`: its target is missing, or is an earlier element.
 */
export async function listMergeChain(queryable: Queryable, conceptId: string): Promise<Concept[]> {
    const chain: Concept[] = [];
    let concept = await findConceptById(queryable, conceptId);
    while (concept) {
        chain.push(concept);
        const { mergedInto } = concept;
        const isEnd = mergedInto === null || chain.some(({ id }) => id === mergedInto);
        concept = isEnd ? null : await findConceptById(queryable, mergedInto);
    }
    return chain;
}

/** Returns the concept that `conceptId` leads to after all merges, or null when it no longer exists. */
export async function findMergeRoot(queryable: Queryable, conceptId: string): Promise<Concept | null> {
    const lastConcept = (await listMergeChain(queryable, conceptId)).at(-1);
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
