import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { removeCorrection } from "@/domain/articles/removeCorrection";
import { renameArticle } from "@/domain/articles/renameArticle";
import { inspectBackup } from "@/domain/backup/inspectBackup";
import { restoreBackup } from "@/domain/backup/restoreBackup";
import { writeBackup } from "@/domain/backup/writeBackup";
import { saveQuestion } from "@/domain/chat/saveMessages";
import { deleteThread } from "@/domain/chat/threads";
import { editConcept } from "@/domain/concepts/editConcept";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { searchArticles } from "@/domain/search/searchArticles";
import { detachTag } from "@/domain/tags/detachTag";
import { getArticle } from "@/storage/articles";
import { listArticleTags } from "@/storage/articleTags";
import { listChatMessages } from "@/storage/chatMessages";
import { listArticleConcepts } from "@/storage/conceptSources";
import { listCorrections } from "@/storage/corrections";
import { findRecord, selectRecords } from "@/storage/records";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { insertGeneratedLibrary } from "@test/sync/insertGeneratedLibrary";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startSyncDevice, syncDevices } from "@test/sync/startSyncDevice";

/** Backs up two articles about "Tide". The first is also the only source of "Moon", and has a correction. */
async function createBackedUpLibrary() {
    const device = await startSyncDevice();
    const { database, worker } = device;
    const articleId = await device.saveArticle("The Moon causes the tide.");
    await addCorrection(database, articleId, "The Sun contributes too.");
    await device.saveArticle("The tide falls.");
    const { threadId } = await saveQuestion(database, null, "What causes the tide?");
    const files = createMemoryFileStore();
    const { uri } = await writeBackup({ database, files });
    const [moon, tide] = await selectRecords(database, "concept", "ORDER BY title");
    return { device, database, worker, files, uri, articleId, threadId, moonId: moon!.id, tideId: tide!.id };
}

type BackedUpLibrary = Awaited<ReturnType<typeof createBackedUpLibrary>>;

describe("restoring into an empty database", () => {
    test("gives identical records at 1,000 articles", async () => {
        const [source, database, files] = [
            await createTestDatabase(),
            await createTestDatabase(),
            createMemoryFileStore(),
        ];
        await insertGeneratedLibrary(source, 1000, 1);
        const { uri } = await writeBackup({ database: source, files });

        const { counts } = await restoreBackup({ database, files, uri });

        expect(counts).toMatchObject({ article: 1000, articleTag: 1000, conceptSource: 1000, concept: 100, tag: 20 });
        expect(await readLibrarySnapshot(database)).toEqual(await readLibrarySnapshot(source));
    });

    test("gives a processed library that is identical and consistent", async () => {
        const library = await createBackedUpLibrary();
        const database = await createTestDatabase();

        await restoreBackup({ ...library, database });

        expect(await readLibrarySnapshot(database)).toEqual(await readLibrarySnapshot(library.database));
        expect(await findInvariantViolations(database)).toEqual([]);
    });

    test("indexes the articles for search", async () => {
        const library = await createBackedUpLibrary();
        const database = await createTestDatabase();

        await restoreBackup({ ...library, database });

        expect(await searchArticles(database, { query: "causes", tagId: null, limit: 5 })).toEqual([library.articleId]);
    });

    test("changes nothing when it is cancelled", async () => {
        const library = await createBackedUpLibrary();
        const database = await createTestDatabase();
        const controller = new AbortController();

        const restore = restoreBackup({
            ...library,
            database,
            signal: controller.signal,
            onProgress: () => controller.abort(),
        });

        await expect(restore).rejects.toMatchObject({ code: "cancelled" });
        expect(await selectRecords(database, "article", "")).toEqual([]);
    });
});

describe("restoring after a deletion", () => {
    test("revives the article with its concepts, tags and corrections", async () => {
        const { database, files, uri, articleId } = await createBackedUpLibrary();
        await deleteArticle(database, articleId);

        await restoreBackup({ database, files, uri });

        expect(await listArticleConcepts(database, articleId)).toMatchObject([{ title: "Moon" }, { title: "Tide" }]);
        expect(await listArticleTags(database, articleId)).toMatchObject([{ name: "Ocean" }]);
        expect(await listCorrections(database, [articleId])).toMatchObject([{ text: "The Sun contributes too." }]);
        expect(await findInvariantViolations(database)).toEqual([]);
    });

    test("returns the article's point to a concept that was edited in the meantime", async () => {
        const { database, worker, files, uri, articleId, tideId } = await createBackedUpLibrary();
        await deleteArticle(database, articleId);
        await editConcept(database, tideId, { summary: "My own words." });
        await worker.waitUntilIdle();

        await restoreBackup({ database, files, uri });
        await worker.waitUntilIdle();

        expect(await findRecord(database, "concept", tideId)).toMatchObject({
            summary: "My own words.",
            keyPoints: [{ text: "The tide falls." }, { text: "The Moon causes the tide." }],
        });
    });

    test("leaves out a correction that the user had removed before", async () => {
        const { database, files, uri, articleId } = await createBackedUpLibrary();
        const [correction] = await listCorrections(database, [articleId]);
        await removeCorrection(database, correction!.id);
        await deleteArticle(database, articleId);

        await restoreBackup({ database, files, uri });

        expect(await listCorrections(database, [articleId])).toEqual([]);
    });

    test("revives a chat thread with its messages", async () => {
        const { database, files, uri, threadId } = await createBackedUpLibrary();
        await deleteThread(database, threadId);

        await restoreBackup({ database, files, uri });

        expect(await listChatMessages(database, threadId)).toMatchObject([{ text: "What causes the tide?" }]);
    });

    test("revives the article on a device that has synced the deletion", async () => {
        const { device, database, files, uri, articleId } = await createBackedUpLibrary();
        const tablet = await startSyncDevice({ cloud: device.syncStore.cloud });
        await deleteArticle(database, articleId);
        await syncDevices(device, tablet);

        await restoreBackup({ database, files, uri });
        await syncDevices(device, tablet);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ status: "done" });
        expect(await listArticleConcepts(tablet.database, articleId)).toHaveLength(2);
    });

    test("changes nothing the second time", async () => {
        const { database, worker, files, uri, articleId } = await createBackedUpLibrary();
        await deleteArticle(database, articleId);
        await restoreBackup({ database, files, uri });
        await worker.waitUntilIdle();
        const snapshot = await readLibrarySnapshot(database);

        await restoreBackup({ database, files, uri });
        await worker.waitUntilIdle();

        expect(await readLibrarySnapshot(database)).toEqual(snapshot);
    });
});

test.each<[string, (library: BackedUpLibrary) => Promise<unknown>]>([
    ["a renamed article", ({ database, articleId }) => renameArticle(database, articleId, "Renamed")],
    ["an edited summary", ({ database, tideId }) => editConcept(database, tideId, { summary: "My own words." })],
    ["merged concepts", ({ database, moonId, tideId }) => mergeConcepts(database, moonId, tideId)],
    ["a removed tag", ({ database, articleId }) => detachTag(database, articleId, "Ocean")],
    [
        "a removed correction",
        async ({ database, articleId }) =>
            removeCorrection(database, (await listCorrections(database, [articleId]))[0]!.id),
    ],
    ["a new article", ({ device }) => device.saveArticle("The tide turns.")],
])("a restore keeps a later change: %s", async (_description, changeLibrary) => {
    const library = await createBackedUpLibrary();
    await changeLibrary(library);
    await library.worker.waitUntilIdle();
    const snapshot = await readLibrarySnapshot(library.database);

    await restoreBackup(library);

    expect(await readLibrarySnapshot(library.database)).toEqual(snapshot);
});

describe("validation", () => {
    test("counts the records of a valid file", async () => {
        const { files, uri } = await createBackedUpLibrary();

        const { counts } = await inspectBackup({ files, uri });

        expect(counts).toEqual({
            article: 2,
            correction: 1,
            tag: 1,
            articleTag: 2,
            conceptSource: 3,
            concept: 2,
            conceptLink: 0,
            chatThread: 1,
            chatMessage: 1,
        });
    });

    test.each<[string, (text: string) => string, string]>([
        ["is empty", () => "", "backupInvalid"],
        ["is a list of links", () => "https://example.com/a\n", "backupInvalid"],
        ["has a newer version", (text) => text.replace('"formatVersion":1', '"formatVersion":2'), "backupTooNew"],
        ["ends inside a record", (text) => text.slice(0, text.lastIndexOf('"record"')), "backupTruncated"],
        ["ends before its trailer", (text) => text.slice(0, text.indexOf('{"counts"')), "backupTruncated"],
        ["ends inside its trailer", (text) => text.slice(0, -2), "backupTruncated"],
        ["lacks a line", (text) => text.replace(/\{"type":"tag".*\n/, ""), "backupInvalid"],
        ["has an invalid field", (text) => text.replace('"role":"user"', '"role":"admin"'), "backupInvalid"],
        ["has a join record with a wrong ID", (text) => text.replace('"tagId":"', '"tagId":"x'), "backupInvalid"],
        [
            "names a file outside the file store",
            (text) => text.replace('"fileRef":null', '"fileRef":"../a"'),
            "backupInvalid",
        ],
        ["continues after its trailer", (text) => text + text, "backupInvalid"],
        ["has a line of 33 MB", () => "x".repeat(33_000_000), "backupInvalid"],
    ])("refuses a file that %s and changes nothing", async (_description, corruptText, code) => {
        const { files, uri } = await createBackedUpLibrary();
        files.bytesByUri.set(uri, Buffer.from(corruptText(Buffer.from(files.bytesByUri.get(uri)!).toString())));
        const database = await createTestDatabase();

        await expect(inspectBackup({ files, uri })).rejects.toMatchObject({ code });
        await expect(restoreBackup({ database, files, uri })).rejects.toMatchObject({ code });
        expect(Object.values(await readLibrarySnapshot(database)).flat()).toEqual([]);
    });
});

test("a cancelled backup discards its file", async () => {
    const { database, files } = await createBackedUpLibrary();
    const writer = { ...(await files.createExportFile("backup")), discardFile: jest.fn() };
    const controller = new AbortController();

    const backup = writeBackup({
        database,
        files: { createExportFile: async () => writer },
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(backup).rejects.toMatchObject({ code: "cancelled" });
    expect(writer.discardFile).toHaveBeenCalledTimes(1);
});
