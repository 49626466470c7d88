import type { PageFetch } from "@/models/services";
import { RELAY_PATH, RELAYED_PAGE_HEADER, type RelayedPage } from "@dev/server/relayProtocol";

/** Fetches a page through the dev server. Like a direct fetch, it rejects when the site is unreachable. */
export async function fetchThroughRelay(url: string, signal: AbortSignal): ReturnType<PageFetch> {
    const response = await fetch(`${RELAY_PATH}?url=${encodeURIComponent(url)}`, { signal, credentials: "omit" });
    const pageJson = response.headers.get(RELAYED_PAGE_HEADER);
    if (pageJson === null) {
        throw new TypeError(`The relay answered with status ${response.status}: ${await response.text()}`);
    }
    const page: RelayedPage = JSON.parse(pageJson);
    return { ...page, headers: new Headers(page.headers), body: response.body };
}
