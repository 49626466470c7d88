import { loadConceptPage } from "@/domain/concepts/loadConceptPage";
import { repairConcepts } from "@/domain/concepts/repair/repairConcepts";
import { findConceptById, listTopConcepts } from "@/storage/concepts";
import type { Database } from "@/storage/database";
import { deleteRecord, updateRecord } from "@/storage/records";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { findInvariantViolations } from "@test/findInvariantViolations";

async function createDatabaseWithTwoArticles(): Promise<Database> {
    const database = await createTestDatabase();
    await insertTestArticle(database, { id: "first", originalText: "Tides rise." });
    await insertTestArticle(database, { id: "second", originalText: "Tides fall." });
    return database;
}

function runRepair(database: Database, conceptIds: string[]): Promise<void> {
    return database.runTransaction((transaction) => repairConcepts(transaction, conceptIds));
}

describe.each([
    ["equal titles", { title: "Tide" }, { title: "Tides" }],
    ["equal English titles", { title: "Tide" }, { title: "Gezeiten", englishTitle: "Tide" }],
    ["opposite merges that left two redirects", { title: "Tide", mergedInto: "b" }, { title: "Ebb", mergedInto: "a" }],
    [
        "opposite merges that left two targets",
        { title: "Tide", absorbedConceptIds: ["b"] },
        { title: "Ebb", absorbedConceptIds: ["a"] },
    ],
    [
        "a source added to a merged concept",
        { title: "Tide", absorbedConceptIds: ["b"] },
        { title: "Ebb", mergedInto: "a" },
    ],
])("after %s", (_, firstFields, secondFields) => {
    test.each(["a", "b"])("repairing %s leaves the same concept with both sources", async (conceptId) => {
        const database = await createDatabaseWithTwoArticles();
        await insertTestConcept(database, { id: "a", sourceArticleIds: ["first"], ...firstFields });
        await insertTestConcept(database, {
            id: "b",
            sourceArticleIds: ["second"],
            summaryArticleIds: [],
            ...secondFields,
        });

        await runRepair(database, [conceptId]);

        expect(await listTopConcepts(database, 10)).toMatchObject([{ id: "a", sourceCount: 2 }]);
        expect(await findInvariantViolations(database)).toEqual([]);
    });
});

test("the survivor takes over the other's user-written summary and hidden state", async () => {
    const database = await createDatabaseWithTwoArticles();
    await insertTestConcept(database, { id: "a", sourceArticleIds: ["first"] });
    await insertTestConcept(database, {
        id: "b",
        sourceArticleIds: ["second"],
        hidden: true,
        isSummaryUserWritten: true,
        summary: "Mine.",
    });

    await runRepair(database, ["b"]);

    expect(await findConceptById(database, "a")).toMatchObject({ summary: "Mine.", hidden: true });
});

test("a concept with a source is no longer merged when its target was deleted", async () => {
    const database = await createDatabaseWithTwoArticles();
    await insertTestConcept(database, { id: "a", title: "Tide", sourceArticleIds: [] });
    await insertTestConcept(database, { id: "b", title: "Ebb", sourceArticleIds: ["second"], mergedInto: "a" });
    await database.runTransaction((transaction) => deleteRecord(transaction, "concept", "a", "system"));

    await runRepair(database, ["a"]);

    expect(await listTopConcepts(database, 10)).toMatchObject([{ title: "Ebb" }]);
});

test("removes what another device derived from a deleted article", async () => {
    const database = await createDatabaseWithTwoArticles();
    const keyPoints = [{ text: "Tides rise.", articleIds: ["first"] }];
    await insertTestConcept(database, {
        id: "a",
        sourceArticleIds: ["first", "second"],
        keyPoints,
        summary: "They rise.",
    });
    await database.runTransaction((transaction) => deleteRecord(transaction, "article", "first", "user"));

    await runRepair(database, ["a"]);

    expect(await findConceptById(database, "a")).toMatchObject({ keyPoints: [], summary: "" });
    expect(await findInvariantViolations(database)).toEqual([]);
});

test("a point whose source has not arrived is kept but not shown", async () => {
    const database = await createDatabaseWithTwoArticles();
    const keyPoints = [{ text: "Tides turn.", articleIds: ["pending"] }];
    await insertTestConcept(database, { id: "a", sourceArticleIds: ["first"], keyPoints });

    await runRepair(database, ["a"]);

    expect(await findConceptById(database, "a")).toMatchObject({ keyPoints });
    expect(await loadConceptPage(database, "a")).toMatchObject({ hasGeneratedPoints: false });
});

test("quotes the same paragraph when another device's translation has won", async () => {
    const database = await createDatabaseWithTwoArticles();
    await insertTestConcept(database, { id: "a", sourceArticleIds: ["first"] });
    await database.runTransaction((transaction) =>
        updateRecord(transaction, "article", "first", { translatedText: "Die Flut steigt." }, "system"),
    );

    await runRepair(database, ["a"]);

    expect(await loadConceptPage(database, "a")).toMatchObject({ sources: [{ excerpt: "Die Flut steigt." }] });
});

test("a second repair changes no record", async () => {
    const database = await createDatabaseWithTwoArticles();
    await insertTestConcept(database, { id: "a", sourceArticleIds: ["first"] });
    await insertTestConcept(database, { id: "b", sourceArticleIds: ["first", "second"] });
    await insertTestConcept(database, { id: "c", title: "Moon", sourceArticleIds: ["first", "second"] });
    await runRepair(database, ["a", "b", "c"]);
    const expectedOutbox = await database.selectRows("SELECT * FROM outbox");

    await runRepair(database, ["a", "b", "c"]);

    expect(await database.selectRows("SELECT * FROM outbox")).toEqual(expectedOutbox);
});
