import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import { validateText } from "@/domain/validateText";
import type { SaveResult } from "@/models/article";
import { LIMITS } from "@/models/limits";
import type { Database } from "@/storage/database";
import { findLinkInText } from "@/utils/url/findLinkInText";

/** Saves typed or pasted text. Text that is only a link with a caption is saved as that link. Throws `InputError`. */
export async function saveTextArticle(database: Database, input: string): Promise<SaveResult> {
    const text = validateText(input, LIMITS.textCharacters);
    if (findLinkInText(text)) {
        return saveUrlArticle(database, text);
    }
    const articleId = await database.runTransaction((transaction) =>
        insertQueuedArticle(transaction, { kind: "text", text }),
    );
    return { articleId, isDuplicate: false };
}
