import { insertQueuedArticles } from "@/domain/articles/insertQueuedArticle";
import type { TaskControls } from "@/domain/reportProgress";
import { addTagsByName } from "@/domain/tags/addTagsByName";
import { PRIORITIES } from "@/models/job";
import type { ImportedLink, LinkImportResult } from "@/models/linkImport";
import type { Database, Transaction } from "@/storage/database";
import { findSavedUrls } from "@/storage/savedUrls";
import { waitForDelay } from "@/utils/async/waitForDelay";

/** Every other query waits for a transaction, so each is kept short. */
const TRANSACTION_LINK_COUNT = 20;

type ImportRequest = TaskControls & { database: Database; links: ImportedLink[] };

/**
 * Saves the `links` of a preview as queued articles with bulk priority. The batches that were committed before a
 * cancellation or an error stay, and importing the file again adds the rest.
 */
export async function importLinks({ database, links, signal, onProgress }: ImportRequest): Promise<LinkImportResult> {
    let importedCount = 0;
    for (let offset = 0; offset < links.length; offset += TRANSACTION_LINK_COUNT) {
        await waitForDelay(0);
        if (signal?.aborted) {
            return { importedCount, isCancelled: true };
        }
        const batch = links.slice(offset, offset + TRANSACTION_LINK_COUNT);
        importedCount += await database.runTransaction((transaction) => insertNewLinks(transaction, batch));
        onProgress?.((offset + batch.length) / links.length);
    }
    return { importedCount, isCancelled: false };
}

async function insertNewLinks(transaction: Transaction, links: ImportedLink[]): Promise<number> {
    // A share or a sync can have saved a link since the preview.
    const savedUrls = await findSavedUrls(
        transaction,
        links.map((link) => link.normalizedUrl),
    );
    const newLinks = links
        .filter((link) => !savedUrls.has(link.normalizedUrl))
        .map((link) => ({ ...link, articleId: transaction.createId() }));
    await insertQueuedArticles(
        transaction,
        newLinks.map((link) => ({
            id: link.articleId,
            kind: "url",
            sourceUrl: link.url,
            title: link.title,
            titleOrigin: "source",
            createdAt: Math.min(link.savedAt ?? transaction.timestamp, transaction.timestamp),
            priority: PRIORITIES.bulk,
        })),
    );
    for (const { articleId, tagNames } of newLinks) {
        await addTagsByName(transaction, articleId, tagNames);
    }
    return newLinks.length;
}
