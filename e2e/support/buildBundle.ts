import type { FullConfig } from "@playwright/test";

const BUNDLE_SCRIPT_PATTERN = /<script src="([^"]+\.bundle\?[^"]+)"/;

/** Requests the bundle once, so that Metro's first build counts toward no test's timeout. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
    const pageUrl = new URL("/", projects[0]?.use.baseURL);
    const bundlePath = BUNDLE_SCRIPT_PATTERN.exec(await fetchText(pageUrl))?.[1];
    if (!bundlePath) {
        throw new Error(`The page at ${pageUrl} has no bundle script`);
    }
    await fetchText(new URL(bundlePath, pageUrl));
}

async function fetchText(url: URL): Promise<string> {
    const response = await fetch(url, { headers: { accept: "text/html,*/*" } });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}: ${text}`);
    }
    return text;
}
