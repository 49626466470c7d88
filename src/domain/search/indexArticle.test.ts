import fc from "fast-check";

import { deleteArticle } from "@/domain/articles/deleteArticle";
import { indexArticle } from "@/domain/search/indexArticle";
import { splitPassages } from "@/domain/search/splitPassages";
import type { Database } from "@/storage/database";
import { updateRecord, type RecordChanges } from "@/storage/records";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertIndexedArticle } from "@test/factories/insertIndexedArticle";
import { searchLibrary } from "@test/support/searchLibrary";

function updateAndIndex(database: Database, articleId: string, changes: RecordChanges<"article">): Promise<void> {
    return database.runTransaction(async (transaction) => {
        await updateRecord(transaction, "article", articleId, changes, "user");
        await indexArticle(transaction, articleId);
    });
}

function listPassageTexts(text: string): string[] {
    return [...splitPassages(text)].map(({ start, end }) => text.slice(start, end));
}

describe("indexArticle", () => {
    test("replaces the passages of a changed text", async () => {
        const database = await createTestDatabase();
        await insertIndexedArticle(database, { id: "article", originalText: "Barnacle. ".repeat(500) });

        await updateAndIndex(database, "article", { originalText: "Limpet." });

        expect(await searchLibrary(database, "barnacle")).toEqual([]);
        expect(await searchLibrary(database, "limpet")).toEqual(["article"]);
    });

    test("removes the previous title from the index after a rename", async () => {
        const database = await createTestDatabase();
        await insertIndexedArticle(database, { id: "article", title: "Barnacle" });

        await updateAndIndex(database, "article", { title: "Limpet" });

        expect(await searchLibrary(database, "barnacle")).toEqual([]);
    });

    test("reports no change for an article that is already indexed", async () => {
        const database = await createTestDatabase();
        const { id } = await insertIndexedArticle(database);
        const listener = jest.fn();
        database.subscribeToChanges(listener);

        await database.runTransaction((transaction) => indexArticle(transaction, id));

        expect(listener).not.toHaveBeenCalled();
    });

    test("leaves no word of a deleted article, or of its earlier text, in the file after a segment merge", async () => {
        const connection = openNodeConnection();
        const database = await createTestDatabase({ openSqliteDriver: async () => createNodeSqliteDriver(connection) });
        await insertIndexedArticle(database, { id: "article", title: "Quokka", originalText: "A xylophone." });
        await updateAndIndex(database, "article", { originalText: "A zeppelin." });
        await insertIndexedArticle(database, { originalText: "Another article. ".repeat(5000) });

        await deleteArticle(database, "article");
        connection.exec("INSERT INTO passageIndex (passageIndex) VALUES ('optimize')");

        expect(
            connection
                .serialize()
                .toString("latin1")
                .match(/uokka|ylophone|eppelin/g),
        ).toBeNull();
    });

    test("finds the last word of 2,000,000 characters", async () => {
        const database = await createTestDatabase();

        await insertIndexedArticle(database, {
            id: "book",
            originalText: " Limpet.".padStart(2_000_000, "The oceanographer measured. "),
        });

        expect(await searchLibrary(database, "limpet")).toEqual(["book"]);
    });

    test("lets timers run at least once per 50,000 indexed characters", async () => {
        const database = await createTestDatabase();
        const onTimer = jest.fn();
        const timer = setInterval(onTimer, 0);

        await insertIndexedArticle(database, { originalText: "The tide. ".repeat(50_000) });
        clearInterval(timer);

        expect(onTimer.mock.calls.length).toBeGreaterThanOrEqual(10);
    });

    test("finds a phrase across the cut in a text without punctuation", async () => {
        const database = await createTestDatabase();

        await insertIndexedArticle(database, {
            id: "article",
            originalText: `${"海".repeat(278)}机器学习${"海".repeat(50)}`,
        });

        expect(await searchLibrary(database, "机器学习")).toEqual(["article"]);
    });
});

describe("splitPassages", () => {
    test("ends a passage with a paragraph rather than with a later sentence", () => {
        const paragraph = `${"The tide turns. ".repeat(35)}\n\n`;

        expect(listPassageTexts(paragraph.repeat(2))).toEqual([paragraph, paragraph]);
    });

    test("covers any text with passages of whole code points and at most 280 tokens", () => {
        const run = fc.tuple(fc.constantFrom("word ", "x", "。", ". ", "\n", "潮", "𠮷"), fc.nat(400));
        const anyText = fc.array(run).map((runs) => runs.map(([unit, count]) => unit.repeat(count)).join(""));
        const property = fc.property(anyText, (text) => {
            let coveredLength = 0;
            for (const { start, end } of splitPassages(text)) {
                expect(start).toBeLessThanOrEqual(coveredLength);
                expect(estimateTokenCount(text.slice(start, end))).toBeLessThanOrEqual(280);
                expect(text.slice(start, end)).not.toMatch(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/);
                coveredLength = end;
            }
            expect(coveredLength).toBe(text.length);
        });

        fc.assert(property, { seed: 6 });
    });
});
