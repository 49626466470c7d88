import { moveArticleTagRecord } from "@/domain/tags/moveArticleTagRecord";
import { listArticleTagRecordsByArticle } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { moveShareReceipts } from "@/storage/shareReceipts";

/** Moves the tags of a duplicate article, and those that an open share sheet has yet to deliver, to `toArticleId`. */
export async function moveArticleTags(
    transaction: Transaction,
    fromArticleId: string,
    toArticleId: string,
): Promise<void> {
    for (const articleTag of await listArticleTagRecordsByArticle(transaction, fromArticleId)) {
        await moveArticleTagRecord(transaction, articleTag, { articleId: toArticleId }, "system");
    }
    await moveShareReceipts(transaction, fromArticleId, toArticleId);
}
