import { getBigrams, isCjkWord, tokenizeWord } from "@/utils/text/tokenizeText";

/** A term matches text that contains any of its `words`, which are elements of `splitWords`. */
export type SearchTerm = { words: string[]; isPrefix: boolean };

/** Consecutive index tokens, separated by spaces. When `isPrefix` is true, the last token can continue. */
type Phrase = { tokens: string; isPrefix: boolean };

/** Returns the FTS5 expression for `term`. Every word is quoted, and no word contains a quotation mark. */
export function buildMatchExpression(term: SearchTerm): string {
    return getPhrases(term)
        .map(({ tokens, isPrefix }) => `"${tokens}"${isPrefix ? "*" : ""}`)
        .join(" OR ");
}

/** Returns the GLOB pattern that finds `term` in space-padded tokens. Its words may differ only in their last character. */
export function buildGlobPattern(term: SearchTerm): string {
    const phrases = getPhrases(term);
    const sharedStart = [...(phrases[0]?.tokens ?? "")].slice(0, -1).join("");
    const lastCharacters = phrases.map(({ tokens }) => [...tokens].at(-1)).join("");
    return `* ${sharedStart}[${lastCharacters}]${phrases[0]?.isPrefix ? "" : " "}*`;
}

/** Returns true when `term` occurs in `passageTokens`, the space-separated index tokens of a passage. */
export function containsTerm(passageTokens: string, term: SearchTerm): boolean {
    const paddedTokens = ` ${passageTokens} `;
    return getPhrases(term).some(({ tokens, isPrefix }) => paddedTokens.includes(` ${tokens}${isPrefix ? "" : " "}`));
}

function getPhrases({ words, isPrefix }: SearchTerm): Phrase[] {
    return words.map((word) => {
        if (!isCjkWord(word)) {
            return { tokens: tokenizeWord(word).join(" "), isPrefix };
        }
        const bigrams = getBigrams(word);
        return bigrams.length > 0 ? { tokens: bigrams.join(" "), isPrefix: false } : { tokens: word, isPrefix: true };
    });
}
