import type { Correction } from "@/models/article";
import type { Concept, KeyPoint } from "@/models/concept";

/** An edited concept gains points up to this count. */
export const MAX_KEY_POINT_COUNT = 10;

type PageContent = Pick<Concept, "keyPoints" | "summary" | "summaryArticleIds">;

/** Returns true when the user edited `concept` or merged another one into it. It then keeps its sources. */
export function isCurated(concept: Concept): boolean {
    return concept.userEdited || concept.absorbedConceptIds.length > 0;
}

/** Returns the content of `concept` without the points that cite `articleIds` and the summary that used them. */
export function getContentWithoutArticles(concept: Concept, articleIds: string[]): PageContent {
    const removedIds = new Set(articleIds);
    const isSummaryRemoved = concept.summaryArticleIds.some((articleId) => removedIds.has(articleId));
    return {
        keyPoints: concept.keyPoints.filter(
            (point) => !point.articleIds.some((articleId) => removedIds.has(articleId)),
        ),
        summary: isSummaryRemoved ? "" : concept.summary,
        summaryArticleIds: isSummaryRemoved ? [] : concept.summaryArticleIds,
    };
}

/** Returns the content of `concept` without anything that the model wrote. */
export function getUserWrittenContent(concept: Concept): PageContent {
    return { keyPoints: [], summary: concept.isSummaryUserWritten ? concept.summary : "", summaryArticleIds: [] };
}

/** Returns the points whose articles have gained or lost no correction since the point was generated. */
export function selectUpToDatePoints(keyPoints: KeyPoint[], corrections: Correction[]): KeyPoint[] {
    return keyPoints.filter(({ articleIds, correctionIds = [] }) => {
        const currentCorrections = corrections.filter((correction) => articleIds.includes(correction.articleId));
        return (
            currentCorrections.length === correctionIds.length &&
            currentCorrections.every((correction) => correctionIds.includes(correction.id))
        );
    });
}

/** Returns the distinct articles that `keyPoints` cite. */
export function listCitedArticleIds(keyPoints: KeyPoint[]): string[] {
    return [...new Set(keyPoints.flatMap((point) => point.articleIds))];
}

/** Returns the articles that the key points or the generated summary of `concept` derive from. IDs can repeat. */
export function listUsedArticleIds(concept: Concept): string[] {
    return [...listCitedArticleIds(concept.keyPoints), ...concept.summaryArticleIds];
}
