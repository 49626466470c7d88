import type { Keyword } from "@/domain/chat/retrieval/parseQuestion";
import type { SearchTerm } from "@/domain/search/searchTerm";
import { getBigrams, isCjkWord, splitWords } from "@/utils/text/tokenizeText";

/** The cost of ranking grows with each term, and a question with this many keyword terms needs no others. */
const MAX_SUPPLEMENTED_TERM_COUNT = 96;

const KANA = /[ぁ-ヿ]/;

/**
 * Returns the terms that rank passages: those of `keywords`, then the question's other CJK bigrams, and its single
 * Han and Hangul characters, which match other inflections and compounds of a word.
 */
export function listRankingTerms(question: string, keywords: Keyword[]): SearchTerm[] {
    const keywordTerms = keywords.flatMap((keyword) => keyword.terms);
    const keywordTokens = keywordTerms.flatMap((term) => term.words).filter(isCjkWord);
    const bigrams = splitWords(question).filter(isCjkWord).flatMap(getBigrams);
    const characters = [...keywordTokens.join("")].filter((character) => !KANA.test(character));
    const supplementaryTerms = [...new Set([...bigrams, ...characters])]
        .filter((token) => !keywordTokens.includes(token))
        .slice(0, Math.max(0, MAX_SUPPLEMENTED_TERM_COUNT - keywordTerms.length))
        .map((token) => ({ words: [token], isPrefix: false }));
    return [...keywordTerms, ...supplementaryTerms];
}
