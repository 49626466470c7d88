import { validateText } from "@/domain/validateText";
import { EMPTY_MESSAGE_CONTENT, type ChatMessage, type MessageContent } from "@/models/chat";
import { LIMITS } from "@/models/limits";
import { findLastChatMessage, listChatMessages } from "@/storage/chatMessages";
import type { Database, Transaction } from "@/storage/database";
import { deleteRecord, findRecordHeader, insertRecord } from "@/storage/records";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

/** Appends a question to the thread, or starts a thread titled with it. Throws `InputError` for invalid `input`. */
export async function saveQuestion(database: Database, threadId: string | null, input: string): Promise<ChatMessage> {
    const text = validateText(input, LIMITS.chatQuestionCharacters);
    return database.runTransaction(async (transaction) => {
        const lastMessage = threadId === null ? null : await findLastChatMessage(transaction, threadId);
        const question = {
            ...EMPTY_MESSAGE_CONTENT,
            id: transaction.createId(),
            threadId: threadId ?? (await insertThread(transaction, text)),
            role: "user" as const,
            // The gap leaves room for the answer to the previous question, also when the clock was set back.
            createdAt: Math.max(transaction.timestamp, (lastMessage?.createdAt ?? 0) + 2),
            text,
        };
        return insertRecord(transaction, "chatMessage", question, "user");
    });
}

/** Stores the answer directly after `question`. Does nothing when its thread was deleted in the meantime. */
export function saveAnswer(database: Database, question: ChatMessage, content: MessageContent): Promise<void> {
    return database.runTransaction(async (transaction) => {
        if (!(await findRecordHeader(transaction, "chatMessage", question.id))) {
            return;
        }
        const answer = {
            ...content,
            id: transaction.createId(),
            threadId: question.threadId,
            role: "assistant" as const,
            createdAt: question.createdAt + 1,
        };
        await insertRecord(transaction, "chatMessage", answer, "system");
    });
}

/** Deletes the answer to the thread's last question, if it has one, and returns that question. */
export function reopenLastQuestion(database: Database, threadId: string): Promise<ChatMessage> {
    return database.runTransaction(async (transaction) => {
        const messages = await listChatMessages(transaction, threadId);
        const question = messages.findLast((message) => message.role === "user");
        if (!question) {
            throw new Error(`threadId "${threadId}" has no question`);
        }
        for (const answer of messages.slice(messages.indexOf(question) + 1)) {
            await deleteRecord(transaction, "chatMessage", answer.id, "user");
        }
        return question;
    });
}

async function insertThread(transaction: Transaction, question: string): Promise<string> {
    const thread = {
        id: transaction.createId(),
        title: truncateCodePoints(collapseWhitespace(question), LIMITS.titleCharacters),
        createdAt: transaction.timestamp,
    };
    await insertRecord(transaction, "chatThread", thread, "user");
    return thread.id;
}
