import segment from "sentencex";

import { parseBlocks, type BlockKind, type TextRange } from "@/utils/text/parseBlocks";
import { splitByTokenLimit } from "@/utils/text/splitByTokenLimit";

/** Text without punctuation, such as a transcript, is cut at this size so that any sentence fits any request. */
export const MAX_SENTENCE_TOKEN_COUNT = 200;

/** `start` and `end` locate `text` in the string that was split. */
export type Sentence = TextRange & { text: string; blockIndex: number; blockKind: BlockKind };

/** Splits article text into trimmed sentences. No sentence crosses a block or includes a Markdown prefix. */
export function splitSentences(text: string, languageTag: string | null): Sentence[] {
    const language = languageTag?.split("-")[0] ?? "en";
    return parseBlocks(text).flatMap((block, blockIndex) => {
        let searchOffset = block.start;
        return segment(language, block.text)
            .flatMap((sentence) => splitByTokenLimit(sentence, MAX_SENTENCE_TOKEN_COUNT))
            .map((sentence) => sentence.trim())
            .filter((sentence) => sentence !== "")
            .map((sentence) => {
                const start = text.indexOf(sentence, searchOffset);
                searchOffset = start + sentence.length;
                return { text: sentence, start, end: searchOffset, blockIndex, blockKind: block.kind };
            });
    });
}
