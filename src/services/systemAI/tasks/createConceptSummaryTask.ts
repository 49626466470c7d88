import { z } from "zod";

import type { ConceptSummaryRequest, ConceptSummaryResult } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { createIndexListSchema, createListSchema, type ModelTask } from "@/services/systemAI/modelTask";
import { formatExcerptCorrections, formatNumberedSection, formatSection } from "@/services/systemAI/promptSections";

const MAX_CITATION_COUNT = 4;

/** Asks for the key points and the summary of a concept. Citations come first, so they condition each point's text. */
export function createConceptSummaryTask(request: ConceptSummaryRequest): ModelTask<ConceptSummaryResult> {
    const { excerpts, maxPointCount } = request;
    const pointSchema = z
        .object({ excerpts: createIndexListSchema(excerpts.length, 1, MAX_CITATION_COUNT), text: z.string().trim() })
        .transform((point) => ({ text: point.text, excerptIndexes: point.excerpts }));

    return {
        name: "Entry",
        instructions: [
            "Write an encyclopedia entry about the <topic>, using ONLY facts from the numbered <excerpts>.",
            `points: up to ${maxPointCount} different facts, most important first. Keep names and numbers exact.`,
            "For each, give the numbers of the excerpts that state it, then one short, complete sentence.",
            "summary: two or three sentences that explain the topic.",
            "DO NOT mention the excerpts or their numbers in a sentence.",
        ],
        promptSections: [
            formatSection("topic", request.title),
            formatNumberedSection(
                "excerpts",
                excerpts.map((excerpt) => excerpt.text),
            ),
            formatExcerptCorrections(excerpts),
        ],
        outputSchema: z
            .object({ points: createListSchema(pointSchema, 1, maxPointCount), summary: z.string().trim() })
            .transform(({ points, summary }) => ({ summary, keyPoints: points })),
        outputTokenLimit: TOKEN_BUDGETS.summarizeConcept.outputTokenLimit,
        outputLang: request.outputLang,
        selectGeneratedText: ({ summary, keyPoints }) => ({
            sentences: [summary, ...keyPoints.map((point) => point.text)],
        }),
    };
}
