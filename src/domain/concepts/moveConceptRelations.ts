import { createPair, deleteConceptLinks, getOtherConceptId, updateLinks } from "@/domain/concepts/updateLinks";
import { getJoinRecordId } from "@/models/record";
import { listConceptLinks, listOverlappingConceptIds } from "@/storage/conceptLinks";
import { getNextSourceOrdinal, listSourcesByConcept } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { deleteRecord, findRecordHeader, insertRecord, updateRecord } from "@/storage/records";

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
    const firstOrdinal = await getNextSourceOrdinal(transaction, conceptId);
    const movedArticleIds = new Set<string>();
    for (const source of await listSourcesByConcept(transaction, mergedConceptId)) {
        const { articleId, blockIndex, excerpt } = source;
        const id = getJoinRecordId(conceptId, articleId);
        await deleteRecord(transaction, "conceptSource", source.id, "system");
        if (await findRecordHeader(transaction, "conceptSource", id)) {
            // Without a new timestamp, opposite merges on two devices would each delete one of the two records.
            await updateRecord(transaction, "conceptSource", id, {}, "system");
            continue;
        }
        const ordinal = firstOrdinal + movedArticleIds.size;
        await insertRecord(
            transaction,
            "conceptSource",
            { id, conceptId, articleId, ordinal, blockIndex, excerpt },
            "system",
        );
        movedArticleIds.add(articleId);
    }
    return movedArticleIds;
}
