import { z } from "zod";

import { baseRecordSchema, recordIdSchema, timestampSchema } from "@/models/record";

export const chatThreadSchema = baseRecordSchema.extend({
    title: z.string(),
    createdAt: timestampSchema,
});

export type ChatThread = z.infer<typeof chatThreadSchema>;

const chatSegmentSchema = z.object({ text: z.string(), general: z.boolean(), citationNumbers: z.array(z.int()) });

const chatCitationSchema = z.object({ citationNumber: z.int(), articleId: recordIdSchema, excerpt: z.string() });

export const chatMessageSchema = baseRecordSchema.extend({
    threadId: recordIdSchema,
    role: z.enum(["user", "assistant"]),
    createdAt: timestampSchema,
    text: z.string(),
    segments: z.array(chatSegmentSchema),
    citations: z.array(chatCitationSchema),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
