import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";

import { findCsvHeader } from "@/domain/linkImport/findCsvHeader";
import { readBookmarkRows } from "@/domain/linkImport/readBookmarkRows";
import { readCsvRows } from "@/domain/linkImport/readCsvRows";
import { readUrlListRows } from "@/domain/linkImport/readUrlListRows";
import type { RowSink } from "@/domain/linkImport/rowSink";
import { InputError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import { LIMITS } from "@/models/limits";
import { LinkImportError } from "@/models/linkImport";
import { concatenateBytes } from "@/utils/bytes/concatenateBytes";

const FILE_CHUNK_BYTES = 1024 * 1024;
const FORMAT_SAMPLE_LENGTH = 1024;
const HTML_START = /^\s*<(?:!|[a-z][a-z\d]*[\s>])/i;
/** A ZIP archive, a PDF, or the run of control bytes of another binary file. These hold only fragments of links. */
const BINARY_CONTENT = /^PK\u0003\u0004|^%PDF-|[\u0000-\u0008]{3}/;

/** Recognizes the format of the file at `uri` by its content, and passes its rows to `addRows`. */
export async function readLinkRows(files: FileStore, uri: string, addRows: RowSink): Promise<void> {
    const text = decodeText(await readFileBytes(files, uri)).replace(/\r\n?/g, "\n");
    const sample = text.slice(0, FORMAT_SAMPLE_LENGTH);
    if (BINARY_CONTENT.test(sample)) {
        throw new LinkImportError("importWithoutLinks", "The file at uri is not a text file");
    }
    if (HTML_START.test(sample)) {
        return readBookmarkRows(text, addRows);
    }
    const header = findCsvHeader(text);
    return header ? readCsvRows(text, header, addRows) : readUrlListRows(text, addRows);
}

function decodeText(bytes: Uint8Array): string {
    try {
        return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
    } catch (error) {
        throw new LinkImportError("importNotUnicode", "bytes is not valid UTF-8 or UTF-16", { cause: error });
    }
}

async function readFileBytes(files: FileStore, uri: string): Promise<Uint8Array> {
    const reader = await files.openReader(uri);
    try {
        const limit = LIMITS.importFileBytes;
        if (reader.byteCount > limit) {
            throw new InputError("fileTooLarge", `The file has ${reader.byteCount} bytes, the limit is ${limit}`, {
                details: { limit },
            });
        }
        const chunks: Uint8Array[] = [];
        let chunk = await reader.readChunk(FILE_CHUNK_BYTES);
        while (chunk.length > 0) {
            chunks.push(chunk);
            chunk = await reader.readChunk(FILE_CHUNK_BYTES);
        }
        return concatenateBytes(chunks);
    } finally {
        await reader.closeFile();
    }
}
