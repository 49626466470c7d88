import type { Excerpt, MessageContent } from "@/models/chat";
import type { AnswerSegment } from "@/models/systemAI";

/** Creates one citation for each cited excerpt. Numbers are per article, in order of first use. */
export function numberCitations(
    segments: AnswerSegment[],
    excerpts: Excerpt[],
): Pick<MessageContent, "segments" | "citations"> {
    function listCitedExcerpts({ excerptIndexes }: AnswerSegment): Excerpt[] {
        return [...new Set(excerptIndexes)].flatMap((excerptIndex) => excerpts[excerptIndex] ?? []);
    }

    const citedExcerpts = [...new Set(segments.flatMap(listCitedExcerpts))];
    const articleIds = [...new Set(citedExcerpts.map((excerpt) => excerpt.articleId))];
    return {
        segments: segments.map((segment) => ({
            text: segment.text,
            general: segment.general,
            citationIndexes: listCitedExcerpts(segment).map((excerpt) => citedExcerpts.indexOf(excerpt)),
        })),
        citations: citedExcerpts.map(({ articleId, text }) => ({
            citationNumber: articleIds.indexOf(articleId) + 1,
            articleId,
            excerpt: text,
        })),
    };
}
