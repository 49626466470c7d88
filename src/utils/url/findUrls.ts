import type { TextRange } from "@/utils/text/parseBlocks";

/** A link also ends at the invisible characters that messaging apps put around it. */
const URL_CANDIDATE =
    /(?:https?:\/\/|\bwww\.)[^\s<>"“”「」『』【】《》（）、。，！？\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFFFC]+/gi;
const SENTENCE_PUNCTUATION = ".,;:!?'’»…";
const LIST_SEPARATOR = /[,;]$/;
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[" };

/** Returns the range of each link in `text` that starts with a scheme or "www.", without the punctuation after it. */
export function findUrls(text: string): TextRange[] {
    const lines = new Set(text.split("\n").map((line) => line.trim()));
    return [...text.matchAll(URL_CANDIDATE)].map(({ 0: candidate, index }) => {
        // A link on a line of its own ends no sentence, so the period of "/wiki/Apple_Inc." belongs to it.
        const length = lines.has(candidate) ? candidate.replace(LIST_SEPARATOR, "").length : getUrlLength(candidate);
        return { start: index, end: index + length };
    });
}

function getUrlLength(candidate: string): number {
    let length = getBalancedLength(candidate);
    while (SENTENCE_PUNCTUATION.includes(candidate.charAt(length - 1))) {
        length -= 1;
    }
    return length;
}

/** Returns the length of `candidate` before the first closing bracket that it has not opened. */
function getBalancedLength(candidate: string): number {
    const openBrackets: string[] = [];
    for (const { 0: bracket, index } of candidate.matchAll(/[()[\]]/g)) {
        if (!(bracket in OPENING_BRACKETS)) {
            openBrackets.push(bracket);
        } else if (openBrackets.pop() !== OPENING_BRACKETS[bracket]) {
            return index;
        }
    }
    return candidate.length;
}
