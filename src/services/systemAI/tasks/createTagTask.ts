import { z } from "zod";

import type { ProposedTag, TagRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { MODEL_LANGUAGES } from "@/services/systemAI/modelLanguages";
import { createListSchema, type ModelTask } from "@/services/systemAI/modelTask";
import { formatListSection, formatSection } from "@/services/systemAI/promptSections";
import { excludeQuotedNames } from "@/services/systemAI/tasks/excludeQuotedNames";

const MAX_TAG_COUNT = 5;

/** Asks for the topic tags of an article. */
export function createTagTask(request: TagRequest): ModelTask<ProposedTag[]> {
    const isEnglish = request.outputLang === "en";
    const nameSchema = z.string().trim();
    // Output tokens are slow, so an English name is not generated twice.
    const tagSchema = isEnglish
        ? nameSchema.transform((name) => ({ name, englishName: name }))
        : z.object({ name: nameSchema, englishName: nameSchema });

    return {
        name: "Tags",
        instructions: [
            "Tag the article with the 2 or 3 broad topics that it is mainly about. A tag is one or two words.",
            `Reuse a tag from <existing> only if it fits and is in ${MODEL_LANGUAGES[request.outputLang].name}.`,
            ...(isEnglish ? [] : ["englishName: the same tag in English. Only this field is in English."]),
        ],
        promptSections: [
            formatListSection("existing", request.existingTagNames),
            formatSection("title", request.title),
            formatListSection("points", request.points),
            formatListSection("corrections", request.corrections),
        ],
        outputSchema: z
            .object({ tags: createListSchema(tagSchema, 1, MAX_TAG_COUNT) })
            .transform((output) => output.tags.filter(({ name }) => name !== "")),
        outputTokenLimit: TOKEN_BUDGETS.suggestTags.outputTokenLimit,
        outputLang: request.outputLang,
        selectGeneratedText(tags) {
            const names = tags.map((tag) => tag.name);
            return { names: excludeQuotedNames(names, [request.title, ...request.points]) };
        },
    };
}
