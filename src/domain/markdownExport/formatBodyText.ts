import { escapeMarkdown } from "@/domain/markdownExport/escapeMarkdown";
import { splitTableCells } from "@/domain/reader/splitTableCells";
import { joinBlocks } from "@/utils/text/joinBlocks";
import { parseBlocks, type TextBlock } from "@/utils/text/parseBlocks";

/** Converts article text to Markdown with the same headings, lists, quotes, tables and code, and no other markup. */
export function formatBodyText(text: string): string {
    return joinBlocks(parseBlocks(text), formatBlock);
}

function formatBlock(block: TextBlock, previousBlock: TextBlock | undefined): string {
    switch (block.kind) {
        case "code":
            return formatCode(block.text);
        case "tableRow":
            return formatTableRow(block, previousBlock);
        case "paragraph":
            // Its prefix is indentation, which would start a code block.
            return escapeMarkdown(block.text);
        default:
            return block.prefix.replace("•", "-") + escapeMarkdown(block.text);
    }
}

function formatCode(code: string): string {
    const longestRunLength = [...code.matchAll(/`+/g)].reduce((length, [run]) => Math.max(length, run.length), 2);
    const fence = "`".repeat(longestRunLength + 1);
    return `${fence}\n${code}\n${fence}`;
}

function formatTableRow(row: TextBlock, previousBlock: TextBlock | undefined): string {
    const cells = splitTableCells(row).map((cell) => escapeMarkdown(cell.text));
    const line = `| ${cells.join(" | ")} |`;
    const header = `${line}\n|${" --- |".repeat(cells.length)}`;
    if (previousBlock?.kind !== "tableRow") {
        return header;
    }
    // Markdown hides the cells beyond those of the header, so a wider row starts a new table.
    return cells.length > splitTableCells(previousBlock).length ? `\n${header}` : line;
}
