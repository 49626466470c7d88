import Papa from "papaparse";

import { LinkImportError } from "@/models/linkImport";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

/** The header names of each column in lower case without spaces and punctuation, the preferred name first. */
const COLUMN_NAMES = {
    url: ["url", "link", "href", "address"],
    title: ["title", "name"],
    tags: ["tags", "documenttags", "labels"],
    savedDate: ["timeadded", "timestamp", "saveddate", "created", "createdat", "dateadded", "date"],
};

export type CsvColumn = keyof typeof COLUMN_NAMES;

export type CsvHeader = {
    delimiter: string;
    /** The index of each column, or -1 when the file lacks it. */
    columnIndexes: Record<CsvColumn, number>;
    rowNumber: number;
    /** The offset of the first character after the header row. */
    bodyStart: number;
};

const DELIMITERS = [",", ";", "\t"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_LINE_COUNT = 20;

/**
 * Returns the first row of `text` that has a URL column and another column, or null when `text` is not a table.
 * Throws `LinkImportError` for a table of links without such a row. Line breaks must be "\n".
 */
export function findCsvHeader(text: string): CsvHeader | null {
    const lines = text.slice(0, SAMPLE_LENGTH).split("\n", SAMPLE_LINE_COUNT);
    let bodyStart = 0;
    for (const [index, line] of lines.entries()) {
        bodyStart += line.length + 1;
        for (const delimiter of DELIMITERS) {
            const cells = splitCells(line, delimiter);
            const columnIndexes = getColumnIndexes(cells);
            if (cells.length > 1 && columnIndexes.url !== -1) {
                return { delimiter, columnIndexes, rowNumber: index + 1, bodyStart };
            }
        }
    }
    if (DELIMITERS.some((delimiter) => isLinkTable(lines, delimiter))) {
        throw new LinkImportError("importWithoutHeader", `No URL header is in the first ${lines.length} lines of text`);
    }
    return null;
}

function splitCells(line: string, delimiter: string): string[] {
    return Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
}

function getColumnIndexes(cells: string[]): CsvHeader["columnIndexes"] {
    const headerNames = cells.map((cell) => cell.toLowerCase().replace(/[\s_"-]/g, ""));
    const findIndex = (column: CsvColumn): number =>
        COLUMN_NAMES[column].map((name) => headerNames.indexOf(name)).find((index) => index !== -1) ?? -1;
    return {
        url: findIndex("url"),
        title: findIndex("title"),
        tags: findIndex("tags"),
        savedDate: findIndex("savedDate"),
    };
}

/** Read as a plain list, the cells that follow each link would become part of its address. */
function isLinkTable(lines: string[], delimiter: string): boolean {
    const rows = lines.filter((line) => line.includes("://")).map((line) => splitCells(line, delimiter));
    const hasCellAfterLink = (cells: string[]): boolean =>
        cells
            .filter((cell) => cell.trim() !== "")
            .slice(0, -1)
            .some((cell) => parseWebUrl(cell) !== null);
    return rows.length > 1 && rows.every((cells) => cells.length === rows[0]?.length && hasCellAfterLink(cells));
}
