import { expect } from "@playwright/test";

import { getButton, getHeading, getHighlight, getSheet } from "../support/locators";
import { DESKTOP_VIEWPORT, test } from "../support/previewTest";
import { getContentHeight, getViewportOffset, scrollToElement } from "../support/scrolling";
import { closeSheet, openTab, saveArticle, selectDeveloperOption } from "../support/userActions";

test("returns to the same scroll position after Back", async ({ page, openPreview }) => {
    await openPreview("/knowledge");
    await getButton(page, /^Spaced repetition,/).click();
    const sourceRow = getButton(page, /^Source 4,/);
    await scrollToElement(sourceRow);
    const initialOffset = await getViewportOffset(sourceRow);
    await sourceRow.click();
    await getHighlight(page).waitFor();

    await getButton(page, "Back").click();

    await expect.poll(() => getViewportOffset(sourceRow)).toBe(initialOffset);
});

test("keeps the Library's scroll position when a row is added above it", async ({ page, openPreview }) => {
    await openPreview("/library");
    const articleRow = getButton(page, /^What Barcelona did with its crossroads/);
    await scrollToElement(articleRow);
    const initialOffset = await getViewportOffset(articleRow);
    const initialHeight = await getContentHeight(articleRow);

    await saveArticle(page, "Text", "Buy a tide table");

    await expect.poll(() => getContentHeight(articleRow)).toBeGreaterThan(initialHeight);
    await expect.poll(() => getViewportOffset(articleRow)).toBe(initialOffset);
});

test("keeps the Library's scroll position when a row is updated", async ({ page, openPreview }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await openPreview("/article/superblocks", { modelState: "stalled" });
    await getButton(page, "More actions").click();
    await getButton(page, "Reprocess").click();
    await getButton(page, "Back").click();
    const articleRow = getButton(page, /^What Barcelona did with its crossroads/);
    await scrollToElement(articleRow.filter({ hasNotText: "Organized" }));
    const initialOffset = await getViewportOffset(articleRow);

    await selectDeveloperOption(page, "Model calls", "normal");

    await expect(articleRow).toContainText("Organized");
    await expect.poll(() => getViewportOffset(articleRow)).toBe(initialOffset);
});

test("opens one screen after a double tap on a link", async ({ page, openPreview }) => {
    await openPreview("/knowledge");
    await getButton(page, /^Spaced repetition,/).click();

    // Both clicks are dispatched before React renders, as two taps are during a phone's push transition.
    await page.getByRole("link", { name: "forgetting curve" }).evaluate((link: HTMLElement) => {
        link.click();
        link.click();
    });
    await getHeading(page, "Forgetting curve").waitFor();
    await getButton(page, "Back").click();

    await expect(getHeading(page, "Spaced repetition")).toBeVisible();
});

test("shows the chip of a tag that was chosen in the picker", async ({ page, openPreview }) => {
    await openPreview("/article/superblocks");
    // The sample library has twelve tags, and the picker appears with the thirteenth.
    await getButton(page, "Add a tag").click();
    await getSheet(page).getByRole("textbox").fill("Travel");
    await getButton(page, "Add “Travel”").click();
    await getButton(page, "Remove Travel").waitFor();
    await closeSheet(page);
    await getButton(page, "Back").click();

    await getButton(page, "More tags").click();
    await getSheet(page).getByRole("radio", { name: "Energy" }).click();

    await expect(getSheet(page)).toBeHidden();
    await expect(page.getByRole("radio", { name: "Energy", checked: true })).toBeInViewport({ ratio: 1 });
});

test("keeps the tab bar tappable while a toast is shown", async ({ page, openPreview }) => {
    await page.clock.install();
    await openPreview("/knowledge");
    await getButton(page, /^Deep sleep,/).click();
    await getButton(page, "More actions").click();
    await getButton(page, "Hide").hover();
    // The paused clock keeps the toast from expiring on a slow machine. It advances only to close the menu.
    await page.clock.pauseAt(Date.now() + 60_000);
    await getButton(page, "Hide").click();
    await expect(async () => {
        await page.clock.runFor(100);
        expect(await getSheet(page).count()).toBe(0);
    }).toPass({ intervals: [100] });

    await openTab(page, "Library");

    await expect(getHeading(page, "Library")).toBeVisible();
    await expect(page.getByRole("alert")).toContainText("“Deep sleep” is hidden");
    await getButton(page, "Undo").click({ trial: true });
});
