import { addCorrection } from "@/domain/articles/addCorrection";
import { replaceArticleText } from "@/domain/articles/replaceArticleText";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { editConcept } from "@/domain/concepts/editConcept";
import { hideConcept } from "@/domain/concepts/hideConcept";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { ModelError } from "@/models/errors";
import { listRelatedConcepts } from "@/storage/conceptLinks";
import { listSourcesByArticle } from "@/storage/conceptSources";
import { formatKeyPoints, startTestWiki } from "@test/startTestWiki";
import { listRequests } from "@test/support/pipelineFixtures";

describe("matching", () => {
    test.each([
        ["Arithmetic Logic Unit (ALU)", "ALU", { "Arithmetic Logic Unit": 2 }],
        ["ALU", "Arithmetic Logic Unit (ALU)", { ALU: 2 }],
        ["Cr", "CR", { Cr: 1, CR: 1 }],
        ["机器学习", "量子计算", { 机器学习: 1, 量子计算: 1 }],
    ])("%s, then %s, gives %j", async (firstTitle, secondTitle, expectedSourceCounts) => {
        const wiki = await startTestWiki();

        await wiki.addArticle(`${firstTitle} matters.`, [{ title: firstTitle }]);
        await wiki.addArticle(`${secondTitle} matters too.`, [{ title: secondTitle }]);

        expect(await wiki.getSourceCounts()).toEqual(expectedSourceCounts);
    });

    test("the model sees only the existing concepts that the text mentions", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Tide", "Moon"] });
        await wiki.addArticle("The Moon causes tides.");

        await wiki.addArticle("Tides turn twice a day.");

        expect(listRequests(wiki.systemAI, "extractConcepts").at(-1)?.existingTitles).toEqual(["Tide"]);
    });

    test("the model does not see a title that only the corrected article supplied", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Ankee"] });
        const articleId = await wiki.addArticle("Ankee schedules reviews.");

        await addCorrection(wiki.database, articleId, "The tool is called Anki");
        await wiki.worker.waitUntilIdle();

        expect(listRequests(wiki.systemAI, "extractConcepts").at(-1)?.existingTitles).toEqual([]);
    });
});

describe("support", () => {
    test("a subject that the article never mentions becomes no concept", async () => {
        const wiki = await startTestWiki();

        await wiki.addArticle("The Moon causes tides.", [{ title: "Tide" }, { title: "Quantum computing" }]);

        expect(await wiki.getSourceCounts()).toEqual({ Tide: 1 });
    });

    test("an alias that the article never mentions is dropped", async () => {
        const wiki = await startTestWiki();

        await wiki.addArticle("A king tide is a spring tide.", [
            { title: "Spring tide", aliases: ["King tide", "Tsunami"] },
        ]);

        expect((await wiki.loadPage("Spring tide")).aliases).toEqual(["King tide"]);
    });

    test.each([[[]], [["Ankee"]]])("a corrected name with the aliases %j replaces the misread one", async (aliases) => {
        const wiki = await startTestWiki();
        const articleId = await wiki.addArticle("Ankee schedules reviews.", [{ title: "Ankee" }]);

        wiki.setProposals([{ title: "Anki", aliases }]);
        await addCorrection(wiki.database, articleId, "The tool is called Anki");
        await wiki.worker.waitUntilIdle();

        expect(await wiki.getSourceCounts()).toEqual({ Anki: 1 });
    });

    test.each([
        ["an ordinary article", 1, 4],
        ["a long document", 150, 12],
    ])("%s yields a limited number of concepts", async (_, paragraphCount, expectedCount) => {
        const conceptTitles = Array.from({ length: 14 }, (_, index) => `Topic ${index + 10}`);
        const wiki = await startTestWiki({ conceptTitles });

        await wiki.addArticle(`${conceptTitles.join(" and ")}.\n`.repeat(paragraphCount));

        expect(Object.keys(await wiki.getSourceCounts())).toHaveLength(expectedCount);
    });
});

describe("excerpts", () => {
    const text = "# Tides\nThe sea moves. Tides rise daily.  They also fall.\nBoats wait.";

    test.each([
        ["consecutive sentences verbatim", [3, 2], "Tides rise daily.  They also fall."],
        ["no sentence of another paragraph", [2, 3, 4], "Tides rise daily.  They also fall."],
        ["from the selected sentence that names the concept", [1, 2], "Tides rise daily."],
        ["a mention when no index is valid", [-1, 99], "Tides rise daily."],
        ["a sentence instead of a heading", [0], "Tides rise daily."],
    ])("quotes %s", async (_, sentenceIndexes, expectedExcerpt) => {
        const wiki = await startTestWiki();

        await wiki.addArticle(text, [{ title: "Tide", sentenceIndexes }]);

        expect((await wiki.loadPage("Tide")).sources).toMatchObject([{ excerpt: expectedExcerpt }]);
    });

    test("a point keeps its passage when reprocessing selects another one and the refresh fails", async () => {
        const wiki = await startTestWiki();
        const articleId = await wiki.addArticle("Tides rise daily.\nTides power mills.", [{ title: "Tide" }]);
        wiki.setProposals([{ title: "Tide", sentenceIndexes: [1] }]);
        wiki.systemAI.tasks.summarizeConcept = () => Promise.reject(new ModelError("refused", "Guardrail"));

        await reprocessArticle(wiki.database, articleId);
        await wiki.worker.waitUntilIdle();

        expect(await wiki.loadPage("Tide")).toMatchObject({
            keyPoints: [{ text: "Tides rise daily." }],
            sources: [{ excerpt: "Tides rise daily." }],
        });
    });

    test("replacing the text updates the block index of an excerpt that it still contains", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Tide"] });
        const articleId = await wiki.addArticle("Tides rise daily.");
        await wiki.turnOffAI();

        await replaceArticleText(wiki.database, articleId, "By Ann Lee\nTides rise daily.");

        expect(await listSourcesByArticle(wiki.database, articleId)).toMatchObject([{ blockIndex: 1 }]);
    });

    test("replacing the text quotes the new text before any model call", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Tide"] });
        const articleId = await wiki.addArticle("Subscribe to read about tides.");
        await wiki.turnOffAI();

        await replaceArticleText(wiki.database, articleId, "The sea moves. Tides rise daily.");

        expect(formatKeyPoints(await wiki.loadPage("Tide"))).toEqual(["Tides rise daily. (0)"]);
    });

    test("replacing the text removes a concept that the new text does not mention", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Paywall"] });
        const articleId = await wiki.addArticle("This is behind a paywall.");
        await wiki.turnOffAI();

        await replaceArticleText(wiki.database, articleId, "Tides rise daily.");

        expect(await wiki.getSourceCounts()).toEqual({});
    });
});

describe("links", () => {
    test("one shared source is no link", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Tide", "Moon"] });

        await wiki.addArticle("The Moon causes tides.");

        expect((await wiki.loadPage("Tide")).relatedConcepts).toEqual([]);
    });

    test("a related title links two concepts in both directions", async () => {
        const wiki = await startTestWiki();
        await wiki.addArticle("The Moon is near.", [{ title: "Moon" }]);

        await wiki.addArticle("Tides rise.", [{ title: "Tide", relatedTitles: ["the moon", "Unknown", "Tide"] }]);

        expect((await wiki.loadPage("Tide")).relatedConcepts).toMatchObject([{ title: "Moon" }]);
        expect((await wiki.loadPage("Moon")).relatedConcepts).toMatchObject([{ title: "Tide" }]);
    });

    test("related concepts are ordered by shared sources divided by the larger source count", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Tide", "Moon", "Wind"] });
        for (const text of ["Tide, Moon, wind.", "Wind, Moon, tide.", "A full Moon.", "A new Moon."]) {
            await wiki.addArticle(text);
        }

        const relatedConcepts = await listRelatedConcepts(wiki.database, (await wiki.loadPage("Tide")).id, 10);

        expect(relatedConcepts).toMatchObject([
            { title: "Wind", weight: 1 },
            { title: "Moon", weight: 0.5 },
        ]);
    });
});

describe("after a switch from English to German", () => {
    const germanText = "Die Wärmepumpe ist sparsam und das Haus bleibt warm.";
    const germanProposal = { title: "Wärmepumpe", englishTitle: "Heat pump" };

    async function startSwitchedWiki() {
        const wiki = await startTestWiki();
        const articleId = await wiki.addArticle("Homes need warmth all winter long.\nA heat pump moves heat.", [
            { title: "Heat pump", sentenceIndexes: [1] },
        ]);
        await changeGenerationLanguage(wiki.database, "de");
        return { ...wiki, articleId, conceptId: (await wiki.loadPage("Heat pump")).id };
    }

    test("a German article joins the English concept, which takes the German title", async () => {
        const wiki = await startSwitchedWiki();

        await wiki.addArticle(germanText, [germanProposal]);

        expect(await wiki.getSourceCounts()).toEqual({ Wärmepumpe: 2 });
        expect((await wiki.loadPage("Wärmepumpe")).aliases).toEqual(["Heat pump"]);
        expect(wiki.listRefreshRequests().at(-1)).toMatchObject({ outputLang: "de" });
    });

    test("the model does not see an English title to reuse", async () => {
        const wiki = await startSwitchedWiki();

        await wiki.addArticle("Die Wärmepumpe ist im Englischen eine Heat Pump.", [germanProposal]);

        expect(listRequests(wiki.systemAI, "extractConcepts").at(-1)?.existingTitles).toEqual([]);
    });

    test("the concept keeps its title when another concept has the German one", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Poison", "Gift"] });
        await wiki.addArticle("Poison makes a bad gift.");
        await changeGenerationLanguage(wiki.database, "de");

        await wiki.addArticle("Das Gift ist stark.", [{ title: "Gift", englishTitle: "Poison" }]);

        expect(await wiki.getSourceCounts()).toEqual({ Poison: 2, Gift: 1 });
    });

    test("an edited title survives", async () => {
        const wiki = await startSwitchedWiki();
        await editConcept(wiki.database, wiki.conceptId, { title: "Our heating" });

        await wiki.addArticle(germanText, [germanProposal]);

        expect(await wiki.getSourceCounts()).toEqual({ "Our heating": 2 });
    });

    test("a hidden concept is not created again in German", async () => {
        const wiki = await startSwitchedWiki();
        await hideConcept(wiki.database, wiki.conceptId);

        await wiki.addArticle(germanText, [germanProposal]);

        expect(await wiki.getSourceCounts()).toEqual({});
    });

    test("the German name of an absorbed concept reaches the merge target without retitling it", async () => {
        const wiki = await startTestWiki({ conceptTitles: ["Heat pump", "Heating"] });
        await wiki.addArticle("Heating with a heat pump.");
        await mergeConcepts(wiki.database, (await wiki.loadPage("Heat pump")).id, (await wiki.loadPage("Heating")).id);
        await changeGenerationLanguage(wiki.database, "de");

        await wiki.addArticle(germanText, [germanProposal]);

        expect(await wiki.getSourceCounts()).toEqual({ Heating: 2 });
    });

    test("an edited concept quotes the same paragraph of the new translation", async () => {
        const wiki = await startSwitchedWiki();
        await editConcept(wiki.database, wiki.conceptId, { summary: "Mine." });
        wiki.systemAI.tasks.translateText = async ({ texts }) =>
            texts.map((text) => (text.includes("pump") ? "Sie bewegt Wärme." : "Häuser brauchen Wärme."));
        wiki.setProposals([]);

        await reprocessArticle(wiki.database, wiki.articleId);
        await wiki.worker.waitUntilIdle();

        expect((await wiki.loadPage("Heat pump")).sources).toMatchObject([{ excerpt: "Sie bewegt Wärme." }]);
    });
});
