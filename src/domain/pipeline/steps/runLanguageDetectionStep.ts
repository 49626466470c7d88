import { getInputVersion } from "@/domain/articles/getInputVersion";
import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { getDocumentPriority } from "@/models/job";
import { listCorrections } from "@/storage/corrections";
import { saveJobResult } from "@/storage/jobResults";
import { updateRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { parseBlocks } from "@/utils/text/parseBlocks";

const SAMPLE_CHARACTER_COUNT = 4_000;
/** About 16 Latin letters, or 6 CJK characters. */
const MIN_SAMPLE_TOKEN_COUNT = 6;
const MIN_CONFIDENCE = 0.6;
/** About three chunks, or 4,500 English words. */
const LONG_DOCUMENT_TOKEN_COUNT = 9_000;

const URLS = /https?:\/\/\S+/g;
const NON_LETTERS = /\P{L}/gu;

/** Detects the article's language, and fixes the output language for all of the job's remaining steps. */
export async function runLanguageDetectionStep(context: JobContext, article: Article): Promise<void> {
    const originalLang = await detectLanguage(context, article.originalText);
    const isLongDocument = estimateTokenCount(article.originalText) > LONG_DOCUMENT_TOKEN_COUNT;
    await context.completeStep(async (transaction) => {
        const { generationLang: outputLang } = await getSettings(transaction);
        if (context.job.isRegeneration && article.outputLang === outputLang) {
            return null;
        }
        if (originalLang !== article.originalLang) {
            await updateRecord(transaction, "article", article.id, { originalLang }, "system");
        }
        const corrections = await listCorrections(transaction, [article.id]);
        const inputVersion = getInputVersion({ ...article, originalLang }, corrections);
        await saveJobResult(transaction, context.job.id, "inputVersion", inputVersion);
        const needsTranslation = originalLang !== null && mapDeviceLanguage(originalLang) !== outputLang;
        return {
            step: needsTranslation ? "translate" : "summarize",
            outputLang,
            priority: getDocumentPriority(context.job, isLongDocument),
        };
    });
}

/** Returns null when the prose of `text` is too short, or the result too uncertain, to translate it. */
async function detectLanguage(context: JobContext, text: string): Promise<string | null> {
    const sample = parseBlocks(truncateCodePoints(text, SAMPLE_CHARACTER_COUNT))
        .filter((block) => block.kind !== "code")
        .map((block) => block.text.replace(URLS, ""))
        .join("\n");
    if (estimateTokenCount(sample.replace(NON_LETTERS, "")) < MIN_SAMPLE_TOKEN_COUNT) {
        return null;
    }
    const language = await context.runModelCall((systemAI) => systemAI.detectLanguage(sample));
    return language && language.confidence >= MIN_CONFIDENCE ? language.languageTag : null;
}
