import { moveArticleTagRecords } from "@/domain/tags/moveArticleTagRecords";
import type { ChangeOrigin } from "@/models/record";
import { listArticleTagRecordsByTag } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { listMergedTagIds } from "@/storage/tags";

/** Moves the articles of every tag that was merged into `targetTagId` to that tag. */
export async function moveMergedArticleTags(
    transaction: Transaction,
    targetTagId: string,
    origin: ChangeOrigin,
): Promise<void> {
    for (const mergedTagId of await listMergedTagIds(transaction, targetTagId)) {
        const articleTags = await listArticleTagRecordsByTag(transaction, mergedTagId);
        await moveArticleTagRecords(transaction, articleTags, { tagId: targetTagId }, origin);
    }
}
