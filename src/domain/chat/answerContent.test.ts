import { findSupportingText } from "@/domain/chat/findSupportingText";
import { numberCitations } from "@/domain/chat/numberCitations";
import { ModelError } from "@/models/errors";
import { CITED_SEGMENT, createChat, QUESTION, UNCITED_SEGMENT } from "@test/support/chatFixtures";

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
