import { getCurrentTag } from "@/domain/tags/getCurrentTag";
import type { Database } from "@/storage/database";
import { updateRecord } from "@/storage/records";

/** Hides or restores a tag. It keeps its articles either way. */
export function setTagHidden(database: Database, tagId: string, hidden: boolean): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const tag = await getCurrentTag(transaction, tagId);
        if (tag.hidden !== hidden) {
            await updateRecord(transaction, "tag", tag.id, { hidden }, "user");
        }
    });
}
