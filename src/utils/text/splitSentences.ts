import segment from "sentencex";

import { parseBlocks, type BlockKind, type TextRange } from "@/utils/text/parseBlocks";
import { splitByTokenLimit } from "@/utils/text/splitByTokenLimit";

/** Text without punctuation, such as a transcript, is cut at this size so that any sentence fits any request. */
export const MAX_SENTENCE_TOKEN_COUNT = 200;

/** sentencex takes quadratic time, so it receives a long block in windows. A window holds two sentences or more. */
const WINDOW_LENGTH = 1500;

/** `start` and `end` locate `text` in the string that was split. */
export type Sentence = TextRange & { text: string; blockIndex: number; blockKind: BlockKind };

/** Splits article text into trimmed sentences. No sentence crosses a block or includes a Markdown prefix. */
export function splitSentences(text: string, languageTag: string | null): Sentence[] {
    const language = languageTag?.split("-")[0] ?? "en";
    return parseBlocks(text).flatMap((block, blockIndex) =>
        splitBlock(text, block, language).map(({ start, end }) => ({
            text: text.slice(start, end),
            start,
            end,
            blockIndex,
            blockKind: block.kind,
        })),
    );
}

function splitBlock(text: string, block: TextRange, language: string): TextRange[] {
    const ranges: TextRange[] = [];
    let start = block.start;
    while (start < block.end) {
        const end = Math.min(start + WINDOW_LENGTH, block.end);
        const windowRanges = splitWindow(text, { start, end }, language);
        // The window can end inside its last sentence, so the next window starts with that sentence.
        const lastSentenceStart = windowRanges.at(-1)?.start ?? start;
        const repeatsLastSentence = end < block.end && lastSentenceStart > start;
        ranges.push(...(repeatsLastSentence ? windowRanges.slice(0, -1) : windowRanges));
        start = repeatsLastSentence ? lastSentenceStart : end;
    }
    return ranges;
}

function splitWindow(text: string, window: TextRange, language: string): TextRange[] {
    let searchOffset = window.start;
    return segment(language, text.slice(window.start, window.end))
        .flatMap((sentence) => splitByTokenLimit(sentence, MAX_SENTENCE_TOKEN_COUNT))
        .map((sentence) => sentence.trim())
        .filter((sentence) => sentence !== "")
        .map((sentence) => {
            const start = text.indexOf(sentence, searchOffset);
            searchOffset = start + sentence.length;
            return { start, end: searchOffset };
        });
}
