import { listNames } from "@/domain/concepts/names/conceptNames";
import { buildExcerpt } from "@/domain/concepts/sources/buildExcerpt";
import { getOrganizedText, type Article } from "@/models/article";
import type { ConceptNames, LocatedExcerpt } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { splitSentences, type Sentence } from "@/utils/text/splitSentences";

/** Quotes the first sentence of the article that mentions the concept, or returns null when none does. */
export function findMentionExcerpt(article: Article, concept: ConceptNames): LocatedExcerpt | null {
    return buildExcerpt({ ...splitArticle(article), selectedSentences: [], names: listNames(concept) });
}

/** Returns `excerpt` with the index of the block that contains it, or null when the article does not contain it. */
export function locateExcerpt(article: Article, excerpt: string): LocatedExcerpt | null {
    const text = getOrganizedText(article);
    const offset = text.indexOf(excerpt);
    return offset === -1 ? null : { excerpt, blockIndex: parseBlocks(text).findIndex(({ end }) => end > offset) };
}

/**
 * Quotes `previous` while the article still contains it, and otherwise quotes the same block, which is the same
 * passage in another translation. Returns null for an article without text.
 */
export function relocateExcerpt(
    article: Article,
    concept: ConceptNames,
    previous: LocatedExcerpt,
): LocatedExcerpt | null {
    const unchangedExcerpt = locateExcerpt(article, previous.excerpt);
    if (unchangedExcerpt) {
        return unchangedExcerpt;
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
