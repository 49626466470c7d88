import { BackupError } from "@/models/backup";
import type { FileChunkReader } from "@/models/fileStore";
import { BYTES_PER_MEGABYTE } from "@/models/limits";
import { concatenateBytes } from "@/utils/bytes/concatenateBytes";

export type Line = {
    text: string;
    /** Offset in the file of the byte after the line. */
    endOffset: number;
    /** False for a last line without a line feed. */
    isTerminated: boolean;
};

const CHUNK_BYTE_COUNT = 256_000;

/** Above the longest possible record: an article at the text limit, with its translation. */
const LINE_BYTE_LIMIT = 32 * BYTES_PER_MEGABYTE;

const LINE_FEED = 0x0a;

/** Returns a function that reads the next UTF-8 line, or null at the end of the file. */
export function createLineReader(reader: FileChunkReader): () => Promise<Line | null> {
    const decoder = new TextDecoder();
    let unreadBytes: Uint8Array = new Uint8Array();
    let endOffset = 0;

    return async () => {
        const startOffset = endOffset;
        const parts: Uint8Array[] = [];
        let isTerminated = false;
        while (!isTerminated) {
            const chunk = unreadBytes.length > 0 ? unreadBytes : await reader.readChunk(CHUNK_BYTE_COUNT);
            if (chunk.length === 0) {
                break;
            }
            const lineFeedIndex = chunk.indexOf(LINE_FEED);
            isTerminated = lineFeedIndex !== -1;
            const partLength = isTerminated ? lineFeedIndex + 1 : chunk.length;
            parts.push(chunk.subarray(0, partLength));
            unreadBytes = chunk.subarray(partLength);
            endOffset += partLength;
            if (endOffset - startOffset > LINE_BYTE_LIMIT) {
                throw new BackupError(
                    "backupInvalid",
                    `The line at offset ${startOffset} exceeds ${LINE_BYTE_LIMIT} bytes`,
                );
            }
        }
        return parts.length > 0 ? { text: decoder.decode(concatenateBytes(parts)), endOffset, isTerminated } : null;
    };
}
