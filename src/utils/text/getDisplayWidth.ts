const WIDE_CHARACTERS = /[\u2E80-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFF60]+/g;

/** Returns the length of `text` with each CJK character counted twice, which makes lengths comparable across scripts. */
export function getDisplayWidth(text: string): number {
    return 2 * text.length - text.replace(WIDE_CHARACTERS, "").length;
}
