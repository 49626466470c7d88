import type { StepContext } from "@/domain/ai/stepContext";
import {
    listCitedArticleIds,
    MAX_KEY_POINT_COUNT,
    selectUpToDatePoints,
} from "@/domain/concepts/content/conceptContent";
import { countEvidenceTokens, createSourceEvidence } from "@/domain/concepts/content/evidence";
import { reduceEvidence } from "@/domain/concepts/content/reduceEvidence";
import { getEvidenceTokenLimit, summarizeEvidence } from "@/domain/concepts/content/summarizeEvidence";
import type { ValidatedSummary } from "@/domain/concepts/content/validateConceptSummary";
import type { Correction } from "@/models/article";
import type { Concept, ConceptContent, SourceWithArticle } from "@/models/concept";
import { ModelError } from "@/models/errors";
import { findConceptById } from "@/storage/concepts";
import { listSourcesWithArticles } from "@/storage/conceptSources";
import { listCorrections } from "@/storage/corrections";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

const MAX_GENERATED_POINT_COUNT = 7;
/** An excerpt has at most a few sentences. Asked for more points, the model invents them. */
const MAX_POINT_COUNT_PER_EXCERPT = 2;

/** Generates a concept's summary and key points, or for an edited concept only the points to add. */
export async function generateConceptContent(context: StepContext, conceptId: string): Promise<ConceptContent> {
    const concept = await findConceptById(context.database, conceptId);
    const sources = await listSourcesWithArticles(context.database, conceptId);
    const articleIds = sources.map((source) => source.articleId);
    if (!concept || sources.length === 0) {
        return { summary: "", keyPoints: [], articleIds };
    }
    const corrections = await listCorrections(context.database, articleIds);
    const generateContent = concept.userEdited ? generateAdditionalPoints : generateWholePage;
    return { ...(await generateContent(context, concept, sources, corrections)), articleIds };
}

async function generateWholePage(
    context: StepContext,
    concept: Concept,
    sources: SourceWithArticle[],
    corrections: Correction[],
): Promise<ValidatedSummary> {
    const evidence = await reduceEvidence(context, concept, sources, corrections);
    if (evidence.length === 0) {
        throw new ModelError("refused", `No batch of concept "${concept.id}" produced a key point`);
    }
    // An unusable answer must not replace points that the page already has.
    const requiresPoint = concept.keyPoints.length > 0;
    return summarizeEvidence(context, {
        concept,
        evidence,
        maxPointCount: getMaxPointCount(evidence.length),
        requiresPoint,
    });
}

/** Uses one request, with the uncited sources: first those that lose a point to a correction, then the newest. */
function generateAdditionalPoints(
    context: StepContext,
    concept: Concept,
    sources: SourceWithArticle[],
    corrections: Correction[],
): Promise<ValidatedSummary> {
    const retainedPoints = selectUpToDatePoints(concept.keyPoints, corrections);
    const retainedArticleIds = listCitedArticleIds(retainedPoints);
    const citedArticleIds = listCitedArticleIds(concept.keyPoints);
    const uncitedSources = sources.filter(({ articleId }) => !retainedArticleIds.includes(articleId));
    const candidates = [
        ...uncitedSources.filter(({ articleId }) => citedArticleIds.includes(articleId)),
        ...uncitedSources.filter(({ articleId }) => !citedArticleIds.includes(articleId)).reverse(),
    ].map((source) => createSourceEvidence(source, corrections));
    const [evidence = []] = groupByTokenLimit(candidates, getEvidenceTokenLimit(concept), (item) =>
        countEvidenceTokens([item]),
    );
    const maxPointCount = Math.min(getMaxPointCount(evidence.length), MAX_KEY_POINT_COUNT - retainedPoints.length);
    if (maxPointCount <= 0) {
        return Promise.resolve({ summary: "", keyPoints: [] });
    }
    const requiresPoint = retainedPoints.length < concept.keyPoints.length;
    return summarizeEvidence(context, { concept, evidence, maxPointCount, requiresPoint });
}

function getMaxPointCount(evidenceCount: number): number {
    return Math.min(MAX_GENERATED_POINT_COUNT, MAX_POINT_COUNT_PER_EXCERPT * evidenceCount);
}
