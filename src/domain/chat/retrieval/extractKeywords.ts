import { COMMON_WORDS } from "@/domain/chat/retrieval/commonWords";
import { selectVocabulary } from "@/domain/chat/retrieval/selectVocabulary";
import { STOP_WORDS } from "@/domain/chat/retrieval/stopWords";
import { containsTerm, type SearchTerm } from "@/domain/search/searchTerm";
import { sumValues } from "@/utils/lists/sumValues";
import { countCodePoints } from "@/utils/text/codePoints";
import { getBigrams, isCjkWord, splitWords } from "@/utils/text/tokenizeText";

export type Keyword = {
    word: string;
    /** One term for each bigram of a CJK run, or the one term of any other word. */
    terms: SearchTerm[];
    /** The number of distinctive words that the keyword stands for. It is 0 for a common word. */
    weight: number;
};

const PREFIX_LENGTH = 6;
const CJK_CHARACTERS_PER_WORD = 2;

/** Japanese and Chinese have no spaces, so a run is cut around the listed words, longest first. */
const LISTED_WORDS_WITHOUT_SPACES = new RegExp(
    `(${splitWords([STOP_WORDS.ja, STOP_WORDS.zh, COMMON_WORDS.ja, COMMON_WORDS.zh].join(" "))
        .sort((first, second) => second.length - first.length)
        .join("|")})`,
);
const JAPANESE_PARTICLES = /(?<![ぁ-ゖ])[はがをにでとのへもやか]+|[はがをのか]+$/;
const EMPTY_OR_SINGLE_HIRAGANA = /^[ぁ-ゖ]?$/;
/** Most particles are also the last syllable of a two-syllable noun, and are then part of the word. */
const KOREAN_PARTICLE =
    /(?<=.)(?:에서는?|에게서?|으로|이란|인가요?|[은는을를에])$|(?<=..)(?:부터|까지|[이가의와과로도란])$/;

/** Returns the distinct words of `text` that are not stop words. */
export function extractKeywords(text: string): Keyword[] {
    const words = splitWords(text);
    const { stopWords, commonWords } = selectVocabulary(words);
    const contentWords = words
        .filter((word) => !stopWords.has(word))
        .map((word) => (commonWords.has(word) ? word : word.replace(KOREAN_PARTICLE, "")))
        .flatMap((word) => word.split(LISTED_WORDS_WITHOUT_SPACES))
        .filter((word) => !stopWords.has(word))
        .flatMap((word) => word.split(JAPANESE_PARTICLES))
        .filter((word) => !EMPTY_OR_SINGLE_HIRAGANA.test(word));
    return [...new Set(contentWords)].map((word) => createKeyword(word, commonWords));
}

/** Returns the number of distinctive words in `keywords`. */
export function getTotalWeight(keywords: Keyword[]): number {
    return sumValues(keywords.map((keyword) => keyword.weight));
}

/** Returns the number of words in `text` that are neither stop words nor common words. */
export function countDistinctiveWords(text: string): number {
    return getTotalWeight(extractKeywords(text));
}

/** Returns the number of distinctive words of `keywords` that occur in `passageTokens`. A CJK run can match in part. */
export function getMatchedWeight(keywords: Keyword[], passageTokens: string): number {
    const matchedWeights = keywords.map(({ terms, weight }) => {
        const matchedTerms = terms.filter((term) => containsTerm(passageTokens, term));
        return (weight * matchedTerms.length) / terms.length;
    });
    return sumValues(matchedWeights);
}

function createKeyword(word: string, commonWords: Set<string>): Keyword {
    const singular = word.replace(/(?<=\p{L}{3})s$/u, "");
    const isCommon = commonWords.has(word) || commonWords.has(singular);
    const wordCount = isCjkWord(word) ? countCodePoints(word) / CJK_CHARACTERS_PER_WORD : 1;
    return { word, terms: createTerms(word, singular), weight: isCommon ? 0 : wordCount };
}

/** The index has no stemming. A prefix covers the inflections of a long word, and a plural those of a short one. */
function createTerms(word: string, singular: string): SearchTerm[] {
    if (isCjkWord(word)) {
        const bigrams = getBigrams(word);
        return (bigrams.length > 0 ? bigrams : [word]).map((token) => ({ words: [token], isPrefix: false }));
    }
    if (!/^\p{L}{3,}$/u.test(word)) {
        return [{ words: [word], isPrefix: false }];
    }
    const letters = [...singular];
    return letters.length >= PREFIX_LENGTH
        ? [{ words: [letters.slice(0, PREFIX_LENGTH).join("")], isPrefix: true }]
        : [{ words: [singular, `${singular}s`], isPrefix: false }];
}
