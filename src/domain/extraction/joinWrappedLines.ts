import { hasSentenceEnd } from "@/domain/extraction/pageBlock";
import { normalizeText } from "@/domain/validateText";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";

/** Han, kana and full-width punctuation, which are written without spaces. Korean has spaces between words. */
const UNSPACED_CHARACTER = /[\u3000-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]/;
const BULLET = /^(?:[•◦▪‣●■・]\s*|[-*]\s+)/;
const LIST_NUMBER = /^(?:\(?\d{1,2}[.)]\s|[（(]?[\d一二三四五六七八九十]{1,3}[、）]|[①-⑳])/;
const LOWER_CASE_START = /^\p{Ll}/u;
const HYPHENATED_END = /\p{L}[-‐]$/u;
/** A conjunction after a suspended hyphen, as in "Ein- und Ausgang". */
const CONJUNCTION_START = /^(?:and|or|und|oder|bzw\.|sowie)\s/;
const HYPHENATED_WORD = /[\p{L}-]+/gu;
const SOFT_HYPHEN = "\u00AD";

// Fractions of the column width below which a line ends its paragraph, with and without closing punctuation.
const LAST_SENTENCE_LINE_RATIO = 0.88;
const HEADING_LINE_RATIO = 0.65;
/** Text whose lines are all narrower than this is a list or a sign, not a wrapped column. */
const MIN_COLUMN_WIDTH = 24;
const NEIGHBOR_LINE_COUNT = 3;

/** Joins the hard-wrapped lines of a PDF or of recognized text into paragraphs, which blank lines separate. */
export function joinWrappedLines(text: string): string {
    const normalizedText = normalizeText(text).replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize("NFKC"));
    const compounds = new Set(normalizedText.toLowerCase().match(HYPHENATED_WORD));
    const lines = normalizedText.split("\n").map((line) => line.replace(/[ \t\u00A0]+/g, " ").trim());
    const lineWidths = lines.map(getDisplayWidth);

    const segments = lines.map((line, index) => {
        const nextLine = lines[index + 1] ?? "";
        const content = line.replace(BULLET, "- ");
        if (line === "") {
            return "";
        }
        return isParagraphEnd(line, nextLine, getFillRatio(lineWidths, index))
            ? `${content}\n\n`
            : prepareContinuation(content, nextLine, compounds);
    });
    return segments.join("").replaceAll(SOFT_HYPHEN, "").trim();
}

/** Returns the width of line `index` relative to the widest line near it, since column widths vary in a document. */
function getFillRatio(lineWidths: number[], index: number): number {
    const nearbyWidths = lineWidths.slice(Math.max(0, index - NEIGHBOR_LINE_COUNT), index + NEIGHBOR_LINE_COUNT + 1);
    return (lineWidths[index] ?? 0) / Math.max(MIN_COLUMN_WIDTH, ...nearbyWidths);
}

function isParagraphEnd(line: string, nextLine: string, fillRatio: number): boolean {
    if (nextLine === "" || BULLET.test(nextLine)) {
        return true;
    }
    const endsSentence = hasSentenceEnd(line) || /[:：]$/.test(line);
    // In the middle of a sentence, a leading number is an ordinal, as in "am / 3. Oktober".
    if (LIST_NUMBER.test(nextLine) && (endsSentence || LIST_NUMBER.test(line))) {
        return true;
    }
    if (LOWER_CASE_START.test(nextLine) || HYPHENATED_END.test(line) || /[,，、]$/.test(line)) {
        return false;
    }
    return fillRatio < (endsSentence ? LAST_SENTENCE_LINE_RATIO : HEADING_LINE_RATIO);
}

/** Returns `line` with the ending that joins it to `nextLine`: a space, nothing, or its hyphen removed. */
function prepareContinuation(line: string, nextLine: string, compounds: Set<string>): string {
    if (HYPHENATED_END.test(line)) {
        if (CONJUNCTION_START.test(nextLine)) {
            return `${line} `;
        }
        const compound = `${line.match(HYPHENATED_WORD)?.at(-1)}${nextLine.match(HYPHENATED_WORD)?.[0]}`.toLowerCase();
        const isCompound = !LOWER_CASE_START.test(nextLine) || compounds.has(compound) || /-.+-/.test(compound);
        return isCompound ? line : line.slice(0, -1);
    }
    const isUnspaced = UNSPACED_CHARACTER.test(line.slice(-1) + nextLine.charAt(0)) || /\S[\u00AD–—-]$/.test(line);
    return isUnspaced ? line : `${line} `;
}
