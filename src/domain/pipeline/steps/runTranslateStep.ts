import { countListTokens } from "@/domain/ai/countListTokens";
import { mapChunks } from "@/domain/ai/mapChunks";
import { normalizeTitle } from "@/domain/articles/articleTitles";
import { loadStepInput } from "@/domain/pipeline/steps/stepInput";
import { applyTranslations, listTranslationUnits } from "@/domain/pipeline/steps/translationUnits";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import type { TranslationRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { saveJobResult } from "@/storage/jobResults";

/** Translates the organized part of the text block by block, and the title when it came from the source. */
export async function runTranslateStep(context: JobContext, article: Article): Promise<void> {
    const { title, text, outputLang, corrections } = await loadStepInput(context, article);
    const sourceLang = article.originalLang ?? outputLang;
    const units = listTranslationUnits(article.originalText, text.length, sourceLang);
    const titles = article.titleOrigin === "source" ? [title] : [];
    const translationsByText = await translateTexts(context, {
        texts: [...titles, ...units.map((unit) => unit.text)],
        sourceLang,
        targetLang: outputLang,
        corrections,
    });
    const translation = {
        title: normalizeTitle(translationsByText.get(title) ?? "") || null,
        text: applyTranslations(text, units, translationsByText, outputLang),
    };
    await context.completeStep(async (transaction) => {
        await saveJobResult(transaction, context.job.id, "translation", translation);
        return { step: "summarize" };
    });
}

/** Translates each distinct text once. The texts of a refused chunk are missing from the result. */
async function translateTexts(
    context: JobContext,
    request: TranslationRequest,
): Promise<Map<string, string | undefined>> {
    const chunks = await mapChunks(context, {
        checkpointKey: "translate",
        items: [...new Set(request.texts)],
        tokenLimit: TOKEN_BUDGETS.translateText.inputTokenLimit - countListTokens(request.corrections),
        getTokenCount: (text) => countListTokens([text]),
        callModel: (texts, systemAI, signal) => systemAI.translateText({ ...request, texts }, signal),
    });
    return new Map(chunks.flatMap(({ items, result }) => items.map((text, index) => [text, result[index]] as const)));
}
