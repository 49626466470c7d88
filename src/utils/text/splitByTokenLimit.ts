import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

/** A word with its trailing space, or one code point of a script that is written without spaces. */
const UNBREAKABLE_UNITS = /[\u0021-\u024F\uAC00-\uD7AF]{1,30}\s?|[^]/gu;

/** Cuts `text` between words into pieces of at most `tokenLimit` tokens. The pieces concatenate to `text`. */
export function splitByTokenLimit(text: string, tokenLimit: number): string[] {
    if (estimateTokenCount(text) <= tokenLimit) {
        return [text];
    }
    const units = text.match(UNBREAKABLE_UNITS) ?? [];
    return groupByTokenLimit(units, tokenLimit, estimateTokenCount).map((group) => group.join(""));
}
