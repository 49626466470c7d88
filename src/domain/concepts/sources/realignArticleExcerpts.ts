import { updateConcept } from "@/domain/concepts/conceptRecords";
import { getContentWithoutArticles, isCurated } from "@/domain/concepts/content/conceptContent";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { findMentionExcerpt, locateExcerpt, relocateExcerpt } from "@/domain/concepts/sources/relocateExcerpt";
import { removeSource, saveSource } from "@/domain/concepts/sources/sourceRecords";
import { updateArticleLinks } from "@/domain/concepts/updateLinks";
import type { Article } from "@/models/article";
import type { Concept, ConceptSource, LocatedExcerpt } from "@/models/concept";
import { findConceptById } from "@/storage/concepts";
import { listSourcesByArticle } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { findRecord } from "@/storage/records";

/**
 * Call after an article's text was replaced. A source whose excerpt is gone quotes a sentence that mentions its
 * concept, or is removed, and the concept loses what it derived from the old excerpt.
 */
export async function realignArticleExcerpts(transaction: Transaction, articleId: string): Promise<void> {
    const sources = await listSourcesByArticle(transaction, articleId);
    const article = sources.length > 0 ? await findRecord(transaction, "article", articleId) : null;
    if (!article) {
        return;
    }
    for (const source of sources) {
        await realignSource(transaction, article, source);
    }
    const previousConceptIds = sources.map((source) => source.conceptId);
    await updateArticleLinks(transaction, { articleId, previousConceptIds, conceptIds: [], proposedPairs: [] });
}

async function realignSource(transaction: Transaction, article: Article, source: ConceptSource): Promise<void> {
    const unchangedExcerpt = locateExcerpt(article, source.excerpt);
    if (unchangedExcerpt) {
        await saveSource(transaction, source, unchangedExcerpt);
        return;
    }
    const concept = await findConceptById(transaction, source.conceptId);
    const excerpt = concept && findReplacementExcerpt(article, concept, source);
    if (!concept || !excerpt) {
        await removeSource(transaction, source);
        return;
    }
    await saveSource(transaction, source, excerpt);
    await updateConcept(transaction, concept, getContentWithoutArticles(concept, [article.id]), "system");
    await requestRefresh(transaction, concept);
}

function findReplacementExcerpt(article: Article, concept: Concept, source: ConceptSource): LocatedExcerpt | null {
    return (
        findMentionExcerpt(article, concept) ?? (isCurated(concept) ? relocateExcerpt(article, concept, source) : null)
    );
}
