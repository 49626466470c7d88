import { relocateExcerpt } from "@/domain/concepts/sources/relocateExcerpt";
import { removeArticleFromConcepts } from "@/domain/concepts/sources/removeArticleFromConcepts";
import { saveSource } from "@/domain/concepts/sources/sourceRecords";
import { listOverlappingPairs, updateLinks } from "@/domain/concepts/updateLinks";
import { findConceptById } from "@/storage/concepts";
import { listConceptIdsByArticle, listSourcesByArticle } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { findRecord } from "@/storage/records";

/** Makes `targetArticleId` a source of the concepts of `duplicateArticleId`, and removes the duplicate from them. */
export async function moveArticleSources(
    transaction: Transaction,
    duplicateArticleId: string,
    targetArticleId: string,
): Promise<void> {
    const target = await findRecord(transaction, "article", targetArticleId);
    const targetConceptIds = await listConceptIdsByArticle(transaction, targetArticleId);
    const sources = await listSourcesByArticle(transaction, duplicateArticleId);
    const movedSources = sources.filter(({ conceptId }) => !targetConceptIds.includes(conceptId));
    for (const source of movedSources) {
        const concept = await findConceptById(transaction, source.conceptId);
        const excerpt = target && concept && relocateExcerpt(target, concept, source);
        if (excerpt) {
            await saveSource(transaction, { conceptId: source.conceptId, articleId: targetArticleId }, excerpt);
        }
    }
    await removeArticleFromConcepts(transaction, duplicateArticleId);
    for (const { conceptId } of movedSources) {
        const pairs = await listOverlappingPairs(transaction, conceptId);
        await updateLinks(transaction, pairs, (pair) => pair.proposedByArticleIds);
    }
}
