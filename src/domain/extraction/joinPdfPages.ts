import { joinWrappedLines } from "@/domain/extraction/joinWrappedLines";
import { normalizeText } from "@/domain/validateText";
import { ProcessingError } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import { sumValues } from "@/utils/lists/sumValues";

/** The number of lines at the top and at the bottom of a page that can be a header or a footer. */
const MARGIN_LINE_COUNT = 3;
const MAX_MARGIN_LINE_LENGTH = 150;
/** Below one half, because a book alternates between two headers. */
const MIN_REPEATED_PAGE_RATIO = 0.4;
/** The header of a chapter is on this many pages, at most `MAX_CHAPTER_PAGE_DISTANCE` from any one of them. */
const MIN_CHAPTER_PAGE_COUNT = 3;
const MAX_CHAPTER_PAGE_DISTANCE = 4;

/** Leaves room for surrogate pairs, and for the margins and white space that joining removes. */
const MAX_INPUT_LENGTH = 3 * LIMITS.extractedCharacters;

const PAGE_NUMBER_PATTERNS = [
    /^[-–—[(\s]*\d{1,4}[-–—\])\s]*$/,
    /^(?:page|seite|página|pág\.|p\.|s\.)?\s*\d{1,4}(?:\s*(?:\/|of|von|de)\s*\d{1,4})?$/i,
    /^第?\s*\d{1,4}\s*(?:页|頁|ページ|쪽|페이지)(?:[\s,，/]*共\s*\d{1,4}\s*[页頁])?$/,
    /^(?=.)x{0,3}(?:ix|iv|v?i{0,3})$/,
];

/**
 * Joins the page texts of a PDF into paragraphs, without page numbers and repeated headers and footers.
 * Throws `ProcessingError` at once when they are far above the limit of extracted text.
 */
export function joinPdfPages(pageTexts: string[]): string {
    const inputLength = sumValues(pageTexts.map((pageText) => pageText.length));
    if (inputLength > MAX_INPUT_LENGTH) {
        throw new ProcessingError("extractedTextTooLong", `inputLength ${inputLength} exceeds ${MAX_INPUT_LENGTH}`);
    }
    const pages = pageTexts.map((pageText) =>
        normalizeText(pageText)
            .split("\n")
            .map((line) => line.trim()),
    );
    const pageIndexesByKey = indexMarginLines(pages);
    const bodyTexts = pages.map((lines, pageIndex) => {
        const isRepeated = (line: string): boolean =>
            getLineKeys(line, pageIndex).some((key) =>
                isRunningHeader(pageIndexesByKey.get(key) ?? [], pageIndex, pages.length),
            );
        const bodyStart = countMarginLines(lines, isRepeated);
        const bodyEnd = lines.length - countMarginLines([...lines].reverse(), isRepeated);
        return lines.slice(bodyStart, bodyEnd).join("\n");
    });
    const bodyText = bodyTexts.filter((text) => text !== "").join("\n");
    // When every page has the same few lines, those lines are the content.
    return joinWrappedLines(bodyText === "" ? pageTexts.join("\n\n") : bodyText);
}

function indexMarginLines(pages: string[][]): Map<string, number[]> {
    const pageIndexesByKey = new Map<string, number[]>();
    pages.forEach((pageLines, pageIndex) => {
        const lines = pageLines.filter((line) => line !== "");
        const marginLines = [...lines.slice(0, MARGIN_LINE_COUNT), ...lines.slice(-MARGIN_LINE_COUNT)];
        for (const key of new Set(marginLines.flatMap((line) => getLineKeys(line, pageIndex)))) {
            const pageIndexes = pageIndexesByKey.get(key) ?? [];
            pageIndexes.push(pageIndex);
            pageIndexesByKey.set(key, pageIndexes);
        }
    });
    return pageIndexesByKey;
}

/** `pageIndexes` are the pages that have the line. The first occurrence of a chapter's header stays, as its heading. */
function isRunningHeader(pageIndexes: number[], pageIndex: number, pageCount: number): boolean {
    if (pageIndexes.length >= Math.max(2, pageCount * MIN_REPEATED_PAGE_RATIO)) {
        return true;
    }
    const nearbyIndexes = pageIndexes.filter((index) => Math.abs(index - pageIndex) <= MAX_CHAPTER_PAGE_DISTANCE);
    return nearbyIndexes.length >= MIN_CHAPTER_PAGE_COUNT && nearbyIndexes.some((index) => index < pageIndex);
}

/** Returns keys that are equal for lines that are identical, or that differ by a number that rises with the page. */
function getLineKeys(line: string, pageIndex: number): string[] {
    if (line.length > MAX_MARGIN_LINE_LENGTH) {
        return [];
    }
    const isSentence = /[.。]$/.test(line);
    const numberMatches = isSentence ? [] : [...line.matchAll(/\d+/g)];
    const numberedKeys = numberMatches.map((match) => {
        const otherText = line.slice(0, match.index) + line.slice(match.index + match[0].length);
        return `${otherText.replace(/\s/g, "")}\n${Number(match[0]) - pageIndex}`;
    });
    return [line, ...numberedKeys];
}

/** Counts the leading lines that are blank or repeated, including at most one page number. */
function countMarginLines(lines: string[], isRepeated: (line: string) => boolean): number {
    let hasPageNumber = false;
    for (const [index, line] of lines.entries()) {
        if (!hasPageNumber && PAGE_NUMBER_PATTERNS.some((pattern) => pattern.test(line))) {
            hasPageNumber = true;
        } else if (line !== "" && !isRepeated(line)) {
            return index;
        }
    }
    return lines.length;
}
