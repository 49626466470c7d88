import type { IncomingMessage, ServerResponse } from "node:http";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";

import { RELAYED_PAGE_HEADER, type RelayedPage } from "./relayProtocol";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const LOOPBACK_HOST = /^(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;
const WEB_URL = /^https?:\/\//i;

const REQUEST_HEADERS = {
    accept: "text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.8",
    "user-agent": "Mozilla/5.0 (compatible; Tidefolio)",
};

/**
 * Performs the page GET that CORS forbids in a browser. The body is streamed, so the app's byte limit and timeout
 * end the upstream request as they do on a phone.
 */
export async function relayPage(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!isPreviewRequest(request)) {
        response.writeHead(403).end("The relay accepts only same-origin GET requests on a loopback address");
        return;
    }
    const pageUrl = new URL(request.url ?? "", "http://localhost").searchParams.get("url") ?? "";
    if (!WEB_URL.test(pageUrl)) {
        response.writeHead(400).end("The url parameter must be an HTTP or HTTPS URL");
        return;
    }
    const abortController = new AbortController();
    response.on("close", () => abortController.abort());
    try {
        const page = await fetch(pageUrl, { headers: REQUEST_HEADERS, signal: abortController.signal });
        response.writeHead(200, {
            // The page must never be rendered as a document of the preview's origin.
            "content-type": "application/octet-stream",
            "cache-control": "no-store",
            [RELAYED_PAGE_HEADER]: JSON.stringify(describePage(page)),
        });
        await pipeline(page.body ? Readable.fromWeb(page.body as ReadableStream) : Readable.from([]), response);
    } catch (error) {
        // After the headers, `pipeline` reports the failure by destroying the response.
        if (!response.headersSent) {
            response.writeHead(502).end(String(error));
        }
    }
}

/** The Host check defeats DNS rebinding. A script cannot set Sec-Fetch-Site. */
function isPreviewRequest({ method, socket, headers }: IncomingMessage): boolean {
    return (
        method === "GET" &&
        LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? "") &&
        LOOPBACK_HOST.test(headers.host ?? "") &&
        headers["sec-fetch-site"] === "same-origin"
    );
}

function describePage({ status, url, headers }: Response): RelayedPage {
    const forwardedHeaders = [...headers].filter(([name]) => name === "content-type" || name === "content-length");
    return { status, url, headers: Object.fromEntries(forwardedHeaders) };
}
