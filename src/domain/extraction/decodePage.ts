import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;
// The WHATWG prescan stops at 1,024 bytes, but a browser also obeys a later <meta> by parsing the page again.
const MAX_SNIFF_BYTES = 128 * 1024;

/** Decodes a response in the WHATWG order: byte order mark, the charset of `contentType`, <meta>, and else UTF-8. */
export function decodePage(bytes: Uint8Array, contentType = ""): string {
    const encoding = getEncoding(bytes, {
        maxBytes: MAX_SNIFF_BYTES,
        transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
        defaultEncoding: "utf-8",
    });
    return legacyHookDecode(bytes, encoding);
}
