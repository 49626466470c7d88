import type { Language } from "@/models/language";
import type {
    AnswerRequest,
    AnswerSegment,
    ConceptExtractionRequest,
    ConceptSummaryRequest,
    ConceptSummaryResult,
    ProposedConcept,
    ProposedTag,
    SummaryRequest,
    SummaryResult,
    TagRequest,
} from "@/models/systemAI";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { applyCorrections } from "@dev/extractiveAI/applyCorrections";
import { summarizeConcept } from "@dev/extractiveAI/excerptTasks";
import { SAMPLE_CHATS } from "@dev/scenarios/sample/sampleChats";
import { findSampleText, joinBlocks, SAMPLE_CONCEPTS, SAMPLE_TEXTS } from "@dev/scenarios/sample/sampleContent";

// Each function returns undefined for a request that is not about the sample library.

const PREPARED_TEXTS = SAMPLE_TEXTS.map((sampleText) => {
    const body = joinBlocks(sampleText);
    return { ...sampleText, body, units: [sampleText.title, ...parseBlocks(body).map(({ text }) => text)] };
});

/** A shorter text can be part of a sample article by coincidence. */
const MIN_MATCH_LENGTH = 16;

function findTextContaining(passage: string): (typeof PREPARED_TEXTS)[number] | undefined {
    const line = parseBlocks(passage).find(({ text }) => text.length >= MIN_MATCH_LENGTH)?.text;
    return line === undefined ? undefined : PREPARED_TEXTS.find(({ body }) => body.includes(line));
}

/** Translates the title or one block of a sample article. */
export function findPreparedTranslation(text: string, targetLang: Language): string | undefined {
    const source = PREPARED_TEXTS.find(({ units }) => units.includes(text));
    const target = PREPARED_TEXTS.find(({ articleId, lang }) => articleId === source?.articleId && lang === targetLang);
    return source && target?.units[source.units.indexOf(text)];
}

/** Returns the key points and the title of a sample article. */
export function findPreparedSummary({ text, needsTitle, corrections }: SummaryRequest): SummaryResult | undefined {
    const sampleText = findTextContaining(text);
    return (
        sampleText?.points && {
            points: sampleText.points.map((point) => applyCorrections(point, corrections)),
            title: needsTitle ? sampleText.title : null,
        }
    );
}

/** Returns the tags of a sample article, which are in the same order in every language. */
export function findPreparedTags({ title, outputLang }: TagRequest): ProposedTag[] | undefined {
    const sampleText = PREPARED_TEXTS.find((text) => text.title === title && text.lang === outputLang);
    const englishNames = sampleText && findSampleText(sampleText.articleId, "en")?.tags;
    return sampleText?.tags?.map((name, index) => ({ name, englishName: englishNames?.[index] ?? name }));
}

/** Proposes the concepts that the blocks of a sample article are annotated with. */
export function findPreparedConcepts({ sentences }: ConceptExtractionRequest): ProposedConcept[] | undefined {
    const sampleText = findTextContaining(sentences.join("\n"));
    const annotatedBlocks = sampleText?.blocks.filter((block) => typeof block !== "string") ?? [];
    const proposals = annotatedBlocks.flatMap((block) =>
        SAMPLE_CONCEPTS.filter(({ title, lang }) => lang === sampleText?.lang && block.concepts.includes(title)).map(
            ({ title, englishTitle = title, aliases = [], relatedTitles = [] }) => ({
                title,
                englishTitle,
                aliases,
                relatedTitles,
                sentenceIndexes: sentences.flatMap((sentence, index) => (block.text.includes(sentence) ? [index] : [])),
            }),
        ),
    );
    return proposals.length > 0 ? proposals : undefined;
}

/** Returns the prepared points whose sources are all present, and an extracted point for every other excerpt. */
export function findPreparedConceptSummary(request: ConceptSummaryRequest): ConceptSummaryResult | undefined {
    const concept = SAMPLE_CONCEPTS.find(({ title, lang }) => title === request.title && lang === request.outputLang);
    const sourceIds = request.excerpts.map(({ text }) => findTextContaining(text)?.articleId);
    const preparedPoints = (concept?.keyPoints ?? [])
        .filter(({ articleIds }) => articleIds.every((articleId) => sourceIds.includes(articleId)))
        .map(({ text, articleIds }) => {
            const excerptIndexes = articleIds.map((articleId) => sourceIds.indexOf(articleId));
            const corrections = excerptIndexes.flatMap((index) => request.excerpts[index]?.corrections ?? []);
            return { text: applyCorrections(text, corrections), excerptIndexes };
        });
    if (!concept || preparedPoints.length === 0) {
        return undefined;
    }
    const citedIndexes = new Set(preparedPoints.flatMap(({ excerptIndexes }) => excerptIndexes));
    const extractedPoints = summarizeConcept(request).keyPoints.filter(({ excerptIndexes }) =>
        excerptIndexes.some((index) => !citedIndexes.has(index)),
    );
    return {
        summary: concept.summary,
        keyPoints: [...preparedPoints, ...extractedPoints].slice(0, request.maxPointCount),
    };
}

/** Answers the question of a sample thread, when retrieval found the articles that the answer cites. */
export function findPreparedAnswer({ question, excerpts }: AnswerRequest): AnswerSegment[] | undefined {
    const chat = SAMPLE_CHATS.find((candidate) => candidate.question === question);
    if (!chat) {
        return undefined;
    }
    const sourceIds = excerpts.map(({ text }) => findTextContaining(text)?.articleId);
    const segments = chat.segments.map(({ text, articleId }) => ({
        text,
        general: articleId === null,
        excerptIndexes: articleId === null ? [] : [sourceIds.indexOf(articleId)],
    }));
    return segments.some(({ excerptIndexes }) => excerptIndexes.includes(-1)) ? undefined : segments;
}
