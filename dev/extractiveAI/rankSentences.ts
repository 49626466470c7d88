import { detectTextLanguage } from "@dev/extractiveAI/detectTextLanguage";
import { getPhraseKey, listPhrases } from "@dev/extractiveAI/listPhrases";
import { rankKeyPhrases } from "@dev/extractiveAI/rankKeyPhrases";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";

export type RankedSentence = { text: string; index: number; keys: Set<string>; score: number };

const SENTENCE_END = /[.!。！]["”’」)]?$/;
const DEPENDENT_OPENING = /^(?:["“`']|(?:He|She|It|They|This|That|These|Those|But|And|So|However|Also|I|We)\b)/;
const MIN_TOKEN_COUNT = 9;
const MAX_TOKEN_COUNT = 65;
const MIN_DUPLICATE_OVERLAP = 0.6;

/** Ranks `sentences` by how much of the text's main phrases each carries, and by how well it reads on its own. */
export function rankSentences(headline: string, sentences: string[]): RankedSentence[] {
    const language = detectTextLanguage(sentences.join(" "));
    const scoresByKey = new Map(rankKeyPhrases(headline, sentences).map(({ key, score }) => [key, score]));
    return sentences
        .map((text, index) => {
            const keys = new Set(listPhrases(text, language).map(({ key }) => key));
            const phraseScore = [...keys].reduce((sum, key) => sum + (scoresByKey.get(key) ?? 0), 1);
            const positionWeight = 1 + 0.6 / (index + 1);
            const score = (phraseScore / Math.sqrt(keys.size + 4)) * positionWeight * getStandaloneWeight(text);
            return { text, index, keys, score };
        })
        .sort((first, second) => second.score - first.score);
}

/** Tells whether two sentences make largely the same statement. */
export function isNearDuplicate(first: RankedSentence, second: RankedSentence): boolean {
    const sharedCount = [...first.keys].filter((key) => second.keys.has(key)).length;
    return (
        first.text === second.text || sharedCount > Math.max(first.keys.size, second.keys.size) * MIN_DUPLICATE_OVERLAP
    );
}

/** Tells whether `text` contains `phrase` as whole words, in the singular or the plural. */
export function mentionsPhrase(text: string, phrase: string): boolean {
    const normalizeWords = (value: string): string =>
        (value.match(/[\u3040-\u9FFF\uAC00-\uD7AF]|[\p{Lu}\p{Ll}\p{N}]+/gu) ?? []).map(getPhraseKey).join(" ");
    return ` ${normalizeWords(text)} `.includes(` ${normalizeWords(phrase)} `);
}

/** Tells a statement from a heading, a table row or a question. */
export function isCompleteSentence(text: string): boolean {
    return SENTENCE_END.test(text);
}

function getStandaloneWeight(sentence: string): number {
    const tokenCount = estimateTokenCount(sentence);
    const lengthWeight = tokenCount < MIN_TOKEN_COUNT || tokenCount > MAX_TOKEN_COUNT ? 0.5 : 1;
    return lengthWeight * (isCompleteSentence(sentence) ? 1 : 0.2) * (DEPENDENT_OPENING.test(sentence) ? 0.5 : 1);
}
