import { countListTokens } from "@/domain/ai/countListTokens";
import { isModelError } from "@/domain/ai/isModelError";
import { loadStepInput, loadStepResult } from "@/domain/pipeline/steps/stepInput";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import type { Language } from "@/models/language";
import type { ProposedTag, TagRequest } from "@/models/systemAI";
import { saveJobResult } from "@/storage/jobResults";
import { listTagNamesInLanguage } from "@/storage/tagSuggestions";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

const EXISTING_TAG_COUNT = 30;
/** Leaves room in the request for the longest title, summary and corrections. */
const EXISTING_TAGS_TOKEN_LIMIT = 400;

/** Asks the model for tags. It is offered the tags in use for the output language, so that it reuses them. */
export async function runTagStep(context: JobContext, article: Article): Promise<void> {
    const { title, outputLang, corrections } = await loadStepInput(context, article);
    const { points } = await loadStepResult(context, "summary");
    const existingTagNames = await listExistingTagNames(context, outputLang);
    const tags = await suggestTags(context, { title, outputLang, corrections, points, existingTagNames });
    await context.completeStep(async (transaction) => {
        await saveJobResult(transaction, context.job.id, "tags", tags);
        return { step: "link" };
    });
}

async function listExistingTagNames({ database }: JobContext, outputLang: Language): Promise<string[]> {
    const names = await listTagNamesInLanguage(database, outputLang, EXISTING_TAG_COUNT);
    return groupByTokenLimit(names, EXISTING_TAGS_TOKEN_LIMIT, (name) => countListTokens([name]))[0] ?? [];
}

/** A refused or invalid result yields no tags, so that the summary and the concepts are still published. */
async function suggestTags(context: JobContext, request: TagRequest): Promise<ProposedTag[]> {
    try {
        return await context.runModelCall((systemAI, signal) => systemAI.suggestTags(request, signal));
    } catch (error) {
        if (isModelError(error, "refused") || isModelError(error, "invalidOutput")) {
            return [];
        }
        throw error;
    }
}
