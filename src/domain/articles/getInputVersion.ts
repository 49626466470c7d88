import type { Article, Correction } from "@/models/article";
import { computeChecksum } from "@/utils/text/computeChecksum";

/** Returns a value that changes with the article's text, language or corrections. */
export function getInputVersion(article: Article, corrections: Correction[]): string {
    return [computeChecksum(article.originalText), article.originalLang, ...corrections.map(({ id }) => id)].join(":");
}
