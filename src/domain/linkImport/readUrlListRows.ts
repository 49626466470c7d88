import { READ_CHUNK_LENGTH, type RowSink } from "@/domain/linkImport/rowSink";
import type { LinkRow } from "@/models/linkImport";
import { findLinkInText } from "@/utils/url/findLinkInText";
import { findUrls } from "@/utils/url/findUrls";

const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;
const MARKDOWN_LINK = /^\[([^\]]*)\]\((\S+)\)$/;
const SEPARATOR_BEFORE_LINK = /[,;](?=https?:\/\/)/gi;

/** Passes each link of a plain text to `addRows`, and each other line as a row without a valid URL. */
export async function readUrlListRows(text: string, addRows: RowSink): Promise<void> {
    let lineCount = 0;
    let chunkStart = 0;
    while (chunkStart < text.length) {
        const lineBreakIndex = text.indexOf("\n", chunkStart + READ_CHUNK_LENGTH);
        const chunkEnd = lineBreakIndex === -1 ? text.length : lineBreakIndex;
        const lines = text.slice(chunkStart, chunkEnd).split("\n");
        await addRows(
            lines.flatMap((line, index) => readLine(line.trim(), lineCount + index + 1)),
            chunkEnd / text.length,
        );
        lineCount += lines.length;
        chunkStart = chunkEnd + 1;
    }
}

function readLine(line: string, rowNumber: number): LinkRow[] {
    if (line === "") {
        return [];
    }
    if (line.length > READ_CHUNK_LENGTH) {
        // This is data in another format. It is reported as one unusable row and is not searched.
        return [{ rowNumber, url: "", title: line.slice(0, READ_CHUNK_LENGTH), tagNames: [], savedDate: "" }];
    }
    const content = line.replace(LIST_MARKER, "").replace(MARKDOWN_LINK, "$1 $2").replace(SEPARATOR_BEFORE_LINK, " ");
    const urls = findUrls(content).map(({ start, end }) => content.slice(start, end));
    const title = urls.length === 1 && urls[0] !== content ? (findLinkInText(content)?.title ?? "") : "";
    return (urls.length > 0 ? urls : [content]).map((url) => ({ rowNumber, url, title, tagNames: [], savedDate: "" }));
}
