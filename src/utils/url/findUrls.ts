import type { TextRange } from "@/utils/text/parseBlocks";

const URL_CANDIDATE = /(?:https?:\/\/|\bwww\.)[^\s<>"“”「」『』【】《》（）、。，！？]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’»…";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[" };

/** Returns the range of each link in `text` that starts with a scheme or "www.", without the punctuation after it. */
export function findUrls(text: string): TextRange[] {
    return [...text.matchAll(URL_CANDIDATE)].map((match) => ({
        start: match.index,
        end: match.index + getUrlLength(match[0]),
    }));
}

function getUrlLength(candidate: string): number {
    let length = candidate.length;
    while (isSurroundingPunctuation(candidate.charAt(length - 1), candidate)) {
        length -= 1;
    }
    return length;
}

function isSurroundingPunctuation(character: string, candidate: string): boolean {
    const openingBracket = OPENING_BRACKETS[character];
    return openingBracket ? !candidate.includes(openingBracket) : TRAILING_PUNCTUATION.includes(character);
}
