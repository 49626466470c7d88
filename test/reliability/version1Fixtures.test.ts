import { readFileSync } from "node:fs";
import path from "node:path";

import { restoreBackup } from "@/domain/backup/restoreBackup";
import { searchArticles } from "@/domain/search/searchArticles";
import type { Database } from "@/storage/database";
import { VERSION_1_SCHEMA } from "@/storage/migrations/version1/schema";
import { findRecord, selectRecords } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { findTombstone } from "@/storage/tombstones";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { startTestApp } from "@test/startTestApp";
import { createArticleHtml } from "@test/support/pipelineFixtures";

// The fixtures stand for the data of existing installations. Never regenerate them: add a migration instead.

function readFixture(fileName: string): Buffer {
    return readFileSync(path.join(__dirname, "../fixtures", fileName));
}

async function openSqliteDriver() {
    return createNodeSqliteDriver(openNodeConnection(readFixture("version1.db")));
}

function openFixtureDatabase(): Promise<Database> {
    return createTestDatabase({ openSqliteDriver });
}

async function restoreFixtureBackup(): Promise<Database> {
    const database = await createTestDatabase();
    const files = createMemoryFileStore();
    files.bytesByUri.set("file:///backup.jsonl", readFixture("version1-backup.jsonl"));
    await restoreBackup({ database, files, uri: "file:///backup.jsonl" });
    return database;
}

describe.each([
    ["database", openFixtureDatabase],
    ["backup", restoreFixtureBackup],
])("the version 1 %s", (_name, loadFixture) => {
    test.each([
        [
            "article",
            "createdAt",
            [
                {
                    id: "page",
                    title: "How tides work",
                    titleOrigin: "user",
                    sourceUrl: "https://example.com/tides",
                    status: "done",
                },
                {
                    id: "japanese",
                    originalTitle: "月と潮",
                    originalText: "月が潮を引く。🌊",
                    translatedText: "The Moon pulls the tide. 🌊",
                },
                { id: "queued", title: "Saved offline", status: "queued" },
            ],
        ],
        ["correction", "createdAt", [{ articleId: "page", text: "The Sun also pulls", applied: true }]],
        ["tag", "name", [{ name: "Favorites" }, { name: "Ocean" }]],
        [
            "articleTag",
            "articleId, auto",
            [
                { articleId: "japanese", auto: true },
                { articleId: "page", auto: false },
                { articleId: "page", auto: true },
            ],
        ],
        [
            "conceptSource",
            "articleId",
            [
                { articleId: "japanese", excerpt: "The Moon pulls the tide." },
                { articleId: "japanese", excerpt: "The Moon pulls the tide." },
                { articleId: "page", excerpt: "The Moon causes the tides." },
                { articleId: "page", excerpt: "The Moon causes the tides." },
            ],
        ],
        [
            "concept",
            "title",
            [
                { title: "Moon", summary: "My own summary.", userEdited: true },
                {
                    title: "Tide",
                    summary: "Summary of Tide.",
                    keyPoints: [{ articleIds: ["page"] }, { articleIds: ["japanese"] }],
                },
            ],
        ],
        ["conceptLink", "id", [{ proposedByArticleIds: [] }]],
        ["chatThread", "createdAt", [{ title: "When do harbors fill?" }]],
        [
            "chatMessage",
            "createdAt",
            [
                { role: "user", text: "When do harbors fill?" },
                { role: "assistant", citations: [{ citationNumber: 1, articleId: "page" }] },
            ],
        ],
    ] as const)("has its %s records", async (type, sortColumns, expectedRecords) => {
        const records = await selectRecords(await loadFixture(), type, `ORDER BY ${sortColumns}`);

        expect(records).toMatchObject(expectedRecords);
    });

    test.each([
        ["harb", "page"],
        ["潮を", "japanese"],
    ])("is searchable for %s", async (query, expectedId) => {
        expect(await searchArticles(await loadFixture(), { query, tagId: null, limit: 10 })).toEqual([expectedId]);
    });

    test("satisfies the invariants", async () => {
        expect(await findInvariantViolations(await loadFixture())).toEqual([]);
    });
});

test("the version 1 database has its settings", async () => {
    expect(await getSettings(await openFixtureDatabase())).toMatchObject({ appearance: "dark", interfaceLang: "de" });
});

test("the version 1 database has its tombstone", async () => {
    expect(await findTombstone(await openFixtureDatabase(), "article", "deleted")).toMatchObject({ mergedInto: null });
});

test("the job in the version 1 database runs to completion", async () => {
    const fetch = createFakeFetch({ "https://example.com/queued": { body: createArticleHtml() } });
    const { database, worker } = await startTestApp(createTestServices({ openSqliteDriver, fetch }));

    await worker.waitUntilIdle();

    expect(await findRecord(database, "article", "queued")).toMatchObject({ status: "done" });
});

test("the version 1 migration creates the schema of the version 1 database", () => {
    const schemaQuery = "SELECT name, sql FROM sqlite_schema ORDER BY name";

    const migratedSchema = openNodeConnection().exec(VERSION_1_SCHEMA).prepare(schemaQuery).all();

    expect(migratedSchema).toEqual(openNodeConnection(readFixture("version1.db")).prepare(schemaQuery).all());
});
