import { Parser } from "htmlparser2";

import { parseTagList } from "@/domain/linkImport/parseTagList";
import { READ_CHUNK_LENGTH, type RowSink } from "@/domain/linkImport/rowSink";
import type { LinkRow } from "@/models/linkImport";

/** Passes each link of a browser's bookmarks file to `addRows`. A row's number is its position among the links. */
export async function readBookmarkRows(html: string, addRows: RowSink): Promise<void> {
    const finishedRows: LinkRow[] = [];
    let openRow: LinkRow | null = null;
    let rowCount = 0;

    const parser = new Parser({
        onopentag(tagName, attributes) {
            if (tagName !== "a" || attributes.href === undefined) {
                return;
            }
            rowCount += 1;
            openRow = {
                rowNumber: rowCount,
                url: attributes.href,
                title: "",
                tagNames: parseTagList(attributes.tags ?? ""),
                // Pocket's HTML export names the attribute "time_added".
                savedDate: attributes.add_date ?? attributes.time_added ?? "",
            };
        },
        ontext(text) {
            if (openRow) {
                openRow.title += text;
            }
        },
        onclosetag(tagName) {
            if (tagName === "a" && openRow) {
                finishedRows.push(openRow);
                openRow = null;
            }
        },
    });

    for (let offset = 0; offset < html.length; offset += READ_CHUNK_LENGTH) {
        parser.write(html.slice(offset, offset + READ_CHUNK_LENGTH));
        await addRows(finishedRows.splice(0), offset / html.length);
    }
    parser.end();
    await addRows(finishedRows, 1);
}
