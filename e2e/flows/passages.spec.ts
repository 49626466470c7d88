import { expect } from "@playwright/test";

import { getButton, getHighlight, getSheet, getVisibleText } from "../support/locators";
import { test } from "../support/previewTest";
import { expectOnScreen, scrollToElement } from "../support/scrolling";
import { saveArticle } from "../support/userActions";

test("opens a key point's source with the passage highlighted in the viewport", async ({ page, openPreview }) => {
    await openPreview("/knowledge");
    await getButton(page, /^Spaced repetition,/).click();

    await getButton(page, /^The best moment to review/).click();
    await getButton(getSheet(page), /The case for forgetting on a schedule/).click();

    await expect(getHighlight(page)).toHaveText(
        "Spaced repetition times each review for the moment a word starts to slip.",
    );
    await expectOnScreen(getHighlight(page));
});

test("scrolls to a cited passage at the end of a very long article", async ({ page, openPreview }) => {
    await openPreview("/concept/hub-concept", { scenario: "large" });

    await getButton(page, /Source 1$/).click();
    await getButton(getSheet(page), /the complete survey/).click();

    await expect(getHighlight(page)).toHaveText(
        "Climate adaptation cannot be understood without the role of public funding.",
    );
    await expectOnScreen(getHighlight(page));
});

test("stays on the same paragraph when toggled to the original", async ({ page, openPreview, serveArticle }) => {
    // The stand-in's "[Untranslated]" prefix adds a line to each paragraph, so the same offset would show another one.
    const paragraphs = Array.from(
        { length: 60 },
        (_, index) => `Am Tag ${index + 1} stieg das Wasser bis an den Deich und zog sich erst in der Nacht zurück.`,
    );
    await openPreview("/library", { scenario: "empty" });
    await saveArticle(page, "URL", serveArticle({ title: "Das Tagebuch der Flut", paragraphs }));
    await getButton(page, /Das Tagebuch der Flut.*Organized$/).click();
    await scrollToElement(getVisibleText(page, /^\[Untranslated\] Am Tag 30 /));

    await page.getByRole("radio", { name: "Original (German)" }).click();

    await expectOnScreen(getVisibleText(page, /^Am Tag 30 /));
});

test("opens a search result at its match", async ({ page, openPreview }) => {
    await openPreview("/library");

    await page.getByRole("searchbox").pressSequentially("funf fachern");
    await getButton(page, /^The case for forgetting on a schedule, .*fünf Fächern/).click();

    await expect(getHighlight(page)).toHaveText(
        "Den Abstand zu verdoppeln reicht aus, und ein Schuhkarton mit fünf Fächern behält den Überblick.",
    );
    await expectOnScreen(getHighlight(page));
});

test("opens a chat citation at the cited passage", async ({ page, openPreview }) => {
    await openPreview("/thread");
    await page.getByRole("textbox", { name: "Question" }).fill("How many megawatts does the Sihwa plant have?");
    await getButton(page, "Send").click();

    await page.getByRole("link", { name: "Citation 1: The sea wall that became a power station" }).first().click();

    await expectOnScreen(getHighlight(page).filter({ hasText: "At 254 megawatts" }));
});
