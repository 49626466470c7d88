import { STOP_WORDS } from "@dev/extractiveAI/stopWords";

/** One occurrence of a possible key phrase. */
export type Phrase = {
    text: string;
    /** Equal for the singular and the plural, in any letter case. */
    key: string;
    wordCount: number;
    /** True when the phrase is capitalized and does not open its sentence. */
    isName: boolean;
    /** False when the context suggests a verb, an adjective or a fragment of a longer name. */
    isStandalone: boolean;
};

const MAX_PHRASE_WORD_COUNT = 4;
const WORD_OR_PUNCTUATION = /[\p{L}\p{N}]+(?:[-.][\p{L}\p{N}]+)*(?:['’]t\b)?|\S/gu;
const ENGLISH_VERB_OR_ADVERB = /^\p{Ll}{2,}(?:[^e]ed|[^pib]ly|ably)$|['’]t$/u;
const VERB_MARKER = /^(?:to|will|would|can|could|may|might|must|should|not|they|we|you|it|who|which)$/i;
const NATIONALITY = /(?:[ie]an|ese|ish)$/;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+$/u;
const INITIALISM = /^(?:\p{L}\.)+\p{L}$/u;
const JAPANESE_NOUN = /[\u4E00-\u9FFF\u30A1-\u30FA\u30FC々]{2,10}|[A-Za-z][A-Za-z\d]+/g;
const CHINESE_SEPARATOR =
    /[^\u4E00-\u9FFF]|[的了是在和与與及或也都就而但把被这這那个個们們有为為从從对對很更不一以之其]/;
const KOREAN_PARTICLE = /(?<=..)(?:에서는|에서|으로|에는|에게|까지|부터|보다|처럼|[은는이가을를의에와과도로만])$/;
const KOREAN_PREDICATE = /(?:다|요|까|하고|하며|해서|하여|하는|되는|지만|으며|면서)$/;

/** Returns the key under which the inflected forms of `text` are counted together. */
export function getPhraseKey(text: string): string {
    return text
        .toLowerCase()
        .replace(/(?<=\p{L}{2})ies(?= |$)/gu, "y")
        .replace(/(?<=\p{L}{2}[^\sisu])s(?= |$)/gu, "")
        .replace(/(?<=\p{L}{4}e)n$/u, "");
}

/** Lists the word sequences of `sentence` that could name a topic. */
export function listPhrases(sentence: string, language: string | null): Phrase[] {
    switch (language) {
        case "ja":
            return (sentence.match(JAPANESE_NOUN) ?? []).map(createCjkPhrase);
        case "zh-Hans":
        case "zh-Hant":
            return sentence.split(CHINESE_SEPARATOR).flatMap(listCharacterSequences).map(createCjkPhrase);
        case "ko":
            return listKoreanNouns(sentence).map(createCjkPhrase);
        case "de":
            // German capitalizes every noun and writes a compound as one word.
            return listWordSequences(sentence, (word) => isContentWord(word, STOP_WORDS.de) && /^\p{Lu}/u.test(word));
        case "es":
            return listWordSequences(sentence, (word) => word === "de" || isContentWord(word, STOP_WORDS.es)).filter(
                ({ text }) => !/^de( |$)| de$/.test(text),
            );
        default:
            return listWordSequences(
                sentence,
                (word) => isContentWord(word, STOP_WORDS.en) && !ENGLISH_VERB_OR_ADVERB.test(word),
            );
    }
}

function isContentWord(word: string, stopWords: Set<string>): boolean {
    const isLongEnough = word.length > 2 || /^\p{Lu}{2}$/u.test(word);
    return isLongEnough && /^\p{L}/u.test(word) && !INITIALISM.test(word) && !stopWords.has(word.toLowerCase());
}

function listWordSequences(sentence: string, acceptsWord: (word: string) => boolean): Phrase[] {
    const tokens = sentence.match(WORD_OR_PUNCTUATION) ?? [];
    const isAccepted = tokens.map(acceptsWord);
    const isNameWord = (index: number): boolean =>
        CAPITALIZED_WORD.test(tokens[index] ?? "") && (isAccepted[index] || tokens[index] === "New");
    const phrases: Phrase[] = [];
    for (let start = 0; start < tokens.length; start++) {
        for (let end = start + 1; end <= start + MAX_PHRASE_WORD_COUNT && isAccepted[end - 1]; end++) {
            const words = tokens.slice(start, end);
            const text = words.join(" ");
            const isCapitalized = words.every((word) => /\p{Lu}/u.test(word));
            const isName = isCapitalized && (start > 0 || words.length > 1);
            const isStandalone = isCapitalized
                ? !isNameWord(start - 1) && !isNameWord(end) && !NATIONALITY.test(text)
                : !isAccepted[end] && !VERB_MARKER.test(tokens[start - 1] ?? "");
            phrases.push({ text, key: getPhraseKey(text), wordCount: words.length, isName, isStandalone });
        }
    }
    return phrases;
}

function listCharacterSequences(run: string): string[] {
    return [...run].flatMap((_, start) =>
        [2, 3, 4].filter((length) => start + length <= run.length).map((length) => run.slice(start, start + length)),
    );
}

function listKoreanNouns(sentence: string): string[] {
    return (sentence.match(/[\uAC00-\uD7AF]{2,}|[A-Za-z]{2,}/g) ?? [])
        .filter((word) => !KOREAN_PREDICATE.test(word))
        .map((word) => word.replace(KOREAN_PARTICLE, ""))
        .filter((word) => !STOP_WORDS.ko.has(word));
}

function createCjkPhrase(text: string): Phrase {
    return { text, key: getPhraseKey(text), wordCount: text.length > 2 ? 2 : 1, isName: false, isStandalone: true };
}
