import { isModelError } from "@/domain/ai/isModelError";
import { loadStepInput, loadStepResult } from "@/domain/pipeline/steps/stepInput";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import type { TagRequest } from "@/models/systemAI";
import { saveJobResult } from "@/storage/jobResults";
import { listTagNamesInLanguage } from "@/storage/tagSuggestions";

const EXISTING_TAG_COUNT = 30;

/** Asks the model for tags. It is offered the tags in use for the output language, so that it reuses them. */
export async function runTagStep(context: JobContext, article: Article): Promise<void> {
    const { title, outputLang, corrections } = await loadStepInput(context, article);
    const { points } = await loadStepResult(context, "summary");
    const existingTagNames = await listTagNamesInLanguage(context.database, outputLang, EXISTING_TAG_COUNT);
    const tagNames = await suggestTags(context, { title, outputLang, corrections, points, existingTagNames });
    await context.completeStep(async (transaction) => {
        await saveJobResult(transaction, context.job.id, "tagNames", tagNames);
        return { step: "link" };
    });
}

async function suggestTags(context: JobContext, request: TagRequest): Promise<string[]> {
    try {
        return await context.runModelCall((systemAI, signal) => systemAI.suggestTags(request, signal));
    } catch (error) {
        if (isModelError(error, "refused")) {
            return [];
        }
        throw error;
    }
}
