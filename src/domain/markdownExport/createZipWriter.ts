import { deflateSync, strToU8, Zip, ZipPassThrough } from "fflate";

import type { ExportFileWriter } from "@/models/fileStore";
import { concatenateBytes } from "@/utils/bytes/concatenateBytes";

const DEFLATE_METHOD = 8;

/** `Zip` retains every entry until the end. With `ZipDeflate`, that would include each entry's compressor buffers. */
class DeflatedEntry extends ZipPassThrough {
    constructor(path: string) {
        super(path);
        this.compression = DEFLATE_METHOD;
    }

    protected override process(content: Uint8Array, isFinal: boolean): void {
        this.ondata(null, deflateSync(content, { level: 3 }), isFinal);
    }
}

export type ZipWriter = {
    addTextFile(path: string, text: string): Promise<void>;
    /** Writes the central directory, closes the file and returns its URI. */
    finishArchive(): Promise<string>;
};

/** Streams a ZIP archive to `fileWriter`. Only the current entry and the directory are in memory. */
export function createZipWriter(fileWriter: ExportFileWriter): ZipWriter {
    const pendingChunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        pendingChunks.push(chunk);
    });
    const flushChunks = (): Promise<void> => fileWriter.writeChunk(concatenateBytes(pendingChunks.splice(0)));

    return {
        async addTextFile(path, text) {
            const entry = new DeflatedEntry(path);
            zip.add(entry);
            entry.push(strToU8(text), true);
            await flushChunks();
        },
        async finishArchive() {
            zip.end();
            await flushChunks();
            return fileWriter.finishFile();
        },
    };
}
