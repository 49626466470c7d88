import type { Article } from "@/models/article";
import type { TextRange } from "@/utils/text/parseBlocks";

export type TextVersion = "translatedText" | "originalText";

export type Passage = { version: TextVersion; range: TextRange };

/** Finds `excerpt` in the translation, or else in the original. Returns null when the text no longer contains it. */
export function locatePassage(article: Pick<Article, TextVersion>, excerpt: string): Passage | null {
    for (const version of ["translatedText", "originalText"] as const) {
        const start = article[version]?.indexOf(excerpt) ?? -1;
        if (start !== -1) {
            return { version, range: { start, end: start + excerpt.length } };
        }
    }
    return null;
}
