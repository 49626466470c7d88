import { z } from "zod";

import type { AnswerRequest, AnswerSegment } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { createIndexListSchema, createListSchema, type ModelTask } from "@/services/systemAI/modelTask";
import {
    formatExcerptCorrections,
    formatListSection,
    formatNumberedSection,
    formatSection,
} from "@/services/systemAI/promptSections";

const MAX_SEGMENT_COUNT = 5;
const MAX_CITATION_COUNT = 3;

const textSchema = z.string().trim().min(1);

const CITED_ANSWER_INSTRUCTIONS = [
    "Answer the <question> briefly from the numbered <excerpts> of the reader's saved articles.",
    "An excerpt starts with its article's title. A correction applies to the whole article.",
    "Write the answer as a few segments of one or two sentences. For each segment:",
    "excerpts: the numbers of the excerpts that support it.",
    "general: false. If no excerpt supports it, give no numbers and set general to true.",
    "text: the sentences, without excerpt numbers.",
];

const GENERAL_ANSWER_INSTRUCTIONS = [
    "Answer the <question> from general knowledge in at most three sentences. If you are not sure, say so.",
];

/** Asks for an answer in segments, whose citations the chat validates. Without excerpts, the answer is general. */
export function createAnswerTask(request: AnswerRequest): ModelTask<AnswerSegment[]> {
    const { excerpts, recentTurns } = request;
    const hasExcerpts = excerpts.length > 0;

    return {
        name: "Answer",
        instructions: hasExcerpts ? CITED_ANSWER_INSTRUCTIONS : GENERAL_ANSWER_INSTRUCTIONS,
        promptSections: [
            formatNumberedSection(
                "excerpts",
                excerpts.map(({ articleTitle, text }) => `(${articleTitle}) ${text}`),
            ),
            formatExcerptCorrections(excerpts),
            formatListSection(
                "history",
                recentTurns.map(({ role, text }) => `${role}: ${text}`),
            ),
            formatSection("question", request.question),
        ],
        outputSchema: hasExcerpts
            ? createCitedAnswerSchema(excerpts.length)
            : z.object({ text: textSchema }).transform(({ text }) => [{ text, general: true, excerptIndexes: [] }]),
        outputTokenLimit: TOKEN_BUDGETS.answerQuestion.outputTokenLimit,
        outputLang: request.outputLang,
        selectGeneratedText: (segments) => ({ sentences: segments.map((segment) => segment.text) }),
    };
}

function createCitedAnswerSchema(excerptCount: number): z.ZodType<AnswerSegment[]> {
    const segmentSchema = z
        .object({
            excerpts: createIndexListSchema(excerptCount, 0, MAX_CITATION_COUNT),
            general: z.boolean(),
            text: textSchema,
        })
        .transform(({ text, general, excerpts }) => ({ text, general, excerptIndexes: excerpts }));

    return z
        .object({ segments: createListSchema(segmentSchema, 1, MAX_SEGMENT_COUNT) })
        .transform((output) => output.segments);
}
