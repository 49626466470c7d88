import { test as baseTest } from "@playwright/test";
import type { TFunction } from "i18next";

import { createI18n } from "@/i18n/createI18n";
import type { Language } from "@/models/language";

import { pinBundle } from "../../support/pinBundle";
import { waitForLaunch, type PreviewOptions } from "../../support/previewTest";
import { SceneDriver } from "./SceneDriver";

export type SceneOptions = { language: Language; previewOptions: PreviewOptions };

const PAGE_LOAD_TIMEOUT_MS = 300_000;

/**
 * Defines a scene. The preview is loaded once per worker, so all files share one sample library.
 * A file that changes the library calls `test.use({ previewOptions })`, for which Playwright starts a new worker.
 */
export const test = baseTest.extend<object, SceneOptions & { app: SceneDriver; t: TFunction }>({
    language: ["en", { option: true, scope: "worker" }],
    previewOptions: [{ scenario: "sample" }, { option: true, scope: "worker" }],
    t: [({ language }, provideFixture) => provideFixture(createI18n(language).t), { scope: "worker" }],
    app: [
        async ({ browser, language, previewOptions }, provideFixture, { project }) => {
            const { baseURL, viewport, deviceScaleFactor, actionTimeout = 0 } = project.use;
            const page = await browser.newPage({ baseURL, viewport, deviceScaleFactor, reducedMotion: "reduce" });
            page.setDefaultTimeout(actionTimeout);
            await pinBundle(page);
            const query = new URLSearchParams({ deviceLanguage: language, ...previewOptions });
            await page.goto(`/?${query}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
            await waitForLaunch(page);
            // Closing a sheet with Escape would leave a focus ring, which a phone does not draw.
            await page.addStyleTag({ content: ":focus-visible { outline: none }" });
            await provideFixture(new SceneDriver(page, await page.context().newCDPSession(page), language));
            await page.close();
        },
        { scope: "worker", timeout: PAGE_LOAD_TIMEOUT_MS },
    ],
});
