const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

/** Counts the Unicode code points of `text`, which is the unit of every character limit. */
export function countCodePoints(text: string): number {
    return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns the first `maxCodePointCount` code points of `text`, without splitting a surrogate pair. */
export function truncateCodePoints(text: string, maxCodePointCount: number): string {
    if (text.length <= maxCodePointCount) {
        return text;
    }
    return [...text.slice(0, maxCodePointCount * 2)].slice(0, maxCodePointCount).join("");
}

/** Moves `offset` back to the start of the surrogate pair that it would split. */
export function alignToCodePoint(text: string, offset: number): number {
    return offset > 0 && LOW_SURROGATE.test(text.charAt(offset)) ? offset - 1 : offset;
}
