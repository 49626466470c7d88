import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

const DETECTION_SAMPLE_BYTES = 32 * 1024;

/** Decodes text that has no declared charset: by its byte order mark, as UTF-8, or else in the detected encoding. */
export function decodeText(bytes: Uint8Array): string {
    const text = legacyHookDecode(bytes, "utf-8");
    if (!text.includes("\uFFFD")) {
        return text;
    }
    const sampleStart = bytes.findIndex((byte) => byte > 0x7f);
    const label = detect(bytes.subarray(sampleStart, sampleStart + DETECTION_SAMPLE_BYTES));
    return legacyHookDecode(bytes, normalizeEncoding(label ?? "") ?? "utf-8");
}
