import { countListTokens } from "@/domain/ai/countListTokens";
import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { retryConceptRefresh } from "@/domain/concepts/retryConceptRefresh";
import { ModelError } from "@/models/errors";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { insertTestArticle } from "@test/factories/articleFactories";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { formatKeyPoints, startTestWiki } from "@test/startTestWiki";

/** Source n reads "Tides at port n rise and rise…". With 74 repetitions, it is as long as an excerpt can be. */
async function startWikiWithSources(sourceCount: number, repetitionCount = 30) {
    const wiki = await startTestWiki({ conceptTitles: ["Tide"] });
    const articleIds: string[] = [];
    for (let portNumber = 1; portNumber <= sourceCount; portNumber++) {
        const originalText = `Tides at port ${portNumber} rise${" and rise".repeat(repetitionCount)}.`;
        articleIds.push((await insertTestArticle(wiki.database, { originalText })).id);
    }
    const concept = await insertTestConcept(wiki.database, { sourceArticleIds: articleIds });

    async function refreshConcept(): Promise<void> {
        await retryConceptRefresh(wiki.database, concept.id);
        await wiki.worker.waitUntilIdle();
    }

    return { ...wiki, articleIds, refreshConcept };
}

test("50 articles on one topic are 50 sources, and every request fits the context", async () => {
    const wiki = await startTestWiki({ conceptTitles: ["Tide"] });

    for (let portNumber = 1; portNumber <= 50; portNumber++) {
        await wiki.addArticle(`Tides at port ${portNumber} rise${" and rise".repeat(40)}.`);
    }

    const tokenCounts = wiki
        .listRefreshRequests()
        .map(({ title, excerpts }) => countListTokens([title, ...excerpts.map(({ text }) => text)]));
    expect(tokenCounts).not.toHaveLength(0);
    expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(TOKEN_BUDGETS.summarizeConcept.inputTokenLimit);
    expect((await wiki.loadPage("Tide")).sources).toHaveLength(50);
});

test("every excerpt of a large concept is sent to the model", async () => {
    const wiki = await startWikiWithSources(73);

    await wiki.refreshConcept();

    const excerptTexts = wiki.listRefreshRequests().flatMap(({ excerpts }) => excerpts.map(({ text }) => text));
    expect(new Set(excerptTexts).size).toBe(73);
});

test("a reduced point cites the sources of the batch points that it was written from", async () => {
    const wiki = await startWikiWithSources(60);
    wiki.systemAI.tasks.summarizeConcept = async ({ excerpts }) => ({
        summary: "",
        keyPoints: [{ text: "Water climbs.", excerptIndexes: [0, excerpts.length - 1] }],
    });

    await wiki.refreshConcept();

    expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual(["Water climbs. (0,23,48,59)"]);
});

test.each([5, 30, 74])(
    "adding a source to 200 sources of %i repetitions takes at most 3 calls",
    async (repetitionCount) => {
        const wiki = await startWikiWithSources(200, repetitionCount);
        wiki.systemAI.tasks.summarizeConcept = async ({ excerpts, maxPointCount }) => ({
            summary: "",
            keyPoints: excerpts
                .map(({ text }, index) => ({ text: text.slice(0, 250), excerptIndexes: [index] }))
                .slice(-maxPointCount),
        });
        await wiki.refreshConcept();
        const previousCallCount = wiki.listRefreshRequests().length;

        await wiki.addArticle("Tides also fall.");

        expect(wiki.listRefreshRequests().length - previousCallCount).toBeLessThanOrEqual(3);
        expect(formatKeyPoints(await wiki.loadPage("Tide"))).toContain("Tides also fall. (200)");
    },
);

test("deleting a source deletes the stored batches that read it, cited or not, and no other", async () => {
    const wiki = await startWikiWithSources(60);
    await wiki.refreshConcept();
    await wiki.turnOffAI();

    await deleteArticle(wiki.database, wiki.articleIds[19]);

    const batches = await wiki.database.selectRows("SELECT * FROM conceptBatches");
    expect(batches).toHaveLength(2);
    expect(JSON.stringify(batches)).not.toContain("port 20 ");
});

test("a refused batch does not block the rest of the concept", async () => {
    const wiki = await startWikiWithSources(60);
    jest.spyOn(wiki.systemAI.tasks, "summarizeConcept").mockRejectedValueOnce(new ModelError("refused", "Guardrail"));

    await wiki.refreshConcept();

    expect((await wiki.loadPage("Tide")).keyPoints[0]?.text).toContain("port 25 ");
});

test("a request that exceeds the context is halved, and each half keeps its own citations", async () => {
    const wiki = await startWikiWithSources(2, 0);
    jest.spyOn(wiki.systemAI.tasks, "summarizeConcept").mockRejectedValueOnce(
        new ModelError("contextExceeded", "Too long"),
    );

    await wiki.refreshConcept();

    expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual([
        "Tides at port 1 rise. (0)",
        "Tides at port 2 rise. (1)",
    ]);
});

test("sources are numbered in the order of their first citation", async () => {
    const wiki = await startWikiWithSources(3, 0);
    const keyPoints = [{ text: "Water climbs.", excerptIndexes: [2] }];
    wiki.systemAI.tasks.summarizeConcept = async () => ({ summary: "", keyPoints });

    await wiki.refreshConcept();

    expect(await wiki.loadPage("Tide")).toMatchObject({
        keyPoints: [{ sourceNumbers: [1] }],
        sources: [
            { sourceNumber: 1, excerpt: "Tides at port 3 rise." },
            { sourceNumber: 2, excerpt: "Tides at port 1 rise." },
            { sourceNumber: 3, excerpt: "Tides at port 2 rise." },
        ],
    });
});

test("a concept without generated points shows its excerpts", async () => {
    const wiki = await startTestWiki({
        conceptTitles: ["Tide"],
        tasks: { summarizeConcept: async () => ({ summary: "", keyPoints: [] }) },
    });

    await wiki.addArticle("Tides rise.");

    expect(await wiki.loadPage("Tide")).toMatchObject({
        hasGeneratedPoints: false,
        keyPoints: [{ text: "Tides rise." }],
    });
});

test("an answer without a valid point keeps the page", async () => {
    const wiki = await startTestWiki({ conceptTitles: ["Tide"] });
    await wiki.addArticle("Tides rise.");
    wiki.systemAI.tasks.summarizeConcept = async () => ({ summary: "Other.", keyPoints: [] });

    await wiki.addArticle("Tides fall.");

    expect(await wiki.loadPage("Tide")).toMatchObject({
        summary: "Summary of Tide.",
        keyPoints: [{ text: "Tides rise." }],
    });
});

describe('the correction "The year is 1989, not 1998"', () => {
    const correction = "The year is 1989, not 1998";

    async function startCorrectedWiki() {
        const wiki = await startTestWiki({
            conceptTitles: ["Mauer"],
            tasks: {
                summarizeConcept: async () => ({
                    summary: "",
                    keyPoints: [{ text: "It fell in 1989.", excerptIndexes: [0] }],
                }),
            },
        });
        const articleId = await wiki.addArticle(
            "Die Mauer fiel im Herbst 1998 in Berlin. Das war eine Wende. Die Stadt ist wieder eins.",
        );
        wiki.systemAI.calls.length = 0;
        await addCorrection(wiki.database, articleId, correction);
        await wiki.worker.waitUntilIdle();
        return wiki;
    }

    test("reaches the article's calls and its concept's refresh", async () => {
        const { systemAI } = await startCorrectedWiki();

        const tasks = systemAI.calls
            .filter(({ request }) => JSON.stringify(request).includes(correction))
            .map(({ task }) => task);

        expect([...new Set(tasks)]).toEqual([
            "translateText",
            "summarizeText",
            "suggestTags",
            "extractConcepts",
            "summarizeConcept",
        ]);
    });

    test("lets a point with 1989 pass validation", async () => {
        const wiki = await startCorrectedWiki();

        expect(formatKeyPoints(await wiki.loadPage("Mauer"))).toEqual(["It fell in 1989. (0)"]);
    });
});
