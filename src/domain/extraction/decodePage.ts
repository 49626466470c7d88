import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";
import { ResultType, Sniffer } from "encoding-sniffer/sniffer";

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;
const SNIFF_CHUNK_BYTES = 1024;
// The WHATWG prescan stops at 1,024 bytes, but a browser also obeys a later <meta> by parsing the page again.
const MAX_SNIFF_BYTES = 512 * 1024;
const DETECTION_SAMPLE_BYTES = 32 * 1024;

/**
 * Decodes a response or a file in the WHATWG order: byte order mark, the charset of `contentType`, <meta> or XML
 * declaration, and then detection from the content.
 */
export function decodePage(bytes: Uint8Array, contentType = ""): string {
    const declaredEncoding = findDeclaredEncoding(bytes, contentType);
    const text = legacyHookDecode(bytes, declaredEncoding ?? "utf-8");
    return declaredEncoding === null && text.includes("\uFFFD") ? legacyHookDecode(bytes, detectEncoding(bytes)) : text;
}

function findDeclaredEncoding(bytes: Uint8Array, contentType: string): string | null {
    const maxBytes = Math.min(bytes.length, MAX_SNIFF_BYTES);
    const sniffer = new Sniffer({ maxBytes, transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1] });
    for (let offset = 0; offset < maxBytes; offset += SNIFF_CHUNK_BYTES) {
        sniffer.write(bytes.subarray(offset, offset + SNIFF_CHUNK_BYTES));
        if (sniffer.resultType !== ResultType.DEFAULT) {
            return sniffer.encoding;
        }
    }
    return null;
}

function detectEncoding(bytes: Uint8Array): string {
    const sampleStart = bytes.findIndex((byte) => byte > 0x7f);
    const label = detect(bytes.subarray(sampleStart, sampleStart + DETECTION_SAMPLE_BYTES));
    return normalizeEncoding(label ?? "") ?? "utf-8";
}
