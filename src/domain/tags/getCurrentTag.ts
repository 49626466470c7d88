import { resolveMergedTag } from "@/domain/tags/resolveMergedTag";
import type { Tag } from "@/models/tag";
import type { Queryable } from "@/storage/database";
import { findRecord } from "@/storage/records";

/** Returns the tag that `tagId` stands for now: a pull may have merged it while a sheet was open. */
export async function getCurrentTag(queryable: Queryable, tagId: string): Promise<Tag> {
    const tag = await findRecord(queryable, "tag", tagId);
    if (!tag) {
        throw new Error(`No tag exists with tagId "${tagId}"`);
    }
    return resolveMergedTag(queryable, tag);
}
