import { joinWrappedLines } from "@/domain/extraction/joinWrappedLines";
import { normalizeText } from "@/domain/validateText";

/** The number of lines at the top and at the bottom of a page that can be a header or a footer. */
const MARGIN_LINE_COUNT = 3;
const MAX_MARGIN_LINE_LENGTH = 150;
/** Below one half, because a book alternates between two headers. */
const MIN_REPEATED_PAGE_RATIO = 0.4;

const PAGE_NUMBER_PATTERNS = [
    /^[-–—[(\s]*\d{1,4}[-–—\])\s]*$/,
    /^(?:page|seite|página|pág\.|p\.|s\.)?\s*\d{1,4}(?:\s*(?:\/|of|von|de)\s*\d{1,4})?$/i,
    /^第?\s*\d{1,4}\s*(?:页|頁|ページ|쪽|페이지)(?:[\s,，/]*共\s*\d{1,4}\s*[页頁])?$/,
    /^(?=.)x{0,3}(?:ix|iv|v?i{0,3})$/,
];

/** Joins the page texts of a PDF into paragraphs, without page numbers and repeated headers and footers. */
export function joinPdfPages(pageTexts: string[]): string {
    const pages = pageTexts.map((pageText) =>
        normalizeText(pageText)
            .split("\n")
            .map((line) => line.trim()),
    );
    const repeatedKeys = findRepeatedKeys(pages);
    const bodyTexts = pages.map((lines, pageIndex) => {
        const isRepeated = (line: string): boolean => getLineKeys(line, pageIndex).some((key) => repeatedKeys.has(key));
        const bodyStart = countMarginLines(lines, isRepeated);
        const bodyEnd = lines.length - countMarginLines([...lines].reverse(), isRepeated);
        return lines.slice(bodyStart, bodyEnd).join("\n");
    });
    const bodyText = bodyTexts.filter((text) => text !== "").join("\n");
    // When every page has the same few lines, those lines are the content.
    return joinWrappedLines(bodyText === "" ? pageTexts.join("\n\n") : bodyText);
}

function findRepeatedKeys(pages: string[][]): Set<string> {
    const pageCountsByKey = new Map<string, number>();
    pages.forEach((pageLines, pageIndex) => {
        const lines = pageLines.filter((line) => line !== "");
        const marginLines = [...lines.slice(0, MARGIN_LINE_COUNT), ...lines.slice(-MARGIN_LINE_COUNT)];
        for (const key of new Set(marginLines.flatMap((line) => getLineKeys(line, pageIndex)))) {
            pageCountsByKey.set(key, (pageCountsByKey.get(key) ?? 0) + 1);
        }
    });
    const minPageCount = Math.max(2, pages.length * MIN_REPEATED_PAGE_RATIO);
    return new Set([...pageCountsByKey].filter(([, pageCount]) => pageCount >= minPageCount).map(([key]) => key));
}

/** Returns keys that are equal for lines that are identical, or that differ by a number that rises with the page. */
function getLineKeys(line: string, pageIndex: number): string[] {
    if (line.length > MAX_MARGIN_LINE_LENGTH) {
        return [];
    }
    const isSentence = /[.。]$/.test(line);
    const numbers = isSentence ? [] : (line.match(/\d+/g) ?? []);
    const textWithoutNumbers = line.replace(/[\d\s]+/g, "");
    return [line, ...numbers.map((number) => `${textWithoutNumbers}\n${Number(number) - pageIndex}`)];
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
