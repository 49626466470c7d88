import { normalizeTitle } from "@/domain/articles/articleTitles";
import { indexArticle } from "@/domain/search/indexArticle";
import { validateText } from "@/domain/validateText";
import { LIMITS } from "@/models/limits";
import type { Database } from "@/storage/database";
import { updateRecord } from "@/storage/records";

/** Gives the article a title that no later step replaces or translates. Throws `InputError`. */
export async function renameArticle(database: Database, articleId: string, input: string): Promise<void> {
    const title = normalizeTitle(validateText(input, LIMITS.titleCharacters));
    await database.runTransaction(async (transaction) => {
        await updateRecord(
            transaction,
            "article",
            articleId,
            { title, titleOrigin: "user", originalTitle: null },
            "user",
        );
        await indexArticle(transaction, articleId);
    });
}
