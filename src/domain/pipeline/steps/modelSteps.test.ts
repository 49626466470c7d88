import * as fc from "fast-check";

import { addCorrection } from "@/domain/articles/addCorrection";
import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { applyTranslations, listTranslationUnits } from "@/domain/pipeline/steps/translationUnits";
import { ModelError } from "@/models/errors";
import type { SummaryRequest } from "@/models/systemAI";
import { getArticle } from "@/storage/articles";
import { listArticleTags } from "@/storage/articleTags";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI, type FakeSystemAIOptions } from "@test/fakes/fakeSystemAI";
import { startTestWiki } from "@test/startTestWiki";
import { startTestWorker } from "@test/startTestWorker";
import { createLongText, listRequests, TIDES_TEXT } from "@test/support/pipelineFixtures";

async function processText(text: string, options: FakeSystemAIOptions = {}, deviceLanguageTag = "en") {
    const systemAI = createFakeSystemAI(options);
    const { database, worker } = await startTestWorker(
        createTestServices({ systemAI, getDeviceLanguageTag: () => deviceLanguageTag }),
    );
    const articleId = await database.runTransaction((transaction) =>
        insertQueuedArticle(transaction, { kind: "text", text }),
    );
    await worker.waitUntilIdle();
    return { systemAI, article: await getArticle(database, articleId) };
}

/** Returns a summarizer that picks the first three lines, and rejects with `code` when `shouldReject` holds. */
function createSummarizer(code: "refused" | "contextExceeded", shouldReject: (text: string) => boolean) {
    return async ({ text }: SummaryRequest) => {
        if (shouldReject(text)) {
            throw new ModelError(code, "Rejected");
        }
        return { points: text.split("\n").slice(0, 3), title: null };
    };
}

const refuseRequest = () => Promise.reject(new ModelError("refused", "Refused"));

describe("translation", () => {
    test("keeps prefixes, table cells, code and numbers in place", async () => {
        const text = "## Ebbe und Flut\n\n1. Der Mond zieht\n> Das Meer steigt\n| Hafen | 3,5 |\n```\nhoehe = 3\n```";

        const { article } = await processText(text);

        expect(article.translatedText).toBe(
            "## [en] Ebbe und Flut\n\n1. [en] Der Mond zieht\n> [en] Das Meer steigt\n| [en] Hafen | 3,5 |\n```\nhoehe = 3\n```",
        );
    });

    test("translates the title and keeps the original", async () => {
        const translations = { "Ebbe und Flut": "Ebb and flow" };

        const { article } = await processText("# Ebbe und Flut\nDer Mond zieht das Meer an.", { translations });

        expect(article).toMatchObject({ title: "Ebb and flow", originalTitle: "Ebbe und Flut", originalLang: "de" });
    });

    test("treats Simplified and Traditional Chinese as different languages", async () => {
        const { article } = await processText("月球的引力引起潮汐。", {}, "zh-TW");

        expect(article.translatedText).toBe("[zh-Hant] 月球的引力引起潮汐。");
    });

    test.each([
        ["too short", "Das Boot", 1],
        ["too uncertain", "Kindergarten Zeitgeist Wanderlust", 0.4],
    ])("does not translate text that is %s to detect", async (_description, text, confidence) => {
        const detectLanguage = async () => ({ languageTag: "de", confidence });

        const { article } = await processText(text, { tasks: { detectLanguage } });

        expect(article).toMatchObject({ status: "done", originalLang: null, translatedText: null });
    });

    test("leaves the blocks beyond 100,000 characters aligned and untranslated", async () => {
        const paragraph = `${"Das Meer steigt und ".repeat(49)}es sinkt dann auch.`;

        const { article } = await processText(Array(120).fill(paragraph).join("\n"));

        const blocks = parseBlocks(article.translatedText ?? "").map(({ text }) => text);
        expect(blocks).toEqual([...Array(100).fill(`[en] ${paragraph}`), ...Array(20).fill(paragraph)]);
        expect(article.organizedCharacterCount).toBe(99_999);
    });

    test("separates the parts of a long Japanese paragraph with spaces", async () => {
        const translateText = async ({ texts }: { texts: string[] }) => texts.map(() => "Part.");

        const { article } = await processText("月の引力が潮の満ち引きを起こす。".repeat(40), {
            tasks: { translateText },
        });

        expect(article.translatedText).toBe("Part. Part.");
    });

    test("no model output changes the number of blocks", () => {
        const fragments = fc.constantFrom(
            "Wort",
            "潮。",
            " ",
            "\n",
            "\n\n",
            "# ",
            "- ",
            "> ",
            "1. ",
            "|",
            "```",
            "\u0000",
        );
        const textArbitrary = fc.array(fragments, { maxLength: 30, size: "max" }).map((parts) => parts.join(""));

        fc.assert(
            fc.property(textArbitrary, textArbitrary, (text, output) => {
                const units = listTranslationUnits(text, text.length, "de");
                const translationsByText = new Map(units.map((unit) => [unit.text, output]));

                const translatedText = applyTranslations(text, units, translationsByText, "en");

                expect(parseBlocks(translatedText)).toHaveLength(parseBlocks(text).length);
            }),
            { seed: 1, numRuns: 1_000 },
        );
    });
});

test("invalid tag output leaves the article organized with its earlier tags", async () => {
    const wiki = await startTestWiki({ tagNames: ["Ocean"] });
    const articleId = await wiki.addArticle(TIDES_TEXT);
    wiki.systemAI.tasks.suggestTags = () => Promise.reject(new ModelError("invalidOutput", "Wrong language"));

    await reprocessArticle(wiki.database, articleId);
    await wiki.worker.waitUntilIdle();

    expect(await getArticle(wiki.database, articleId)).toMatchObject({ status: "done" });
    expect(await listArticleTags(wiki.database, articleId)).toMatchObject([{ name: "Ocean" }]);
});

describe("summary", () => {
    test("text of fewer than three sentences is its own summary", async () => {
        const { article, systemAI } = await processText("The Moon causes the tides. Most coasts see two.");

        expect(article.summaryPoints).toEqual(["The Moon causes the tides.", "Most coasts see two."]);
        expect(listRequests(systemAI, "summarizeText")).toEqual([]);
    });

    test("a correction reaches the summary of a short text", async () => {
        const wiki = await startTestWiki();
        const articleId = await wiki.addArticle("Ankee schedules reviews.");
        wiki.systemAI.tasks.summarizeText = async () => ({ points: ["Anki schedules reviews."], title: null });

        await addCorrection(wiki.database, articleId, "The tool is called Anki");
        await wiki.worker.waitUntilIdle();

        expect((await getArticle(wiki.database, articleId)).summaryPoints).toEqual(["Anki schedules reviews."]);
    });

    test.each([
        [1, 3],
        [5, 5],
        [9, 7],
    ])("%i generated points give a summary of %i", async (generatedCount, expectedCount) => {
        const points = Array.from({ length: generatedCount }, (_, index) => `Point ${index}`);

        const { article } = await processText(TIDES_TEXT, {
            tasks: { summarizeText: async () => ({ points, title: null }) },
        });

        expect(article.summaryPoints).toHaveLength(expectedCount);
    });

    test.each([
        [TIDES_TEXT, "Generated title"],
        [`# How tides work\n${TIDES_TEXT}`, "How tides work"],
    ])("%j ends with the title %s", async (text, expectedTitle) => {
        const { article } = await processText(text);

        expect(article.title).toBe(expectedTitle);
    });

    test("reduces the points of all chunks in a final request", async () => {
        const { systemAI } = await processText(createLongText(120));

        const [, , reductionRequest] = listRequests(systemAI, "summarizeText");
        expect(reductionRequest?.text.split("\n")).toHaveLength(6);
    });

    test("halves a chunk that exceeds the context", async () => {
        const summarizeText = createSummarizer("contextExceeded", (text) => text.length > 1_500);

        const { systemAI } = await processText(createLongText(20), { tasks: { summarizeText } });

        expect(listRequests(systemAI, "summarizeText").map(({ text }) => text.split("\n").length)).toEqual([
            20, 10, 10, 6,
        ]);
    });
});

describe("refusals", () => {
    test("skips a refused chunk", async () => {
        const summarizeText = createSummarizer("refused", (text) => text.startsWith("Gauge 0 "));

        const { article } = await processText(createLongText(120), { tasks: { summarizeText } });

        expect(article.status).toBe("done");
    });

    test("an article that is refused entirely stays readable and says why", async () => {
        const { article } = await processText(TIDES_TEXT, { tasks: { summarizeText: refuseRequest } });

        expect(article).toMatchObject({ status: "failed", errorCode: "modelRefused", originalText: TIDES_TEXT });
    });

    test.each(["suggestTags", "extractConcepts"])("publishes the summary when only %s is refused", async (task) => {
        const { article } = await processText(TIDES_TEXT, { tasks: { [task]: refuseRequest } });

        expect([article.status, article.summaryPoints.length]).toEqual(["done", 3]);
    });
});
