import { requeueArticle } from "@/domain/articles/requeueArticle";
import { PRIORITIES } from "@/models/job";
import type { Database, Transaction } from "@/storage/database";
import { listRemoteArticleIds } from "@/storage/syncedArticles";
import { waitForDelay } from "@/utils/async/waitForDelay";

const BATCH_SIZE = 20;

/** Moves the unfinished articles of other devices, such as a lost phone, to this device's queue as bulk work. */
export async function requeueRemoteArticles(database: Database): Promise<void> {
    while ((await database.runTransaction(requeueNextBatch)) === BATCH_SIZE) {
        await waitForDelay(0);
    }
}

async function requeueNextBatch(transaction: Transaction): Promise<number> {
    const articleIds = await listRemoteArticleIds(transaction, BATCH_SIZE);
    for (const articleId of articleIds) {
        await requeueArticle(transaction, articleId, PRIORITIES.bulk);
    }
    return articleIds.length;
}
