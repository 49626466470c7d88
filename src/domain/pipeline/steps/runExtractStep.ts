import { markArticleQueued } from "@/domain/articles/updateArticleState";
import { writeArticleText, type ArticleContent } from "@/domain/articles/writeArticleText";
import { joinPdfPages } from "@/domain/extraction/joinPdfPages";
import { normalizeExtractedText } from "@/domain/extraction/normalizeExtractedText";
import { getArticleFileUri, readPdfPages } from "@/domain/pipeline/steps/articleFiles";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { ProcessingError } from "@/models/errors";
import { getDocumentPriority } from "@/models/job";
import { findArticleState } from "@/storage/articles";
import { findJobResult } from "@/storage/jobResults";
import { hasWords } from "@/utils/text/hasWords";

/** Shared HTML replaces stored text only when its text is this much longer, which marks the stored text as a teaser. */
const MIN_REPLACEMENT_LENGTH_RATIO = 1.25;

const LONG_SCAN_PAGE_COUNT = 10;

/** Extracts the text of HTML from the share extension, or else of the article's PDF. */
export async function runExtractStep(context: JobContext, article: Article): Promise<void> {
    const html = await findJobResult(context.database, context.job.id, "sharedHtml");
    return html === null ? extractPdfTextLayer(context, article) : extractSharedHtml(context, article, html);
}

async function extractSharedHtml(context: JobContext, article: Article, html: string): Promise<void> {
    const content = await findReplacementContent(article, html);
    await context.completeStep(async (transaction) => {
        if (content === null) {
            // Correct and Reprocess keep this job, and can have queued the article since it was read.
            const state = await findArticleState(transaction, article.id);
            return state?.status === "done" ? null : { step: "detectLanguage" };
        }
        await markArticleQueued(transaction, article.id);
        await writeArticleText(transaction, article.id, content, "system");
        return { step: "detectLanguage" };
    });
}

/** Returns null when the article's stored text is at least as good as the content of `html`. */
async function findReplacementContent(article: Article, html: string): Promise<ArticleContent | null> {
    const { extractArticle } = await import("@/domain/extraction/extractArticle");
    try {
        const content = extractArticle({ html, url: article.sourceUrl ?? "" });
        return content.text.length >= article.originalText.length * MIN_REPLACEMENT_LENGTH_RATIO ? content : null;
    } catch (error) {
        if (error instanceof ProcessingError && article.originalText !== "") {
            return null;
        }
        throw error;
    }
}

async function extractPdfTextLayer(context: JobContext, article: Article): Promise<void> {
    const pageTexts = await readPdfPages(context, await getArticleFileUri(context, article));
    const text = normalizeExtractedText(joinPdfPages(pageTexts));
    const scannedPageCount = pageTexts.filter((pageText) => !hasWords(pageText)).length;
    await context.completeStep(async (transaction) => {
        // The text layer is readable and searchable while the scanned pages wait for recognition.
        if (hasWords(text)) {
            await writeArticleText(transaction, article.id, { title: "", text }, "system");
        }
        if (hasWords(text) && scannedPageCount === 0) {
            return { step: "detectLanguage" };
        }
        return {
            step: "recognize",
            priority: getDocumentPriority(context.job, scannedPageCount > LONG_SCAN_PAGE_COUNT),
        };
    });
}
