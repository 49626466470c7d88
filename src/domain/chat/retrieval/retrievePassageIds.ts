import { listRankingTerms } from "@/domain/chat/retrieval/listRankingTerms";
import { getMatchedWeight, getTotalWeight, parseQuestion } from "@/domain/chat/retrieval/parseQuestion";
import { buildMatchExpression } from "@/domain/search/searchTerm";
import type { Queryable } from "@/storage/database";
import { rankPassages } from "@/storage/passageSearch";

const CANDIDATE_COUNT = 48;

/** The library covers a question when one passage has this many of its distinctive words, or this fraction of them. */
const SUFFICIENT_WORD_COUNT = 2;
const SUFFICIENT_WORD_FRACTION = 0.25;

/** Returns the IDs of the passages that are relevant to `question` by keyword, best first. */
export async function retrievePassageIds(queryable: Queryable, question: string): Promise<number[]> {
    const keywords = parseQuestion(question);
    const sufficientWeight = Math.min(SUFFICIENT_WORD_COUNT, SUFFICIENT_WORD_FRACTION * getTotalWeight(keywords));
    if (sufficientWeight === 0) {
        return [];
    }
    const matchExpressions = new Set(listRankingTerms(question, keywords).map(buildMatchExpression));
    const candidates = await rankPassages(queryable, [...matchExpressions].join(" OR "), CANDIDATE_COUNT);
    const matches = candidates
        .map(({ id, tokens }) => ({ id, weight: getMatchedWeight(keywords, tokens) }))
        .filter(({ weight }) => weight > 0);
    return matches.some(({ weight }) => weight >= sufficientWeight) ? matches.map(({ id }) => id) : [];
}
