import { listNumbers, listSpelledNumbers } from "@/domain/ai/listNumbers";
import {
    extractKeywords,
    getMatchedWeight,
    getTotalWeight,
    type Keyword,
} from "@/domain/chat/retrieval/extractKeywords";
import type { Language } from "@/models/language";
import type { ModelExcerpt } from "@/models/systemAI";
import { tokenizeText } from "@/utils/text/tokenizeText";

/** A statement with this fraction of its tokens in one excerpt restates that excerpt. */
const RESTATEMENT_TOKEN_FRACTION = 0.8;
/** A statement with this fraction of its distinctive words in one excerpt paraphrases that excerpt. */
const PARAPHRASE_WORD_FRACTION = 0.6;
/** A paraphrased excerpt must have this many more distinctive words than the cited ones, and twice as many. */
const MIN_EXTRA_WORD_COUNT = 3;

/** An excerpt that the model was given. `lang` is null when it is unknown or not a generation language. */
export type SuppliedExcerpt = ModelExcerpt & { lang: Language | null };

/** A key point, a summary sentence or an answer segment. `topic` is its concept's title or its question. */
export type Statement = { text: string; lang: Language; topic: string };

/** Returns true when `statement` has a number that `excerpts`, their corrections and its topic lack. */
export function hasUnsupportedNumber({ text, lang, topic }: Statement, excerpts: SuppliedExcerpt[]): boolean {
    // Numbers are compared only within one language, because "30,000" is "3万" in Japanese.
    if (excerpts.some((excerpt) => excerpt.lang !== lang)) {
        return false;
    }
    const supportingTexts = [topic, ...listTexts(excerpts)];
    const supportedNumbers = [...supportingTexts.flatMap(listNumbers), ...supportingTexts.flatMap(listSpelledNumbers)];
    return listNumbers(text).some((number) => !supportedNumbers.includes(number));
}

/** Detects a wrong index: returns the one of `excerpts` that clearly supports `statement` where `citedExcerpts` do not. */
export function findUncitedSource(
    statement: Statement,
    citedExcerpts: SuppliedExcerpt[],
    excerpts: SuppliedExcerpt[],
): SuppliedExcerpt | null {
    if (citedExcerpts.some((excerpt) => isRestatement(statement, excerpt))) {
        return null;
    }
    const keywords = extractKeywords(statement.text);
    const citedWordCount = countSharedWords(keywords, citedExcerpts);
    const minParaphraseWordCount = Math.max(
        PARAPHRASE_WORD_FRACTION * getTotalWeight(keywords),
        citedWordCount + MIN_EXTRA_WORD_COUNT,
        2 * citedWordCount,
    );
    // An excerpt in another language shares no words with a statement that it supports.
    const isSameLanguage = citedExcerpts.every((excerpt) => excerpt.lang === statement.lang);

    const source = excerpts
        .map((excerpt) => ({ excerpt, wordCount: countSharedWords(keywords, [excerpt]) }))
        .filter(({ wordCount }) => wordCount > citedWordCount)
        .sort((first, second) => second.wordCount - first.wordCount)
        .find(
            ({ excerpt, wordCount }) =>
                isRestatement(statement, excerpt) || (isSameLanguage && wordCount >= minParaphraseWordCount),
        );
    return source?.excerpt ?? null;
}

function isRestatement({ text }: Statement, excerpt: SuppliedExcerpt): boolean {
    const tokens = tokenizeText(text);
    const excerptTokens = new Set(listTokens([excerpt]));
    return tokens.filter((token) => excerptTokens.has(token)).length >= RESTATEMENT_TOKEN_FRACTION * tokens.length;
}

function countSharedWords(keywords: Keyword[], excerpts: SuppliedExcerpt[]): number {
    return getMatchedWeight(keywords, listTokens(excerpts).join(" "));
}

function listTexts(excerpts: SuppliedExcerpt[]): string[] {
    return excerpts.flatMap(({ text, corrections }) => [text, ...corrections]);
}

function listTokens(excerpts: SuppliedExcerpt[]): string[] {
    return listTexts(excerpts).flatMap(tokenizeText);
}
