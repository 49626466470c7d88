import { deriveTitleFromText, deriveTitleFromUrl, normalizeTitle } from "@/domain/articles/articleTitles";
import type { Article, ArticleKind } from "@/models/article";
import type { Priority } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { saveJobResult } from "@/storage/jobResults";
import { enqueueArticleJob } from "@/storage/jobs";
import { insertRecords, type NewRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { normalizeUrl } from "@/utils/url/normalizeUrl";

/** Validated input. It must have a `text`, a `fileRef` or a `sourceUrl`. */
type QueuedArticleInput = {
    kind: ArticleKind;
    id?: string;
    /** Without it, a title is derived from `text` or `sourceUrl`. */
    title?: string | null;
    /** The origin of `title`. The default, "provisional", lets the pipeline replace it. */
    titleOrigin?: Article["titleOrigin"];
    sourceUrl?: string | null;
    /** The rendered page of `sourceUrl`, which is then not fetched. */
    html?: string | null;
    text?: string | null;
    fileRef?: string | null;
    audioDurationSeconds?: number | null;
    spokenLang?: string | null;
    createdAt?: number;
    priority?: Priority;
};

type IdentifiedInput = QueuedArticleInput & { id: string };

/** Writes a queued article and its job, and returns the article's ID. */
export async function insertQueuedArticle(transaction: Transaction, input: QueuedArticleInput): Promise<string> {
    const id = input.id ?? transaction.createId();
    await insertQueuedArticles(transaction, [{ ...input, id }]);
    return id;
}

/** Writes queued articles and their jobs. */
export async function insertQueuedArticles(transaction: Transaction, inputs: IdentifiedInput[]): Promise<void> {
    const { deviceId } = await getSettings(transaction);
    const articles = inputs.map((input) => createQueuedArticle(input, deviceId, transaction.timestamp));
    await insertRecords(transaction, "article", articles, "user");
    for (const { id, priority, createdAt, html } of inputs) {
        const jobId = await enqueueArticleJob(transaction, id, { priority, createdAt });
        if (html) {
            await saveJobResult(transaction, jobId, "sharedHtml", html);
        }
    }
}

function createQueuedArticle(input: IdentifiedInput, deviceId: string, timestamp: number): NewRecord<"article"> {
    return {
        id: input.id,
        kind: input.kind,
        ...getInitialTitle(input),
        originalTitle: null,
        sourceUrl: input.sourceUrl ?? null,
        normalizedUrl: input.sourceUrl ? normalizeUrl(input.sourceUrl) : null,
        fileRef: input.fileRef ?? null,
        audioDurationSeconds: input.audioDurationSeconds ?? null,
        spokenLang: input.spokenLang ?? null,
        originalLang: null,
        outputLang: null,
        status: "queued",
        errorCode: null,
        organizedCharacterCount: null,
        processingDeviceId: deviceId,
        createdAt: input.createdAt ?? timestamp,
        summaryPoints: [],
        originalText: input.text ?? "",
        translatedText: null,
    };
}

function getInitialTitle(input: QueuedArticleInput): Pick<Article, "title" | "titleOrigin"> {
    const title = normalizeTitle(input.title ?? "");
    if (title !== "") {
        return { title, titleOrigin: input.titleOrigin ?? "provisional" };
    }
    if (input.sourceUrl && !input.text) {
        return { title: deriveTitleFromUrl(input.sourceUrl), titleOrigin: "provisional" };
    }
    return deriveTitleFromText(input.text ?? "");
}
