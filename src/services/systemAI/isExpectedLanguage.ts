import type { Language } from "@/models/language";
import { detectLanguage } from "@/services/systemAI/detectLanguage";
import type { GeneratedText } from "@/services/systemAI/modelTask";
import type { SystemAIModule } from "@modules/system-ai/systemAIModule.types";

/** A run of Latin text without spaces, or two CJK characters, which carry about as much as one Latin word. */
const WORD = /[!-~À-ɏ]+|[\u3040-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]{1,2}/g;
/** Excludes names, acronyms, numbers and URLs, which are written the same in every language. */
const LOWER_CASE_LATIN_WORD = /^["'(]?[a-zß-ÿ]+["'),.:;!?]*$/;
const CJK_WORD = /^[\u3040-\uD7AF]+$/;
const HAN_WORD = /^[\u4E00-\u9FFF]+$/;

const WORD_PATTERNS: Record<Language, RegExp> = {
    ja: /^[\u3040-\u30FF\u4E00-\u9FFF]+$/,
    "zh-Hans": HAN_WORD,
    "zh-Hant": HAN_WORD,
    ko: /^[\uAC00-\uD7AF]+$/,
    en: LOWER_CASE_LATIN_WORD,
    es: LOWER_CASE_LATIN_WORD,
    de: LOWER_CASE_LATIN_WORD,
};

const MIN_SCRIPT_CHECK_WORD_COUNT = 3;
const MIN_EXPECTED_SCRIPT_FRACTION = 0.5;
const MIN_DETECTION_WORD_COUNT = 10;
const MIN_DETECTION_CONFIDENCE = 0.8;

/** Returns false only on clear evidence of another language: the wrong script, or a confident detection. */
export async function isExpectedLanguage(
    nativeModule: SystemAIModule,
    { sentences = [], names = [] }: GeneratedText,
    expectedLang: Language,
): Promise<boolean> {
    const wordPattern = WORD_PATTERNS[expectedLang];
    const words = listIndicativeWords([...sentences, ...names]);
    const expectedScriptWordCount = words.filter((word) => wordPattern.test(word)).length;
    if (
        words.length >= MIN_SCRIPT_CHECK_WORD_COUNT &&
        expectedScriptWordCount < words.length * MIN_EXPECTED_SCRIPT_FRACTION
    ) {
        return false;
    }

    const isLatin = wordPattern === LOWER_CASE_LATIN_WORD;
    const sampleWords = listIndicativeWords(sentences).filter((word) => CJK_WORD.test(word) !== isLatin);
    if (sampleWords.length < MIN_DETECTION_WORD_COUNT) {
        return true;
    }
    const detected = await detectLanguage(nativeModule, sampleWords.join(isLatin ? " " : ""));
    return !detected || detected.confidence < MIN_DETECTION_CONFIDENCE || detected.languageTag === expectedLang;
}

function listIndicativeWords(texts: string[]): string[] {
    const words = texts.join(" ").match(WORD) ?? [];
    return words.filter((word) => CJK_WORD.test(word) || LOWER_CASE_LATIN_WORD.test(word));
}
