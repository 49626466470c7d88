import { LANGUAGES } from "@/models/language";
import { openDatabase } from "@/storage/openDatabase";
import { findRecord, selectRecords } from "@/storage/records";
import { createExtractiveSystemAI } from "@dev/extractiveSystemAI";
import { generateLargeLibrary, HUB_CONCEPT_ID } from "@dev/scenarios/large/generateLargeLibrary";
import { loadSampleLibrary } from "@dev/scenarios/sample/loadSampleLibrary";
import { SAMPLE_CONCEPTS } from "@dev/scenarios/sample/sampleContent";
import { withSamplePages } from "@dev/scenarios/sample/withSamplePages";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { findInvariantViolations } from "@test/findInvariantViolations";
import type { Database } from "@/storage/database";

async function openSampleLibrary(languageTag: string): Promise<Database> {
    const services = createTestServices({
        systemAI: createExtractiveSystemAI(),
        fetch: withSamplePages(createFakeFetch()),
        getDeviceLanguageTag: () => languageTag,
    });
    await loadSampleLibrary(services);
    return openDatabase(services);
}

function listPageTexts(concepts: { title: string; summary: string; keyPoints: { text: string }[] }[]): string[][] {
    return concepts
        .map(({ title, summary, keyPoints }) => [title, summary, ...keyPoints.map(({ text }) => text)])
        .sort();
}

describe("the sample library", () => {
    let database: Database;

    beforeAll(async () => {
        database = await openSampleLibrary("en-US");
    });

    test("keeps the invariants", async () => {
        expect(await findInvariantViolations(database)).toEqual([]);
    });

    test("organizes every article except the link that needs a sign-in", async () => {
        const unfinishedArticles = await selectRecords(database, "article", "WHERE status <> 'done'");

        expect(unfinishedArticles).toMatchObject([{ id: "storage-outlook", errorCode: "pageNeedsSignIn" }]);
    });

    test("has a prepared translation for every block", async () => {
        expect(await selectRecords(database, "article", "WHERE translatedText LIKE '%[Untranslated]%'")).toEqual([]);
    });

    test("answers each chat with its prepared citations", async () => {
        const answers = await selectRecords(database, "chatMessage", "WHERE role = 'assistant' ORDER BY createdAt");

        expect(answers.map(({ citations }) => citations.map(({ articleId }) => articleId))).toEqual([
            ["starter"],
            ["radiator-test", "walk-home"],
            ["planned-forgetting", "naps"],
        ]);
    });

    test.each(LANGUAGES)("publishes every prepared concept page on a device set to %s", async (language) => {
        const concepts = await selectRecords(await openSampleLibrary(language), "concept", "WHERE lang = ?", [
            language,
        ]);

        expect(listPageTexts(concepts)).toEqual(listPageTexts(SAMPLE_CONCEPTS.filter(({ lang }) => lang === language)));
    });
});

describe("the large library", () => {
    let database: Database;

    beforeAll(async () => {
        database = await createTestDatabase();
        await generateLargeLibrary(database, 503);
    });

    test("keeps the invariants", async () => {
        expect(await findInvariantViolations(database)).toEqual([]);
    });

    test("gives the hub concept 500 sources", async () => {
        const sources = await selectRecords(database, "conceptSource", "WHERE conceptId = ?", [HUB_CONCEPT_ID]);

        expect(sources).toHaveLength(500);
    });

    test("cites the long article near its end", async () => {
        const article = await findRecord(database, "article", "article-0");
        const source = await findRecord(database, "conceptSource", `${HUB_CONCEPT_ID}_article-0`);

        expect(article?.originalText.indexOf(source?.excerpt ?? "")).toBeGreaterThan(90_000);
    });
});
