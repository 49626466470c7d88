import { mentionsName } from "@/domain/concepts/names/mentionsName";
import type { LocatedExcerpt } from "@/models/concept";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import type { Sentence } from "@/utils/text/splitSentences";

/** A further sentence is not appended beyond this size. A single sentence can be longer. */
const EXCERPT_TOKEN_LIMIT = 120;

type ExcerptInput = {
    /** The text that `sentences` were split from. */
    text: string;
    sentences: Sentence[];
    selectedSentences: Sentence[];
    names: string[];
};

/**
 * Quotes consecutive selected sentences of one block, from the first one that mentions a name. Without a usable
 * selection, it quotes the first sentence that mentions a name. Returns null when there is neither.
 */
export function buildExcerpt({ text, sentences, selectedSentences, names }: ExcerptInput): LocatedExcerpt | null {
    function mentionsConcept(sentence: Sentence): boolean {
        return names.some((name) => mentionsName(sentence.text, name));
    }

    const selectedProse = selectedSentences.filter(isProse);
    const firstSentence =
        selectedProse.find(mentionsConcept) ??
        selectedProse[0] ??
        sentences.filter(isProse).find(mentionsConcept) ??
        selectedSentences[0] ??
        sentences.find(mentionsConcept);
    if (!firstSentence) {
        return null;
    }

    let excerpt = firstSentence.text;
    for (const sentence of sentences.slice(sentences.indexOf(firstSentence) + 1)) {
        const extendedExcerpt = text.slice(firstSentence.start, sentence.end);
        const continuesSelection =
            selectedSentences.includes(sentence) && sentence.blockIndex === firstSentence.blockIndex;
        if (!continuesSelection || estimateTokenCount(extendedExcerpt) > EXCERPT_TOKEN_LIMIT) {
            break;
        }
        excerpt = extendedExcerpt;
    }
    return { excerpt, blockIndex: firstSentence.blockIndex };
}

function isProse({ blockKind }: Sentence): boolean {
    return blockKind !== "heading" && blockKind !== "code";
}
