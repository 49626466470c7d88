import { findTermRanges } from "@/domain/search/findTermRanges";
import type { SearchTerm } from "@/domain/search/searchTerm";
import { alignToCodePoint } from "@/utils/text/codePoints";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { parseBlocks, type TextRange } from "@/utils/text/parseBlocks";
import { splitSentences, type Sentence } from "@/utils/text/splitSentences";

/** Context before the match. It is short enough for the match to be in the first line of a row on a narrow phone. */
const LEADING_TOKEN_COUNT = 10;
const MAX_SNIPPET_LENGTH = 220;
const ELLIPSIS = "…";

export type Snippet = {
    /** One line of display text, without Markdown prefixes. */
    text: string;
    /** The matches within `text`. */
    ranges: TextRange[];
    /** The matching sentence: a verbatim substring of the article, at which the reader opens. */
    excerpt: string;
};

/** Returns the text around the sentence of `passage` with the most distinct matches, or null without a match. */
export function createSnippet(passage: string, terms: SearchTerm[]): Snippet | null {
    const match = findBestSentence(passage, terms);
    if (!match) {
        return null;
    }
    const leadingText = shortenLeadingText(passage.slice(match.sentence.start, match.start));
    const text = (leadingText + getTrailingText(passage.slice(match.start))).replace(/[\s|]+/g, " ").trim();
    return { text, ranges: findTermRanges(text, terms), excerpt: match.sentence.text };
}

function findBestSentence(passage: string, terms: SearchTerm[]): { sentence: Sentence; start: number } | undefined {
    const ranges = findTermRanges(passage, terms);
    const matches = splitSentences(passage, null).flatMap((sentence) => {
        const sentenceRanges = ranges.filter(({ start }) => start >= sentence.start && start < sentence.end);
        const matchedTexts = new Set(sentenceRanges.map(({ start, end }) => passage.slice(start, end).toLowerCase()));
        return sentenceRanges[0] ? [{ sentence, start: sentenceRanges[0].start, matchCount: matchedTexts.size }] : [];
    });
    return matches.sort((first, second) => second.matchCount - first.matchCount)[0];
}

function shortenLeadingText(text: string): string {
    const tokenCount = estimateTokenCount(text);
    if (tokenCount <= LEADING_TOKEN_COUNT) {
        return text;
    }
    const keptLength = Math.floor((text.length * LEADING_TOKEN_COUNT) / tokenCount);
    const keptText = text.slice(alignToCodePoint(text, text.length - keptLength));
    return ELLIPSIS + keptText.slice(keptText.indexOf(" ") + 1);
}

function getTrailingText(textFromMatch: string): string {
    const [matchedLine, ...laterLines] = textFromMatch.split("\n");
    const text = [matchedLine, ...parseBlocks(laterLines.join("\n")).map((block) => block.text)].join(" ");
    return text.length <= MAX_SNIPPET_LENGTH
        ? text
        : text.slice(0, alignToCodePoint(text, MAX_SNIPPET_LENGTH)) + ELLIPSIS;
}
