import { InputError } from "@/models/errors";
import type { ExportFileWriter, FileChunkReader, FileStore } from "@/models/fileStore";

const STORE_URI_PREFIX = "file:///documents/";

export type MemoryFileStore = FileStore & {
    /** Every file by URI. Add an entry to simulate a file outside the app, such as one that a picker returned. */
    bytesByUri: Map<string, Uint8Array>;
    /** The URIs that were passed to `shareFile`. */
    sharedUris: string[];
};

/** Creates a `FileStore` that keeps its files in memory. */
export function createMemoryFileStore(): MemoryFileStore {
    const bytesByUri = new Map<string, Uint8Array>();
    const sharedUris: string[] = [];

    function getBytes(uri: string): Uint8Array {
        const bytes = bytesByUri.get(uri);
        if (!bytes) {
            throw new InputError("fileUnreadable", `No file exists at uri "${uri}"`);
        }
        return bytes;
    }

    return {
        bytesByUri,
        sharedUris,
        async copyFile(sourceUri, fileRef) {
            bytesByUri.set(STORE_URI_PREFIX + fileRef, getBytes(sourceUri));
        },
        async writeFile(fileRef, bytes) {
            bytesByUri.set(STORE_URI_PREFIX + fileRef, bytes);
        },
        async deleteFile(fileRef) {
            bytesByUri.delete(STORE_URI_PREFIX + fileRef);
        },
        async deleteTemporaryFile(uri: string) {
            bytesByUri.delete(uri);
        },
        async shareFile(uri) {
            sharedUris.push(uri);
        },
        findFileUri: async (fileRef) =>
            bytesByUri.has(STORE_URI_PREFIX + fileRef) ? STORE_URI_PREFIX + fileRef : null,
        listFileRefs: async () =>
            [...bytesByUri.keys()]
                .filter((uri) => uri.startsWith(STORE_URI_PREFIX))
                .map((uri) => uri.slice(STORE_URI_PREFIX.length)),
        getByteCount: async (uri) => getBytes(uri).length,
        openReader: async (uri) => createChunkReader(getBytes(uri)),
        createExportFile: async (fileName) => createExportWriter(`file:///cache/${fileName}`, bytesByUri),
    };
}

function createChunkReader(bytes: Uint8Array): FileChunkReader {
    let offset = 0;
    return {
        byteCount: bytes.length,
        async readChunk(maxByteCount) {
            const chunk = bytes.subarray(offset, offset + maxByteCount);
            offset += chunk.length;
            return chunk;
        },
        async closeFile() {
            offset = bytes.length;
        },
    };
}

function createExportWriter(uri: string, bytesByUri: Map<string, Uint8Array>): ExportFileWriter {
    const chunks: Uint8Array[] = [];
    return {
        async writeChunk(bytes) {
            chunks.push(bytes.slice());
        },
        async finishFile() {
            const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
            let offset = 0;
            for (const chunk of chunks) {
                bytes.set(chunk, offset);
                offset += chunk.length;
            }
            bytesByUri.set(uri, bytes);
            return uri;
        },
        async discardFile() {
            bytesByUri.delete(uri);
        },
    };
}
