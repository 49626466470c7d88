import { normalizeTitle } from "@/domain/articles/articleTitles";
import { parseSavedDate } from "@/domain/linkImport/parseSavedDate";
import { readLinkRows } from "@/domain/linkImport/readLinkRows";
import { reportProgress, type TaskControls } from "@/domain/reportProgress";
import type { FileStore } from "@/models/fileStore";
import { LIMITS } from "@/models/limits";
import { LinkImportError, type ImportedLink, type LinkImportPreview, type LinkRow } from "@/models/linkImport";
import type { Queryable } from "@/storage/database";
import { findSavedUrls } from "@/storage/savedUrls";
import { normalizeUrl } from "@/utils/url/normalizeUrl";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

type PreviewRequest = TaskControls & { database: Queryable; files: FileStore; uri: string };

const VALIDATION_BATCH_SIZE = 250;
const MAX_TAG_COUNT = 100;
/** The fraction of the progress bar for reading the file. Parsing the URLs takes the rest. */
const READING_FRACTION = 0.2;
/** Leaves room for notes and headings in a file that has as many links as the limit allows. */
const MAX_ROW_COUNT = 2 * LIMITS.importLinks;

/** Reads and validates an import file, and compares it with the library. It writes nothing. */
export async function previewLinkImport(request: PreviewRequest): Promise<LinkImportPreview> {
    const rows = await collectRows(request);
    const linksByUrl = new Map<string, ImportedLink>();
    const unusableRows: LinkImportPreview["unusableRows"] = [];
    let unreadableDateCount = 0;

    for (const [index, row] of rows.entries()) {
        const link = validateRow(row);
        if (link) {
            mergeLink(linksByUrl, link);
            // Some browsers write 0 for a bookmark without a date.
            unreadableDateCount += link.savedAt === null && !["", "0"].includes(row.savedDate) ? 1 : 0;
        } else {
            unusableRows.push({ rowNumber: row.rowNumber, text: normalizeTitle(`${row.title} ${row.url}`) });
        }
        if (index % VALIDATION_BATCH_SIZE === 0) {
            await reportProgress(request, READING_FRACTION + ((1 - READING_FRACTION) * index) / rows.length);
        }
    }

    const linkCount = rows.length - unusableRows.length;
    checkLimits(linkCount, rows.length);
    if (linkCount === 0) {
        throw new LinkImportError("importWithoutLinks", `None of the ${rows.length} rows has an HTTP(S) URL`);
    }
    const savedUrls = await findSavedUrls(request.database, [...linksByUrl.keys()]);
    const links = [...linksByUrl.values()].filter((link) => !savedUrls.has(link.normalizedUrl));
    return { links, duplicateCount: linkCount - links.length, unusableRows, unreadableDateCount };
}

/** Checks the limits while reading, so that an oversized file is refused before any URL is parsed. */
async function collectRows(request: PreviewRequest): Promise<LinkRow[]> {
    let rows: LinkRow[] = [];
    let linkCount = 0;
    await readLinkRows(request.files, request.uri, async (newRows, fraction) => {
        rows = rows.concat(newRows);
        linkCount += newRows.filter((row) => row.url.startsWith("http")).length;
        checkLimits(linkCount, rows.length);
        await reportProgress(request, READING_FRACTION * fraction);
    });
    return rows;
}

function checkLimits(linkCount: number, rowCount: number): void {
    const limit = LIMITS.importLinks;
    if (linkCount > limit || rowCount > MAX_ROW_COUNT) {
        const message = `The file has at least ${linkCount} links in ${rowCount} rows, the limit is ${limit} links`;
        throw new LinkImportError("importTooManyLinks", message, { details: { limit } });
    }
}

function validateRow(row: LinkRow): ImportedLink | null {
    // Some exports leave the spaces of a file name unescaped.
    const escapedUrl = row.url.startsWith("http") ? row.url.trim().replaceAll(" ", "%20") : row.url;
    const url = escapedUrl.length <= LIMITS.urlCharacters ? parseWebUrl(escapedUrl) : null;
    if (url === null) {
        return null;
    }
    return {
        url,
        normalizedUrl: normalizeUrl(url),
        // Pocket repeats the URL as the title of a page that it could not read.
        title: row.title === row.url ? "" : normalizeTitle(row.title),
        tagNames: row.tagNames,
        savedAt: parseSavedDate(row.savedDate),
    };
}

/** Adds `link`. When the file repeats it, the first row keeps its values and gains the tags of the later one. */
function mergeLink(linksByUrl: Map<string, ImportedLink>, link: ImportedLink): void {
    const firstLink = linksByUrl.get(link.normalizedUrl) ?? link;
    linksByUrl.set(link.normalizedUrl, {
        ...firstLink,
        title: firstLink.title || link.title,
        tagNames: [...new Set([...firstLink.tagNames, ...link.tagNames])].slice(0, MAX_TAG_COUNT),
        savedAt: firstLink.savedAt ?? link.savedAt,
    });
}
