import { z } from "zod";

import { languageSchema } from "@/models/language";
import { baseRecordSchema, recordIdSchema, timestampSchema } from "@/models/record";

const keyPointSchema = z.object({ text: z.string(), articleIds: z.array(recordIdSchema) });

export type KeyPoint = z.infer<typeof keyPointSchema>;

export const conceptSchema = baseRecordSchema.extend({
    title: z.string(),
    /** Identifies the concept across generation languages. */
    englishTitle: z.string(),
    lang: languageSchema,
    hidden: z.boolean(),
    userEdited: z.boolean(),
    /** True when the user wrote `summary`, which then outlives the deletion of a source. */
    isSummaryUserWritten: z.boolean(),
    mergedInto: recordIdSchema.nullable(),
    createdAt: timestampSchema,
    aliases: z.array(z.string()),
    keyPoints: z.array(keyPointSchema),
    summary: z.string(),
});

export type Concept = z.infer<typeof conceptSchema>;

export const conceptSourceSchema = baseRecordSchema.extend({
    conceptId: recordIdSchema,
    articleId: recordIdSchema,
    /** Sort key within the concept. The displayed number is the source's position in that order. */
    ordinal: z.int(),
    /** A verbatim substring of the article's organized text. */
    excerpt: z.string(),
});

export type ConceptSource = z.infer<typeof conceptSourceSchema>;

/** An undirected link with `fromId` < `toId`. Its weight is computed from the current sources when it is read. */
export const conceptLinkSchema = baseRecordSchema.extend({
    fromId: recordIdSchema,
    toId: recordIdSchema,
    isModelProposed: z.boolean(),
});

export type ConceptLink = z.infer<typeof conceptLinkSchema>;
