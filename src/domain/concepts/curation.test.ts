import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { editConcept } from "@/domain/concepts/editConcept";
import { hideConcept } from "@/domain/concepts/hideConcept";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { listMergeCandidates } from "@/domain/concepts/merging/listMergeCandidates";
import { findMentionedConcepts } from "@/domain/concepts/names/findMentionedConcepts";
import { restoreConcept } from "@/domain/concepts/restoreConcept";
import { findConceptById } from "@/storage/concepts";
import { formatKeyPoints, startTestWiki } from "@test/startTestWiki";

/** Starts a wiki with the concepts "Tide" and "Moon", each from one article. */
async function startSmallWiki() {
    const wiki = await startTestWiki({ conceptTitles: ["Tide", "Moon", "Wind"] });
    const tideArticleId = await wiki.addArticle("Tides rise. Boats wait.");
    const moonArticleId = await wiki.addArticle("The Moon is near.");
    const [tideId, moonId] = [(await wiki.loadPage("Tide")).id, (await wiki.loadPage("Moon")).id];
    return { ...wiki, tideArticleId, moonArticleId, tideId, moonId };
}

async function rewriteFirstExcerpt() {
    return { summary: "Rewritten summary.", keyPoints: [{ text: "Rewritten point.", excerptIndexes: [0] }] };
}

describe("editing", () => {
    test("the old title becomes an alias", async () => {
        const wiki = await startSmallWiki();

        await editConcept(wiki.database, wiki.tideId, { title: "Ebb and flow" });

        expect((await wiki.loadPage("Ebb and flow")).aliases).toEqual(["Tide"]);
    });

    test("a title that another concept has is refused with that concept", async () => {
        const wiki = await startSmallWiki();

        await expect(editConcept(wiki.database, wiki.tideId, { title: "the moons" })).rejects.toMatchObject({
            code: "conceptTitleTaken",
            details: { conceptId: wiki.moonId, title: "Moon" },
        });
    });

    test("saving unchanged text does not mark the concept as edited", async () => {
        const wiki = await startSmallWiki();

        await editConcept(wiki.database, wiki.tideId, { title: "Tide", summary: "Summary of Tide." });

        expect(await findConceptById(wiki.database, wiki.tideId)).toMatchObject({ userEdited: false });
    });

    test("an edited summary is intact after a related article is saved", async () => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });

        await wiki.addArticle("Tides fall.");

        expect((await wiki.loadPage("Tide")).summary).toBe("Mine.");
    });

    test("an edit survives a refresh that was in flight", async () => {
        const wiki = await startSmallWiki();
        jest.spyOn(wiki.systemAI.tasks, "summarizeConcept").mockImplementationOnce(() =>
            editConcept(wiki.database, wiki.tideId, { summary: "Mine." }).then(rewriteFirstExcerpt),
        );

        await wiki.addArticle("Tides fall.");

        expect((await wiki.loadPage("Tide")).summary).toBe("Mine.");
    });

    test("a new source only adds points", async () => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });
        wiki.systemAI.tasks.summarizeConcept = rewriteFirstExcerpt;

        await wiki.addArticle("Tides fall.");

        expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual(["Tides rise. (0)", "Rewritten point. (1)"]);
    });

    test("points are added up to ten", async () => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });

        for (let portNumber = 1; portNumber <= 11; portNumber++) {
            await wiki.addArticle(`Tides reach port ${portNumber} late.`);
        }

        expect((await wiki.loadPage("Tide")).keyPoints).toHaveLength(10);
    });

    test("correcting an article replaces only the points that cite it", async () => {
        const wiki = await startSmallWiki();
        await wiki.addArticle("Tides fall.");
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });
        wiki.systemAI.tasks.summarizeConcept = rewriteFirstExcerpt;

        await addCorrection(wiki.database, wiki.tideArticleId, "They rise slowly");
        await wiki.worker.waitUntilIdle();

        expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual(["Tides fall. (1)", "Rewritten point. (0)"]);
    });

    test.each([
        ["no longer proposes the concept", []],
        ["selects another sentence", [{ title: "Tide", sentenceIndexes: [1] }]],
    ])("a retained point keeps its excerpt when reprocessing %s", async (_, proposals) => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });
        wiki.setProposals(proposals);

        await reprocessArticle(wiki.database, wiki.tideArticleId);
        await wiki.worker.waitUntilIdle();

        expect((await wiki.loadPage("Tide")).sources).toMatchObject([{ excerpt: "Tides rise." }]);
    });
});

describe("merging", () => {
    test("without the AI, the target shows the points of both under their new numbers", async () => {
        const wiki = await startSmallWiki();
        await wiki.turnOffAI();

        await mergeConcepts(wiki.database, wiki.tideId, wiki.moonId);

        expect(formatKeyPoints(await wiki.loadPage("Moon"))).toEqual(["The Moon is near. (0)", "Tides rise. (1)"]);
    });

    test("a later article under the absorbed name reaches the target", async () => {
        const wiki = await startSmallWiki();
        await mergeConcepts(wiki.database, wiki.tideId, wiki.moonId);

        await wiki.addArticle("Tides fall.");

        expect(await wiki.getSourceCounts()).toEqual({ Moon: 3 });
    });

    test("the target takes over proposed links", async () => {
        const wiki = await startSmallWiki();
        await wiki.addArticle("Wind blows.", [{ title: "Wind", relatedTitles: ["Tide"] }]);

        await mergeConcepts(wiki.database, wiki.tideId, wiki.moonId);

        expect((await wiki.loadPage("Wind")).relatedConcepts).toMatchObject([{ title: "Moon" }]);
    });

    test("a user-written summary replaces the target's generated one", async () => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "On tides." });

        await mergeConcepts(wiki.database, wiki.tideId, wiki.moonId);
        await wiki.worker.waitUntilIdle();

        expect((await wiki.loadPage("Moon")).summary).toBe("On tides.");
    });

    test("two user-written summaries are both kept", async () => {
        const wiki = await startSmallWiki();
        await editConcept(wiki.database, wiki.tideId, { summary: "On tides." });
        await editConcept(wiki.database, wiki.moonId, { summary: "On the Moon." });

        await mergeConcepts(wiki.database, wiki.tideId, wiki.moonId);

        expect((await wiki.loadPage("Moon")).summary).toBe("On the Moon.\n\nOn tides.");
    });

    test("the picker lists likely duplicates first", async () => {
        const wiki = await startTestWiki({
            conceptTitles: ["Machine learning", "ML", "Machine learning model", "Sleep"],
        });
        await wiki.addArticle("A machine learning model, or ML for short, needs no sleep.");
        await wiki.addArticle("Sleep restores.");
        const { id: conceptId } = await wiki.loadPage("Machine learning");

        expect(await listMergeCandidates(wiki.database, { conceptId, query: "" })).toMatchObject([
            { title: "ML", isLikelyDuplicate: true },
            { title: "Machine learning model", isLikelyDuplicate: true },
            { title: "Sleep", isLikelyDuplicate: false },
        ]);
    });
});

describe("hiding", () => {
    test("a hidden concept is in no list, link or mention", async () => {
        const wiki = await startSmallWiki();
        await hideConcept(wiki.database, wiki.tideId);

        await wiki.addArticle("The Moon lifts tides.", [
            { title: "Moon", relatedTitles: ["Tide"] },
            { title: "Tides" },
        ]);

        expect(await wiki.getSourceCounts()).toEqual({ Moon: 2 });
        expect((await wiki.loadPage("Moon")).relatedConcepts).toEqual([]);
        expect(await findMentionedConcepts(wiki.database, "Why do tides rise?", 5)).toEqual([]);
    });

    test("a hidden concept causes no model call", async () => {
        const wiki = await startSmallWiki();
        await hideConcept(wiki.database, wiki.tideId);
        wiki.systemAI.calls.length = 0;

        await wiki.addArticle("Tides fall.");

        expect(wiki.listRefreshRequests()).toEqual([]);
    });

    test("a restored concept covers the sources that it collected while hidden", async () => {
        const wiki = await startSmallWiki();
        await hideConcept(wiki.database, wiki.tideId);
        await wiki.addArticle("Tides fall.");

        await restoreConcept(wiki.database, wiki.tideId);
        await wiki.worker.waitUntilIdle();

        expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual(["Tides rise. (0)", "Tides fall. (1)"]);
    });

    test("only the names remain of a hidden concept without sources", async () => {
        const wiki = await startSmallWiki();
        await hideConcept(wiki.database, wiki.tideId);

        await deleteArticle(wiki.database, wiki.tideArticleId);

        expect(await findConceptById(wiki.database, wiki.tideId)).toMatchObject({
            title: "Tide",
            hidden: true,
            summary: "",
            keyPoints: [],
        });
    });
});

describe("deleting an article", () => {
    test("while the AI is off leaves no point, summary or excerpt of it, and renumbers the rest", async () => {
        const wiki = await startSmallWiki();
        await wiki.addArticle("Tides fall.");
        await wiki.turnOffAI();

        await deleteArticle(wiki.database, wiki.tideArticleId);

        expect(await findConceptById(wiki.database, wiki.tideId)).toMatchObject({
            summary: "",
            keyPoints: [{ text: "Tides fall." }],
        });
        expect(await wiki.loadPage("Tide")).toMatchObject({
            keyPoints: [{ sourceNumbers: [1] }],
            sources: [{ sourceNumber: 1, excerpt: "Tides fall." }],
        });
    });

    test("discards a refresh that was reading it", async () => {
        const wiki = await startSmallWiki();
        wiki.systemAI.tasks.summarizeConcept = async () => {
            wiki.systemAI.setAvailability("notEnabled");
            await deleteArticle(wiki.database, wiki.tideArticleId);
            return rewriteFirstExcerpt();
        };

        await wiki.addArticle("Tides fall.");

        expect(await findConceptById(wiki.database, wiki.tideId)).toMatchObject({ summary: "", keyPoints: [] });
    });

    test("keeps a summary that the user wrote", async () => {
        const wiki = await startSmallWiki();
        await wiki.addArticle("Tides fall.");
        await editConcept(wiki.database, wiki.tideId, { summary: "Mine." });

        await deleteArticle(wiki.database, wiki.tideArticleId);

        expect((await wiki.loadPage("Tide")).summary).toBe("Mine.");
    });

    test("removes the generated summary of a concept whose title the user edited", async () => {
        const wiki = await startSmallWiki();
        await wiki.addArticle("Tides fall.");
        await editConcept(wiki.database, wiki.tideId, { title: "Ebb and flow" });

        await deleteArticle(wiki.database, wiki.tideArticleId);

        expect(await findConceptById(wiki.database, wiki.tideId)).toMatchObject({ summary: "" });
    });

    test("removes a link that only it proposed", async () => {
        const wiki = await startSmallWiki();
        const articleId = await wiki.addArticle("Tides fall.", [{ title: "Tide", relatedTitles: ["Moon"] }]);

        await deleteArticle(wiki.database, articleId);

        expect((await wiki.loadPage("Tide")).relatedConcepts).toEqual([]);
    });
});
