import { expect } from "@playwright/test";

import { getButton, getHeading } from "../support/locators";
import { DESKTOP_VIEWPORT, reloadPreview, test } from "../support/previewTest";
import { selectDeveloperOption } from "../support/userActions";

test.use({ viewport: DESKTOP_VIEWPORT });

// The first launch sets the generation language to English. Only the interface follows the device into German.
test.beforeEach(async ({ page, openPreview }) => {
    await openPreview("/library", { scenario: "empty", deviceLanguage: "en-US" });
    await selectDeveloperOption(page, "Device language", "de-DE");
});

test("switches the generation language with one tap on the banner", async ({ page }) => {
    await getButton(page, "Zu Deutsch wechseln").click();

    await expect(getButton(page, "Zu Deutsch wechseln")).toBeHidden();
    await page.getByRole("tab", { name: "Einstellungen" }).click();
    await expect(getButton(page, "Ausgabesprache, Deutsch")).toBeVisible();
});

test("keeps a dismissed banner hidden after a reload", async ({ page }) => {
    await getButton(page, "Sprachhinweis schließen").click();
    await getButton(page, "Zu Deutsch wechseln").waitFor({ state: "hidden" });

    await reloadPreview(page);

    await expect(getHeading(page, "Noch nichts gesichert")).toBeVisible();
    await expect(getButton(page, "Zu Deutsch wechseln")).toBeHidden();
});
