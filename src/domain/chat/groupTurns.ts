import type { ChatMessage, ChatTurn } from "@/models/chat";

/** Pairs each question with the answer that follows it. When two devices answered it, all devices use the same one. */
export function groupTurns(messages: ChatMessage[]): ChatTurn[] {
    const turns: ChatTurn[] = [];
    for (const message of messages) {
        const lastTurn = turns.at(-1);
        if (message.role === "user") {
            turns.push({ question: message, answer: null });
        } else if (lastTurn) {
            lastTurn.answer = message;
        }
    }
    return turns;
}
