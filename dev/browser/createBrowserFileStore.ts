import { del, get, keys, set, type UseStore } from "idb-keyval";

import { InputError } from "@/models/errors";
import type { FileChunkReader, FileStore } from "@/models/fileStore";

/** Creates a `FileStore` that keeps its files in IndexedDB and hands them out as object URLs. */
export function createBrowserFileStore(store: UseStore): FileStore {
    const urisByFileRef = new Map<string, string>();
    const exportFileNamesByUri = new Map<string, string>();

    async function saveBlob(fileRef: string, blob: Blob): Promise<void> {
        await set(fileRef, blob, store).catch((cause: unknown) => {
            throw new InputError("storageFull", `IndexedDB refused the file "${fileRef}"`, { cause });
        });
    }

    return {
        copyFile: async (sourceUri, fileRef) => saveBlob(fileRef, await readBlob(sourceUri)),
        writeFile: (fileRef, bytes) => saveBlob(fileRef, new Blob([bytes.slice()])),
        deleteFile: (fileRef) => del(fileRef, store),
        deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
        listFileRefs: () => keys<string>(store),
        getByteCount: async (uri) => (await readBlob(uri)).size,
        openReader: async (uri) => createChunkReader(await readBlob(uri)),
        async findFileUri(fileRef) {
            const blob = await get<Blob>(fileRef, store);
            if (!blob) {
                return null;
            }
            const uri = urisByFileRef.get(fileRef) ?? URL.createObjectURL(blob);
            urisByFileRef.set(fileRef, uri);
            return uri;
        },
        async createExportFile(fileName) {
            const chunks: BlobPart[] = [];
            return {
                async writeChunk(bytes) {
                    chunks.push(bytes.slice());
                },
                async finishFile() {
                    const uri = URL.createObjectURL(new Blob(chunks));
                    exportFileNamesByUri.set(uri, fileName);
                    return uri;
                },
                async discardFile() {
                    chunks.length = 0;
                },
            };
        },
        // In place of the share sheet, an export is downloaded and any other file opens in a new tab.
        async shareFile(uri, mimeType) {
            const link = document.createElement("a");
            link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
            const fileName = exportFileNamesByUri.get(uri);
            if (fileName) {
                link.download = fileName;
            } else {
                link.target = "_blank";
            }
            link.click();
        },
    };
}

async function readBlob(uri: string): Promise<Blob> {
    const response = await fetch(uri).catch((cause: unknown) => {
        throw new InputError("fileUnreadable", "fetch rejected for uri", { cause });
    });
    return response.blob();
}

function createChunkReader(blob: Blob): FileChunkReader {
    let offset = 0;
    return {
        byteCount: blob.size,
        async readChunk(maxByteCount) {
            const chunk = blob.slice(offset, offset + maxByteCount);
            offset += chunk.size;
            return new Uint8Array(await chunk.arrayBuffer());
        },
        async closeFile() {
            offset = blob.size;
        },
    };
}
