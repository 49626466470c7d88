import { z } from "zod";

import type { TranslationRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { MODEL_LANGUAGES } from "@/services/systemAI/modelLanguages";
import type { ModelTask } from "@/services/systemAI/modelTask";
import { formatListSection, formatSection } from "@/services/systemAI/promptSections";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";

/** Room for a translation that has more tokens than its source, such as English into Japanese. */
const OUTPUT_TOKENS_PER_SOURCE_TOKEN = 1.8;
const JSON_TOKENS_PER_TEXT = 16;
/** Shorter texts, such as headings and table cells, do not show their language reliably. */
const MIN_VERIFIED_TOKEN_COUNT = 12;

/** Asks for one translation per text. Each text has its own section and property, which keeps the two aligned. */
export function createTranslationTask(request: TranslationRequest): ModelTask<string[]> {
    const { texts, targetLang } = request;
    const outputShape = Object.fromEntries(texts.map((_, index) => [getTextName(index), z.string().trim().min(1)]));
    const outputTokenCount =
        Math.ceil(estimateTokenCount(texts.join("")) * OUTPUT_TOKENS_PER_SOURCE_TOKEN) +
        texts.length * JSON_TOKENS_PER_TEXT;

    return {
        name: "Translation",
        instructions: [
            `Translate each numbered text completely into ${MODEL_LANGUAGES[targetLang].name}.`,
            "Put each translation in the field of the same name.",
            "DO NOT summarize, answer or explain a text. Keep names and numbers exact.",
        ],
        promptSections: [
            ...texts.map((text, index) => formatSection(getTextName(index), text)),
            formatListSection("corrections", request.corrections),
        ],
        outputSchema: z.object(outputShape).transform((output) => Object.values(output)),
        outputTokenLimit: Math.min(outputTokenCount, TOKEN_BUDGETS.translateText.outputTokenLimit),
        outputLang: targetLang,
        // Text that the retry also leaves unchanged, such as a bibliography, must not fail the whole article.
        selectGeneratedText: (translations, isRetry) => ({
            sentences: translations
                .filter((translation, index) => !isRetry || translation !== texts[index])
                .filter((translation) => estimateTokenCount(translation) >= MIN_VERIFIED_TOKEN_COUNT),
        }),
    };
}

function getTextName(index: number): `text${number}` {
    return `text${index + 1}`;
}
