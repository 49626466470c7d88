import { removeSource } from "@/domain/concepts/sources/sourceRecords";
import { updateArticleLinks } from "@/domain/concepts/updateLinks";
import { listConceptIdsByArticle } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";

/**
 * Removes an article's sources, the points that cite it, the summaries and batches that used it, the concepts left
 * without sources and the links that no longer qualify, and queues the refreshes.
 */
export async function removeArticleFromConcepts(transaction: Transaction, articleId: string): Promise<void> {
    const previousConceptIds = await listConceptIdsByArticle(transaction, articleId);
    for (const conceptId of previousConceptIds) {
        await removeSource(transaction, { conceptId, articleId });
    }
    await updateArticleLinks(transaction, { articleId, previousConceptIds, conceptIds: [], proposedPairs: [] });
}
