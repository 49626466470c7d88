import { z } from "zod";

import type { SummaryRequest, SummaryResult } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { createTextListSchema, type ModelTask } from "@/services/systemAI/modelTask";
import { formatListSection, formatSection } from "@/services/systemAI/promptSections";

/** Asks for the key points of a text, and for a title when the article has none. */
export function createSummaryTask(request: SummaryRequest): ModelTask<SummaryResult> {
    const { minPointCount, maxPointCount, needsTitle } = request;
    const points = createTextListSchema(minPointCount, maxPointCount).refine((texts) => texts.length > 0);

    return {
        name: "Summary",
        instructions: [
            `Summarize the <text> in ${minPointCount} to ${maxPointCount} points, most important first.`,
            "Each point is one short, complete sentence with one fact from the text. Keep names and numbers exact.",
            ...(needsTitle ? ["Then write a title of at most 8 words."] : []),
        ],
        promptSections: [
            // A provisional title, such as a file name, would be copied into the generated one.
            formatSection("title", needsTitle ? "" : request.title),
            formatSection("text", request.text),
            formatListSection("corrections", request.corrections),
        ],
        outputSchema: needsTitle
            ? z.object({ points, title: z.string().transform((title) => title.trim() || null) })
            : z.object({ points }).transform((output) => ({ ...output, title: null })),
        outputTokenLimit: TOKEN_BUDGETS.summarizeText.outputTokenLimit,
        outputLang: request.outputLang,
        selectGeneratedText: (result) => ({ sentences: result.points }),
    };
}
