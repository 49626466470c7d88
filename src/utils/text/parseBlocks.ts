/** A half-open range of UTF-16 offsets. */
export type TextRange = { start: number; end: number };

export type BlockKind = "paragraph" | "heading" | "listItem" | "quote" | "code" | "tableRow";

/** `start` and `end` locate `text` in the parsed string, without the prefix or the code fences. */
export type TextBlock = TextRange & {
    kind: BlockKind;
    /** The Markdown prefix with its indentation and trailing space, such as "## " or "  1. ". */
    prefix: string;
    text: string;
};

export const CODE_FENCE = "```";

const PREFIX_PATTERNS: [BlockKind, RegExp][] = [
    ["heading", /^#{1,6} +/],
    ["listItem", /^ *(?:[-*•]|\d{1,3}[.)]) +/],
    ["quote", /^(?:> *)+/],
    ["tableRow", /^(?=\|.*\|$)/],
];

/**
 * Splits article text into blocks. A fenced code region is one block, and so is every other line that has content.
 * A table row has the form "| cell | cell |". Line breaks must be "\n".
 */
export function parseBlocks(text: string): TextBlock[] {
    const blocks: TextBlock[] = [];
    let lineStart = 0;
    while (lineStart < text.length) {
        const lineEnd = findLineEnd(text, lineStart);
        const codeEnd = text.startsWith(CODE_FENCE, lineStart) ? text.indexOf(`\n${CODE_FENCE}`, lineEnd) : -1;
        if (codeEnd === -1) {
            blocks.push(parseLine(text.slice(lineStart, lineEnd).trimEnd(), lineStart));
            lineStart = lineEnd + 1;
        } else {
            const start = lineEnd + 1;
            blocks.push({ kind: "code", prefix: "", text: text.slice(start, codeEnd), start, end: codeEnd });
            lineStart = findLineEnd(text, codeEnd + 1) + 1;
        }
    }
    return blocks.filter((block) => block.text !== "");
}

function findLineEnd(text: string, lineStart: number): number {
    const lineBreakIndex = text.indexOf("\n", lineStart);
    return lineBreakIndex === -1 ? text.length : lineBreakIndex;
}

function parseLine(line: string, lineStart: number): TextBlock {
    const { kind, prefix } = matchPrefix(line);
    return {
        kind,
        prefix,
        text: line.slice(prefix.length),
        start: lineStart + prefix.length,
        end: lineStart + line.length,
    };
}

function matchPrefix(line: string): Pick<TextBlock, "kind" | "prefix"> {
    for (const [kind, pattern] of PREFIX_PATTERNS) {
        const match = pattern.exec(line);
        if (match) {
            return { kind, prefix: match[0] };
        }
    }
    return { kind: "paragraph", prefix: line.slice(0, line.length - line.trimStart().length) };
}
