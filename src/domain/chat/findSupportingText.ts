import { getMatchedWeight, getTotalWeight, extractKeywords } from "@/domain/chat/retrieval/extractKeywords";
import { splitSentences } from "@/utils/text/splitSentences";
import { tokenizeText } from "@/utils/text/tokenizeText";

/** A sentence supports a statement when it contains more than this fraction of its distinctive words. */
const MIN_SHARED_WORD_FRACTION = 0.3;

/** Narrows `excerpt` to the sentence that best supports `statement` and its supporting neighbors, if it has one. */
export function findSupportingText(excerpt: string, statement: string): string {
    const keywords = extractKeywords(statement);
    const sentences = splitSentences(excerpt, null);
    const weights = sentences.map((sentence) => getMatchedWeight(keywords, tokenizeText(sentence.text).join(" ")));
    const isSupporting = weights.map((weight) => weight > MIN_SHARED_WORD_FRACTION * getTotalWeight(keywords));
    const bestIndex = weights.indexOf(Math.max(...weights));
    if (!isSupporting[bestIndex]) {
        return excerpt;
    }
    const firstIndex = isSupporting.lastIndexOf(false, bestIndex) + 1;
    const lastIndex = [...isSupporting, false].indexOf(false, bestIndex) - 1;
    return excerpt.slice(sentences[firstIndex]?.start, sentences[lastIndex]?.end);
}
