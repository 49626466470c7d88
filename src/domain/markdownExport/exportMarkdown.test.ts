import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";

import { assignNoteNames } from "@/domain/markdownExport/assignNoteNames";
import { exportMarkdown } from "@/domain/markdownExport/exportMarkdown";
import { formatBodyText } from "@/domain/markdownExport/formatBodyText";
import { addTagsByName } from "@/domain/tags/addTagsByName";
import messages from "@/i18n/locales/en/transfer.json";
import type { Database } from "@/storage/database";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { insertTestConcept } from "@test/factories/conceptFactories";

const EXPORT_OPTIONS = { labels: messages.noteLabels, exportedAt: new Date(2027, 0, 9).getTime() };

async function exportNotes(database: Database): Promise<Record<string, string>> {
    const files = createMemoryFileStore();
    const { uri } = await exportMarkdown({ database, files, ...EXPORT_OPTIONS });
    const entries = Object.entries(unzipSync(files.bytesByUri.get(uri)!));
    return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

function getNoteNames(titles: string[]): string[] {
    const records = titles.map((title, index) => ({ id: String(index), title }));
    return [...assignNoteNames(records, "Untitled").values()];
}

describe("archive", () => {
    test("has one note for each concept and each article", async () => {
        const database = await createTestDatabase();
        const article = await insertTestArticle(database, { title: "潮汐" });
        await insertTestConcept(database, { title: "潮汐", sourceArticleIds: [article.id] });

        expect(Object.keys(await exportNotes(database))).toEqual(["Concepts/潮汐.md", "Articles/潮汐 (2).md"]);
    });

    test("writes an article with its properties, key points, concepts, translation and original", async () => {
        const database = await createTestDatabase();
        const article = await insertTestArticle(database, {
            title: 'Tides: a "primer"',
            sourceUrl: "https://example.com/t",
            createdAt: new Date(2026, 0, 2).getTime(),
            summaryPoints: ["The Moon causes the tides."],
            originalText: "Der Mond zieht.",
            translatedText: "The Moon pulls.",
        });
        await database.runTransaction((transaction) => addTagsByName(transaction, article.id, ["Earth science"]));
        await insertTestConcept(database, { title: "Moon", sourceArticleIds: [article.id] });

        expect((await exportNotes(database))["Articles/Tides a primer.md"]?.split("\n\n")).toEqual([
            '---\ntitle: "Tides: a \\"primer\\""\nsource: "https://example.com/t"\nsaved: "2026-01-02"\ntags: ["Earth-science"]\n---',
            "## Key points",
            "- The Moon causes the tides.",
            "## Concepts",
            "- [[Moon]]",
            "## Text",
            "The Moon pulls.",
            "## Original",
            "Der Mond zieht.\n",
        ]);
    });

    test("cites the source of a key point in a footnote", async () => {
        const database = await createTestDatabase();
        const { id } = await insertTestArticle(database, { title: "How tides work" });
        await insertTestConcept(database, {
            title: "Moon",
            sourceArticleIds: [id],
            keyPoints: [{ text: "It pulls.", articleIds: [id] }],
        });

        const note = (await exportNotes(database))["Concepts/Moon.md"];

        expect(note).toContain("- It pulls. [^1]\n");
        expect(note).toContain("\n[^1]: [[How tides work]]\n");
    });

    test("numbers the sources in the order of their first citation, as the concept page does", async () => {
        const database = await createTestDatabase();
        const uncitedArticle = await insertTestArticle(database, { title: "Orbits" });
        const citedArticle = await insertTestArticle(database, { title: "How tides work" });
        await insertTestConcept(database, {
            title: "Moon",
            sourceArticleIds: [uncitedArticle.id, citedArticle.id],
            keyPoints: [{ text: "It pulls.", articleIds: [citedArticle.id] }],
        });

        const note = (await exportNotes(database))["Concepts/Moon.md"];

        expect(note?.match(/^\d\. .*/gm)).toEqual(["1. [[How tides work]]", "2. [[Orbits]]"]);
    });

    test("links related concepts", async () => {
        const database = await createTestDatabase();
        const sourceArticleIds = [(await insertTestArticle(database)).id, (await insertTestArticle(database)).id];
        await insertTestConcept(database, { title: "Moon", sourceArticleIds });
        await insertTestConcept(database, { title: "Gravity", sourceArticleIds });

        expect((await exportNotes(database))["Concepts/Moon.md"]).toContain("## Related concepts\n\n- [[Gravity]]\n");
    });

    test("leaves out a hidden concept and every link to it", async () => {
        const database = await createTestDatabase();
        const sourceArticleIds = [(await insertTestArticle(database)).id, (await insertTestArticle(database)).id];
        await insertTestConcept(database, { title: "Moon", sourceArticleIds });
        await insertTestConcept(database, { title: "Gravity", sourceArticleIds, hidden: true });

        const notes = await exportNotes(database);

        expect(Object.keys(notes)).toContain("Concepts/Moon.md");
        expect(JSON.stringify(notes)).not.toContain("Gravity");
    });

    test("is discarded when the export is cancelled", async () => {
        const database = await createTestDatabase();
        await insertTestArticle(database);
        const writer = { writeChunk: jest.fn(), finishFile: jest.fn(), discardFile: jest.fn() };
        const files = { ...createMemoryFileStore(), createExportFile: async () => writer };
        const controller = new AbortController();
        controller.abort();

        await expect(
            exportMarkdown({ database, files, signal: controller.signal, ...EXPORT_OPTIONS }),
        ).rejects.toMatchObject({ code: "cancelled" });

        expect(writer.discardFile).toHaveBeenCalledTimes(1);
    });
});

describe("file names", () => {
    test.each([
        ["../../notes/a", "notes a"],
        ["What is [[this]] | that?", "What is this that"],
        ["C#", "C＃"],
        ["CON", "CON_"],
        ["README.md", "README md"],
        ["???", "Untitled"],
        ["조석 현상", "조석 현상"],
        ["潮".repeat(200), "潮".repeat(50)],
    ])("names the note for %j", (title, expected) => {
        expect(getNoteNames([title])).toEqual([expected]);
    });

    test("numbers titles that differ only in case or Unicode normalization", () => {
        expect(getNoteNames(["Café", "Café (2)", "CAFE\u0301"])).toEqual(["Café", "Café (2)", "CAFÉ (3)"]);
    });

    test("are distinct and valid for any titles", () => {
        fc.assert(
            fc.property(
                fc.array(fc.oneof(fc.string(), fc.string({ unit: "binary", maxLength: 200, size: "max" }))),
                (titles) => {
                    const names = getNoteNames([...titles, ...titles]);

                    expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(2 * titles.length);
                    expect(
                        names.filter((name) => /^$|^\.|[\\/:*?"<>|#^[\]]/.test(name) || Buffer.byteLength(name) > 250),
                    ).toEqual([]);
                },
            ),
            { seed: 2027 },
        );
    });
});

test.each([
    ["a remote image", "![a](https://example.com/a.png)", "!\\[a\\](https://example.com/a.png)"],
    ["HTML", "<img src=a> &amp;", "\\<img src=a\\> \\&amp;"],
    ["Obsidian syntax", "[[a]] #b $5 ==c== %%d%%", "\\[\\[a\\]\\] \\#b \\$5 \\=\\=c\\=\\= \\%\\%d\\%\\%"],
    ["a rule", "---", "\\---"],
    ["an indented line", "    Ebb", "Ebb"],
    ["blocks", "## A_b\n• Flood\n• Ebb\n> Slack", "## A\\_b\n\n- Flood\n- Ebb\n\n> Slack"],
    ["a table", "| Port | Range |\n| Brest | 7 m |", "| Port | Range |\n| --- | --- |\n| Brest | 7 m |"],
    ["code", "```dataviewjs\na[0] = '```'\n```", "````\na[0] = '```'\n````"],
])("writes %s in article text so that it reads as it does in the app", (_description, text, expected) => {
    expect(formatBodyText(text)).toBe(expected);
});

test("refuses more notes than a ZIP archive can list", async () => {
    const titles = Array.from({ length: 32_768 }, (_, index) => ({ id: String(index), title: "Tides" }));
    const database = await createTestDatabase();
    jest.spyOn(database, "selectRows").mockResolvedValue(titles);

    await expect(exportNotes(database)).rejects.toThrow("The export has 65536 notes, the limit is 65535");
});
