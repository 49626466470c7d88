import { getMatchedWeight, getTotalWeight, extractKeywords } from "@/domain/chat/retrieval/extractKeywords";
import { listRankingTerms } from "@/domain/chat/retrieval/listRankingTerms";
import { buildMatchExpression } from "@/domain/search/searchTerm";
import type { Queryable } from "@/storage/database";
import { rankPassages, type RankedPassage } from "@/storage/passageSearch";

const CANDIDATE_COUNT = 48;

/** The library covers a question when one passage has two of its distinctive words, or more than a fifth of them. */
const SUFFICIENT_WORD_COUNT = 2;
const INCIDENTAL_WORD_FRACTION = 0.2;

/** A passage gains this fraction of its article's best score, because an answer is often near the best match. */
const ARTICLE_SCORE_WEIGHT = 0.5;

/** Returns the IDs of the passages that are relevant to `question` by keyword, best first. */
export async function retrievePassageIds(queryable: Queryable, question: string): Promise<number[]> {
    const keywords = extractKeywords(question);
    const totalWeight = getTotalWeight(keywords);
    if (totalWeight === 0) {
        return [];
    }
    const matchExpressions = new Set(listRankingTerms(question, keywords).map(buildMatchExpression));
    const candidates = await rankPassages(queryable, [...matchExpressions].join(" OR "), CANDIDATE_COUNT);
    const matches = candidates
        .map((passage) => ({ ...passage, weight: getMatchedWeight(keywords, passage.tokens) }))
        .filter(({ weight }) => weight > 0);
    const isCovered = matches.some(
        ({ weight }) => weight >= SUFFICIENT_WORD_COUNT || weight / totalWeight > INCIDENTAL_WORD_FRACTION,
    );
    if (!isCovered) {
        return [];
    }
    return sortPassageIds(
        matches.map((match) => ({ ...match, score: match.score * (1 + match.weight / totalWeight) })),
    );
}

function sortPassageIds(passages: RankedPassage[]): number[] {
    const bestScores = new Map<number, number>();
    for (const { articleNumber, score } of passages) {
        bestScores.set(articleNumber, Math.max(score, bestScores.get(articleNumber) ?? 0));
    }
    return passages
        .map(({ id, articleNumber, score }) => ({
            id,
            score: score + ARTICLE_SCORE_WEIGHT * (bestScores.get(articleNumber) ?? 0),
        }))
        .sort((first, second) => second.score - first.score)
        .map(({ id }) => id);
}
