import { sumValues } from "@/utils/lists/sumValues";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";
import type { BlockKind } from "@/utils/text/parseBlocks";

export type PageBlock = {
    kind: BlockKind;
    /** The Markdown prefix, such as "## " or "  1. ". */
    prefix: string;
    text: string;
    /** The fraction of `text` that is inside links, from 0 to 1. */
    linkDensity: number;
};

const SENTENCE_END = /(?<![ap]\.m)[.!?…。！？]["'”’»«“)）」』]{0,3}$/;
const MAX_LABEL_WIDTH = 110;

/** Returns true when `text` ends with the punctuation that closes a sentence. */
export function hasSentenceEnd(text: string): boolean {
    return SENTENCE_END.test(text);
}

/** Returns true for running text, and false for a heading, a date, a name or another short label. */
export function isProse({ kind, text }: PageBlock): boolean {
    return getDisplayWidth(text) > MAX_LABEL_WIDTH || (kind !== "heading" && hasSentenceEnd(text));
}

/** Returns the summed display width of `blocks`. */
export function getTotalWidth(blocks: PageBlock[]): number {
    return sumValues(blocks.map((block) => getDisplayWidth(block.text)));
}
