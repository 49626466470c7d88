import type { PageFetch } from "@/models/services";
import { SIGN_IN_PAGE_URL } from "@dev/scenarios/sample/sampleArticles";

/** Answers the sample library's fictional link locally, and passes every other URL to `fetchPage`. */
export function withSamplePages(fetchPage: PageFetch): PageFetch {
    return async (url, signal) =>
        url === SIGN_IN_PAGE_URL ? { status: 401, url, headers: new Headers(), body: null } : fetchPage(url, signal);
}
