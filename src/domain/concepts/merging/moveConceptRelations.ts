import { createPair, deleteConceptLinks, getOtherConceptId, updateLinks } from "@/domain/concepts/updateLinks";
import { getJoinRecordId } from "@/models/record";
import { listConceptLinks, listOverlappingConceptIds } from "@/storage/conceptLinks";
import { getNextSourceOrdinal, listSourcesByConcept } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { deleteRecords, findRecords, insertRecords, updateRecord } from "@/storage/records";

/** Moves the sources and links of one concept to another, and returns the articles that the target gained. */
export async function moveConceptRelations(
    transaction: Transaction,
    mergedConceptId: string,
    targetConceptId: string,
): Promise<Set<string>> {
    const links = await listConceptLinks(transaction, mergedConceptId);
    const proposersByConceptId = new Map(
        links.map((link) => [getOtherConceptId(link, mergedConceptId), link.proposedByArticleIds]),
    );
    // One source shared with each of the two concepts adds up to a link.
    const overlappingConceptIds = await listOverlappingConceptIds(transaction, mergedConceptId, 1);

    const movedArticleIds = await moveSources(transaction, mergedConceptId, targetConceptId);
    await deleteConceptLinks(transaction, mergedConceptId);
    await updateLinks(
        transaction,
        [...proposersByConceptId.keys(), ...overlappingConceptIds].map((id) => createPair(targetConceptId, id)),
        (pair) => [
            ...pair.proposedByArticleIds,
            ...(proposersByConceptId.get(getOtherConceptId(pair, targetConceptId)) ?? []),
        ],
    );
    return movedArticleIds;
}

async function moveSources(transaction: Transaction, mergedConceptId: string, conceptId: string): Promise<Set<string>> {
    const sources = await listSourcesByConcept(transaction, mergedConceptId);
    const targetSourceIds = sources.map(({ articleId }) => getJoinRecordId(conceptId, articleId));
    const sharedSources = await findRecords(transaction, "conceptSource", targetSourceIds);
    for (const { id } of sharedSources) {
        // Without a new timestamp, opposite merges on two devices would each delete one of the two records.
        await updateRecord(transaction, "conceptSource", id, {}, "system");
    }

    const sharedArticleIds = new Set(sharedSources.map(({ articleId }) => articleId));
    const firstOrdinal = await getNextSourceOrdinal(transaction, conceptId);
    const movedSources = sources
        .filter(({ articleId }) => !sharedArticleIds.has(articleId))
        .map(({ articleId, blockIndex, excerpt }, index) => {
            const id = getJoinRecordId(conceptId, articleId);
            return { id, conceptId, articleId, ordinal: firstOrdinal + index, blockIndex, excerpt };
        });
    const sourceIds = sources.map(({ id }) => id);
    await deleteRecords(transaction, "conceptSource", sourceIds, "system");
    await insertRecords(transaction, "conceptSource", movedSources, "system");
    return new Set(movedSources.map(({ articleId }) => articleId));
}
