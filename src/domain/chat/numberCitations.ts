import { findSupportingText } from "@/domain/chat/findSupportingText";
import type { Excerpt, MessageContent } from "@/models/chat";
import type { AnswerSegment } from "@/models/systemAI";

/** Creates a citation for each excerpt that each segment cites. Numbers are per article, in order of first use. */
export function numberCitations(
    segments: AnswerSegment[],
    excerpts: Excerpt[],
): Pick<MessageContent, "segments" | "citations"> {
    const references = segments.flatMap(({ text, excerptIndexes }, segmentIndex) =>
        [...new Set(excerptIndexes)]
            .flatMap((excerptIndex) => excerpts[excerptIndex] ?? [])
            .map((excerpt) => ({
                segmentIndex,
                articleId: excerpt.articleId,
                excerpt: findSupportingText(excerpt.text, text),
            })),
    );
    const articleIds = [...new Set(references.map((reference) => reference.articleId))];
    return {
        segments: segments.map(({ text, general }, segmentIndex) => ({
            text,
            general,
            citationIndexes: references.flatMap((reference, index) =>
                reference.segmentIndex === segmentIndex ? [index] : [],
            ),
        })),
        citations: references.map(({ articleId, excerpt }) => ({
            citationNumber: articleIds.indexOf(articleId) + 1,
            articleId,
            excerpt,
        })),
    };
}
