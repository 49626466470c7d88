import { test } from "../support/sceneTest";

test.use({ previewOptions: { scenario: "large" } });

test("large-library", async ({ app, t }) => {
    await app.openPath("/library");
    await app.tapControl(t("tags.moreLabel"));
    await app.captureState("tag-picker");
    await app.openPath("/concept/hub-concept");
    await app.waitForText("[1]");
    await app.captureState("concept");
    await app.tapText("[1]");
    await app.captureState("point-sources");
});
