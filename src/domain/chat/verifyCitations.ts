import { findUncitedSource, hasUnsupportedNumber, type SuppliedExcerpt } from "@/domain/ai/citationChecks";
import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";
import type { Correction } from "@/models/article";
import type { RetrievedExcerpt } from "@/models/chat";
import type { Language } from "@/models/language";
import type { AnswerSegment } from "@/models/systemAI";

type AnswerInput = {
    question: string;
    outputLang: Language;
    excerpts: RetrievedExcerpt[];
    corrections: Pick<Correction, "articleId" | "text">[];
};

/**
 * Moves a clearly wrong citation to the excerpt that supports its segment, and marks a segment as general knowledge
 * when its sources lack one of its numbers.
 */
export function verifyCitations(segments: AnswerSegment[], input: AnswerInput): AnswerSegment[] {
    const excerpts = listSuppliedExcerpts(input);
    return segments.map((segment) => {
        if (segment.general) {
            return segment;
        }
        const statement = { text: segment.text, lang: input.outputLang, topic: input.question };
        const citedExcerpts = excerpts.filter((_, index) => segment.excerptIndexes.includes(index));
        const uncitedSource = findUncitedSource(statement, citedExcerpts, excerpts);
        if (hasUnsupportedNumber(statement, uncitedSource ? [uncitedSource] : citedExcerpts)) {
            return { ...segment, general: true, excerptIndexes: [] };
        }
        return uncitedSource ? { ...segment, excerptIndexes: [excerpts.indexOf(uncitedSource)] } : segment;
    });
}

/** The model reads each excerpt with its article's title, and a correction applies to every excerpt of its article. */
function listSuppliedExcerpts({ excerpts, corrections }: AnswerInput): SuppliedExcerpt[] {
    return excerpts.map(({ articleId, articleTitle, text, languageTag }) => ({
        text: `${articleTitle}\n${text}`,
        corrections: corrections
            .filter((correction) => correction.articleId === articleId)
            .map((correction) => correction.text),
        lang: languageTag === null ? null : mapDeviceLanguage(languageTag),
    }));
}
