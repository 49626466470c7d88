import { selectSurvivor } from "@/domain/mergeChains";
import { getCurrentTag } from "@/domain/tags/getCurrentTag";
import { moveMergedArticleTags } from "@/domain/tags/moveMergedArticleTags";
import type { Tag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { findRecordHeader, updateRecord } from "@/storage/records";
import { indexTagNames, listTagsByCurrentName, listTagsById } from "@/storage/tags";

/**
 * Makes tags consistent after a pull or a restore. `tagIds` are the written tags and the tags of the written
 * ArticleTag records. Every device reaches the same result, and a consistent tag's records are not changed.
 */
export async function repairTags(transaction: Transaction, tagIds: string[]): Promise<void> {
    const tags = await listTagsById(transaction, tagIds);
    for (const tag of tags) {
        await indexTagNames(transaction, tag);
    }
    for (const { id } of tags) {
        await repairCurrentTag(transaction, await getCurrentTag(transaction, id));
    }
}

async function repairCurrentTag(transaction: Transaction, tag: Tag): Promise<void> {
    if (tag.mergedInto !== null) {
        const isInCycle = (await findRecordHeader(transaction, "tag", tag.mergedInto)) !== null;
        if (!isInCycle) {
            // The merge target has not been pulled yet. Its own repair moves this tag's articles.
            return;
        }
        await updateRecord(transaction, "tag", tag.id, { mergedInto: null }, "system");
    }

    const sameNameTags = await listTagsByCurrentName(transaction, tag.name);
    const survivor = sameNameTags.reduce(selectSurvivor, tag);
    const duplicates = sameNameTags.filter(({ id }) => id !== survivor.id);
    for (const duplicate of duplicates) {
        await updateRecord(transaction, "tag", duplicate.id, { mergedInto: survivor.id }, "system");
    }
    if (!survivor.hidden && duplicates.some((duplicate) => duplicate.hidden)) {
        await updateRecord(transaction, "tag", survivor.id, { hidden: true }, "system");
    }
    await moveMergedArticleTags(transaction, survivor.id, "system");
}
