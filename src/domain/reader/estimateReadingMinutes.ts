import { estimateTokenCount } from "@/utils/text/estimateTokenCount";

/** About 230 words of English, or 400 CJK characters. */
const TOKENS_PER_MINUTE = 400;

/** Estimates the time to read `text`, in whole minutes. */
export function estimateReadingMinutes(text: string): number {
    return Math.ceil(estimateTokenCount(text) / TOKENS_PER_MINUTE);
}
