import { isModelError } from "@/domain/ai/isModelError";
import type { AnswerContext } from "@/domain/chat/answerContext";
import { resolveFollowUp } from "@/domain/chat/retrieval/resolveFollowUp";
import { normalizeLanguageTag } from "@/domain/language/normalizeLanguageTag";
import type { ModelErrorCode } from "@/models/errors";
import type { Language } from "@/models/language";

/** After these failures of the translation, the question can still be answered from its own wording. */
const RECOVERABLE_ERROR_CODES: ModelErrorCode[] = [
    "refused",
    "invalidOutput",
    "languageUnsupported",
    "contextExceeded",
];

/** Returns the query for the last of `questions`, and its translation when it is not in `generationLang`. */
export async function buildRetrievalQueries(
    context: AnswerContext,
    questions: string[],
    generationLang: Language,
): Promise<string[]> {
    const query = resolveFollowUp(questions).join(" ");
    const detectedLanguage = await context.detectLanguage(query);
    if (!detectedLanguage || normalizeLanguageTag(detectedLanguage.languageTag) === generationLang) {
        return [query];
    }
    const request = {
        texts: [query],
        sourceLang: detectedLanguage.languageTag,
        targetLang: generationLang,
        corrections: [],
    };
    try {
        return [query, ...(await context.runModelCall((systemAI, signal) => systemAI.translateText(request, signal)))];
    } catch (error) {
        if (RECOVERABLE_ERROR_CODES.some((code) => isModelError(error, code))) {
            return [query];
        }
        throw error;
    }
}
