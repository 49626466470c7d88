import { reopenLastQuestion } from "@/domain/chat/saveMessages";
import { deleteThread, renameThread } from "@/domain/chat/threads";
import { listChatThreads } from "@/storage/chatThreads";
import { CITED_SEGMENT, createChat, QUESTION, TIDES_TEXT } from "@test/support/chatFixtures";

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
