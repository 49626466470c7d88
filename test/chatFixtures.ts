import { createModelScheduler } from "@/domain/ai/createModelScheduler";
import { createChatRunner } from "@/domain/chat/createChatRunner";
import type { AnswerRequest } from "@/models/systemAI";
import { findLastChatMessage, listChatMessages } from "@/storage/chatMessages";
import { createTestDatabase } from "@test/createTestDatabase";
import { createFakeSystemAI, type FakeSystemAIOptions } from "@test/fakeSystemAI";
import { insertIndexedArticle } from "@test/insertIndexedArticle";
import { listRequests as listTaskRequests } from "@test/pipelineFixtures";

export const QUESTION = "What causes the tides?";
export const TIDES_TEXT = "The Moon causes the tides.";
export const CITED_SEGMENT = { text: "The Moon.", general: false, excerptIndexes: [0] };
export const UNCITED_SEGMENT = { ...CITED_SEGMENT, excerptIndexes: [] };

/** Creates a runner over a library with one article, "tides". */
export async function createChat(options: FakeSystemAIOptions = {}, getCurrentTime = Date.now) {
    const systemAI = createFakeSystemAI(options);
    const database = await createTestDatabase({ getCurrentTime });
    const availabilityMonitor = { refreshAvailability: jest.fn() };
    const runner = createChatRunner({
        services: { systemAI },
        database,
        modelScheduler: createModelScheduler(systemAI),
        availabilityMonitor,
    });
    await insertIndexedArticle(database, { id: "tides", originalText: TIDES_TEXT });

    async function askAndWait(text: string, existingThreadId: string | null = null) {
        const threadId = await runner.askQuestion(existingThreadId, text);
        await runner.waitUntilIdle();
        return { threadId, answer: await findLastChatMessage(database, threadId) };
    }

    function listRequests(): AnswerRequest[] {
        return listTaskRequests(systemAI, "answerQuestion");
    }

    async function listMessageTexts(threadId: string): Promise<string[]> {
        return (await listChatMessages(database, threadId)).map((message) => message.text);
    }

    return { systemAI, database, availabilityMonitor, runner, askAndWait, listRequests, listMessageTexts };
}
