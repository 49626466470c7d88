import { addCorrection } from "@/domain/articles/addCorrection";
import { countRequestTokens, fitAnswerRequest } from "@/domain/chat/fitAnswerRequest";
import { ModelError } from "@/models/errors";
import type { AnswerRequest } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { insertIndexedArticle } from "@test/factories/insertIndexedArticle";
import { CITED_SEGMENT, createChat, QUESTION, TIDES_TEXT } from "@test/support/chatFixtures";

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
