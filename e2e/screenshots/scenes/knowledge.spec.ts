import { test } from "../support/sceneTest";

test("knowledge", async ({ app, t }) => {
    await app.openPath("/knowledge");
    await app.captureState("list");
    await app.tapControl(t("concept.order.mostSources"));
    await app.captureState("most-sources");
    await app.fillSearchField("zeppelin");
    await app.captureState("no-results");
});

test("concept", async ({ app }) => {
    await app.openConcept("Spaced repetition");
    await app.captureState("page");
    await app.tapText("Reviews spread over days");
    await app.captureState("point-sources");
    await app.openConcept("Heat pump");
    await app.captureScrollEnd("sources");
});

test("concept-menu", async ({ app, t }) => {
    await app.openConcept("Spaced repetition");
    await app.captureMenu(t("common.moreActions"), {
        edit: t("concept.edit.action"),
        "merge-picker": t("concept.merge.action"),
    });
    await app.tapControl(t("concept.edit.action"));
    await app.fillField(t("concept.edit.titleField"), "Forgetting curve");
    await app.tapControl(t("common.save"));
    await app.captureState("title-taken");
    await app.tapControl(t("concept.edit.mergeInstead"));
    await app.captureState("merge-confirmation");
});
