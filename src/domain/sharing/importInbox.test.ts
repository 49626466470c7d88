import { deleteArticle } from "@/domain/articles/deleteArticle";
import { mergeDuplicateArticle } from "@/domain/articles/mergeDuplicateArticle";
import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import type { Worker } from "@/domain/pipeline/startWorker";
import { importInbox } from "@/domain/sharing/importInbox";
import { InputError } from "@/models/errors";
import { countArticles } from "@/storage/articles";
import type { Database } from "@/storage/database";
import { findRecord } from "@/storage/records";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { listArticleTagNames, proposeTags } from "@test/factories/tagFactories";
import { startTestWorker } from "@test/startTestWorker";
import { SHARED_PAGE_HTML, SHARED_PAGE_URL } from "@test/support/sharedPage";

const ENTRY_FIELDS = { version: 1, createdAt: 1_700_000_000_000 } as const;
const HOUR_MS = 60 * 60_000;

let services: ReturnType<typeof createTestServices<object>>;
let database: Database;
let worker: Worker;

beforeEach(async () => {
    services = createTestServices();
    ({ database, worker } = await startTestWorker(services));
});

afterEach(() => jest.restoreAllMocks());

async function processInbox(): Promise<void> {
    await importInbox({ services, database });
    await worker.waitUntilIdle();
}

function silenceErrorLog(): void {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
}

function shareText(entryId: string, text = "A note about tides."): void {
    services.shareInbox.addEntry(entryId, { ...ENTRY_FIELDS, kind: "text", text });
}

function sharePage(entryId: string): void {
    const manifest = { ...ENTRY_FIELDS, kind: "url", url: SHARED_PAGE_URL, fileName: "attachment.html" } as const;
    services.shareInbox.addEntry(entryId, manifest, { "attachment.html": SHARED_PAGE_HTML });
}

function shareFile(entryId: string, kind: "pdf" | "photo" | "audio", fileName: string): void {
    services.shareInbox.addEntry(entryId, { ...ENTRY_FIELDS, kind, fileName, title: "Tides" }, { [fileName]: "bytes" });
}

function selectTags(itemIds: string[], tagNames: string[], revision = 1): void {
    services.shareInbox.addEntry(`tags-${revision}`, { ...ENTRY_FIELDS, kind: "tags", itemIds, tagNames, revision });
}

describe("items", () => {
    test("saves an entry under its ID, dated when it was shared", async () => {
        shareText("item");

        await processInbox();

        expect(await findRecord(database, "article", "item")).toMatchObject({
            kind: "share",
            createdAt: 1_700_000_000_000,
        });
    });

    test("saves a link with a caption as a URL article", async () => {
        shareText("item", "Tides explained https://example.com/t");

        await processInbox();

        expect(await findRecord(database, "article", "item")).toMatchObject({
            kind: "url",
            sourceUrl: "https://example.com/t",
        });
    });

    test.each([
        ["pdf", "attachment.pdf", /\.pdf$/],
        ["photo", "attachment.HEIC", /\.heic$/],
        ["audio", "attachment.mp3", /\.mp3$/],
    ] as const)("copies and organizes a shared %s", async (kind, fileName, expectedFileRef) => {
        shareFile("item", kind, fileName);

        await processInbox();

        expect(await findRecord(database, "article", "item")).toMatchObject({
            kind,
            status: "done",
            fileRef: expect.stringMatching(expectedFileRef),
        });
    });

    test("saves a PDF once when it is shared twice from the same address", async () => {
        const manifest = { ...ENTRY_FIELDS, kind: "pdf", fileName: "a.pdf", url: "https://example.com/a.pdf" } as const;
        services.shareInbox.addEntry("first", manifest, { "a.pdf": "bytes" });
        services.shareInbox.addEntry("second", manifest, { "a.pdf": "bytes" });

        await processInbox();

        expect(await countArticles(database)).toBe(1);
    });

    test.each([
        ["failed", { body: "Forbidden", status: 403 }],
        ["returned a teaser", { body: SHARED_PAGE_HTML.replace(/<p>The Sun.*<\/p>/s, "") }],
    ])("repairs a saved article whose fetch %s", async (_outcome, page) => {
        services.fetch.pagesByUrl[SHARED_PAGE_URL] = page;
        const { articleId } = await saveUrlArticle(database, SHARED_PAGE_URL);
        await worker.waitUntilIdle();
        sharePage("item");

        await processInbox();

        expect(await findRecord(database, "article", articleId)).toMatchObject({
            status: "done",
            originalText: expect.stringContaining("narrowing bay"),
        });
    });
});

describe("failures", () => {
    test("does not import an entry again when its deletion was interrupted", async () => {
        silenceErrorLog();
        shareText("item");
        jest.spyOn(services.shareInbox, "deleteEntry").mockRejectedValueOnce(new Error("terminated"));
        await processInbox();
        await deleteArticle(database, "item");

        await processInbox();

        expect(await countArticles(database)).toBe(0);
        expect(await services.shareInbox.listEntryIds()).toEqual([]);
    });

    test.each([
        ["no manifest", { "attachment.pdf": "bytes" }],
        ["truncated JSON", { "manifest.json": '{"version":1,"ki' }],
        ["an unknown kind", { "manifest.json": '{"version":1,"createdAt":1,"kind":"video"}' }],
        ["a missing file", { "manifest.json": '{"version":1,"createdAt":1,"kind":"pdf","fileName":"a.pdf"}' }],
        ["a path as its file name", { "manifest.json": '{"version":1,"createdAt":1,"kind":"pdf","fileName":"../a"}' }],
    ])("imports the entry that follows one with %s", async (_fault, entryFiles) => {
        silenceErrorLog();
        services.shareInbox.writeEntryFiles("faulty", entryFiles);
        shareText("item");

        await processInbox();

        expect(await countArticles(database)).toBe(1);
    });

    test.each([
        [23, ["incomplete"]],
        [25, []],
    ])("after %i hours, leaves the incomplete entries %j", async (ageHours, expectedEntryIds) => {
        services.shareInbox.writeEntryFiles("incomplete", { "attachment.pdf": "bytes" });
        services.getCurrentTime = () => Date.now() + ageHours * HOUR_MS;

        await processInbox();

        expect(await services.shareInbox.listEntryIds()).toEqual(expectedEntryIds);
    });

    test("keeps an old item and its tags while the disk is full", async () => {
        silenceErrorLog();
        shareFile("item", "pdf", "attachment.pdf");
        selectTags(["item"], ["Ocean"]);
        services.getCurrentTime = () => Date.now() + 25 * HOUR_MS;
        jest.spyOn(services.files, "copyFile").mockRejectedValueOnce(new InputError("storageFull", "disk is full"));
        await processInbox();

        await processInbox();

        expect(await listArticleTagNames(database, "item")).toEqual(["Ocean"]);
    });
});

describe("tag selections", () => {
    test("applies a selection that is listed before its items", async () => {
        selectTags(["first", "second"], ["Ocean"]);
        shareText("first");
        shareText("second");

        await processInbox();

        expect(await listArticleTagNames(database, "first")).toEqual(["Ocean"]);
        expect(await listArticleTagNames(database, "second")).toEqual(["Ocean"]);
    });

    test("follows a selection that changes after the import", async () => {
        shareText("item");
        selectTags(["item"], ["Ocean"], 1);
        await processInbox();
        selectTags(["item"], ["Moon"], 2);

        await processInbox();

        expect(await listArticleTagNames(database, "item")).toEqual(["Moon"]);
    });

    test("applies the highest revision, whatever the order of the entries", async () => {
        shareText("item");
        selectTags(["item"], ["Moon"], 2);
        selectTags(["item"], ["Ocean"], 1);

        await processInbox();

        expect(await listArticleTagNames(database, "item")).toEqual(["Moon"]);
    });

    test("adds the tags of a duplicate to the saved article", async () => {
        const { articleId } = await saveUrlArticle(database, `${SHARED_PAGE_URL}?utm_source=feed`);
        sharePage("item");
        selectTags(["item"], ["Ocean"]);

        await processInbox();

        expect(await listArticleTagNames(database, articleId)).toEqual(["Ocean"]);
    });

    test("keeps a deselected tag that the saved article had before the share", async () => {
        const { articleId } = await saveUrlArticle(database, SHARED_PAGE_URL);
        await proposeTags(database, articleId, ["Ocean"]);
        shareText("item", SHARED_PAGE_URL);
        selectTags(["item"], ["Ocean"], 1);
        selectTags(["item"], [], 2);

        await processInbox();

        expect(await listArticleTagNames(database, articleId)).toEqual(["Ocean"]);
    });

    test("follows an item that was merged into another article after its import", async () => {
        const target = await insertTestArticle(database);
        sharePage("item");
        await processInbox();
        await database.runTransaction((transaction) => mergeDuplicateArticle(transaction, "item", target.id));
        selectTags(["item"], ["Ocean"]);

        await processInbox();

        expect(await listArticleTagNames(database, target.id)).toEqual(["Ocean"]);
    });
});
