import type { PageBlock } from "@/domain/extraction/pageBlock";

const CODE_FENCE = "```";

/** Writes blocks in the article text format that `parseBlocks` reads. */
export function formatBlocks(blocks: PageBlock[]): string {
    return blocks.map((block, index) => getSeparator(blocks[index - 1], block) + formatBlock(block)).join("");
}

function getSeparator(previousBlock: PageBlock | undefined, block: PageBlock): string {
    if (!previousBlock) {
        return "";
    }
    const isSameGroup = previousBlock.kind === block.kind && (block.kind === "listItem" || block.kind === "tableRow");
    return isSameGroup ? "\n" : "\n\n";
}

function formatBlock({ kind, prefix, text }: PageBlock): string {
    // A fence at the start of a line of the content would open or close a code block, so it is indented.
    const content = (prefix + text).replace(/^```/gm, ` ${CODE_FENCE}`);
    return kind === "code" ? `${CODE_FENCE}\n${content}\n${CODE_FENCE}` : content;
}
