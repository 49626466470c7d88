import { LIST_ITEM_TOKEN_COUNT } from "@/models/tokenBudgets";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";

/** Estimates the tokens that `items` add to a prompt as list items. */
export function countListTokens(items: string[]): number {
    return items.reduce((tokenCount, item) => tokenCount + estimateTokenCount(item) + LIST_ITEM_TOKEN_COUNT, 0);
}
