import { mergeDuplicateArticle } from "@/domain/articles/mergeDuplicateArticle";
import { storeArticleFile } from "@/domain/articles/storeArticleFile";
import { writeArticleText, type ArticleContent } from "@/domain/articles/writeArticleText";
import type { JobContext, NextStep } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { findDuplicateArticle, saveRedirectUrl } from "@/storage/articles";
import type { Transaction } from "@/storage/database";
import { updateRecord } from "@/storage/records";
import { normalizeUrl } from "@/utils/url/normalizeUrl";

/** Downloads the article's URL as it was saved. A page yields the text, and a PDF continues as a PDF article. */
export async function runFetchStep(context: JobContext, article: Article): Promise<void> {
    // The charset tables and the HTML parser are large, so they are evaluated on first use and not at launch.
    const { fetchPage } = await import("@/domain/extraction/fetchPage");
    const page = await fetchPage({
        fetch: context.services.fetch,
        url: article.sourceUrl ?? "",
        signal: context.signal,
    });
    if (page.type === "pdf") {
        return storeFetchedPdf(context, article.id, page.bytes);
    }
    const { extractArticle } = await import("@/domain/extraction/extractArticle");
    const content =
        page.type === "html" ? extractArticle({ html: page.html, url: page.finalUrl }) : { title: "", text: page.text };
    return context.completeStep((transaction) => saveFetchedContent(transaction, article.id, page.finalUrl, content));
}

function storeFetchedPdf(context: JobContext, articleId: string, bytes: Uint8Array): Promise<void> {
    const { files } = context.services;
    return storeArticleFile({ database: context.database, files, extension: "pdf" }, async (fileRef) => {
        await files.writeFile(fileRef, bytes);
        await context.completeStep(async (transaction) => {
            await updateRecord(transaction, "article", articleId, { kind: "pdf", fileRef }, "system");
            return { step: "extract" };
        });
    });
}

async function saveFetchedContent(
    transaction: Transaction,
    articleId: string,
    finalUrl: string,
    content: ArticleContent,
): Promise<NextStep> {
    const normalizedUrl = normalizeUrl(finalUrl);
    const duplicate = await findDuplicateArticle(transaction, { articleId, normalizedUrl, text: content.text });
    if (duplicate?.isOlder) {
        await mergeDuplicateArticle(transaction, articleId, duplicate.id);
        return null;
    }
    await saveRedirectUrl(transaction, articleId, normalizedUrl);
    await writeArticleText(transaction, articleId, content, "system");
    if (duplicate) {
        await mergeDuplicateArticle(transaction, duplicate.id, articleId);
    }
    return { step: "detectLanguage" };
}
