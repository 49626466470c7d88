import { addTagsByName } from "@/domain/tags/addTagsByName";
import type { Transaction } from "@/storage/database";
import { updateRecord } from "@/storage/records";

/** Attaches the tags that the user typed or picked, and returns their IDs. Typing a hidden tag's name restores it. */
export async function addChosenTags(transaction: Transaction, articleId: string, names: string[]): Promise<string[]> {
    const tags = await addTagsByName(transaction, articleId, names);
    for (const tag of tags) {
        if (tag.hidden) {
            await updateRecord(transaction, "tag", tag.id, { hidden: false }, "user");
        }
    }
    return tags.map((tag) => tag.id);
}
