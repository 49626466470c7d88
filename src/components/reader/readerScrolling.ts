import type { FlashListRef } from "@shopify/flash-list";

import type { ReaderPosition, ReaderRow } from "@/domain/reader/readerRows";

/** Distance from the top of the list at which a position is shown and read. It clears the pinned toggle. */
const READING_LINE_OFFSET = 140;

/** Scrolls `list` so that `position` is on the reading line. */
export async function scrollToPosition(
    list: FlashListRef<ReaderRow>,
    { rowIndex, fraction }: ReaderPosition,
): Promise<void> {
    // A row's height is an estimate until the row has been rendered, so the first scroll only brings it into view.
    await list.scrollToIndex({ index: rowIndex, viewOffset: -READING_LINE_OFFSET });
    const rowHeight = list.getLayout(rowIndex)?.height ?? 0;
    await list.scrollToIndex({ index: rowIndex, viewOffset: rowHeight * fraction - READING_LINE_OFFSET });
}

/** Returns the position on the reading line, or null while the header is there. */
export function getReadingPosition(list: FlashListRef<ReaderRow>): ReaderPosition | null {
    const lineOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + READING_LINE_OFFSET;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    for (let rowIndex = startIndex; rowIndex <= endIndex; rowIndex++) {
        const layout = list.getLayout(rowIndex);
        if (layout && layout.y <= lineOffset && lineOffset < layout.y + layout.height) {
            return { rowIndex, fraction: (lineOffset - layout.y) / layout.height };
        }
    }
    return null;
}
