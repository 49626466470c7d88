import { getCurrentTag } from "@/domain/tags/getCurrentTag";
import { moveMergedArticleTags } from "@/domain/tags/moveMergedArticleTags";
import { validateTagName } from "@/domain/tags/tagNames";
import type { TagLabel } from "@/models/tag";
import type { Database } from "@/storage/database";
import { updateRecord } from "@/storage/records";
import { findVisibleTag, indexTagNames, listTagsByCurrentName } from "@/storage/tags";
import { foldCase } from "@/utils/text/foldCase";

/** `conflictingTag` is the other tag that already has the name. In that case nothing was changed. */
export type RenameTagResult = { conflictingTag: TagLabel | null };

/** Renames a tag and keeps its previous name for automatic tagging. Throws `InputError` for an invalid name. */
export async function renameTag(database: Database, tagId: string, input: string): Promise<RenameTagResult> {
    const name = validateTagName(input);
    return database.runTransaction(async (transaction) => {
        const tag = await getCurrentTag(transaction, tagId);
        if (tag.name === name) {
            return { conflictingTag: null };
        }

        const otherTag = (await listTagsByCurrentName(transaction, name)).find(({ id }) => id !== tag.id);
        if (otherTag) {
            if (otherTag.hidden || (await findVisibleTag(transaction, otherTag.id))) {
                return { conflictingTag: { id: otherTag.id, name: otherTag.name } };
            }
            // No screen lists a tag without articles, so it is merged without a confirmation.
            await updateRecord(transaction, "tag", otherTag.id, { mergedInto: tag.id }, "user");
            await moveMergedArticleTags(transaction, tag.id, "user");
        }

        const formerNames = [...tag.formerNames, tag.name].filter(
            (formerName) => foldCase(formerName) !== foldCase(name),
        );
        await updateRecord(transaction, "tag", tag.id, { name, formerNames }, "user");
        await indexTagNames(transaction, { ...tag, name, formerNames });
        return { conflictingTag: null };
    });
}
