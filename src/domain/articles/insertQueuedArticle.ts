import { deriveTitleFromText, deriveTitleFromUrl, normalizeTitle } from "@/domain/articles/articleTitles";
import type { Article, ArticleKind } from "@/models/article";
import type { Priority } from "@/models/job";
import type { Transaction } from "@/storage/database";
import { saveJobResult } from "@/storage/jobResults";
import { enqueueArticleJob } from "@/storage/jobs";
import { insertRecord, type NewRecord } from "@/storage/records";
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

/** Writes a queued article and its job, and returns the article's ID. */
export async function insertQueuedArticle(transaction: Transaction, input: QueuedArticleInput): Promise<string> {
    const { deviceId } = await getSettings(transaction);
    const article: NewRecord<"article"> = {
        id: input.id ?? transaction.createId(),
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
        createdAt: input.createdAt ?? transaction.timestamp,
        summaryPoints: [],
        originalText: input.text ?? "",
        translatedText: null,
    };
    await insertRecord(transaction, "article", article, "user");
    const jobId = await enqueueArticleJob(transaction, article.id, {
        priority: input.priority,
        createdAt: article.createdAt,
    });
    if (input.html) {
        await saveJobResult(transaction, jobId, "sharedHtml", input.html);
    }
    return article.id;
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
