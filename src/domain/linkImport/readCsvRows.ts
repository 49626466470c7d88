import Papa from "papaparse";

import type { CsvColumn, CsvHeader } from "@/domain/linkImport/findCsvHeader";
import { parseTagList } from "@/domain/linkImport/parseTagList";
import { READ_CHUNK_LENGTH, type RowSink } from "@/domain/linkImport/rowSink";
import { LinkImportError, type LinkRow } from "@/models/linkImport";

/** Passes the rows that follow `header` to `addRows`. Blank rows are left out. */
export function readCsvRows(text: string, header: CsvHeader, addRows: RowSink): Promise<void> {
    const body = text.slice(header.bodyStart);
    let rowCount = header.rowNumber;

    async function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
        // An unclosed quotation mark takes the rows after it into its cell. A row that the chunk cut off is parsed again.
        const errorRowIndex = errors.find((error) => error.type === "Quotes")?.row ?? data.length;
        if (errorRowIndex < data.length) {
            const rowNumber = rowCount + errorRowIndex + 1;
            const message = `Row ${rowNumber} of text has an unbalanced quotation mark`;
            throw new LinkImportError("importMalformedRow", message, { details: { rowNumber } });
        }
        const rows = data.flatMap((cells, index) =>
            cells.some((cell) => cell.trim() !== "") ? [createLinkRow(cells, header, rowCount + index + 1)] : [],
        );
        rowCount += data.length;
        await addRows(rows, meta.cursor / Math.max(1, body.length));
    }

    return new Promise((resolve, reject) => {
        Papa.parse<string[]>(body, {
            delimiter: header.delimiter,
            newline: "\n",
            chunkSize: READ_CHUNK_LENGTH,
            chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
                parser.pause();
                addChunk(result).then(() => parser.resume(), reject);
            },
            complete: () => resolve(),
        });
    });
}

function createLinkRow(cells: string[], header: CsvHeader, rowNumber: number): LinkRow {
    const readCell = (column: CsvColumn): string => cells[header.columnIndexes[column]]?.trim() ?? "";
    return {
        rowNumber,
        url: readCell("url"),
        title: readCell("title"),
        tagNames: parseTagList(readCell("tags")),
        savedDate: readCell("savedDate"),
    };
}
