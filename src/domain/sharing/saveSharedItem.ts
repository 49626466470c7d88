import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { repairArticleWithHtml } from "@/domain/articles/repairArticleWithHtml";
import { storeArticleFile } from "@/domain/articles/storeArticleFile";
import { validateArticleFile } from "@/domain/articles/validateArticleFile";
import { validateText } from "@/domain/validateText";
import { CodedError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import { LIMITS } from "@/models/limits";
import type { SharedItem } from "@/models/shareInbox";
import { findArticleIdByNormalizedUrl } from "@/storage/articles";
import type { Database, Transaction } from "@/storage/database";
import { findRecord } from "@/storage/records";
import { saveShareReceipt } from "@/storage/shareReceipts";
import { findLinkInText } from "@/utils/url/findLinkInText";
import { normalizeUrl } from "@/utils/url/normalizeUrl";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

type ShareContext = {
    database: Database;
    files: FileStore;
    /** The ID of the receipt, and of the article unless the item is a duplicate. */
    itemId: string;
    sharedAt: number;
};

type SharedFile = Extract<SharedItem, { fileUri: string }>;

/** Commits the article of a shared item together with its receipt. Throws `CodedError` for unusable input. */
export async function saveSharedItem(context: ShareContext, item: SharedItem): Promise<void> {
    switch (item.kind) {
        case "unsupported":
            throw new CodedError("shareUnsupported", "The shared item is not a link, text, PDF, photo or recording");
        case "text":
            return saveText(context, item.text, item.title);
        case "url": {
            const url = parseWebUrl(item.url);
            // The extension has already shown "Saved", so an address that cannot be fetched is kept as text.
            return url === null ? saveText(context, item.url, item.title) : saveLink(context, { ...item, url });
        }
        default:
            return saveFile(context, item);
    }
}

async function saveText(context: ShareContext, input: string, title: string | undefined): Promise<void> {
    const text = validateText(input, LIMITS.textCharacters);
    const link = findLinkInText(text);
    if (link) {
        return saveLink(context, { url: link.url, title: link.title || title });
    }
    return commitWithReceipt(context, (transaction) =>
        insertQueuedArticle(transaction, {
            id: context.itemId,
            createdAt: context.sharedAt,
            kind: "share",
            text,
            title,
        }),
    );
}

function saveLink(
    context: ShareContext,
    { url, title, html }: { url: string; title?: string; html?: string },
): Promise<void> {
    return commitWithReceipt(context, async (transaction) => {
        const existingArticleId = await findArticleIdByNormalizedUrl(transaction, normalizeUrl(url));
        if (existingArticleId === null) {
            const identity = { id: context.itemId, createdAt: context.sharedAt };
            return insertQueuedArticle(transaction, { ...identity, kind: "url", sourceUrl: url, title, html });
        }
        if (html) {
            await repairArticleWithHtml(transaction, existingArticleId, html);
        }
        return existingArticleId;
    });
}

async function saveFile(context: ShareContext, { fileUri, url, ...fields }: SharedFile): Promise<void> {
    const { database, files, itemId, sharedAt } = context;
    const { extension } = await validateArticleFile(files, { ...fields, sourceUri: fileUri });
    const sourceUrl = url === undefined ? null : parseWebUrl(url);
    const existingArticleId = sourceUrl && (await findArticleIdWithFile(database, sourceUrl));
    if (existingArticleId) {
        return commitWithReceipt(context, () => Promise.resolve(existingArticleId));
    }
    await storeArticleFile({ database, files, extension }, async (fileRef) => {
        await files.copyFile(fileUri, fileRef);
        await commitWithReceipt(context, (transaction) =>
            insertQueuedArticle(transaction, { ...fields, id: itemId, createdAt: sharedAt, sourceUrl, fileRef }),
        );
    });
}

/** An article without a file is not a duplicate of a shared file: its fetch may have failed or returned a teaser. */
async function findArticleIdWithFile(database: Database, sourceUrl: string): Promise<string | null> {
    const articleId = await findArticleIdByNormalizedUrl(database, normalizeUrl(sourceUrl));
    const article = articleId === null ? null : await findRecord(database, "article", articleId);
    return article?.fileRef ? article.id : null;
}

function commitWithReceipt(
    { database, itemId }: ShareContext,
    writeArticle: (transaction: Transaction) => Promise<string>,
): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const articleId = await writeArticle(transaction);
        await saveShareReceipt(transaction, { itemId, articleId, addedTagIds: [], tagRevision: 0 });
    });
}
