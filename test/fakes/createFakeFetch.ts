import { ReadableStream } from "node:stream/web";

import type { PageFetch } from "@/models/services";

export type FakePage = { body: string | Uint8Array; status?: number; contentType?: string; finalUrl?: string };

export type FakeFetch = PageFetch & { pagesByUrl: Record<string, FakePage>; requestedUrls: string[] };

/** Creates a `PageFetch` that serves `pagesByUrl`, answers 404 for any other URL, and records each request. */
export function createFakeFetch(pagesByUrl: Record<string, FakePage> = {}): FakeFetch {
    const requestedUrls: string[] = [];

    async function fetchPage(url: string): ReturnType<PageFetch> {
        requestedUrls.push(url);
        const page = pagesByUrl[url] ?? { body: "Not found", status: 404 };
        const body = new ReadableStream({
            start(controller) {
                controller.enqueue(new Uint8Array(Buffer.from(page.body)));
                controller.close();
            },
        });
        return {
            status: page.status ?? 200,
            url: page.finalUrl ?? url,
            headers: new Headers({ "content-type": page.contentType ?? "text/html; charset=utf-8" }),
            body: body as unknown as Response["body"],
        };
    }

    return Object.assign(fetchPage, { pagesByUrl, requestedUrls });
}
