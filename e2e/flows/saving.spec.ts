import { expect } from "@playwright/test";

import { getButton, getSheet } from "../support/locators";
import { reloadPreview, test } from "../support/previewTest";
import { fillAddSheet, openTab, saveArticle } from "../support/userActions";

const STORM_ARTICLE = {
    title: "How a salt marsh stops a storm",
    paragraphs: [
        "A salt marsh takes the force out of waves before they reach the land. Stiff stems drag at the water, and most of the height is gone within fifty meters.",
        "Engineers in Essex found that a wall behind a salt marsh can be built far lower than one on open mud. It also needs fewer repairs after each winter.",
        "Unlike concrete, a salt marsh rises with the sea. Every tide leaves a film of silt between the plants, and the ground gains a few millimeters a year.",
    ],
};

const CARBON_ARTICLE = {
    title: "What a salt marsh keeps underground",
    paragraphs: [
        "A salt marsh buries carbon faster than a forest of the same size. Its waterlogged soil holds so little oxygen that dead roots hardly decay at all.",
        "Cores drilled from one salt marsh in Maine go back four thousand years. Each dark layer records a summer of growth that never returned to the air.",
        "Draining a salt marsh undoes that work within decades. Farmers who let the tide back in see glasswort and sea aster return by the second spring.",
    ],
};

test("compiles two saved links into one concept with two sources", async ({ page, openPreview, serveArticle }) => {
    await openPreview("/library", { scenario: "empty" });

    await saveArticle(page, "URL", serveArticle(STORM_ARTICLE));
    await saveArticle(page, "URL", serveArticle(CARBON_ARTICLE));
    await openTab(page, "Knowledge");
    await getButton(page, /^Salt marsh, .*, 2 sources/).click();

    await expect(getButton(page, /^Source \d, How a salt marsh stops a storm/)).toBeVisible();
    await expect(getButton(page, /^Source \d, What a salt marsh keeps underground/)).toBeVisible();
});

test("keeps a saved text after a reload", async ({ page, openPreview }) => {
    await openPreview("/library", { scenario: "empty", aiAvailability: "notEnabled" });
    await saveArticle(page, "Text", "Buy a tide table");

    await reloadPreview(page);

    await expect(getButton(page, /^Buy a tide table, Note/)).toBeVisible();
});

test("saves one article after a double tap on Save", async ({ page, openPreview }) => {
    await openPreview("/library", { scenario: "empty", aiAvailability: "notEnabled" });
    await fillAddSheet(page, "Text", "Buy a tide table");

    await getButton(page, "Save").dblclick();

    await expect(getSheet(page)).toBeHidden();
    await expect(getButton(page, /^Buy a tide table/)).toHaveText([/Paused/]);
});
