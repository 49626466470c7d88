import type { TextRange } from "@/utils/text/parseBlocks";

type LocatedText = TextRange & { text: string };

/** Splits a row of the form "| cell | cell |" into trimmed cells, with their ranges in the article's text. */
export function splitTableCells(row: LocatedText): LocatedText[] {
    return [...row.text.matchAll(/(\| *)([^|]*)(?=\|)/g)].map((match) => {
        const [, separator = "", content = ""] = match;
        const text = content.trimEnd();
        const start = row.start + match.index + separator.length;
        return { text, start, end: start + text.length };
    });
}
