import { detachFinalConsonant, listSyllableCompletions } from "@/domain/search/hangulComposition";
import type { SearchTerm } from "@/domain/search/searchTerm";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { splitWords } from "@/utils/text/tokenizeText";

/** Each term costs one index scan, so the rest of a longer query is ignored. */
const MAX_QUERY_CHARACTER_COUNT = 200;
const MAX_TERM_COUNT = 32;

const TRAILING_HIRAGANA = /[ぁ-ゖー]+$/;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
/** Romaji, pinyin (which iOS separates with U+2006) or zhuyin directly after kana or Han. */
const TRAILING_PHONETIC_INPUT = /(?<=[ぁ-ー㐀-鿿])[a-zａ-ｚㄅ-ㄩˊˇˋ˙'\u2006]+$/;
const TRAILING_UNCONVERTED_KANA = /(?<=[ァ-ー㐀-鿿])[ぁ-ゖ]+$/;

/**
 * Returns the interpretations of `query`, each a list of terms that must all match. The first is the query as typed.
 * The others read its end as an unfinished input method composition, and apply when the earlier ones match nothing.
 */
export function parseSearchQuery(query: string): SearchTerm[][] {
    const typedQuery = truncateCodePoints(query.trim(), MAX_QUERY_CHARACTER_COUNT);
    const committedQuery = typedQuery.replace(TRAILING_PHONETIC_INPUT, "");
    const spellings = new Set([
        typedQuery,
        committedQuery,
        committedQuery.replace(TRAILING_HIRAGANA, convertToKatakana),
        committedQuery.replace(TRAILING_UNCONVERTED_KANA, ""),
    ]);
    const hangulSpellings = new Set([typedQuery, detachFinalConsonant(typedQuery)]);
    return [...[...spellings].map(parseTerms), ...[...hangulSpellings].map(parseUnfinishedHangul)].filter(
        (terms) => terms.length > 0,
    );
}

function parseTerms(query: string): SearchTerm[] {
    const words = splitWords(query).slice(0, MAX_TERM_COUNT);
    return words.map((word, index) => ({ words: [word], isPrefix: index === words.length - 1 }));
}

function convertToKatakana(hiragana: string): string {
    return hiragana.replace(/[ぁ-ゖ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

/** Returns terms in which the last Hangul character stands for all of its completions, or none if it has no other. */
function parseUnfinishedHangul(query: string): SearchTerm[] {
    const words = splitWords(query);
    const lastCharacters = [...(words.pop() ?? "")];
    const completions = listSyllableCompletions(lastCharacters.pop() ?? "");
    if (completions.length <= 1) {
        return [];
    }
    const precedingCharacter = lastCharacters.at(-1) ?? "";
    const finishedWords = lastCharacters.length > 1 ? [...words, lastCharacters.join("")] : words;
    return [
        ...parseTerms(finishedWords.join(" ")),
        { words: completions.map((completion) => precedingCharacter + completion), isPrefix: false },
    ];
}
