import { removeArticleFromConcepts } from "@/domain/concepts/sources/removeArticleFromConcepts";
import { indexArticle } from "@/domain/search/indexArticle";
import { removeArticleTags } from "@/domain/tags/removeArticleTags";
import type { ChangeOrigin } from "@/models/record";
import { listCorrections } from "@/storage/corrections";
import type { Transaction } from "@/storage/database";
import { deleteJob, findJobByArticleId } from "@/storage/jobs";
import { deleteRecord } from "@/storage/records";

/**
 * Deletes the article and everything derived from it, also when the article's row is already gone.
 * The worker deletes its file after the commit.
 */
export async function deleteArticleRecords(
    transaction: Transaction,
    articleId: string,
    origin: ChangeOrigin,
): Promise<void> {
    const job = await findJobByArticleId(transaction, articleId);
    if (job) {
        await deleteJob(transaction, job);
    }
    for (const correction of await listCorrections(transaction, [articleId])) {
        await deleteRecord(transaction, "correction", correction.id, "system");
    }
    await removeArticleTags(transaction, articleId);
    await removeArticleFromConcepts(transaction, articleId);
    await deleteRecord(transaction, "article", articleId, origin);
    await indexArticle(transaction, articleId);
}
