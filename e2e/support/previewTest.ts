import { expect, test as baseTest, type Page } from "@playwright/test";

import type { DevOptions } from "@dev/session/devOptions";

/** The URL parameters of the preview. `scenario` defaults to "sample". */
export type PreviewOptions = Partial<Omit<DevOptions, "isScenarioLoaded">>;

type PreviewFixtures = {
    /** Opens a path of src/navigation/linking.ts, and resolves when its first screen is visible. */
    openPreview(path: string, options?: PreviewOptions): Promise<void>;
};

/** A launch includes compiling or generating the scenario's library. */
const LAUNCH_TIMEOUT_MS = 120_000;

/** Resolves when the app has rendered a screen after a page load. */
export async function waitForLaunch(page: Page): Promise<void> {
    await page.getByRole("heading").or(page.getByRole("button")).first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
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
        // Metro's sockets stay unconnected, so that saving a source file does not reload a running test.
        await page.routeWebSocket(/.*/, () => {});

        await provideFixture(page);

        expect(errorMessages, "console errors and uncaught errors").toEqual([]);
    },
    openPreview: async ({ page }, provideFixture) => {
        await provideFixture(async (path, options = {}) => {
            await page.goto(`${path}?${new URLSearchParams(options)}`, { timeout: LAUNCH_TIMEOUT_MS });
            await waitForLaunch(page);
        });
    },
});
