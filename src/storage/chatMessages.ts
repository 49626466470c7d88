import type { ChatMessage } from "@/models/chat";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";

/** Returns the messages of a thread, oldest first. */
export function listChatMessages(queryable: Queryable, threadId: string): Promise<ChatMessage[]> {
    return selectRecords(queryable, "chatMessage", "WHERE threadId = ? ORDER BY createdAt, id", [threadId]);
}

/** Returns the newest message of a thread, or null when it has none. */
export async function findLastChatMessage(queryable: Queryable, threadId: string): Promise<ChatMessage | null> {
    const clauses = "WHERE threadId = ? ORDER BY createdAt DESC, id DESC LIMIT 1";
    const [message] = await selectRecords(queryable, "chatMessage", clauses, [threadId]);
    return message ?? null;
}
