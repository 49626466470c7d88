import type { Page } from "@playwright/test";

/** Makes `page` load the bundle from the start of the run and ignore hot reloads, so that an edit changes no test. */
export async function pinBundle(page: Page): Promise<void> {
    await page.route(/\/index\.tsx\.bundle\?/, (route) => route.continue({ url: process.env.BUNDLE_SNAPSHOT_URL }));
    await page.routeWebSocket(/.*/, () => {});
}
