import { locatePassage } from "@/domain/reader/locatePassage";
import { createReaderRows, findPositionOfOffset, getRowHighlights, mapPosition } from "@/domain/reader/readerRows";
import { splitTableCells } from "@/domain/reader/splitTableCells";

const TRANSLATED_ARTICLE = {
    translatedText: "Berlin sleeps. The tide turns.",
    originalText: "Berlin schläft. Die Flut kommt.",
};

test.each([
    ["The tide turns.", { version: "translatedText", range: { start: 15, end: 30 } }],
    ["Die Flut kommt.", { version: "originalText", range: { start: 16, end: 31 } }],
    ["Berlin", { version: "translatedText", range: { start: 0, end: 6 } }],
    ["An older translation.", null],
])("locates the excerpt %j", (excerpt, expectedPassage) => {
    expect(locatePassage(TRANSLATED_ARTICLE, excerpt)).toEqual(expectedPassage);
});

test("splits a very long paragraph into rows without losing text", () => {
    const text = "The tide comes in twice a day. ".repeat(200).trim();

    const rows = createReaderRows(text, "en");

    expect(rows.length).toBeGreaterThan(1);
    expect(rows.map((row) => row.text).join(" ")).toBe(text);
});

test("finds the row and the fraction of a character offset", () => {
    const rows = createReaderRows("First.\n\n0123456789", "en");

    expect(findPositionOfOffset(rows, 13)).toEqual({ rowIndex: 1, fraction: 0.5 });
});

test("maps a position to the same paragraph when only one version splits an earlier paragraph", () => {
    const originalRows = createReaderRows(`${"Die Flut kommt zweimal am Tag. ".repeat(100)}\n\nEnde.`, "de");
    const translatedRows = createReaderRows("The tide comes in.\n\nThe end.", "en");

    const position = mapPosition({ rowIndex: 1, fraction: 0 }, translatedRows, originalRows);

    expect(originalRows[position.rowIndex].text).toBe("Ende.");
});

test("highlights a passage in each row that it spans", () => {
    const rows = createReaderRows("One. Two.\n\nThree. Four.\n\nFive.", "en");

    const highlights = rows.map((row) => getRowHighlights(row, { start: 5, end: 17 }));

    expect(highlights).toEqual([[{ start: 5, end: 9 }], [{ start: 0, end: 6 }], []]);
});

test("splits a table row into located cells, empty ones included", () => {
    const [row] = createReaderRows("| Port |  | 12 m |", "en");

    expect(splitTableCells(row)).toEqual([
        { text: "Port", start: 2, end: 6 },
        { text: "", start: 10, end: 10 },
        { text: "12 m", start: 12, end: 16 },
    ]);
});
