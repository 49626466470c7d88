import { listCitedArticleIds } from "@/domain/concepts/content/conceptContent";
import { findSummaryLinks } from "@/domain/concepts/findSummaryLinks";
import { findMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import type { Concept, ConceptPage, KeyPoint, NumberedKeyPoint, NumberedSource } from "@/models/concept";
import { listRelatedConcepts } from "@/storage/conceptLinks";
import { listSourcesWithArticles } from "@/storage/conceptSources";
import { listCorrections } from "@/storage/corrections";
import type { Database, Queryable } from "@/storage/database";

const MAX_RELATED_CONCEPT_COUNT = 12;
const MAX_LINKED_CONCEPT_COUNT = 40;
const FALLBACK_EXCERPT_COUNT = 3;

/** Returns the page of a concept, or of the concept that it was merged into. Returns null when it no longer exists. */
export function loadConceptPage(database: Database, conceptId: string): Promise<ConceptPage | null> {
    // One transaction, so that no commit falls between reading the points and reading the sources that they cite.
    return database.runTransaction(async (transaction) => {
        const concept = await findMergeRoot(transaction, conceptId);
        const sources = concept ? await listNumberedSources(transaction, concept) : [];
        if (!concept || sources.length === 0) {
            return null;
        }
        const { id, title, lang, aliases, isSummaryUserWritten, hidden, updatedAt } = concept;
        const numbersByArticleId = new Map(sources.map((source) => [source.articleId, source.sourceNumber]));
        const generatedPoints = numberKeyPoints(concept.keyPoints, numbersByArticleId);
        const summary = concept.summaryArticleIds.every((id) => numbersByArticleId.has(id)) ? concept.summary : "";
        const relatedConcepts = await listRelatedConcepts(transaction, id, MAX_LINKED_CONCEPT_COUNT);
        return {
            id,
            title,
            lang,
            aliases,
            hidden,
            updatedAt,
            keyPoints: generatedPoints.length > 0 ? generatedPoints : listExcerptPoints(sources),
            hasGeneratedPoints: generatedPoints.length > 0,
            summary,
            isSummaryUserWritten,
            summaryLinks: findSummaryLinks(summary, concept, relatedConcepts),
            relatedConcepts: relatedConcepts.slice(0, MAX_RELATED_CONCEPT_COUNT),
            sources,
        };
    });
}

/** Numbers the sources like footnotes: in the order of their first citation, then the uncited ones by ordinal. */
async function listNumberedSources(queryable: Queryable, concept: Concept): Promise<NumberedSource[]> {
    const storedSources = await listSourcesWithArticles(queryable, concept.id);
    const sourcesByArticleId = new Map(storedSources.map((source) => [source.articleId, source]));
    const articleIds = [...new Set([...listCitedArticleIds(concept.keyPoints), ...sourcesByArticleId.keys()])];
    const sources = articleIds.flatMap((articleId) => sourcesByArticleId.get(articleId) ?? []);
    const corrections = await listCorrections(queryable, articleIds);
    return sources.map((source, index) => ({
        ...source,
        sourceNumber: index + 1,
        corrections: corrections.filter(({ articleId }) => articleId === source.articleId).map(({ text }) => text),
    }));
}

/** During a pull a point can arrive before a source that it cites. It is not shown until it can be traced. */
function numberKeyPoints(keyPoints: KeyPoint[], numbersByArticleId: Map<string, number>): NumberedKeyPoint[] {
    return keyPoints.flatMap(({ text, articleIds }) => {
        const sourceNumbers = articleIds.flatMap((articleId) => numbersByArticleId.get(articleId) ?? []);
        sourceNumbers.sort((first, second) => first - second);
        return sourceNumbers.length === articleIds.length ? [{ text, articleIds, sourceNumbers }] : [];
    });
}

function listExcerptPoints(sources: NumberedSource[]): NumberedKeyPoint[] {
    return sources.slice(0, FALLBACK_EXCERPT_COUNT).map(({ excerpt, articleId, sourceNumber }) => ({
        text: excerpt,
        articleIds: [articleId],
        sourceNumbers: [sourceNumber],
    }));
}
