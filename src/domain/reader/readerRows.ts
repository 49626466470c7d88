import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { parseBlocks, type TextBlock, type TextRange } from "@/utils/text/parseBlocks";
import { splitAtSentences } from "@/utils/text/splitAtSentences";

/** iOS does not draw a text view above the maximum texture size, so a longer block is displayed as several rows. */
const MAX_ROW_TOKEN_COUNT = 600;

/** One row of the reader's list: a block, or a part of a very long block. */
export type ReaderRow = TextBlock & { blockIndex: number };

/** A point in the reader: a row, and a fraction of that row's height from 0 to 1. */
export type ReaderPosition = { rowIndex: number; fraction: number };

/** Converts article text to the rows that the reader displays. */
export function createReaderRows(text: string, languageTag: string | null): ReaderRow[] {
    return parseBlocks(text).flatMap((block, blockIndex) =>
        splitLongBlock(block, languageTag).map((part) => ({ ...part, blockIndex })),
    );
}

/** Returns the position of the character at `offset` of the text that `rows` display. */
export function findPositionOfOffset(rows: ReaderRow[], offset: number): ReaderPosition | null {
    const rowIndex = rows.findIndex((row) => row.end > offset);
    const row = rows[rowIndex];
    return row ? { rowIndex, fraction: Math.max(0, offset - row.start) / row.text.length } : null;
}

/** Maps a position between a text and its translation, whose blocks correspond one to one. */
export function mapPosition(
    position: ReaderPosition,
    fromRows: ReaderRow[],
    toRows: ReaderRow[],
): ReaderPosition | null {
    const blockIndex = fromRows[position.rowIndex]?.blockIndex;
    const from = findBlockRows(fromRows, blockIndex);
    const to = findBlockRows(toRows, blockIndex);
    if (to.rowCount === 0) {
        return null;
    }
    const blockFraction = (position.rowIndex - from.firstRowIndex + position.fraction) / from.rowCount;
    const rowOffset = blockFraction * to.rowCount;
    return { rowIndex: to.firstRowIndex + Math.floor(rowOffset), fraction: rowOffset % 1 };
}

/** Returns the part of `range` that lies in `row`, relative to the row's text. The list is empty when none does. */
export function getRowHighlights(row: TextRange, range: TextRange | null): TextRange[] {
    if (!range || range.end <= row.start || range.start >= row.end) {
        return [];
    }
    return [{ start: Math.max(range.start, row.start) - row.start, end: Math.min(range.end, row.end) - row.start }];
}

function findBlockRows(rows: ReaderRow[], blockIndex: number | undefined): { firstRowIndex: number; rowCount: number } {
    return {
        firstRowIndex: rows.findIndex((row) => row.blockIndex === blockIndex),
        rowCount: rows.filter((row) => row.blockIndex === blockIndex).length,
    };
}

function splitLongBlock(block: TextBlock, languageTag: string | null): TextBlock[] {
    if (estimateTokenCount(block.text) <= MAX_ROW_TOKEN_COUNT) {
        return [block];
    }
    return splitAtSentences(block.text, languageTag, MAX_ROW_TOKEN_COUNT).map((range) => {
        const text = block.text.slice(range.start, range.end).trimEnd();
        const start = block.start + range.start;
        return { ...block, text, start, end: start + text.length };
    });
}
