import { getMatchedWeight, getTotalWeight, extractKeywords } from "@/domain/chat/retrieval/extractKeywords";
import { splitSentences } from "@/utils/text/splitSentences";
import { tokenizeText } from "@/utils/text/tokenizeText";

/** A sentence supports a statement when it contains more than this fraction of its distinctive words. */
const MIN_SHARED_WORD_FRACTION = 0.3;

/** Narrows `excerpt` to the run of sentences that support `statement`. Without such a sentence, returns all of it. */
export function findSupportingText(excerpt: string, statement: string): string {
    const keywords = extractKeywords(statement);
    const minWeight = MIN_SHARED_WORD_FRACTION * getTotalWeight(keywords);
    const sentences = splitSentences(excerpt, null).filter(
        (sentence) => getMatchedWeight(keywords, tokenizeText(sentence.text).join(" ")) > minWeight,
    );
    return excerpt.slice(sentences[0]?.start ?? 0, sentences.at(-1)?.end ?? excerpt.length);
}
