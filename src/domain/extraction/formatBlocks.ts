import type { PageBlock } from "@/domain/extraction/pageBlock";
import { joinBlocks } from "@/utils/text/joinBlocks";
import { CODE_FENCE } from "@/utils/text/parseBlocks";

/** Writes blocks in the article text format that `parseBlocks` reads. */
export function formatBlocks(blocks: PageBlock[]): string {
    return joinBlocks(blocks, formatBlock);
}

function formatBlock({ kind, prefix, text }: PageBlock): string {
    // A fence at the start of a line of the content would open or close a code block, so it is indented.
    const content = (prefix + text).replace(/^```/gm, ` ${CODE_FENCE}`);
    return kind === "code" ? `${CODE_FENCE}\n${content}\n${CODE_FENCE}` : content;
}
