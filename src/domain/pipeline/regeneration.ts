import { countDoneArticlesInOtherLanguages } from "@/storage/articles";
import type { Database, Queryable } from "@/storage/database";
import { enqueueArticleJob } from "@/storage/jobs";
import { deleteRegenerationJobs, insertRegenerationJobs, listJobsInOtherLanguages } from "@/storage/regenerationJobs";
import { getSettings } from "@/storage/settings";

/** Returns the number of organized articles whose output is not in the current generation language. */
export async function countRegenerableArticles(queryable: Queryable): Promise<number> {
    const { generationLang } = await getSettings(queryable);
    return countDoneArticlesInOtherLanguages(queryable, generationLang);
}

/**
 * Organizes the library again in the current generation language, from the stored text.
 * It writes only jobs, so nothing syncs, and no article changes, until an article's new results are published.
 */
export function startRegeneration(database: Database): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const { generationLang } = await getSettings(transaction);
        await deleteRegenerationJobs(transaction);
        for (const job of await listJobsInOtherLanguages(transaction, generationLang)) {
            if (job.articleId !== null) {
                await enqueueArticleJob(transaction, job.articleId, job);
            }
        }
        await insertRegenerationJobs(transaction, generationLang);
    });
}

/** Cancels "Regenerate all". The articles that it has not reached keep their results. */
export function stopRegeneration(database: Database): Promise<void> {
    return database.runTransaction(deleteRegenerationJobs);
}
