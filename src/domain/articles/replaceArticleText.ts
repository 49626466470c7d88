import { markArticleQueued } from "@/domain/articles/updateArticleState";
import { writeArticleText } from "@/domain/articles/writeArticleText";
import { validateText } from "@/domain/validateText";
import { LIMITS } from "@/models/limits";
import type { Database } from "@/storage/database";
import { enqueueArticleJob } from "@/storage/jobs";

/** Replaces the article's text with text that the user pasted, and organizes it again. Throws `InputError`. */
export async function replaceArticleText(database: Database, articleId: string, input: string): Promise<void> {
    const text = validateText(input, LIMITS.textCharacters);
    await database.runTransaction(async (transaction) => {
        await markArticleQueued(transaction, articleId);
        await writeArticleText(transaction, articleId, { title: "", text }, "user");
        await enqueueArticleJob(transaction, articleId);
    });
}
