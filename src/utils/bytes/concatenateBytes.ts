import { sumValues } from "@/utils/lists/sumValues";

/** Copies `chunks` into one array. */
export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(sumValues(chunks.map((chunk) => chunk.length)));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
