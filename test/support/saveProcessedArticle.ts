import type { AppRuntime } from "@/domain/appRuntime";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";

/** Saves `text`, which may be a link, waits until the worker has nothing left to run, and returns the article's ID. */
export async function saveProcessedArticle(
    { database, worker }: Pick<AppRuntime, "database" | "worker">,
    text: string,
): Promise<string> {
    const { articleId } = await saveTextArticle(database, text);
    await worker.waitUntilIdle();
    return articleId;
}
