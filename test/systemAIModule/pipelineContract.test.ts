import { getArticle } from "@/storage/articles";
import { listArticleConcepts } from "@/storage/conceptSources";
import { findJobByArticleId } from "@/storage/jobs";
import { listQueueFailures } from "@/storage/queueItems";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { createNativeError } from "@test/systemAIModule/createFakeSystemAIModule";
import { startAdapterPipeline } from "@test/systemAIModule/startAdapterPipeline";

const ARTICLE = {
    title: "Why the sea moves",
    text: "The Moon causes the tide. The Sun adds to it. Most coasts see two a day. Spring brings the highest.",
};
const SUMMARY_POINTS = ["The Moon causes the tide.", "The Sun adds to it.", "Most coasts see two a day."];

/** Starts the pipeline with a native module whose first generations, those of the summary, give `responses`. */
async function startPipeline(...responses: (string | Error)[]) {
    const pipeline = await startAdapterPipeline(createFakeSystemAI({ conceptTitles: ["Tide"], tagNames: ["Oceans"] }));
    pipeline.nativeModule.queuedResponses = responses;
    return pipeline;
}

/** Returns exactly 50,000 characters of distinct paragraphs. */
function createLongText(createSentence: (index: number) => string): string {
    const paragraphs = Array.from({ length: 600 }, (_, index) => createSentence(index).repeat(4).trim());
    return paragraphs.join("\n\n").slice(0, 50_000);
}

test("organizes an article with one guided request per task", async () => {
    const { processArticle, nativeModule, database } = await startPipeline();

    const article = await processArticle(ARTICLE);

    expect(article).toMatchObject({ status: "done", summaryPoints: SUMMARY_POINTS });
    expect(await listArticleConcepts(database, article.id)).toMatchObject([{ title: "Tide" }]);
    expect(nativeModule.generations).toMatchObject(
        ["summarizeText", "suggestTags", "extractConcepts", "summarizeConcept"].map((task) => ({
            task,
            schemaJson: expect.any(String),
            usesPermissiveGuardrails: false,
        })),
    );
});

describe("generation errors", () => {
    test("contextSizeExceeded halves the input", async () => {
        const { processArticle, nativeModule } = await startPipeline(createNativeError("contextSizeExceeded"));

        const article = await processArticle(ARTICLE);

        expect(nativeModule.generations[1]?.prompt).toContain(
            "<text>\nThe Moon causes the tide.\nThe Sun adds to it.\n</text>",
        );
        expect(article.status).toBe("done");
    });

    test.each(["guardrailViolation", "refusal"] as const)(
        "%s repeats the request as permissive plain text",
        async (code) => {
            const { processArticle, nativeModule } = await startPipeline(createNativeError(code));

            const article = await processArticle(ARTICLE);

            expect(nativeModule.generations[1]).toMatchObject({
                schemaJson: null,
                usesPermissiveGuardrails: true,
                instructions: expect.stringContaining('{"points":["..."]}'),
            });
            expect(article.summaryPoints).toEqual(SUMMARY_POINTS);
        },
    );

    test("a refusal that arrives as plain text leaves the article readable, with the reason", async () => {
        const { processArticle } = await startPipeline(
            createNativeError("guardrailViolation"),
            "Sorry, I can't help with that.",
        );

        const article = await processArticle(ARTICLE);

        expect(article).toMatchObject({ status: "failed", errorCode: "modelRefused", originalText: ARTICLE.text });
    });

    test("guardrailViolation in the background defers the request to the foreground", async () => {
        const { processArticle, isForeground, nativeModule, worker, database } = await startPipeline(
            createNativeError("guardrailViolation"),
        );
        isForeground.setValue(false);

        const { id } = await processArticle(ARTICLE);
        expect(nativeModule.generations).toHaveLength(1);
        isForeground.setValue(true);
        await worker.waitUntilIdle();

        expect((await getArticle(database, id)).status).toBe("done");
    });

    test.each(["rateLimited", "concurrentRequests"] as const)(
        "%s defers the job without counting an attempt",
        async (code) => {
            const { processArticle, advanceClock, database } = await startPipeline(createNativeError(code));

            const { id } = await processArticle(ARTICLE);
            expect(await findJobByArticleId(database, id)).toMatchObject({ state: "pending", attemptCount: 0 });
            await advanceClock(30_000);

            expect((await getArticle(database, id)).status).toBe("done");
        },
    );

    test("assetsUnavailable pauses the job and rereads the availability", async () => {
        const { processArticle, nativeModule, availabilityMonitor } = await startPipeline();
        nativeModule.availability = "modelNotReady";

        const article = await processArticle(ARTICLE);

        expect(article.status).toBe("paused");
        expect(availabilityMonitor.availability.getValue()).toBe("modelDownloading");
    });

    test("unsupportedLanguageOrLocale fails the job and names the language", async () => {
        const { processArticle, nativeModule, database } = await startPipeline(
            createNativeError("unsupportedLanguageOrLocale"),
        );
        nativeModule.detectLanguage = async () => ({ fi: 0.99 });

        await processArticle({ title: "Vuorovesi", text: "Kuun vetovoima aiheuttaa vuoroveden kahdesti päivässä." });

        expect(await listQueueFailures(database, "failed", 1)).toMatchObject([
            { errorCode: "languageUnsupported", languageTag: "fi" },
        ]);
    });

    test("decodingFailure is retried at once", async () => {
        const { processArticle } = await startPipeline(createNativeError("decodingFailure"));

        expect((await processArticle(ARTICLE)).status).toBe("done");
    });

    test("a second decodingFailure counts as an attempt", async () => {
        const error = createNativeError("decodingFailure");
        const { processArticle, database } = await startPipeline(error, error);

        const { id } = await processArticle(ARTICLE);

        expect(await findJobByArticleId(database, id)).toMatchObject({
            attemptCount: 1,
            errorCode: "modelInvalidOutput",
        });
    });

    test("any other error is retried after a minute", async () => {
        const { processArticle, advanceClock, database } = await startPipeline(createNativeError("unexpected"));

        const { id } = await processArticle(ARTICLE);
        await advanceClock(30_000);
        expect(await findJobByArticleId(database, id)).toMatchObject({ state: "pending", attemptCount: 1 });
        await advanceClock(30_000);

        expect((await getArticle(database, id)).status).toBe("done");
    });
});

describe("model output", () => {
    test("accepts valid JSON inside a Markdown fence in plain-text mode", async () => {
        const fencedJson = 'Here you go:\n```json\n{"points": ["One.", "Two.", "Three."]}\n```';
        const { processArticle } = await startPipeline(createNativeError("guardrailViolation"), fencedJson);

        expect((await processArticle(ARTICLE)).summaryPoints).toEqual(["One.", "Two.", "Three."]);
    });

    test("rejects and retries a Chinese answer when the generation language is English", async () => {
        const { processArticle } = await startPipeline(
            '{"points": ["月球引起潮汐。", "太阳也有影响。", "每天两次。"]}',
        );

        expect((await processArticle(ARTICLE)).summaryPoints).toEqual(SUMMARY_POINTS);
    });
});

describe("50,000 characters", () => {
    const englishText = createLongText((index) => `On day ${index} the tide rose above the old harbor wall. `);
    const japaneseText = createLongText((index) => `${index}日目には潮汐の影響で海面が古い岸壁を越えた。`);

    test.each([
        { language: "en", conceptTitle: "Tide", text: englishText },
        { language: "ja", conceptTitle: "潮汐", text: japaneseText },
    ])("in $language are organized without a request above the context", async ({ language, conceptTitle, text }) => {
        const responder = createFakeSystemAI({ conceptTitles: [conceptTitle] });
        const { processArticle, nativeModule, database } = await startAdapterPipeline(responder, language);

        const article = await processArticle({ title: conceptTitle, text });

        expect(article.originalText).toHaveLength(50_000);
        expect(article.status).toBe("done");
        expect(nativeModule.generations.filter((generation) => generation.exceedsContext)).toEqual([]);
        expect(await findInvariantViolations(database)).toEqual([]);
    });

    test("in Japanese are translated by the model block for block", async () => {
        const responder = createFakeSystemAI({
            tasks: { translateText: async ({ texts }) => texts.map(() => "The tide rose.") },
        });
        const { processArticle, nativeModule } = await startAdapterPipeline(responder);

        const article = await processArticle({ title: "潮汐", text: japaneseText });

        expect(article.translatedText).toBe(
            parseBlocks(japaneseText)
                .map(() => "The tide rose.")
                .join("\n\n"),
        );
        expect(nativeModule.generations.filter((generation) => generation.exceedsContext)).toEqual([]);
    });
});
