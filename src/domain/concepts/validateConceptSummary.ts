import { removeCitationMarkers } from "@/domain/ai/removeCitationMarkers";
import type { Evidence } from "@/domain/concepts/evidence";
import { listNumbers, listSpelledNumbers } from "@/domain/concepts/listNumbers";
import { normalizeText } from "@/domain/validateText";
import type { Concept, KeyPoint } from "@/models/concept";
import type { ConceptSummaryResult } from "@/models/systemAI";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { MAX_SENTENCE_TOKEN_COUNT, splitSentences } from "@/utils/text/splitSentences";
import { tokenizeText } from "@/utils/text/tokenizeText";

/** A point with this share of its tokens in one excerpt restates that excerpt. */
const RESTATEMENT_OVERLAP = 0.8;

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
        const isValid =
            text !== "" &&
            estimateTokenCount(text) <= MAX_SENTENCE_TOKEN_COUNT &&
            citedEvidence.length > 0 &&
            !hasUnsupportedNumber(text, citedEvidence, subject) &&
            !isMisattributed(text, citedEvidence, evidence);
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

/** Numbers are compared only within one language, because "30,000" is "3万" in Japanese. */
function hasUnsupportedNumber(text: string, evidence: Evidence[], { title, lang }: Subject): boolean {
    if (evidence.some((item) => item.lang !== lang)) {
        return false;
    }
    const supportingTexts = [title, ...evidence.flatMap((item) => [item.text, ...item.corrections])];
    const supportedNumbers = [...supportingTexts.flatMap(listNumbers), ...supportingTexts.flatMap(listSpelledNumbers)];
    return listNumbers(text).some((number) => !supportedNumbers.includes(number));
}

/** Detects a wrong index: the point restates an excerpt that it does not cite, and none that it cites. */
function isMisattributed(text: string, citedEvidence: Evidence[], evidence: Evidence[]): boolean {
    const pointTokens = tokenizeText(text);

    function isRestated(item: Evidence): boolean {
        const itemTokens = new Set([item.text, ...item.corrections].flatMap(tokenizeText));
        return pointTokens.filter((token) => itemTokens.has(token)).length >= RESTATEMENT_OVERLAP * pointTokens.length;
    }

    return !citedEvidence.some(isRestated) && evidence.some(isRestated);
}

function removeUnsupportedSentences(summary: string, evidence: Evidence[], subject: Subject): string {
    return splitSentences(summary, subject.lang)
        .filter((sentence) => hasUnsupportedNumber(sentence.text, evidence, subject))
        .reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end).trimStart(), summary)
        .trim();
}
