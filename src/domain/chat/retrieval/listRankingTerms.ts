import type { Keyword } from "@/domain/chat/retrieval/extractKeywords";
import type { SearchTerm } from "@/domain/search/searchTerm";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { getBigrams, isCjkWord, splitWords } from "@/utils/text/tokenizeText";

/** The cost of ranking grows with each term, and a question with this many keyword terms needs no others. */
const MAX_SUPPLEMENTED_TERM_COUNT = 96;
const STEM_LENGTH = 4;

const KANA = /[ぁ-ヿ]/;

/** Returns the terms that rank passages: those of `keywords`, then looser and stricter forms of the question's words. */
export function listRankingTerms(question: string, keywords: Keyword[]): SearchTerm[] {
    const keywordTerms = keywords.flatMap((keyword) => keyword.terms);
    const keywordTokens = new Set(keywordTerms.flatMap((term) => term.words));
    const bigrams = splitWords(question).filter(isCjkWord).flatMap(getBigrams);
    const supplementaryTerms = [...new Set([...bigrams, ...keywords.flatMap(listWordForms)])]
        .filter((token) => !keywordTokens.has(token))
        .slice(0, Math.max(0, MAX_SUPPLEMENTED_TERM_COUNT - keywordTerms.length))
        .map((token) => ({ words: [token], isPrefix: true }));
    return [...keywordTerms, ...supplementaryTerms];
}

/** Single Han and Hangul characters, and a short stem, match related words. The whole word rewards an exact match. */
function listWordForms({ word }: Keyword): string[] {
    if (isCjkWord(word)) {
        return [...word].filter((character) => !KANA.test(character));
    }
    return word.length > STEM_LENGTH && /^\p{L}+$/u.test(word) ? [truncateCodePoints(word, STEM_LENGTH), word] : [];
}
