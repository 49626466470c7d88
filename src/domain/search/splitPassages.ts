import { alignToCodePoint } from "@/utils/text/codePoints";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import type { TextRange } from "@/utils/text/parseBlocks";

const MAX_PASSAGE_TOKEN_COUNT = 280;

const MAX_PASSAGE_LENGTH = 1000;
/** A boundary before this fraction of the longest possible passage is not used. */
const MIN_LENGTH_FRACTION = 0.3;
/** Text without any boundary is cut with this overlap, so that a phrase across the cut is still found. */
const OVERLAP_LENGTH = 24;

/** Each pattern matches up to the last boundary of its kind: paragraph, sentence, then word or clause. */
const BOUNDARY_PATTERNS = [/^[^]*\n/, /^[^]*(?:[.!?]["'”’)]*\s|[。！？][」』”）]*)/, /^[^]*[\s、，；：,;]/];

/** Yields ranges of at most `MAX_PASSAGE_TOKEN_COUNT` tokens that cover `text`, in time linear in its length. */
export function* splitPassages(text: string): Generator<TextRange> {
    let start = 0;
    while (start < text.length) {
        const maxEnd = findMaxEnd(text, start);
        const boundary = maxEnd === text.length ? maxEnd : findLastBoundary(text, start, maxEnd);
        yield { start, end: boundary ?? maxEnd };
        start = boundary ?? alignToCodePoint(text, maxEnd - OVERLAP_LENGTH);
    }
}

function findMaxEnd(text: string, start: number): number {
    let candidate = text.slice(start, start + MAX_PASSAGE_LENGTH);
    let tokenCount = estimateTokenCount(candidate);
    while (tokenCount > MAX_PASSAGE_TOKEN_COUNT) {
        candidate = candidate.slice(0, Math.floor((candidate.length * MAX_PASSAGE_TOKEN_COUNT) / tokenCount));
        tokenCount = estimateTokenCount(candidate);
    }
    return alignToCodePoint(text, start + candidate.length);
}

function findLastBoundary(text: string, start: number, maxEnd: number): number | null {
    const minEnd = start + Math.floor((maxEnd - start) * MIN_LENGTH_FRACTION);
    const searchedText = text.slice(minEnd, maxEnd);
    for (const pattern of BOUNDARY_PATTERNS) {
        const match = pattern.exec(searchedText);
        if (match) {
            return minEnd + match[0].length;
        }
    }
    return null;
}
