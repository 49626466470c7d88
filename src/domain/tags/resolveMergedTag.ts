import { selectSurvivingTag } from "@/domain/tags/selectSurvivingTag";
import type { Tag } from "@/models/tag";
import type { Queryable } from "@/storage/database";
import { findRecord } from "@/storage/records";

/**
 * Follows `mergedInto` from `tag` and returns the last tag that exists on this device. Opposite merges on two devices
 * form a cycle, which resolves to its surviving member.
 */
export async function resolveMergedTag(queryable: Queryable, tag: Tag): Promise<Tag> {
    const visitedTags: Tag[] = [];
    let currentTag = tag;
    while (currentTag.mergedInto !== null) {
        const targetId = currentTag.mergedInto;
        visitedTags.push(currentTag);
        const cycleStartIndex = visitedTags.findIndex((visitedTag) => visitedTag.id === targetId);
        if (cycleStartIndex !== -1) {
            return visitedTags.slice(cycleStartIndex).reduce(selectSurvivingTag);
        }
        const targetTag = await findRecord(queryable, "tag", targetId);
        if (!targetTag) {
            break;
        }
        currentTag = targetTag;
    }
    return currentTag;
}
