import { decodePage } from "@/domain/extraction/decodePage";
import { validateExtractedText } from "@/domain/extraction/validateExtractedText";
import { ProcessingError, type ProcessingErrorCode } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import type { PageFetch } from "@/models/services";
import { runWithTimeout } from "@/utils/async/runWithTimeout";
import { concatenateBytes } from "@/utils/bytes/concatenateBytes";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

type PageContent = { type: "html"; html: string } | { type: "pdf"; bytes: Uint8Array } | { type: "text"; text: string };

export type FetchedPage = { finalUrl: string } & PageContent;

type PageRequest = { fetch: PageFetch; url: string; signal?: AbortSignal };

const ERROR_CODES_BY_STATUS: Record<number, ProcessingErrorCode> = {
    401: "pageNeedsSignIn",
    402: "pageNeedsSignIn",
    403: "pageBlocked",
    404: "pageNotFound",
    410: "pageNotFound",
};

const PDF_SIGNATURE = "%PDF-";
const HTML_CONTENT_TYPE = /^\s*(?:text\/html|application\/xhtml\+xml|$)/i;
const TEXT_CONTENT_TYPE = /^\s*text\/(?:plain|(?:x-)?markdown)/i;
const PDF_CONTENT_TYPE = /^\s*application\/(?:x-)?pdf/i;

/**
 * Downloads `url` within the time and byte limits. Every failure is a `ProcessingError`, and that of a non-2xx
 * response has the HTTP status in `details.status`.
 */
export async function fetchPage({ fetch, url, signal }: PageRequest): Promise<FetchedPage> {
    if (parseWebUrl(url) === null) {
        throw new ProcessingError("pageUnreachable", "url must be an HTTP(S) URL");
    }
    const requestController = new AbortController();
    try {
        return await runWithTimeout(() => downloadPage(fetch, url, requestController.signal), {
            timeoutMs: LIMITS.pageTimeoutMs,
            signal,
            createError: (reason) =>
                new ProcessingError(
                    reason === "timeout" ? "pageTimeout" : "pageUnreachable",
                    `The request ended: ${reason}`,
                ),
        });
    } catch (error) {
        // A refused type or size must stop the download too.
        requestController.abort();
        throw error instanceof ProcessingError
            ? error
            : new ProcessingError("pageUnreachable", "The request failed", { cause: error });
    }
}

async function downloadPage(fetch: PageFetch, url: string, signal: AbortSignal): Promise<FetchedPage> {
    const response = await fetch(url, signal);
    const { status } = response;
    if (status < 200 || status > 299) {
        const code = ERROR_CODES_BY_STATUS[status] ?? "pageServerError";
        throw new ProcessingError(code, `The response has status ${status}`, { details: { status } });
    }
    if (!response.body) {
        throw new ProcessingError("pageNotArticle", `The response with status ${status} has no body`);
    }
    return { finalUrl: response.url || url, ...(await readContent(response.body, response.headers)) };
}

async function readContent(body: ReadableStream<Uint8Array>, headers: Headers): Promise<PageContent> {
    const reader = body.getReader();
    const contentType = headers.get("content-type") ?? "";
    const leadingBytes = await readBytes(reader, PDF_SIGNATURE.length);
    const type = detectPageType(contentType, leadingBytes);
    const byteLimit = type === "pdf" ? LIMITS.fileBytes : LIMITS.pageBytes;

    function checkByteCount(byteCount: number): void {
        if (byteCount > byteLimit) {
            const code = type === "pdf" ? "pdfTooLarge" : "pageTooLarge";
            throw new ProcessingError(code, `The body has at least ${byteCount} bytes, byteLimit is ${byteLimit}`);
        }
    }

    checkByteCount(Number(headers.get("content-length")));
    const remainingBytes = await readBytes(reader, byteLimit + 1 - leadingBytes.length);
    checkByteCount(leadingBytes.length + remainingBytes.length);
    const bytes = concatenateBytes([leadingBytes, remainingBytes]);
    switch (type) {
        case "pdf":
            return { type, bytes };
        case "html":
            return { type, html: decodePage(bytes, contentType) };
        case "text":
            return { type, text: validateExtractedText(decodePage(bytes, contentType)) };
    }
}

/** Reads whole chunks until there are at least `minByteCount` bytes or the stream ends. */
async function readBytes(reader: ReadableStreamDefaultReader<Uint8Array>, minByteCount: number): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    while (byteCount < minByteCount) {
        const { done, value } = await reader.read();
        if (done) {
            break;
        }
        chunks.push(value);
        byteCount += value.length;
    }
    return concatenateBytes(chunks);
}

function detectPageType(contentType: string, leadingBytes: Uint8Array): PageContent["type"] {
    // Download links often serve a PDF as application/octet-stream.
    const signature = String.fromCharCode(...leadingBytes.subarray(0, PDF_SIGNATURE.length));
    if (signature === PDF_SIGNATURE || PDF_CONTENT_TYPE.test(contentType)) {
        return "pdf";
    }
    if (HTML_CONTENT_TYPE.test(contentType)) {
        return "html";
    }
    if (TEXT_CONTENT_TYPE.test(contentType)) {
        return "text";
    }
    throw new ProcessingError("pageUnsupportedType", `contentType "${contentType}" is not HTML, PDF or plain text`);
}
