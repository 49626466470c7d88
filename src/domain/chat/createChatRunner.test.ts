import { createModelScheduler } from "@/domain/ai/createModelScheduler";
import { addCorrection } from "@/domain/articles/addCorrection";
import { createChatRunner } from "@/domain/chat/createChatRunner";
import { findSupportingText } from "@/domain/chat/findSupportingText";
import { countRequestTokens, fitAnswerRequest } from "@/domain/chat/fitAnswerRequest";
import { numberCitations } from "@/domain/chat/numberCitations";
import { reopenLastQuestion } from "@/domain/chat/saveMessages";
import { deleteThread, renameThread } from "@/domain/chat/threads";
import { ModelError } from "@/models/errors";
import type { AnswerRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { findLastChatMessage, listChatMessages } from "@/storage/chatMessages";
import { listChatThreads } from "@/storage/chatThreads";
import { createTestDatabase } from "@test/createTestDatabase";
import { createFakeSystemAI, type FakeSystemAIOptions } from "@test/fakeSystemAI";
import { insertIndexedArticle } from "@test/insertIndexedArticle";

const QUESTION = "What causes the tides?";
const TIDES_TEXT = "The Moon causes the tides.";
const CITED_SEGMENT = { text: "The Moon.", general: false, excerptIndexes: [0] };
const UNCITED_SEGMENT = { ...CITED_SEGMENT, excerptIndexes: [] };

/** Creates a runner over a library with one article, "tides". */
async function createChat(options: FakeSystemAIOptions = {}, getCurrentTime = Date.now) {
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
        return systemAI.calls
            .filter(({ task }) => task === "answerQuestion")
            .map(({ request }) => request as AnswerRequest);
    }

    async function listMessageTexts(threadId: string): Promise<string[]> {
        return (await listChatMessages(database, threadId)).map((message) => message.text);
    }

    return { systemAI, database, availabilityMonitor, runner, askAndWait, listRequests, listMessageTexts };
}

describe("the request", () => {
    test("a Japanese question retrieves an English article through its translation", async () => {
        const chat = await createChat({ translations: { "潮汐はなぜ起きるのですか？": QUESTION } });

        const { answer } = await chat.askAndWait("潮汐はなぜ起きるのですか？");

        expect(answer?.citations).toEqual([{ citationNumber: 1, articleId: "tides", excerpt: TIDES_TEXT }]);
    });

    test("a question whose translation is refused retrieves with its own words", async () => {
        const translateText = jest.fn().mockRejectedValue(new ModelError("refused", "Guardrail violation"));
        const chat = await createChat({ tasks: { translateText } });

        const { answer } = await chat.askAndWait("Moonとは何ですか？");

        expect(answer?.citations).toMatchObject([{ articleId: "tides" }]);
    });

    test("a follow-up carries the previous turn and its excerpts", async () => {
        const chat = await createChat();
        const { threadId } = await chat.askAndWait(QUESTION);

        await chat.askAndWait("Why is that?", threadId);

        expect(chat.listRequests()[1]).toEqual({
            question: "Why is that?",
            outputLang: "en",
            recentTurns: [
                { role: "user", text: QUESTION },
                { role: "assistant", text: TIDES_TEXT },
            ],
            excerpts: [{ articleTitle: "How tides work", text: TIDES_TEXT, corrections: [] }],
        });
    });

    test("an excerpt carries the corrections of its article", async () => {
        const chat = await createChat();
        await addCorrection(chat.database, "tides", "The Sun contributes too");

        await chat.askAndWait(QUESTION);

        expect(chat.listRequests()[0]?.excerpts[0]?.corrections).toEqual(["The Sun contributes too"]);
    });

    test("the longest question and corrections fit the token budget", async () => {
        const chat = await createChat();
        const { id } = await insertIndexedArticle(chat.database, { originalText: "月球引起潮汐。".repeat(500) });
        await addCorrection(chat.database, id, "改".repeat(500));
        await addCorrection(chat.database, id, "正".repeat(500));

        const { answer } = await chat.askAndWait("潮汐".repeat(250));

        expect(answer?.citations).toHaveLength(1);
        expect(chat.listRequests().map(countRequestTokens)[0]).toBeLessThanOrEqual(
            TOKEN_BUDGETS.answerQuestion.inputTokenLimit,
        );
    });

    test.each([
        [600, ["三", "四"], ["甲", "乙"]],
        [300, [], ["甲", "乙"]],
        [200, [], ["甲"]],
    ])(
        "a limit of %i tokens keeps the messages %j and the excerpts %j",
        (tokenLimit, expectedMessages, expectedExcerpts) => {
            const request: AnswerRequest = {
                question: "Why?",
                outputLang: "en",
                recentTurns: [..."一二三四"].map((character, index) => ({
                    role: index % 2 === 0 ? "user" : "assistant",
                    text: character.repeat(100),
                })),
                excerpts: [..."甲乙"].map((character) => ({
                    articleTitle: "Title",
                    text: character.repeat(100),
                    corrections: [],
                })),
            };

            const { recentTurns, excerpts } = fitAnswerRequest(request, tokenLimit);

            expect(recentTurns.map(({ text }) => text[0])).toEqual(expectedMessages);
            expect(excerpts.map(({ text }) => text[0])).toEqual(expectedExcerpts);
        },
    );

    test("a request that exceeds the context is repeated with fewer excerpts", async () => {
        const answerQuestion = jest
            .fn()
            .mockRejectedValueOnce(new ModelError("contextExceeded", "4,200 tokens"))
            .mockResolvedValue([CITED_SEGMENT]);
        const chat = await createChat({ tasks: { answerQuestion } });
        await insertIndexedArticle(chat.database, {
            originalText: Array.from({ length: 900 }, (_, index) => `Kelp ${100 + index} grows.`).join(" "),
        });

        await chat.askAndWait("What is kelp?");

        expect(chat.listRequests().map((request) => request.excerpts.length)).toEqual([8, 3]);
    });
});

describe("the answer", () => {
    test.each([
        ["a source-based segment without a citation", [UNCITED_SEGMENT]],
        ["a citation of an excerpt that was not supplied", [{ ...CITED_SEGMENT, excerptIndexes: [1] }]],
        ["a blank segment", [{ ...CITED_SEGMENT, text: " " }]],
        ["no segment", []],
    ])("is unreliable after two outputs with %s", async (_description, segments) => {
        const chat = await createChat({ tasks: { answerQuestion: async () => segments } });

        const { answer } = await chat.askAndWait(QUESTION);

        expect(answer).toMatchObject({ errorCode: "unreliable", segments: [] });
        expect(chat.listRequests()).toHaveLength(2);
    });

    test("is accepted when the second output is valid", async () => {
        const answerQuestion = jest.fn().mockResolvedValueOnce([UNCITED_SEGMENT]).mockResolvedValue([CITED_SEGMENT]);
        const chat = await createChat({ tasks: { answerQuestion } });

        expect((await chat.askAndWait(QUESTION)).answer).toMatchObject({ errorCode: null, text: "The Moon." });
    });

    test("loses the bracketed numbers that the model wrote into its text", async () => {
        const chat = await createChat({
            tasks: { answerQuestion: async () => [{ ...CITED_SEGMENT, text: "Read tides[0] first [7]." }] },
        });

        expect((await chat.askAndWait(QUESTION)).answer?.text).toBe("Read tides[0] first.");
    });

    test("does not show a number that its source lacks as sourced", async () => {
        const text = "The Moon causes 70% of the tides.";
        const chat = await createChat({ tasks: { answerQuestion: async () => [{ ...CITED_SEGMENT, text }] } });

        expect((await chat.askAndWait(QUESTION)).answer).toMatchObject({
            segments: [{ text, general: true }],
            citations: [],
        });
    });

    test("cites nothing in a general knowledge segment", async () => {
        const chat = await createChat({ tasks: { answerQuestion: async () => [{ ...CITED_SEGMENT, general: true }] } });

        expect((await chat.askAndWait(QUESTION)).answer).toMatchObject({ errorCode: null, citations: [] });
    });

    test("numbers articles in order of first use, and keeps each excerpt of an article", () => {
        const excerpts = [
            { articleId: "a", articleTitle: "A", text: "First of A" },
            { articleId: "b", articleTitle: "B", text: "First of B" },
            { articleId: "b", articleTitle: "B", text: "Second of B" },
        ];
        const segments = [
            { ...CITED_SEGMENT, excerptIndexes: [2] },
            { ...CITED_SEGMENT, excerptIndexes: [0, 1] },
        ];

        expect(numberCitations(segments, excerpts)).toMatchObject({
            segments: [{ citationIndexes: [0] }, { citationIndexes: [1, 2] }],
            citations: [
                { citationNumber: 1, articleId: "b", excerpt: "Second of B" },
                { citationNumber: 2, articleId: "a", excerpt: "First of A" },
                { citationNumber: 1, articleId: "b", excerpt: "First of B" },
            ],
        });
    });

    test.each([
        ["Sleeping otters hold hands.", "Otters hold hands in their sleep."],
        ["Otters hold hands, and they eat urchins.", "Otters hold hands in their sleep. They eat urchins."],
        ["ラッコは手をつなぐ。", "Kelp grows fast. Otters hold hands in their sleep. They eat urchins."],
    ])("narrows the citation of %s to its supporting sentences", (statement, expectedExcerpt) => {
        const excerpt = "Kelp grows fast. Otters hold hands in their sleep. They eat urchins.";

        expect(findSupportingText(excerpt, statement)).toBe(expectedExcerpt);
    });

    test.each([
        ["refused", "refused"],
        ["deferred", "busy"],
        ["timeout", "timeout"],
        ["invalidOutput", "unreliable"],
    ] as const)("records the model error %s as %s", async (modelErrorCode, expectedCode) => {
        const chat = await createChat({
            tasks: { answerQuestion: jest.fn().mockRejectedValue(new ModelError(modelErrorCode, "Failed")) },
        });

        expect((await chat.askAndWait(QUESTION)).answer?.errorCode).toBe(expectedCode);
    });

    test("rereads the availability when the model has become unavailable", async () => {
        const chat = await createChat({ availability: "notEnabled" });

        await chat.askAndWait(QUESTION);

        expect(chat.availabilityMonitor.refreshAvailability).toHaveBeenCalledTimes(1);
    });
});

describe("the thread", () => {
    test("is not created for a question of 501 characters", async () => {
        const { runner, database } = await createChat();

        await expect(runner.askQuestion(null, "x".repeat(501))).rejects.toMatchObject({ code: "textTooLong" });
        expect(await listChatThreads(database, 10)).toEqual([]);
    });

    test("keeps only the question after Stop", async () => {
        const { runner, listMessageTexts } = await createChat();
        const threadId = await runner.askQuestion(null, QUESTION);

        runner.stopAnswer(threadId);
        await runner.waitUntilIdle();

        expect(await listMessageTexts(threadId)).toEqual([QUESTION]);
    });

    test("has one new answer after a double tap on Retry", async () => {
        const { runner, systemAI, askAndWait, listMessageTexts } = await createChat();
        const { threadId } = await askAndWait(QUESTION);
        systemAI.tasks.answerQuestion = async () => [CITED_SEGMENT];

        await Promise.all([runner.retryAnswer(threadId), runner.retryAnswer(threadId)]);
        await runner.waitUntilIdle();

        expect(await listMessageTexts(threadId)).toEqual([QUESTION, "The Moon."]);
    });

    test("leaves no message when it is deleted during an answer", async () => {
        const { runner, database, listMessageTexts } = await createChat();
        const threadId = await runner.askQuestion(null, QUESTION);

        await deleteThread(database, threadId);
        await runner.waitUntilIdle();

        expect(await listMessageTexts(threadId)).toEqual([]);
    });

    test("has no activity once its saved answer is deleted", async () => {
        const { runner, database, askAndWait } = await createChat();
        const { threadId } = await askAndWait(QUESTION);

        await reopenLastQuestion(database, threadId);

        expect(runner.activity.getValue()[threadId]).toBeUndefined();
    });

    test("reports an answer that a full disk could not store", async () => {
        const { runner, database } = await createChat();
        const threadId = await runner.askQuestion(null, QUESTION);

        jest.spyOn(database, "runTransaction").mockRejectedValue(new Error("database or disk is full"));
        await runner.waitUntilIdle();

        expect(runner.activity.getValue()[threadId]).toMatchObject({
            stage: "saveFailed",
            saveError: { code: "storageFull" },
        });
    });

    test("keeps its messages in order when the clock runs backwards", async () => {
        let currentTime = 1_000_000;
        const chat = await createChat({}, () => (currentTime -= 1000));
        const { threadId } = await chat.askAndWait(QUESTION);

        await chat.askAndWait("What is kimchi?", threadId);

        expect(await chat.listMessageTexts(threadId)).toEqual([
            QUESTION,
            TIDES_TEXT,
            "What is kimchi?",
            "A general answer.",
        ]);
    });

    test("is listed by its last message, not by its last rename", async () => {
        let currentTime = 0;
        const chat = await createChat({}, () => (currentTime += 1000));
        const first = await chat.askAndWait("First");
        const second = await chat.askAndWait("Second");

        await chat.askAndWait(QUESTION, first.threadId);
        await renameThread(chat.database, second.threadId, "Renamed");

        expect((await listChatThreads(chat.database, 10)).map((thread) => thread.title)).toEqual(["First", "Renamed"]);
    });
});
