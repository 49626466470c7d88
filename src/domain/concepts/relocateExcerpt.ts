import { buildExcerpt } from "@/domain/concepts/buildExcerpt";
import { listNames } from "@/domain/concepts/conceptNames";
import { getOrganizedText, type Article } from "@/models/article";
import type { ConceptNames, LocatedExcerpt } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { splitSentences, type Sentence } from "@/utils/text/splitSentences";

/** Quotes the first sentence of the article that mentions the concept, or returns null when none does. */
export function findMentionExcerpt(article: Article, concept: ConceptNames): LocatedExcerpt | null {
    return buildExcerpt({ ...splitArticle(article), selectedSentences: [], names: listNames(concept) });
}

/**
 * Returns `previous` while the article still contains it, and otherwise quotes the same block, which is the same
 * passage in another translation. Returns null for an article without text.
 */
export function relocateExcerpt(
    article: Article,
    concept: ConceptNames,
    previous: LocatedExcerpt,
): LocatedExcerpt | null {
    if (getOrganizedText(article).includes(previous.excerpt)) {
        return previous;
    }
    const { text, sentences } = splitArticle(article);
    const blockIndex = Math.min(previous.blockIndex, sentences.at(-1)?.blockIndex ?? 0);
    const selectedSentences = sentences.filter((sentence) => sentence.blockIndex === blockIndex);
    return buildExcerpt({ text, sentences, selectedSentences, names: listNames(concept) });
}

function splitArticle(article: Article): { text: string; sentences: Sentence[] } {
    const text = truncateCodePoints(getOrganizedText(article), LIMITS.organizedCharacters);
    return { text, sentences: splitSentences(text, article.outputLang) };
}
