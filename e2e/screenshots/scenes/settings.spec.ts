import { test } from "../support/sceneTest";

test("settings", async ({ app, t }) => {
    await app.openPath("/settings");
    await app.captureState("start");
    await app.captureScrollEnd("end");
    const labelsByState = {
        "generation-language": t("language.generationLanguage"),
        "interface-language": t("settings.interfaceLanguage.title"),
        "translation-steps": t("language.translation.row"),
        appearance: t("settings.appearance.title"),
    };
    for (const [stateName, label] of Object.entries(labelsByState)) {
        await app.tapControl(label);
        await app.captureState(stateName);
        await app.closeSheet();
    }
});

test("tags", async ({ app }) => {
    await app.openPath("/settings/tags");
    await app.captureState("list");
    await app.fillSearchField("zeppelin");
    await app.captureState("no-results");
});

test("tag-menu", async ({ app, t }) => {
    await app.openPath("/settings/tags");
    await app.captureMenu("Learning", { rename: t("common.rename"), "merge-picker": t("tags.merge.action") });
    await app.tapControl(t("tags.merge.action"));
    await app.tapControl("Energy");
    await app.captureState("merge-confirmation");
});

test("queue", async ({ app, t }) => {
    await app.openPath("/settings/queue");
    await app.captureState("failed");
    await app.tapControl(t("queue.failed.delete"));
    await app.captureState("delete-failed");
});

test("share-guide", async ({ app }) => {
    await app.openPath("/share-guide");
    await app.captureState("start");
    await app.captureScrollEnd("end");
});

test("about", async ({ app, t }) => {
    await app.openPath("/settings/about");
    await app.captureState("start");
    await app.captureScrollEnd("end");
    await app.tapControl(t("settings.licenses.title"));
    await app.captureState("licenses");
    await app.tapText("Newsreader");
    await app.captureState("license-text");
});
