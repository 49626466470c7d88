import { groupTurns } from "@/domain/chat/groupTurns";
import { validateText } from "@/domain/validateText";
import type { ChatThreadDetail } from "@/models/chat";
import { LIMITS } from "@/models/limits";
import { listChatMessages } from "@/storage/chatMessages";
import { getArticleTitles } from "@/storage/chatSources";
import type { Database, Queryable, Transaction } from "@/storage/database";
import { deleteRecord, findRecord, updateRecord } from "@/storage/records";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

/** Returns a thread with its turns, or null when it does not exist. */
export async function findThreadDetail(queryable: Queryable, threadId: string): Promise<ChatThreadDetail | null> {
    const thread = await findRecord(queryable, "chatThread", threadId);
    if (!thread) {
        return null;
    }
    const messages = await listChatMessages(queryable, threadId);
    const citedArticleIds = messages.flatMap((message) => message.citations.map((citation) => citation.articleId));
    return {
        id: thread.id,
        title: thread.title,
        turns: groupTurns(messages),
        articleTitles: await getArticleTitles(queryable, citedArticleIds),
    };
}

/** Sets the title of a thread. Throws `InputError` for invalid `input`. */
export async function renameThread(database: Database, threadId: string, input: string): Promise<void> {
    const title = validateText(collapseWhitespace(input), LIMITS.titleCharacters);
    await database.runTransaction(async (transaction) => {
        const thread = await findRecord(transaction, "chatThread", threadId);
        if (thread && thread.title !== title) {
            await updateRecord(transaction, "chatThread", threadId, { title }, "user");
        }
    });
}

/** Deletes a thread with its messages. */
export function deleteThread(database: Database, threadId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        await deleteThreadMessages(transaction, threadId);
        await deleteRecord(transaction, "chatThread", threadId, "user");
    });
}

/** Deletes every message of a thread, also when the thread's row is already gone. */
export async function deleteThreadMessages(transaction: Transaction, threadId: string): Promise<void> {
    for (const message of await listChatMessages(transaction, threadId)) {
        await deleteRecord(transaction, "chatMessage", message.id, "system");
    }
}
