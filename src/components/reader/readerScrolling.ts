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
    // `animated` defaults to true, and an animation would measure the rows on the way and so move the target.
    await list.scrollToIndex({ index: rowIndex, viewOffset: -READING_LINE_OFFSET, animated: false });
    const layout = list.getLayout(rowIndex);
    if (layout) {
        // Unlike scrollToIndex, this reaches into the bottom padding, which lifts the last row above the home bar.
        const offset = list.getFirstItemOffset() + layout.y + layout.height * fraction - READING_LINE_OFFSET;
        list.scrollToOffset({ offset, animated: false });
    }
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
