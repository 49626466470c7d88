import { findCycleSurvivor, listMergeChain } from "@/domain/mergeChains";
import type { Tag } from "@/models/tag";
import type { Queryable } from "@/storage/database";

/**
 * Follows `mergedInto` from `tag` and returns the last tag that exists on this device. Opposite merges on two devices
 * form a cycle, which resolves to its surviving member.
 */
export async function resolveMergedTag(queryable: Queryable, tag: Tag): Promise<Tag> {
    const chain = await listMergeChain(queryable, "tag", tag);
    return findCycleSurvivor(chain) ?? chain.at(-1) ?? tag;
}
