import { z } from "zod";

import type { ConceptExtractionRequest, ProposedConcept } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import {
    createIndexListSchema,
    createListSchema,
    createTextListSchema,
    type ModelTask,
} from "@/services/systemAI/modelTask";
import { formatListSection, formatNumberedSection, formatSection } from "@/services/systemAI/promptSections";
import { excludeQuotedNames } from "@/services/systemAI/tasks/excludeQuotedNames";

const MAX_SENTENCE_COUNT = 3;
const MAX_ALIAS_COUNT = 2;
const MAX_RELATED_TITLE_COUNT = 2;

/** Asks for the main subjects of numbered sentences. The model selects sentences by number and never quotes them. */
export function createConceptExtractionTask(request: ConceptExtractionRequest): ModelTask<ProposedConcept[]> {
    const isEnglish = request.outputLang === "en";
    const nameSchema = z.string().trim();
    const detailShape = {
        sentences: createIndexListSchema(request.sentences.length, 1, MAX_SENTENCE_COUNT),
        aliases: createTextListSchema(0, MAX_ALIAS_COUNT),
        related: createTextListSchema(0, MAX_RELATED_TITLE_COUNT),
    };
    // Output tokens are slow, so an English title is not generated twice.
    const conceptSchema = isEnglish
        ? z
              .object({ title: nameSchema, ...detailShape })
              .transform((output) => ({ ...output, englishTitle: output.title }))
        : z.object({ title: nameSchema, englishTitle: nameSchema, ...detailShape });

    return {
        name: "Concepts",
        instructions: [
            `List up to ${request.maxConceptCount} main subjects of the article that deserve an encyclopedia page.`,
            "Put the most central first. Skip passing mentions.",
            "title: the article's short name for the subject, in its dictionary form.",
            ...(request.existingTitles.length > 0
                ? ["If <existing> has exactly the same subject, use that name."]
                : []),
            ...(isEnglish ? [] : ["englishTitle: the same name in English. Only this field is in English."]),
            "sentences: the numbers of the consecutive sentences that explain it best.",
            "aliases: abbreviations or exact synonyms that the article uses for it. Usually none.",
            "related: titles of closely related subjects, if any.",
        ],
        promptSections: [
            formatListSection("existing", request.existingTitles),
            formatSection("title", request.title),
            formatNumberedSection("sentences", request.sentences),
            formatListSection("corrections", request.corrections),
        ],
        outputSchema: z
            .object({ concepts: createListSchema(conceptSchema, 1, request.maxConceptCount) })
            .transform((output) =>
                output.concepts.map(({ sentences, related, ...names }) => ({
                    ...names,
                    relatedTitles: related,
                    sentenceIndexes: sentences,
                })),
            ),
        outputTokenLimit: TOKEN_BUDGETS.extractConcepts.outputTokenLimit,
        outputLang: request.outputLang,
        selectGeneratedText(concepts) {
            const titles = concepts.map((concept) => concept.title);
            return { names: excludeQuotedNames(titles, [...request.sentences, ...request.existingTitles]) };
        },
    };
}
