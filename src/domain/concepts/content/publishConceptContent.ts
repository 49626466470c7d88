import { updateConcept } from "@/domain/concepts/conceptRecords";
import {
    listCitedArticleIds,
    MAX_KEY_POINT_COUNT,
    selectUpToDatePoints,
} from "@/domain/concepts/content/conceptContent";
import type { Concept, ConceptContent, KeyPoint } from "@/models/concept";
import { findConceptById } from "@/storage/concepts";
import { listRemovedArticleIds } from "@/storage/conceptTombstones";
import { listCorrections } from "@/storage/corrections";
import type { Queryable, Transaction } from "@/storage/database";

/** Replaces a concept's summary and key points. A concept that the user edited only gains points. */
export async function publishConceptContent(
    transaction: Transaction,
    conceptId: string,
    { summary, keyPoints, articleIds }: ConceptContent,
): Promise<void> {
    const concept = await findConceptById(transaction, conceptId);
    // A pull removes sources before it repairs their concept, so the job can still be current after a removal.
    const removedArticleIds = await listRemovedArticleIds(transaction, conceptId, articleIds);
    if (!concept || concept.mergedInto !== null || articleIds.length === 0 || removedArticleIds.length > 0) {
        return;
    }
    const changes = concept.userEdited
        ? { keyPoints: await appendKeyPoints(transaction, concept, keyPoints) }
        : { keyPoints, summary, summaryArticleIds: articleIds };
    await updateConcept(transaction, concept, changes, "system");
}

async function appendKeyPoints(queryable: Queryable, concept: Concept, newPoints: KeyPoint[]): Promise<KeyPoint[]> {
    const corrections = await listCorrections(queryable, listCitedArticleIds(concept.keyPoints));
    const retainedPoints = selectUpToDatePoints(concept.keyPoints, corrections);
    const citedArticleIds = listCitedArticleIds(retainedPoints);
    const addedPoints = newPoints.filter(
        ({ text, articleIds }) =>
            !articleIds.some((articleId) => citedArticleIds.includes(articleId)) &&
            !retainedPoints.some((point) => point.text === text),
    );
    return [...retainedPoints, ...addedPoints].slice(0, MAX_KEY_POINT_COUNT);
}
