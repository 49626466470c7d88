import { z } from "zod";

import { PROCESSING_ERROR_CODES } from "@/models/errors";
import { languageSchema } from "@/models/language";
import { baseRecordSchema, recordIdSchema, timestampSchema } from "@/models/record";

export const articleSchema = baseRecordSchema.extend({
    /** Time of the last change to a field other than the title fields. Sync merges the two groups separately. */
    contentUpdatedAt: timestampSchema,
    /** Time at which the user last supplied `originalText`. */
    contentUserUpdatedAt: timestampSchema,
    kind: z.enum(["url", "text", "pdf", "photo", "audio", "share"]),
    /** The displayed title: translated when the text is translated. */
    title: z.string(),
    /** The title before translation, or null when `title` is not a translation. */
    originalTitle: z.string().nullable(),
    /** Extraction and summarization replace a "provisional" or "generated" title. No step changes a "user" title. */
    titleOrigin: z.enum(["provisional", "source", "generated", "user"]),
    sourceUrl: z.string().nullable(),
    normalizedUrl: z.string().nullable(),
    /** Path of the PDF, photo or recording, relative to the file store. The file exists on one device only. */
    fileRef: z.string().nullable(),
    audioDurationSeconds: z.number().nullable(),
    /** BCP 47 tag of the language spoken in a recording. */
    spokenLang: z.string().nullable(),
    /** BCP 47 tag of the detected language, or null when detection was not conclusive. */
    originalLang: z.string().nullable(),
    /** Language of the published translation, summary and excerpts. Null before the first publication. */
    outputLang: languageSchema.nullable(),
    status: z.enum(["queued", "extracting", "translating", "summarizing", "linking", "done", "paused", "failed"]),
    errorCode: z.enum(PROCESSING_ERROR_CODES).nullable(),
    /** Length of the prefix of `originalText` that was organized, or null when all of it was. */
    organizedCharacterCount: z.int().nullable(),
    /** The only device that holds a job for this article. */
    processingDeviceId: z.string(),
    createdAt: timestampSchema,
    summaryPoints: z.array(z.string()),
    /** Plain text with Markdown block prefixes (see `parseBlocks`). Empty until extraction succeeds. */
    originalText: z.string(),
    /** Block n of the translation corresponds to block n of `originalText`. */
    translatedText: z.string().nullable(),
});

export type Article = z.infer<typeof articleSchema>;
export type ArticleKind = Article["kind"];
export type ArticleStatus = Article["status"];

/** `articleId` is the existing article's ID when `isDuplicate` is true. Nothing was saved in that case. */
export type SaveResult = { articleId: string; isDuplicate: boolean };

export const correctionSchema = baseRecordSchema.extend({
    articleId: recordIdSchema,
    text: z.string(),
    applied: z.boolean(),
    createdAt: timestampSchema,
});

export type Correction = z.infer<typeof correctionSchema>;

/** Returns the text that the article's summary and concept excerpts are taken from. */
export function getOrganizedText(article: Pick<Article, "originalText" | "translatedText">): string {
    return article.translatedText ?? article.originalText;
}

/** Returns true when the title comes from neither the source nor the user, so that a pipeline step may replace it. */
export function hasReplaceableTitle({ titleOrigin }: Pick<Article, "titleOrigin">): boolean {
    return titleOrigin === "provisional" || titleOrigin === "generated";
}
