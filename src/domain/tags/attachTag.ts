import { addChosenTags } from "@/domain/tags/addChosenTags";
import { validateTagName } from "@/domain/tags/tagNames";
import type { Database } from "@/storage/database";
import { findRecordHeader } from "@/storage/records";

/** Adds a manual tag to an article, unless the article was deleted. Throws `InputError` for an invalid name. */
export async function attachTag(database: Database, articleId: string, input: string): Promise<void> {
    const name = validateTagName(input);
    await database.runTransaction(async (transaction) => {
        if (await findRecordHeader(transaction, "article", articleId)) {
            await addChosenTags(transaction, articleId, [name]);
        }
    });
}
