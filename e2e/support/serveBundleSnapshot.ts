import type { FullConfig } from "@playwright/test";

import { startLoopbackServer } from "./startLoopbackServer";

const BUNDLE_SCRIPT_PATTERN = /<script src="([^"]+\.bundle\?[^"]+)"/;

/**
 * Builds the bundle before the first test and serves that copy at `BUNDLE_SNAPSHOT_URL`, because Metro spends seconds
 * serializing it for every request. Returns the teardown function.
 */
export default async function serveBundleSnapshot({ projects }: FullConfig): Promise<() => void> {
    const pageUrl = new URL("/", projects[0]?.use.baseURL);
    const bundlePath = BUNDLE_SCRIPT_PATTERN.exec(String(await fetchBody(pageUrl)))?.[1];
    if (!bundlePath) {
        throw new Error(`The page at ${pageUrl} has no bundle script`);
    }
    const bundle = await fetchBody(new URL(bundlePath, pageUrl));
    const server = await startLoopbackServer();
    process.env.BUNDLE_SNAPSHOT_URL = server.serveFile("text/javascript", bundle);
    return server.stopServer;
}

async function fetchBody(url: URL): Promise<Buffer> {
    const response = await fetch(url, { headers: { accept: "text/html,*/*" } });
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}: ${body}`);
    }
    return body;
}
