import { ModelError } from "@/models/errors";
import type { TranslationRequest } from "@/models/systemAI";
import { callNativeModule, type AdapterContext } from "@/services/systemAI/callNativeModule";
import { runModelTask } from "@/services/systemAI/runModelTask";
import { createTranslationTask } from "@/services/systemAI/tasks/createTranslationTask";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

/** A small model skips and merges texts in a long list, so a request has at most 8 texts and 1,000 tokens. */
const BATCH_TOKEN_LIMIT = 1000;
const MIN_TEXT_TOKEN_COUNT = BATCH_TOKEN_LIMIT / 8;

/**
 * Translates with the system's translation models when the pair is installed, and otherwise with the language model.
 * Only the language model can apply corrections, so it goes first when there are any. Each is the other's fallback.
 */
export async function translateText(
    context: AdapterContext,
    request: TranslationRequest,
    signal: AbortSignal,
): Promise<string[]> {
    const { nativeModule } = context;
    const status = await callNativeModule(nativeModule, () =>
        nativeModule.getTranslationStatus(request.sourceLang, request.targetLang),
    );
    if (status !== "installed") {
        return translateWithModel(context, request, signal);
    }

    const [translateFirst, translateAsFallback] =
        request.corrections.length > 0
            ? [translateWithModel, translateWithSystem]
            : [translateWithSystem, translateWithModel];
    try {
        return await translateFirst(context, request, signal);
    } catch (error) {
        if (error instanceof ModelError && ["refused", "languageUnsupported", "unexpected"].includes(error.code)) {
            return translateAsFallback(context, request, signal);
        }
        throw error;
    }
}

async function translateWithSystem(
    { nativeModule }: AdapterContext,
    { texts, sourceLang, targetLang }: TranslationRequest,
    signal: AbortSignal,
): Promise<string[]> {
    const translations = await callNativeModule(
        nativeModule,
        (requestId) => nativeModule.translateTexts(requestId, texts, sourceLang, targetLang),
        signal,
    );
    if (translations.length !== texts.length) {
        throw new ModelError("unexpected", `Expected ${texts.length} translations, received ${translations.length}`);
    }
    return translations;
}

async function translateWithModel(
    context: AdapterContext,
    request: TranslationRequest,
    signal: AbortSignal,
): Promise<string[]> {
    const batches = groupByTokenLimit(request.texts, BATCH_TOKEN_LIMIT, (text) =>
        Math.max(estimateTokenCount(text), MIN_TEXT_TOKEN_COUNT),
    );
    const translations: string[] = [];
    for (const texts of batches) {
        translations.push(...(await runModelTask(context, createTranslationTask({ ...request, texts }), signal)));
    }
    return translations;
}
