import type { Language } from "@/models/language";

const SAMPLE_LENGTH = 2000;
const MIN_CJK_FRACTION = 0.2;
const MIN_MARKER_WORD_COUNT = 2;

const HANGUL = /[\uAC00-\uD7AF]/g;
const KANA = /[\u3040-\u30FF]/g;
const HAN = /[\u4E00-\u9FFF]/g;
const SIMPLIFIED_HAN = /[这个们来为说国时对会过发后经现学动还进样开从实电关点机长两东问间与书车见]/g;
const TRADITIONAL_HAN = /[這個們來為說國時對會過發後經現學動還進樣開從實電關點機長兩東問間與書車見]/g;

/** Frequent words that the other listed languages rarely use. */
const MARKER_WORDS = {
    en: /\b(the|and|of|is|to|that|with|are|for|it|from)\b/gi,
    de: /\b(der|die|das|und|ist|nicht|eine?|mit|von|sich|auch)\b/gi,
    es: /\b(el|los|las|y|es|por|para|una|del|más|como)\b/gi,
    fr: /\b(le|les|et|est|une|dans|pour|du|qui|sur|avec)\b/gi,
    it: /\b(il|di|che|gli|della|sono|non|per|nel|anche)\b/gi,
};

type MarkerLanguage = keyof typeof MARKER_WORDS;

/** Guesses the language of `text` from its script and its frequent words. Returns null without enough evidence. */
export function detectTextLanguage(text: string): Language | MarkerLanguage | null {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const countMatches = (pattern: RegExp): number => sample.match(pattern)?.length ?? 0;
    const minCjkCount = sample.length * MIN_CJK_FRACTION;

    if (countMatches(HANGUL) > minCjkCount) {
        return "ko";
    }
    if (countMatches(KANA) + countMatches(HAN) > minCjkCount) {
        if (countMatches(KANA) > countMatches(HAN) / 10) {
            return "ja";
        }
        return countMatches(TRADITIONAL_HAN) > countMatches(SIMPLIFIED_HAN) ? "zh-Hant" : "zh-Hans";
    }
    const [bestMatch] = Object.entries(MARKER_WORDS)
        .map(([language, pattern]) => ({ language: language as MarkerLanguage, count: countMatches(pattern) }))
        .sort((first, second) => second.count - first.count);
    return bestMatch && bestMatch.count >= MIN_MARKER_WORD_COUNT ? bestMatch.language : null;
}
