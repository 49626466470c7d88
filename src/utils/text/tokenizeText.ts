import { foldText } from "@/utils/text/foldText";

const HAN = "\\u3005-\\u3007\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}";
const KANA = "\\u3041-\\u3096\\u309D\\u309E\\u30A1-\\u30FA\\u30FC-\\u30FE\\u31F0-\\u31FF";
const HANGUL = "\\u1100-\\u11FF\\uAC00-\\uD7A3";
const CJK_CHARACTER = `[${HAN}${KANA}${HANGUL}]`;

/** Source of a pattern that matches one letter or digit of a script other than Han, kana and Hangul. */
export const WORD_CHARACTER = `(?:[a-z0-9]|(?!${CJK_CHARACTER})[\\p{L}\\p{N}\\p{M}])`;

// The symbols distinguish "C++", "C#" and "50%". A "#" that follows no letter starts a heading or a hashtag.
const WORDS = new RegExp(`${CJK_CHARACTER}+|${WORD_CHARACTER}+[+#%]*|[+%]`, "gu");
const SYMBOL_SUFFIX = /[+#%]$/;
const BEFORE_SYMBOL = /(?=[+#%])/;
const CJK_START = new RegExp(`^${CJK_CHARACTER}`, "u");

/** Returns the folded words of `text`. A run of Han, kana and Hangul characters counts as one word. */
export function splitWords(text: string): string[] {
    return foldText(text).match(WORDS) ?? [];
}

/** Returns true when `word`, an element of `splitWords`, is a run of Han, kana and Hangul characters. */
export function isCjkWord(word: string): boolean {
    return CJK_START.test(word);
}

/** Returns the overlapping pairs of code points of `word`. */
export function getBigrams(word: string): string[] {
    const characters = [...word];
    return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

/** Returns the index tokens of one word. Each character of a CJK run starts a token, so a prefix query finds it. */
export function tokenizeWord(word: string): string[] {
    if (isCjkWord(word)) {
        return [...word].map((character, index, characters) => character + (characters[index + 1] ?? ""));
    }
    return SYMBOL_SUFFIX.test(word) ? word.split(BEFORE_SYMBOL) : [word];
}

/** Returns the tokens that the search index stores for `text`. */
export function tokenizeText(text: string): string[] {
    return splitWords(text).flatMap(tokenizeWord);
}
