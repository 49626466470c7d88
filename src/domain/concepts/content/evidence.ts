import type { SuppliedExcerpt } from "@/domain/ai/citationChecks";
import { countListTokens } from "@/domain/ai/countListTokens";
import type { Correction } from "@/models/article";
import type { KeyPoint, SourceWithArticle } from "@/models/concept";
import type { Language } from "@/models/language";

/** One numbered item of a `summarizeConcept` request: a source's excerpt, or a key point of an earlier batch. */
export type Evidence = SuppliedExcerpt & { articleIds: string[]; correctionIds: string[] };

/** Returns the excerpt of `source` with those of `corrections` that belong to its article. */
export function createSourceEvidence(source: SourceWithArticle, corrections: Correction[]): Evidence {
    const articleCorrections = corrections.filter((correction) => correction.articleId === source.articleId);
    return {
        text: source.excerpt,
        corrections: articleCorrections.map((correction) => correction.text),
        lang: source.outputLang,
        articleIds: [source.articleId],
        correctionIds: articleCorrections.map((correction) => correction.id),
    };
}

/** Returns a batch's key point as input to the next reduction. Its corrections have already been applied. */
export function createPointEvidence({ text, articleIds, correctionIds = [] }: KeyPoint, lang: Language): Evidence {
    return { text, corrections: [], lang, articleIds, correctionIds };
}

/** Estimates the tokens that `evidence` adds to a request. */
export function countEvidenceTokens(evidence: Evidence[]): number {
    return countListTokens(evidence.flatMap(({ text, corrections }) => [text, ...corrections]));
}
