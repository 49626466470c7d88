import { addTagsByName } from "@/domain/tags/addTagsByName";
import { validateTagName } from "@/domain/tags/tagNames";
import type { Database } from "@/storage/database";
import { findRecordHeader, updateRecord } from "@/storage/records";

/** Adds the tag that the user typed or picked to an article. Typing the name of a hidden tag restores it. */
export async function attachTag(database: Database, articleId: string, input: string): Promise<void> {
    const name = validateTagName(input);
    await database.runTransaction(async (transaction) => {
        if (!(await findRecordHeader(transaction, "article", articleId))) {
            return;
        }
        const [tag] = await addTagsByName(transaction, articleId, [name]);
        if (tag?.hidden) {
            await updateRecord(transaction, "tag", tag.id, { hidden: false }, "user");
        }
    });
}
