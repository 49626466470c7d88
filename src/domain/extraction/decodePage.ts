import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { ResultType, Sniffer } from "encoding-sniffer/sniffer";

import { decodeText } from "@/utils/bytes/decodeText";

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;
const SNIFF_CHUNK_BYTES = 1024;
// The WHATWG prescan stops at 1,024 bytes, but a browser also obeys a later <meta> by parsing the page again.
const MAX_SNIFF_BYTES = 512 * 1024;

/**
 * Decodes a response or a file in the WHATWG order: byte order mark, the charset of `contentType`, <meta> or XML
 * declaration, and then detection from the content.
 */
export function decodePage(bytes: Uint8Array, contentType = ""): string {
    const declaredEncoding = findDeclaredEncoding(bytes, contentType);
    return declaredEncoding === null ? decodeText(bytes) : legacyHookDecode(bytes, declaredEncoding);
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
