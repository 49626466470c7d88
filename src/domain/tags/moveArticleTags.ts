import { moveArticleTagRecords } from "@/domain/tags/moveArticleTagRecords";
import { listArticleTagRecordsByArticle } from "@/storage/articleTags";
import type { Transaction } from "@/storage/database";
import { moveShareReceipts } from "@/storage/shareReceipts";

/** Moves the tags of a duplicate article, and those that an open share sheet has yet to deliver, to `toArticleId`. */
export async function moveArticleTags(
    transaction: Transaction,
    fromArticleId: string,
    toArticleId: string,
): Promise<void> {
    const articleTags = await listArticleTagRecordsByArticle(transaction, fromArticleId);
    await moveArticleTagRecords(transaction, articleTags, { articleId: toArticleId }, "system");
    await moveShareReceipts(transaction, fromArticleId, toArticleId);
}
