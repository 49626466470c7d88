import fc from "fast-check";
import Papa from "papaparse";

import { parseSavedDate } from "@/domain/linkImport/parseSavedDate";
import { previewLinkImport } from "@/domain/linkImport/previewLinkImport";
import { LinkImportError } from "@/models/linkImport";
import type { Database } from "@/storage/database";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";

const uri = "file:///picked/export";
const POCKET_CSV = "title,url,time_added,tags,status\nTides,https://example.com/t,1767323045,sea|Moon's pull,unread\n";
const TIDES_LINK = {
    url: "https://example.com/t",
    normalizedUrl: "https://example.com/t",
    title: "Tides",
    tagNames: ["sea", "Moon's pull"],
    savedAt: 1767323045000,
};

let database: Database;

beforeEach(async () => {
    database = await createTestDatabase();
});

function previewFile(content: string | Uint8Array, signal?: AbortSignal) {
    const files = createMemoryFileStore();
    files.bytesByUri.set(uri, new Uint8Array(Buffer.from(content)));
    return previewLinkImport({ database, files, uri, signal });
}

test.each([
    ["a Pocket CSV", POCKET_CSV],
    [
        "a Pocket CSV with a cursor",
        "title,url,time_added,cursor,tags,status\nTides,https://example.com/t,1767323045,7,sea|Moon's pull,unread",
    ],
    [
        "an Instapaper CSV with one row and six columns",
        `URL,Title,Selection,Folder,Timestamp,Tags\nhttps://example.com/t,Tides,,Unread,1767323045,"[""sea"",""Moon\\u0027s pull""]"`,
    ],
    [
        "a Readwise Reader CSV",
        `Title,URL,ID,Document tags,Saved date,Reading progress,Location,Seen\nTides,https://example.com/t,1,"['sea', ""Moon's pull""]",2026-01-02 03:04:05.000000+00:00,0,new,False`,
    ],
    [
        "a Raindrop CSV",
        `id,title,note,excerpt,url,folder,tags,created\n1,Tides,"Two\nlines",,https://example.com/t,Sea,"sea, Moon's pull",2026-01-02T03:04:05.000Z`,
    ],
    [
        "browser bookmarks",
        `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><p><DT><H3>Sea</H3><DL><p><DT><A HREF="https://example.com/t" ADD_DATE="1767323045" TAGS="sea,Moon's pull">Tides</A></DL><p></DL>`,
    ],
    ["a CSV with a byte order mark", `\uFEFF${POCKET_CSV}`],
    ["a CSV in UTF-16", Buffer.from(`\uFEFF${POCKET_CSV}`, "utf16le")],
    ["a CSV with semicolons", POCKET_CSV.replaceAll(",", ";")],
    ["a CSV with a NUL character in a title", POCKET_CSV.replace("Tides", "Ti\u0000des")],
    ["a CSV with tabs", POCKET_CSV.replaceAll(",", "\t")],
    ["a CSV with CRLF", POCKET_CSV.replaceAll("\n", "\r\n")],
    ["a CSV with blank rows", `\n${POCKET_CSV.replaceAll("\n", "\n\n,,,,\n")}`],
    ["a CSV with another header case", POCKET_CSV.replace("title,url,time_added", "TITLE,Url,Time Added")],
    ["a CSV with a title row", `My reading list, January\n${POCKET_CSV}`],
])("reads the title, tags and date from %s", async (_description, content) => {
    expect(await previewFile(content)).toEqual({
        links: [TIDES_LINK],
        duplicateCount: 0,
        unusableRows: [],
        unreadableDateCount: 0,
    });
});

test("reads an Instapaper CSV with one row and four columns", async () => {
    const { links } = await previewFile("URL,Title,Selection,Folder\nhttps://example.com/t,Tides,,Unread");

    expect(links).toEqual([{ ...TIDES_LINK, tagNames: [], savedAt: null }]);
});

test.each([
    ["https://example.com/a,b", "https://example.com/a,b", ""],
    ["example.com/t", "https://example.com/t", ""],
    ["1. Tides: https://example.com/t", "https://example.com/t", "Tides"],
    ["- [Tides](https://example.com/t)", "https://example.com/t", "Tides"],
])("reads the line %j of a plain list", async (line, url, title) => {
    expect((await previewFile(line)).links).toMatchObject([{ url, title }]);
});

test("reads a plain list whose lines end with a comma", async () => {
    const { links } = await previewFile("https://example.com/a,\nhttps://example.com/b,\n");

    expect(links).toMatchObject([{ url: "https://example.com/a" }, { url: "https://example.com/b" }]);
});

test("reads an exported link that has an unescaped space", async () => {
    const { links } = await previewFile("title,url\nTides,https://example.com/Tide tables.pdf");

    expect(links).toMatchObject([{ url: "https://example.com/Tide%20tables.pdf" }]);
});

test("skips a link that is already saved", async () => {
    await insertTestArticle(database, { normalizedUrl: "https://example.com/t" });

    expect(await previewFile("http://www.example.com/t/?utm_source=x")).toMatchObject({ links: [], duplicateCount: 1 });
});

test("combines the tags of a link that the file repeats", async () => {
    const preview = await previewFile("url,tags\nhttps://example.com/t,sea\nhttps://example.com/t#top,moon");

    expect(preview).toMatchObject({ links: [{ tagNames: ["sea", "moon"] }], duplicateCount: 1 });
});

test("reports unusable rows with their numbers", async () => {
    const { unusableRows } = await previewFile(
        "title,url\nTides,https://example.com/t\n\nLetter,mailto:a@example.com\nNote,",
    );

    expect(unusableRows).toEqual([
        { rowNumber: 4, text: "Letter mailto:a@example.com" },
        { rowNumber: 5, text: "Note" },
    ]);
});

test("reports an ambiguous date instead of guessing", async () => {
    const preview = await previewFile("url,date\nhttps://example.com/t,01/02/2026");

    expect(preview).toMatchObject({ links: [{ savedAt: null }], unreadableDateCount: 1 });
});

test.each([
    ["1767323045678", 1767323045678],
    ["1767323045678000", 1767323045678],
    ["2026-01-02 03:04:05.678000+00:00", 1767323045678],
    ["2026/1/2", new Date(2026, 0, 2).getTime()],
    ["02.01.2026 03:04", new Date(2026, 0, 2).getTime()],
    ["1/25/2026", new Date(2026, 0, 25).getTime()],
    ["2026-02-30", null],
    ["yesterday", null],
])("parses the date %j", (value, expected) => {
    expect(parseSavedDate(value)).toBe(expected);
});

test.each([
    ["an empty file", "", "importWithoutLinks"],
    ["a ZIP archive", "PK\u0003\u0004 https://example.com/t", "importWithoutLinks"],
    ["a CSV in windows-1252", Buffer.from("title,url\nKüste,https://example.com/k", "latin1"), "importNotUnicode"],
    ["a table without a header", "https://example.com/a,Waves\nhttps://example.com/b,Winds", "importWithoutHeader"],
    [
        "an unclosed quotation mark",
        'url,title\nhttps://example.com/a,"Waves\nhttps://example.com/b,Winds',
        "importMalformedRow",
    ],
    ["50,001 links", "https://example.com/t\n".repeat(50_001), "importTooManyLinks"],
    ["a CSV with 500,000 links", `url,title\n${"https://example.com/t,Tides\n".repeat(500_000)}`, "importTooManyLinks"],
])("refuses %s", async (_description, content, code) => {
    await expect(previewFile(content)).rejects.toMatchObject({ code });
});

test("refuses a file above 50 MB without reading it", async () => {
    const reader = { byteCount: 50_000_001, readChunk: jest.fn(), closeFile: jest.fn() };
    const files = { ...createMemoryFileStore(), openReader: async () => reader };

    await expect(previewLinkImport({ database, files, uri })).rejects.toMatchObject({ code: "fileTooLarge" });

    expect(reader.readChunk).not.toHaveBeenCalled();
});

test("reads each of 50,000 rows once, with quoted line breaks across chunks", async () => {
    const rows = Array.from({ length: 50_000 }, (_, index) => `https://a.example/${index},"Ebb,\n""flow"""`);

    const preview = await previewFile(`url,title\n${rows.join("\n")}`);

    expect(preview.links.filter((link) => link.title === 'Ebb, "flow"')).toHaveLength(50_000);
    expect(preview).toMatchObject({ duplicateCount: 0, unusableRows: [] });
});

test("stops when it is cancelled", async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(previewFile(POCKET_CSV, controller.signal)).rejects.toMatchObject({ code: "cancelled" });
});

test("reads back any titles, whatever the delimiter, line ending and column order", async () => {
    const titles = fc.array(fc.stringMatching(/^[a-zü潮,;"'<>|]{1,12}$/), { minLength: 1 });
    const layout = fc.record({
        delimiter: fc.constantFrom(",", ";", "\t"),
        newline: fc.constantFrom("\n", "\r\n", "\r"),
        quotes: fc.boolean(),
        columns: fc.shuffledSubarray(["url", "title", "folder"], { minLength: 3 }),
    });

    await fc.assert(
        fc.asyncProperty(titles, layout, async (expectedTitles, options) => {
            const links = expectedTitles.map((title, index) => ({ title, url: `https://example.com/${index}` }));

            expect((await previewFile(Papa.unparse(links, options))).links).toMatchObject(links);
        }),
        { seed: 2027, numRuns: 100 },
    );
});

test("returns only web links, or a reason, for any mixture of syntax", async () => {
    const fragment = fc.constantFrom(
        "url,",
        "\n",
        '"',
        ",",
        "<a href=",
        ">",
        "https://",
        "www.",
        "a.example/",
        "%",
        "[",
        " ",
    );

    await fc.assert(
        fc.asyncProperty(fc.array(fragment, { maxLength: 30 }), (fragments) =>
            previewFile(fragments.join("")).then(
                ({ links }) => links.every((link) => /^https?:\/\/\S+$/.test(link.url)),
                (error) => error instanceof LinkImportError,
            ),
        ),
        { seed: 2027, numRuns: 200 },
    );
});
