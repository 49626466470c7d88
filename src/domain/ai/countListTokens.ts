import { LIST_ITEM_TOKEN_COUNT } from "@/models/tokenBudgets";
import { sumValues } from "@/utils/lists/sumValues";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";

/** Estimates the tokens that `items` add to a prompt as list items. */
export function countListTokens(items: string[]): number {
    return sumValues(items.map((item) => estimateTokenCount(item) + LIST_ITEM_TOKEN_COUNT));
}
