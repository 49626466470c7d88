import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { validateText } from "@/domain/validateText";
import type { SaveResult } from "@/models/article";
import { InputError } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import { findArticleIdByNormalizedUrl } from "@/storage/articles";
import type { Database } from "@/storage/database";
import { findLinkInText } from "@/utils/url/findLinkInText";
import { normalizeUrl } from "@/utils/url/normalizeUrl";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

/** Saves a web address, or a link with a short caption, unless it is already saved. Throws `InputError`. */
export async function saveUrlArticle(database: Database, input: string): Promise<SaveResult> {
    const text = validateText(input, LIMITS.urlCharacters);
    const link = findLinkInText(text);
    const sourceUrl = link?.url ?? parseWebUrl(text);
    if (sourceUrl === null) {
        throw new InputError("urlInvalid", "input must be an HTTP or HTTPS URL");
    }
    return database.runTransaction(async (transaction) => {
        const existingArticleId = await findArticleIdByNormalizedUrl(transaction, normalizeUrl(sourceUrl));
        if (existingArticleId !== null) {
            return { articleId: existingArticleId, isDuplicate: true };
        }
        const articleId = await insertQueuedArticle(transaction, { kind: "url", sourceUrl, title: link?.title });
        return { articleId, isDuplicate: false };
    });
}
