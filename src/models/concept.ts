import { z } from "zod";

import type { Article } from "@/models/article";
import { CodedError } from "@/models/errors";
import type { Job } from "@/models/job";
import { languageSchema } from "@/models/language";
import { baseRecordSchema, recordIdSchema, timestampSchema } from "@/models/record";
import type { TextRange } from "@/utils/text/parseBlocks";

const keyPointSchema = z.object({
    text: z.string(),
    articleIds: z.array(recordIdSchema),
    /** The corrections that the cited articles had when the point was generated. Absent when they had none. */
    correctionIds: z.array(recordIdSchema).optional(),
});

export type KeyPoint = z.infer<typeof keyPointSchema>;

export const conceptSchema = baseRecordSchema.extend({
    title: z.string(),
    /** Identifies the concept across generation languages. It never changes. */
    englishTitle: z.string(),
    lang: languageSchema,
    hidden: z.boolean(),
    userEdited: z.boolean(),
    /** True when the user wrote `summary`, which then outlives the deletion of a source. */
    isSummaryUserWritten: z.boolean(),
    /** When set, the record is a redirect: it keeps only its names and a summary that the user wrote. */
    mergedInto: recordIdSchema.nullable(),
    createdAt: timestampSchema,
    aliases: z.array(z.string()),
    keyPoints: z.array(keyPointSchema),
    summary: z.string(),
    /** The concepts that were merged into this one. */
    absorbedConceptIds: z.array(recordIdSchema),
    /** The articles that the generated summary was written from. */
    summaryArticleIds: z.array(recordIdSchema),
});

export type Concept = z.infer<typeof conceptSchema>;

export type ConceptNames = Pick<Concept, "title" | "englishTitle" | "aliases">;

export type ConceptReference = Pick<Concept, "id" | "title" | "lang">;

export const conceptSourceSchema = baseRecordSchema.extend({
    conceptId: recordIdSchema,
    articleId: recordIdSchema,
    /** Increases in the order in which the concept gained its sources. It is not the displayed number. */
    ordinal: z.int(),
    /** The block that contains `excerpt`. It locates the same passage in another translation. */
    blockIndex: z.int(),
    /** A verbatim substring of the article's organized text. */
    excerpt: z.string(),
});

export type ConceptSource = z.infer<typeof conceptSourceSchema>;

export type LocatedExcerpt = Pick<ConceptSource, "excerpt" | "blockIndex">;

/** An undirected link with `fromId` < `toId`. Its weight is computed from the current sources when it is read. */
export const conceptLinkSchema = baseRecordSchema.extend({
    fromId: recordIdSchema,
    toId: recordIdSchema,
    /** The articles for which the model proposed the link. Empty when only shared sources justify it. */
    proposedByArticleIds: z.array(recordIdSchema),
});

export type ConceptLink = z.infer<typeof conceptLinkSchema>;

/** A concept that an article supports, with the passage that it is quoted by. */
export type ConceptProposal = ConceptNames & LocatedExcerpt & { relatedTitles: string[] };

/** The result of a refresh. `articleIds` are the sources whose excerpts the model read. */
export type ConceptContent = Pick<Concept, "summary" | "keyPoints"> & { articleIds: string[] };

export type SourceWithArticle = Pick<ConceptSource, "articleId" | "ordinal" | "excerpt"> &
    Pick<
        Article,
        "title" | "kind" | "sourceUrl" | "audioDurationSeconds" | "originalLang" | "outputLang" | "createdAt"
    > & { isTranslated: boolean };

export type NumberedSource = SourceWithArticle & { sourceNumber: number; corrections: string[] };

export type NumberedKeyPoint = Pick<KeyPoint, "text" | "articleIds"> & { sourceNumbers: number[] };

export type SummaryLink = TextRange & { conceptId: string };

export type ConceptPage = ConceptReference &
    Pick<Concept, "aliases" | "summary" | "isSummaryUserWritten" | "hidden" | "updatedAt"> & {
        keyPoints: NumberedKeyPoint[];
        /** False when `keyPoints` are excerpts, because the concept has no generated point. */
        hasGeneratedPoints: boolean;
        summaryLinks: SummaryLink[];
        relatedConcepts: ConceptReference[];
        sources: NumberedSource[];
    };

export const CONCEPT_ORDERS = ["lastUpdated", "mostSources"] as const;

export type ConceptOrder = (typeof CONCEPT_ORDERS)[number];

export type ConceptWithSourceCount = ConceptReference & { sourceCount: number };

export type RefreshJob = Pick<Job, "state" | "attemptCount">;

export type ConceptListItem = ConceptWithSourceCount & {
    updatedAt: number;
    /** The first key point, or else the first excerpt. */
    previewText: string;
    refreshJob: RefreshJob | null;
};

export type MergeTarget = Pick<Concept, "id" | "title">;

export type MergeCandidate = ConceptWithSourceCount & { isLikelyDuplicate: boolean };

/** For "conceptTitleTaken", `details` has the `conceptId` and the `title` of the other concept. */
export class ConceptError extends CodedError<"conceptTitleTaken" | "conceptTitleHidden" | "conceptGone"> {}
