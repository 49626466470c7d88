import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import type { FileStore } from "@/models/fileStore";
import type { Database } from "@/storage/database";
import { getQueueCounts } from "@/storage/jobCounts";
import { createFakeFetch } from "@test/createFakeFetch";
import { createFaultyDriver, type DatabaseFault } from "@test/createFaultyDriver";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakeSystemAI";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { TIDES_TEXT } from "@test/pipelineFixtures";
import { startTestWorker } from "@test/startTestWorker";

const PDF_URL = "https://example.com/tides.pdf";
const PHOTO = { kind: "photo", sourceUri: "file:///picked.jpg", title: "Photo" } as const;

type Library = { databaseBytes: Buffer | undefined; bytesByUri: Map<string, Uint8Array> };
type Operation = (database: Database, files: FileStore) => Promise<unknown>;

async function getOnlyArticleId(database: Database): Promise<string> {
    return (await database.selectFirstRow<{ id: string }>("SELECT id FROM articles"))!.id;
}

const savePhoto: Operation = (database, files) => saveFileArticle(database, files, PHOTO);

const OPERATIONS: [string, Operation][] = [
    ["saving a photo", savePhoto],
    ["saving a link to a German PDF", (database) => saveTextArticle(database, PDF_URL)],
    ["correcting", async (database) => addCorrection(database, await getOnlyArticleId(database), "It is the Sun")],
    ["deleting", async (database) => deleteArticle(database, await getOnlyArticleId(database))],
];

/** Returns the content of the library without its IDs and timestamps. */
async function readState(database: Database, files: FileStore) {
    return {
        articles: await database.selectRows(
            "SELECT title, status, summaryPoints, originalText, translatedText FROM articles ORDER BY rowid",
        ),
        concepts: await database.selectRows("SELECT title, summary, sourceCount FROM concepts ORDER BY title"),
        tags: await database.selectRows("SELECT name, articleCount FROM tags"),
        corrections: await database.selectRows("SELECT text, applied FROM corrections"),
        queueCounts: await getQueueCounts(database),
        fileCount: (await files.listFileRefs()).length,
        violations: await findInvariantViolations(database, files),
    };
}

/** Runs `operation` on a copy of `library`. After a termination the app restarts, and the user repeats a failed action. */
async function runWithFault(library: Library, operation: Operation, fault: DatabaseFault | null) {
    const connection = openNodeConnection(library.databaseBytes);
    const driver = createFaultyDriver(createNodeSqliteDriver(connection));
    const services = createTestServices({
        openSqliteDriver: async () => driver,
        systemAI: createFakeSystemAI({
            conceptTitles: ["Moon"],
            tagNames: ["Sea"],
            tasks: { recognizeText: async () => TIDES_TEXT },
        }),
        fetch: createFakeFetch({ [PDF_URL]: { body: "%PDF-1.7" } }),
        pdfReader: { readPageTexts: async () => ["Der Mond ist nah. Das Meer steigt. Die Flut kommt."] },
    });
    library.bytesByUri.forEach((bytes, uri) => services.files.bytesByUri.set(uri, bytes));
    let app = await startTestWorker(services);

    driver.setFault(fault);
    const [outcome] = await Promise.allSettled([operation(app.database, services.files)]);
    await app.worker.waitUntilIdle();
    const writeCount = driver.getWriteCount();
    if (fault?.type === "termination") {
        await app.stopTestWorker();
        driver.setFault(null);
        app = await startTestWorker(services);
    }
    if (outcome.status === "rejected") {
        await operation(app.database, services.files);
    }
    await jest.advanceTimersByTimeAsync(10_000);
    await app.worker.waitUntilIdle();

    const state = await readState(app.database, services.files);
    await app.stopTestWorker();
    return {
        state,
        writeCount,
        library: { databaseBytes: connection.serialize(), bytesByUri: services.files.bytesByUri },
    };
}

let photoLibrary: Library;

beforeAll(async () => {
    jest.useFakeTimers();
    // The worker logs each injected fault.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const emptyLibrary = { databaseBytes: undefined, bytesByUri: new Map([[PHOTO.sourceUri, new Uint8Array(1)]]) };
    photoLibrary = (await runWithFault(emptyLibrary, savePhoto, null)).library;
});

describe.each(["termination", "diskFull"] as const)("%s at any database write", (type) => {
    test.each(OPERATIONS)("%s reaches the same final state", async (_name, operation) => {
        const expected = await runWithFault(photoLibrary, operation, null);
        expect(expected.state.violations).toEqual([]);
        expect(expected.writeCount).toBeGreaterThan(10);

        for (let writeIndex = 0; writeIndex < expected.writeCount; writeIndex++) {
            const { state } = await runWithFault(photoLibrary, operation, { type, writeIndex });

            expect({ writeIndex, state }).toEqual({ writeIndex, state: expected.state });
        }
    });
});
