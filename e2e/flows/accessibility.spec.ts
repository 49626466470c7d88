import { expectAccessiblePage } from "../support/expectAccessiblePage";
import { getButton, getHeading, getHighlight, getSheet, getVisibleText } from "../support/locators";
import { test } from "../support/previewTest";
import { closeSheet, openTab } from "../support/userActions";

// Without transitions, axe never measures the contrast of an element that is still fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });

test("the Library, an article and the Add sheet are accessible", async ({ page, openPreview }) => {
    await openPreview("/library");
    await expectAccessiblePage("Library", page.getByRole("radio", { name: "Energy" }));

    await getButton(page, /^Walk home/).click();
    await expectAccessiblePage("Article", getButton(page, "Play the recording"));
    await getButton(page, "Add a tag").click();
    await expectAccessiblePage("tag sheet", getHeading(page, "Suggestions"));
    await closeSheet(page);
    await getButton(page, "Correct").click();
    await expectAccessiblePage("Correct sheet", getSheet(page));
    await closeSheet(page);
    await getButton(page, "More actions").click();
    await expectAccessiblePage("article menu", getSheet(page));
    await getButton(page, "Delete").click();
    await expectAccessiblePage("deletion sheet", getButton(page, "Delete article"));
    await closeSheet(page);
    await getButton(page, "Back").click();

    await getButton(page, "Add an item").click();
    await expectAccessiblePage("Add sheet", getSheet(page));
    await page.getByRole("radio", { name: "Photo" }).click();
    await getButton(page, "Take a photo").click();
    await expectAccessiblePage("Camera", getButton(page, "Take photo"));
    await getButton(page, "Back").click();
    await getButton(page, "Add an item").click();
    await page.getByRole("radio", { name: "Audio" }).click();
    await getButton(page, "Record audio").click();
    await expectAccessiblePage("Recorder", getButton(page, "Start recording"));
});

test("Knowledge, a concept and Chat are accessible", async ({ page, openPreview }) => {
    await openPreview("/knowledge");
    await expectAccessiblePage("Knowledge", getButton(page, /^Spaced repetition,/));

    await getButton(page, /^Spaced repetition,/).click();
    await expectAccessiblePage("Concept", getButton(page, /^Source 1,/));
    await getButton(page, "More actions").click();
    await getButton(page, "Edit title or summary").click();
    await expectAccessiblePage("edit sheet", getHeading(page, "Edit concept"));
    await closeSheet(page);
    await getButton(page, "More actions").click();
    await getButton(page, "Merge into…").click();
    await expectAccessiblePage("merge picker", getButton(getSheet(page), /^Retrieval practice/));
    await closeSheet(page);
    await getButton(page, /^The best moment to review/).click();
    await expectAccessiblePage("point sources sheet", getSheet(page));
    await getButton(getSheet(page), /^Source 2,/).click();
    await expectAccessiblePage("translated Article at a passage", getHighlight(page));
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();

    await openTab(page, "Chat");
    await expectAccessiblePage("Chat", getButton(page, /^Studying for March/));
    await getButton(page, /^Studying for March/).click();
    await expectAccessiblePage("ChatThread", getButton(page, "Copy answer"));
});

test("Settings and its screens are accessible", async ({ page, openPreview }) => {
    await openPreview("/settings");
    await expectAccessiblePage("Settings", getButton(page, "Processing queue, 1 failed"));
    await getButton(page, /^Generation language/).click();
    await expectAccessiblePage("language picker", getSheet(page));
    await closeSheet(page);

    for (const [title, loadedContent] of [
        ["Tags", getButton(page, /^Energy,/)],
        ["Hidden items", getHeading(page, "Nothing is hidden")],
        ["Processing queue", getButton(page, "Retry failed")],
        ["Import and export", getButton(page, /^Back up library/)],
        ["Save from other apps", getVisibleText(page, "Tap Share")],
    ] as const) {
        await getButton(page, new RegExp(`^${title}`)).click();
        await expectAccessiblePage(title, loadedContent);
        await getButton(page, "Back").click();
    }

    await getButton(page, "About").click();
    await expectAccessiblePage("About", getButton(page, "Licenses"));
    await getButton(page, "Licenses").click();
    await expectAccessiblePage("Licenses", getButton(page, /^Newsreader/));
});

test("the empty tabs and the availability banner are accessible", async ({ page, openPreview }) => {
    await openPreview("/library", { scenario: "empty", aiAvailability: "notEnabled" });
    await expectAccessiblePage("empty Library", getHeading(page, "Nothing saved yet"));
    await getButton(page, "Show me how").click();
    await expectAccessiblePage("setup steps sheet", getSheet(page));
    await closeSheet(page);
    await openTab(page, "Knowledge");
    await expectAccessiblePage("empty Knowledge", getHeading(page, "No concepts yet"));
    await openTab(page, "Chat");
    await expectAccessiblePage("empty Chat", getHeading(page, "Ask your library"));
});
