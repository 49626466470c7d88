import { fetch } from "expo/fetch";

import type { PageFetch } from "@/models/services";
import { WEB_SCHEME } from "@/utils/url/parseWebUrl";

/** Sends a GET request without cookies. The caller enforces the time and byte limits through `signal`. */
export async function fetchWithoutCookies(url: string, signal: AbortSignal): ReturnType<PageFetch> {
    // expo/fetch also reads file: URLs.
    if (!WEB_SCHEME.test(url)) {
        throw new Error(`url must use the http or https scheme, received "${url}"`);
    }
    // App Transport Security blocks http:// requests.
    return fetch(url.replace(WEB_SCHEME, "https://"), { credentials: "omit", signal });
}
