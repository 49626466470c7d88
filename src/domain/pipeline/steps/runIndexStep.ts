import type { JobContext } from "@/domain/pipeline/workerTypes";
import { indexArticle } from "@/domain/search/indexArticle";
import type { Article } from "@/models/article";
import type { JobStep } from "@/models/job";
import { hasJobResult } from "@/storage/jobResults";

/** Makes what was saved searchable, and selects the step that obtains the article's text. */
export function runIndexStep(context: JobContext, article: Article): Promise<void> {
    return context.completeStep(async (transaction) => {
        await indexArticle(transaction, article.id);
        const hasSharedHtml = await hasJobResult(transaction, context.job.id, "sharedHtml");
        return { step: hasSharedHtml ? "extract" : selectNextStep(article) };
    });
}

function selectNextStep({ originalText, kind, fileRef, sourceUrl }: Article): JobStep {
    if (originalText !== "") {
        return "detectLanguage";
    }
    if (kind === "photo" || kind === "audio") {
        return "recognize";
    }
    return sourceUrl === null && fileRef !== null ? "extract" : "fetch";
}
