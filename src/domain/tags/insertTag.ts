import type { Tag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { insertRecord } from "@/storage/records";
import { indexTagNames } from "@/storage/tags";

/** Inserts a visible tag. `name` must be valid, and no unmerged tag may have it. */
export async function insertTag(
    transaction: Transaction,
    name: string,
    englishName: string | null = null,
): Promise<Tag> {
    const fields = { id: transaction.createId(), name, englishName, formerNames: [], hidden: false, mergedInto: null };
    const tag = await insertRecord(transaction, "tag", fields, "system");
    await indexTagNames(transaction, tag);
    return tag;
}
