import { expect, test as baseTest, type Page } from "@playwright/test";

import type { DevOptions } from "@dev/session/devOptions";

import { pinBundle } from "./pinBundle";
import { renderArticlePage, type ArticlePage } from "./renderArticlePage";
import { startLoopbackServer } from "./startLoopbackServer";

/** The URL parameters of the preview. `scenario` defaults to "sample". */
export type PreviewOptions = Partial<Omit<DevOptions, "isScenarioLoaded">>;

type PreviewFixtures = {
    /** Opens a path of src/navigation/linking.ts, and resolves when its first screen is visible. */
    openPreview(path: string, options?: PreviewOptions): Promise<void>;
    /** Serves `article` on a loopback address for the duration of the test, and returns its URL. */
    serveArticle(article: ArticlePage): string;
};

/** A window that is wide enough for the developer controls. */
export const DESKTOP_VIEWPORT = { width: 1100, height: 880 };

/** A launch includes compiling or generating the scenario's library. */
const LAUNCH_TIMEOUT_MS = 120_000;

/** Resolves when the app has rendered a screen after a page load. */
export async function waitForLaunch(page: Page): Promise<void> {
    await page.getByRole("heading").or(page.getByRole("button")).first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Reloads the page, which restarts the app on its stored library. */
export async function reloadPreview(page: Page): Promise<void> {
    // IndexedDB queues this read behind a database snapshot that is still being written.
    await page.context().storageState({ indexedDB: true });
    await page.reload({ timeout: LAUNCH_TIMEOUT_MS });
    await waitForLaunch(page);
}

/** Playwright's `test` for the preview. A console error or an uncaught error in the page fails the test. */
export const test = baseTest.extend<PreviewFixtures>({
    page: async ({ page }, provideFixture) => {
        const errorMessages: string[] = [];
        page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
        page.on("console", (message) => {
            if (message.type() === "error") {
                errorMessages.push(`${message.text()} (${message.location().url})`);
            }
        });
        await pinBundle(page);

        await provideFixture(page);

        expect(errorMessages, "console errors and uncaught errors").toEqual([]);
    },
    openPreview: async ({ page }, provideFixture) => {
        await provideFixture(async (path, options = {}) => {
            await page.goto(`${path}?${new URLSearchParams(options)}`, { timeout: LAUNCH_TIMEOUT_MS });
            await waitForLaunch(page);
        });
    },
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    serveArticle: async ({}, provideFixture) => {
        const server = await startLoopbackServer();
        await provideFixture((article) => server.serveFile("text/html", renderArticlePage(article)));
        server.stopServer();
    },
});
