import type { BlockKind } from "@/utils/text/parseBlocks";

/** Formats and joins blocks with blank lines between them, except within a list or a table. */
export function joinBlocks<Block extends { kind: BlockKind }>(
    blocks: Block[],
    formatBlock: (block: Block, previousBlock: Block | undefined) => string,
): string {
    const segments = blocks.map((block, index) => {
        const previousBlock = blocks[index - 1];
        const isSameGroup = previousBlock?.kind === block.kind && ["listItem", "tableRow"].includes(block.kind);
        const separator = isSameGroup ? "\n" : "\n\n";
        return (previousBlock ? separator : "") + formatBlock(block, previousBlock);
    });
    return segments.join("");
}
