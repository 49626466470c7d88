import { test } from "../support/sceneTest";

test("library", async ({ app }) => {
    await app.openPath("/library");
    await app.captureState("list");
    await app.fillSearchField("heat pump");
    await app.captureState("search");
    await app.tapControl("Learning");
    await app.captureState("no-results-in-tag");
    await app.tapControl("Learning");
    await app.fillSearchField("zeppelin");
    await app.captureState("no-results");
});

test("library-swipe", async ({ app }) => {
    await app.openPath("/library");
    await app.tapControl("Learning");
    const row = await (await app.findControl("The case for forgetting on a schedule")).boundingBox();
    await app.page.mouse.move(280, row.y + 30);
    await app.page.mouse.down();
    await app.page.mouse.move(10, row.y + 30, { steps: 8 });
    await app.page.mouse.up();
    await app.captureState("action");
});

test("add", async ({ app, t }) => {
    await app.openPath("/library", { sheet: "add" });
    for (const kind of ["url", "text", "pdf", "photo", "audio"] as const) {
        await app.tapControl(t(`add.kinds.${kind}`));
        await app.captureState(kind);
    }
    await app.tapControl(t("add.audio.spokenLanguage"));
    await app.captureState("spoken-language");
});

test("add-link", async ({ app, t }) => {
    await app.openPath("/library", { sheet: "add" });
    await app.fillField(t("add.url.label"), "tide tables");
    await app.tapControl(t("common.save"));
    await app.captureState("invalid");
    await app.fillField(t("add.url.label"), "https://crumb.example/starter");
    await app.tapControl(t("common.save"));
    await app.captureState("duplicate");
    await app.tapControl(t("common.close"));
    await app.captureState("discard");
});
