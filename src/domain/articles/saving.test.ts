import { deriveTitleFromText, deriveTitleFromUrl } from "@/domain/articles/articleTitles";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import { InputError } from "@/models/errors";
import { countArticles, getArticle } from "@/storage/articles";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";

test("saving writes only the article and its job", async () => {
    const database = await createTestDatabase();
    const changedTypes: string[] = [];
    database.subscribeToChanges((changes) => changedTypes.push(...changes.map(({ type }) => type)));

    await saveTextArticle(database, "Test note");

    expect(changedTypes).toEqual(["article", "job"]);
});

test("a URL that differs only in case, tracking parameters and fragment is already saved", async () => {
    const database = await createTestDatabase();
    const { articleId } = await saveUrlArticle(database, "https://example.com/a");

    const result = await saveUrlArticle(database, "Example.com/a/?utm_source=x&fbclid=1#top");

    expect(result).toEqual({ articleId, isDuplicate: true });
});

test("URLs that differ in a content parameter are two articles", async () => {
    const database = await createTestDatabase();

    await saveUrlArticle(database, "https://example.com/p?id=1");
    await saveUrlArticle(database, "https://example.com/p?id=2");

    expect(await countArticles(database)).toBe(2);
});

test("two concurrent saves of one URL create one article", async () => {
    const database = await createTestDatabase();

    await Promise.all([saveUrlArticle(database, "example.com/a"), saveUrlArticle(database, "example.com/a")]);

    expect(await countArticles(database)).toBe(1);
});

test("the URL of a deleted article can be saved again", async () => {
    const database = await createTestDatabase();
    const { articleId } = await saveUrlArticle(database, "https://example.com/a");
    await deleteArticle(database, articleId);

    expect(await saveUrlArticle(database, "https://example.com/a")).toMatchObject({ isDuplicate: false });
});

test.each([saveTextArticle, saveUrlArticle])("%p saves a link with a caption as a URL article", async (saveArticle) => {
    const database = await createTestDatabase();

    const { articleId } = await saveArticle(database, "Tides explained https://example.com/t");

    expect(await getArticle(database, articleId)).toMatchObject({
        kind: "url",
        sourceUrl: "https://example.com/t",
        title: "Tides explained",
        status: "queued",
    });
});

test.each(["not a link", "ftp://example.com/a", "file:///notes.txt"])("refuses %s as a URL", async (input) => {
    await expect(saveUrlArticle(await createTestDatabase(), input)).rejects.toMatchObject({ code: "urlInvalid" });
});

test("accepts text of 50,000 supplementary code points", async () => {
    const result = await saveTextArticle(await createTestDatabase(), "𠮷".repeat(50_000));

    expect(result.isDuplicate).toBe(false);
});

test.each([50_001, 500_000])("refuses text of %i characters and names the limit", async (characterCount) => {
    const result = saveTextArticle(await createTestDatabase(), "a".repeat(characterCount));

    await expect(result).rejects.toMatchObject({ code: "textTooLong", details: { limit: 50_000 } });
});

test.each([
    { kind: "pdf", byteCount: 50_000_001, audioDurationSeconds: null, code: "fileTooLarge" },
    { kind: "photo", byteCount: 0, audioDurationSeconds: null, code: "fileUnreadable" },
    { kind: "audio", byteCount: 1, audioDurationSeconds: 3_601, code: "audioTooLong" },
] as const)("refuses a $kind file with $code", async ({ byteCount, code, ...fields }) => {
    const files = { ...createMemoryFileStore(), getByteCount: async () => byteCount };

    const result = saveFileArticle(await createTestDatabase(), files, {
        ...fields,
        sourceUri: "file:///a",
        title: "A",
    });

    await expect(result).rejects.toMatchObject({ code });
});

test("a full disk leaves no article", async () => {
    const database = await createTestDatabase();
    const files = createMemoryFileStore();
    files.bytesByUri.set("file:///a.pdf", new Uint8Array(1));
    files.copyFile = () => Promise.reject(new InputError("storageFull", "The disk is full"));

    const result = saveFileArticle(database, files, { kind: "pdf", sourceUri: "file:///a.pdf", title: "A" });

    await expect(result).rejects.toMatchObject({ code: "storageFull" });
    expect(await countArticles(database)).toBe(0);
});

test.each([
    ["Test note", "Test note", "provisional"],
    ["# Tides\nThe Moon causes them.", "Tides", "source"],
    ["How tides work\n\nThe Moon causes them.", "How tides work", "source"],
    ["The Moon causes the tides. Most coasts see two.", "The Moon causes the tides", "provisional"],
    ["The Moon causes the\ntides on every coast.", "The Moon causes the", "provisional"],
    ["潮".repeat(100), `${"潮".repeat(26)}…`, "provisional"],
])("derives a title from %j", (text, title, titleOrigin) => {
    expect(deriveTitleFromText(text)).toEqual({ title, titleOrigin });
});

test.each([
    ["https://www.example.com/", "example.com"],
    ["https://example.com/wiki/%E6%BD%AE?id=1", "example.com/wiki/潮"],
    ["https://example.com/%92%AA", "example.com/%92%AA"],
])("derives a title from the URL %s", (url, expectedTitle) => {
    expect(deriveTitleFromUrl(url)).toBe(expectedTitle);
});
