import { z } from "zod";

import type { SerializedAppError } from "@/models/errors";
import { languageSchema } from "@/models/language";
import { baseRecordSchema, recordIdSchema, timestampSchema } from "@/models/record";

export const chatThreadSchema = baseRecordSchema.extend({
    title: z.string(),
    createdAt: timestampSchema,
});

export type ChatThread = z.infer<typeof chatThreadSchema>;

const chatSegmentSchema = z.object({
    text: z.string(),
    /** True for general knowledge, which cites nothing. */
    general: z.boolean(),
    /** Zero-based indexes into the message's `citations`. */
    citationIndexes: z.array(z.int()),
});

/** One cited excerpt. Excerpts of the same article share their `citationNumber`. */
const chatCitationSchema = z.object({ citationNumber: z.int(), articleId: recordIdSchema, excerpt: z.string() });

export type ChatCitation = z.infer<typeof chatCitationSchema>;

const answerErrorCodeSchema = z.enum([
    "unreliable",
    "refused",
    "busy",
    "unavailable",
    "languageUnsupported",
    "timeout",
    "unexpected",
]);

export type AnswerErrorCode = z.infer<typeof answerErrorCodeSchema>;

export const chatMessageSchema = baseRecordSchema.extend({
    threadId: recordIdSchema,
    role: z.enum(["user", "assistant"]),
    createdAt: timestampSchema,
    /** The language that an answer was generated in. Null for a question. */
    lang: languageSchema.nullable(),
    /** Set on an assistant message that has no content because answering failed. */
    errorCode: answerErrorCodeSchema.nullable(),
    /** The question, or the text of all segments without citation numbers. */
    text: z.string(),
    segments: z.array(chatSegmentSchema),
    citations: z.array(chatCitationSchema),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;

export type MessageContent = Pick<ChatMessage, "lang" | "errorCode" | "text" | "segments" | "citations">;

/** The content of a message, to which a question or a failure adds its one field. */
export const EMPTY_MESSAGE_CONTENT: MessageContent = {
    lang: null,
    errorCode: null,
    text: "",
    segments: [],
    citations: [],
};

/** `answer` is null while it is generated, and after the user stopped it or the app was terminated. */
export type ChatTurn = { question: ChatMessage; answer: ChatMessage | null };

export type ChatThreadSummary = Pick<ChatThread, "id" | "title"> & {
    lastMessageAt: number;
    lastAnswerText: string | null;
};

/** The current title of each cited article, by ID. A deleted article is absent. */
export type ArticleTitles = Record<string, string | undefined>;

export type ChatThreadDetail = Pick<ChatThread, "id" | "title"> & { turns: ChatTurn[]; articleTitles: ArticleTitles };

/** A verbatim substring of an article, retrieved for a question. */
export type Excerpt = { articleId: string; articleTitle: string; text: string };

/** `languageTag` is the BCP 47 tag of the language of `text`, or null when detection was not conclusive. */
export type RetrievedExcerpt = Excerpt & { languageTag: string | null };

export type AnswerActivity = {
    questionId: string;
    /** "saved" lets a screen keep showing the progress until it has reloaded the thread. */
    stage: "retrieving" | "generating" | "saved" | "saveFailed";
    /** The titles of the articles that the model reads. */
    articleTitles: string[];
    saveError?: SerializedAppError;
};

/** The latest answer run of each thread since launch, by thread ID. A stopped run is absent. */
export type ChatActivity = Record<string, AnswerActivity | undefined>;

/** Returns true while an answer can be stopped. */
export function isAnswerRunning(activity: AnswerActivity | undefined): boolean {
    return activity?.stage === "retrieving" || activity?.stage === "generating";
}
