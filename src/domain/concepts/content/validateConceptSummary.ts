import { findUncitedSource, hasUnsupportedNumber, type Statement } from "@/domain/ai/citationChecks";
import { removeCitationMarkers } from "@/domain/ai/removeCitationMarkers";
import type { Evidence } from "@/domain/concepts/content/evidence";
import { normalizeText } from "@/domain/validateText";
import type { Concept, KeyPoint } from "@/models/concept";
import type { ConceptSummaryResult } from "@/models/systemAI";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { MAX_SENTENCE_TOKEN_COUNT, splitSentences } from "@/utils/text/splitSentences";

type Subject = Pick<Concept, "title" | "lang">;

export type ValidatedSummary = Pick<Concept, "summary" | "keyPoints">;

/** Resolves the model's indexes to articles, and drops the points and summary sentences that `evidence` cannot back. */
export function validateConceptSummary(
    result: ConceptSummaryResult,
    evidence: Evidence[],
    subject: Subject,
): ValidatedSummary {
    const citationsByText = new Map<string, Evidence[]>();
    for (const point of result.keyPoints) {
        const text = collapseWhitespace(removeCitationMarkers(normalizeText(point.text)));
        const citedEvidence = evidence.filter((_, index) => point.excerptIndexes.includes(index));
        const statement = createStatement(text, subject);
        const isValid =
            text !== "" &&
            estimateTokenCount(text) <= MAX_SENTENCE_TOKEN_COUNT &&
            citedEvidence.length > 0 &&
            !hasUnsupportedNumber(statement, citedEvidence) &&
            findUncitedSource(statement, citedEvidence, evidence) === null;
        if (isValid) {
            citationsByText.set(text, [...(citationsByText.get(text) ?? []), ...citedEvidence]);
        }
    }
    return {
        summary: removeUnsupportedSentences(removeCitationMarkers(normalizeText(result.summary)), evidence, subject),
        keyPoints: [...citationsByText].map(([text, citedEvidence]) => createKeyPoint(text, citedEvidence)),
    };
}

function createKeyPoint(text: string, citedEvidence: Evidence[]): KeyPoint {
    const articleIds = [...new Set(citedEvidence.flatMap((item) => item.articleIds))];
    const correctionIds = [...new Set(citedEvidence.flatMap((item) => item.correctionIds))];
    return correctionIds.length > 0 ? { text, articleIds, correctionIds } : { text, articleIds };
}

function createStatement(text: string, { title, lang }: Subject): Statement {
    return { text, lang, topic: title };
}

function removeUnsupportedSentences(summary: string, evidence: Evidence[], subject: Subject): string {
    return splitSentences(summary, subject.lang)
        .filter((sentence) => hasUnsupportedNumber(createStatement(sentence.text, subject), evidence))
        .reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end).trimStart(), summary)
        .trim();
}
