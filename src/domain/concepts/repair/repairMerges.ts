import { updateConcept } from "@/domain/concepts/conceptRecords";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { absorbConcept } from "@/domain/concepts/merging/absorbConcept";
import { moveConceptRelations } from "@/domain/concepts/merging/moveConceptRelations";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { findCycleSurvivor, listMergeChain, selectSurvivor } from "@/domain/mergeChains";
import type { Concept } from "@/models/concept";
import { deleteConceptBatches } from "@/storage/conceptBatches";
import { listNameMatches } from "@/storage/conceptNames";
import { findConceptById, listConceptRedirects } from "@/storage/concepts";
import type { Queryable, Transaction } from "@/storage/database";
import { deleteConceptJob } from "@/storage/jobs";
import { findTombstone } from "@/storage/tombstones";

/**
 * Completes the merges that involve `conceptId` and merges its duplicates. Returns the surviving concept, or null when
 * the concept or its merge target has not arrived.
 */
export async function repairMerges(transaction: Transaction, conceptId: string): Promise<Concept | null> {
    const root = await repairMergeChain(transaction, conceptId);
    if (!root) {
        return null;
    }
    const concept = await absorbRedirects(transaction, root, root.id);
    const duplicate = await findDuplicate(transaction, concept);
    if (!duplicate) {
        return concept;
    }
    const survivor = selectSurvivor(concept, duplicate);
    const merged = survivor === concept ? duplicate : concept;
    await absorbConcept(transaction, merged, survivor, "system");
    return repairMerges(transaction, survivor.id);
}

/** Gives the chain a root when it ends in a cycle, as opposite merges leave one, or at a deleted concept. */
async function repairMergeChain(transaction: Transaction, conceptId: string): Promise<Concept | null> {
    const chain = await listMergeChain(transaction, "concept", await findConceptById(transaction, conceptId));
    const lastConcept = chain.at(-1);
    if (!lastConcept || lastConcept.mergedInto === null) {
        return lastConcept ?? null;
    }
    const cycleSurvivor = findCycleSurvivor(chain);
    if (!cycleSurvivor && !(await findTombstone(transaction, "concept", lastConcept.mergedInto))) {
        return null;
    }
    return updateConcept(transaction, cycleSurvivor ?? lastConcept, { mergedInto: null }, "system");
}

/** Moves to `root` what other devices have added to the concepts that redirect to `targetConceptId`. */
async function absorbRedirects(transaction: Transaction, root: Concept, targetConceptId: string): Promise<Concept> {
    let concept = root;
    for (const redirect of await listConceptRedirects(transaction, targetConceptId)) {
        if (concept.absorbedConceptIds.includes(redirect.id)) {
            await clearRedirect(transaction, redirect.id, concept);
        } else {
            // A concurrent change has replaced the version of the target that recorded this merge.
            concept = await absorbConcept(transaction, redirect, concept, "system");
        }
        concept = await absorbRedirects(transaction, concept, redirect.id);
    }
    return concept;
}

async function clearRedirect(transaction: Transaction, redirectId: string, root: Concept): Promise<void> {
    const movedArticleIds = await moveConceptRelations(transaction, redirectId, root.id);
    await deleteConceptBatches(transaction, redirectId);
    await deleteConceptJob(transaction, redirectId);
    if (movedArticleIds.size > 0) {
        await requestRefresh(transaction, root);
    }
}

async function findDuplicate(queryable: Queryable, concept: Concept): Promise<Concept | null> {
    const matches = await listNameMatches(queryable, [getNameKey(concept.title), getNameKey(concept.englishTitle)]);
    const candidateIds = new Set([...matches.map((match) => match.id), ...concept.absorbedConceptIds]);
    candidateIds.delete(concept.id);
    for (const candidateId of candidateIds) {
        // The names of a pulled concept stay indexed as they were until its own repair, so compare the records.
        const candidate = await findConceptById(queryable, candidateId);
        if (candidate?.mergedInto === null && areDuplicates(concept, candidate)) {
            return candidate;
        }
    }
    return null;
}

function areDuplicates(first: Concept, second: Concept): boolean {
    return (
        getNameKey(first.title) === getNameKey(second.title) ||
        getNameKey(first.englishTitle) === getNameKey(second.englishTitle) ||
        (first.absorbedConceptIds.includes(second.id) && second.absorbedConceptIds.includes(first.id))
    );
}
