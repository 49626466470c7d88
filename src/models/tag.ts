import { z } from "zod";

import { baseRecordSchema, recordIdSchema } from "@/models/record";

export const tagSchema = baseRecordSchema.extend({
    name: z.string(),
    /** Identifies the tag across generation languages. Null for a manual tag that the model has never proposed. */
    englishName: z.string().nullable(),
    /** Names that the tag had before a rename. Automatic tagging resolves them to this tag. */
    formerNames: z.array(z.string()),
    hidden: z.boolean(),
    mergedInto: recordIdSchema.nullable(),
});

export type Tag = z.infer<typeof tagSchema>;

export const articleTagSchema = baseRecordSchema.extend({
    articleId: recordIdSchema,
    tagId: recordIdSchema,
    auto: z.boolean(),
    /** True when the user removed the tag from the article. The record stays so that no step restores the tag. */
    removed: z.boolean(),
});

export type ArticleTag = z.infer<typeof articleTagSchema>;

export type TagLabel = Pick<Tag, "id" | "name">;

export type TagSummary = TagLabel & { articleCount: number };
