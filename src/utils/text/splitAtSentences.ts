import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";
import type { TextRange } from "@/utils/text/parseBlocks";
import { splitSentences } from "@/utils/text/splitSentences";

/** Cuts one line between sentences into adjacent ranges of about `tokenLimit` tokens, which cover the whole line. */
export function splitAtSentences(line: string, languageTag: string | null, tokenLimit: number): TextRange[] {
    const sentences = estimateTokenCount(line) > tokenLimit ? splitSentences(line, languageTag) : [];
    const groups = groupByTokenLimit(sentences, tokenLimit, (sentence) => estimateTokenCount(sentence.text));
    const starts = [0, ...groups.slice(1).flatMap(([firstSentence]) => firstSentence?.start ?? [])];
    return starts.map((start, index) => ({ start, end: starts[index + 1] ?? line.length }));
}
