import { ReadableStream } from "node:stream/web";

import { fetchPage } from "@/domain/extraction/fetchPage";
import type { PageFetch } from "@/models/services";
import { createFakeFetch, type FakePage } from "@test/fakes/createFakeFetch";

const url = "https://example.com/tides";
const SHIFT_JIS_TEXT = Buffer.from("93fa967b8cea", "hex");

function fetchFakePage(page: FakePage) {
    return fetchPage({ fetch: createFakeFetch({ [url]: page }), url });
}

/** Serves a body that never ends, one megabyte at a time. */
function createEndlessDownload(headers: Record<string, string>) {
    const download = { megabyteCount: 0, signal: undefined as AbortSignal | undefined };
    const fetch: PageFetch = async (_url, signal) => {
        download.signal = signal;
        const body = new ReadableStream(
            {
                pull(controller) {
                    download.megabyteCount += 1;
                    controller.enqueue(new Uint8Array(1_000_000));
                },
            },
            { highWaterMark: 0 },
        );
        return { status: 200, url, headers: new Headers(headers), body: body as unknown as Response["body"] };
    };
    return { fetch, download };
}

afterEach(() => {
    jest.useRealTimers();
});

test("returns the HTML with the URL after redirects", async () => {
    const page = await fetchFakePage({ body: "<p>Tides</p>", finalUrl: "https://example.com/final" });

    expect(page).toEqual({ type: "html", html: "<p>Tides</p>", finalUrl: "https://example.com/final" });
});

test("requests the URL as it was saved", async () => {
    const savedUrl = "http://www.example.com/a/?utm_source=x";
    const fetch = createFakeFetch({ [savedUrl]: { body: "<p>Tides</p>" } });

    await fetchPage({ fetch, url: savedUrl });

    expect(fetch.requestedUrls).toEqual([savedUrl]);
});

test.each([
    ["a meta tag", "text/html", '<meta charset="Shift_JIS">'],
    ["an http-equiv tag", "text/html", '<meta http-equiv="Content-Type" content="text/html; charset=x-sjis">'],
    ["a meta tag after 1,024 bytes", "text/html", `<!--${" ".repeat(5000)}--><meta charset="Shift_JIS">`],
    ["the header, which overrides the meta tag", 'text/html; charset="Shift_JIS"', '<meta charset="utf-8">'],
])("decodes a Shift_JIS page that declares its charset in %s", async (_description, contentType, head) => {
    const page = await fetchFakePage({ contentType, body: Buffer.concat([Buffer.from(head), SHIFT_JIS_TEXT]) });

    expect(page).toMatchObject({ html: `${head}日本語` });
});

test("decodes a page that declares no charset as UTF-8", async () => {
    const html = "<p>Über die Gezeiten: Die Flut ist an der Küste höher als auf dem offenen Meer.</p>";

    expect(await fetchFakePage({ contentType: "text/html", body: html })).toMatchObject({
        html,
    });
});

test.each(["application/pdf", "application/octet-stream"])(
    "returns a PDF that is served as %s",
    async (contentType) => {
        const page = await fetchFakePage({ contentType, body: "%PDF-1" });

        expect(page).toMatchObject({ type: "pdf", bytes: new Uint8Array([37, 80, 68, 70, 45, 49]) });
    },
);

test("returns plain text with normalized line breaks", async () => {
    const page = await fetchFakePage({ contentType: "text/plain", body: "High tide\r\nLow tide\r\n" });

    expect(page).toMatchObject({ type: "text", text: "High tide\nLow tide" });
});

test.each([
    [401, "pageNeedsSignIn"],
    [403, "pageBlocked"],
    [404, "pageNotFound"],
    [429, "pageServerError"],
    [503, "pageServerError"],
])("rejects status %d with %s", async (status, code) => {
    await expect(fetchFakePage({ status, body: "" })).rejects.toMatchObject({ code, details: { status } });
});

test.each([
    [{ "content-type": "text/html" }, "pageTooLarge", 11],
    [{ "content-type": "application/pdf" }, "pdfTooLarge", 51],
    [{ "content-type": "text/html", "content-length": "100000000" }, "pageTooLarge", 1],
    [{ "content-type": "video/mp4" }, "pageUnsupportedType", 1],
])("aborts the download of %j with %s after %d MB", async (headers, code, megabyteCount) => {
    const { fetch, download } = createEndlessDownload(headers);

    await expect(fetchPage({ fetch, url })).rejects.toMatchObject({ code });

    expect(download.megabyteCount).toBe(megabyteCount);
    expect(download.signal?.aborted).toBe(true);
});

test("accepts a page of exactly 10 MB", async () => {
    expect((await fetchFakePage({ body: "a".repeat(10_000_000) })).type).toBe("html");
});

test("times out after 30 seconds", async () => {
    jest.useFakeTimers();
    const request = fetchPage({ fetch: () => new Promise(() => undefined), url });

    jest.advanceTimersByTime(30_000);

    await expect(request).rejects.toMatchObject({ code: "pageTimeout" });
});

test("rejects when the caller aborts", async () => {
    const controller = new AbortController();
    const request = fetchPage({ fetch: () => new Promise(() => undefined), url, signal: controller.signal });

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: "pageUnreachable" });
});

test("reports a network failure as unreachable", async () => {
    const fetch = () => Promise.reject(new TypeError("Network request failed"));

    await expect(fetchPage({ fetch, url })).rejects.toMatchObject({ code: "pageUnreachable" });
});

test("never requests a file URL", async () => {
    const fetch = createFakeFetch();

    await expect(fetchPage({ fetch, url: "file:///documents/notes.txt" })).rejects.toThrow("HTTP(S)");

    expect(fetch.requestedUrls).toEqual([]);
});
