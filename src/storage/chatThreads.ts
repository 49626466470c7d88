import type { ChatThreadSummary } from "@/models/chat";
import type { Queryable } from "@/storage/database";

const PREVIEW_CHARACTER_COUNT = 200;

/** Returns the threads with the most recent messages first, each with the beginning of its last answer. */
export function listChatThreads(queryable: Queryable, limit: number): Promise<ChatThreadSummary[]> {
    return queryable.selectRows(
        `SELECT id, title, lastMessageAt, (
             SELECT substr(text, 1, ${PREVIEW_CHARACTER_COUNT}) FROM chatMessages
             WHERE threadId = chatThreads.id AND role = 'assistant' AND errorCode IS NULL
             ORDER BY createdAt DESC LIMIT 1
         ) AS lastAnswerText
         FROM chatThreads ORDER BY lastMessageAt DESC, id DESC LIMIT ?`,
        [limit],
    );
}
