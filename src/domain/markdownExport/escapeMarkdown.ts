import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

/** CommonMark syntax, and Obsidian's tags, math, block IDs, highlights and comments. */
const INLINE_SYNTAX = /[\\`*_[\]<>#|~$^]|=(?==)|(?<==)=|%(?=%)|(?<=%)%|&(?=#?\w+;)/g;
const LINE_START_SYNTAX = /^[-+=]/;
const LIST_NUMBER = /^(\d+)([.)])(?= |$)/;

/** Returns `text` as one line that Markdown shows literally, so that it cannot become a link, an embed or HTML. */
export function escapeMarkdown(text: string): string {
    return collapseWhitespace(text)
        .replace(INLINE_SYNTAX, "\\$&")
        .replace(LINE_START_SYNTAX, "\\$&")
        .replace(LIST_NUMBER, "$1\\$2");
}
