import { markArticleQueued } from "@/domain/articles/updateArticleState";
import { findArticleState } from "@/storage/articles";
import type { Transaction } from "@/storage/database";
import { saveJobResult } from "@/storage/jobResults";
import { enqueueArticleJob } from "@/storage/jobs";

/**
 * Hands the rendered page of an already saved article to the worker, which takes its text when the article has none
 * or only a teaser. An organized article stays "done" unless that is the case.
 */
export async function repairArticleWithHtml(transaction: Transaction, articleId: string, html: string): Promise<void> {
    const state = await findArticleState(transaction, articleId);
    if (state?.status !== "done") {
        await markArticleQueued(transaction, articleId);
    }
    const jobId = await enqueueArticleJob(transaction, articleId);
    await saveJobResult(transaction, jobId, "sharedHtml", html);
}
