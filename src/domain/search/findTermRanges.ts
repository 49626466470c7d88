import type { SearchTerm } from "@/domain/search/searchTerm";
import { foldText } from "@/utils/text/foldText";
import type { TextRange } from "@/utils/text/parseBlocks";
import { isCjkWord, tokenizeWord, WORD_CHARACTER } from "@/utils/text/tokenizeText";

/** A code point with those that normalization combines with it: marks, half-width voicing marks and Hangul jamo. */
const CHARACTER_CLUSTERS = /[^][\p{M}\uFF9E\uFF9F\u1160-\u11FF]*/gu;

/** Returns the ranges of `text` that any of `terms` matches, in order and without overlaps. */
export function findTermRanges(text: string, terms: SearchTerm[]): TextRange[] {
    const { foldedText, sourceRanges } = foldWithSourceRanges(text);
    const ranges = terms
        .flatMap((term) => [...foldedText.matchAll(createTermPattern(term))])
        .flatMap((match) => {
            const first = sourceRanges[match.index];
            const last = sourceRanges[match.index + match[0].length - 1];
            return first && last ? [{ start: first.start, end: last.end }] : [];
        });
    return mergeRanges(ranges);
}

/** Folding changes the length of a text. `sourceRanges[n]` is the range of `text` that code unit n came from. */
function foldWithSourceRanges(text: string): { foldedText: string; sourceRanges: TextRange[] } {
    const sourceRanges: TextRange[] = [];
    const foldedText = text.replace(CHARACTER_CLUSTERS, (cluster: string, start: number) => {
        const foldedCluster = foldText(cluster);
        for (let index = 0; index < foldedCluster.length; index++) {
            sourceRanges.push({ start, end: start + cluster.length });
        }
        return foldedCluster;
    });
    return { foldedText, sourceRanges };
}

function createTermPattern({ words, isPrefix }: SearchTerm): RegExp {
    return new RegExp(words.map((word) => (isCjkWord(word) ? word : getWordPattern(word, isPrefix))).join("|"), "gu");
}

function getWordPattern(word: string, isPrefix: boolean): string {
    const startBoundary = /^[+%]/.test(word) ? "" : `(?<!${WORD_CHARACTER})`;
    const endBoundary = isPrefix || /[+#%]$/.test(word) ? "" : `(?!${WORD_CHARACTER})`;
    return startBoundary + tokenizeWord(word).join("\\s*").replaceAll("+", "\\+") + endBoundary;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
    const mergedRanges: TextRange[] = [];
    for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
        const previousRange = mergedRanges.at(-1);
        if (previousRange && range.start <= previousRange.end) {
            previousRange.end = Math.max(previousRange.end, range.end);
        } else {
            mergedRanges.push({ ...range });
        }
    }
    return mergedRanges;
}
