import { test } from "../support/sceneTest";

test("camera", async ({ app, t }) => {
    await app.openPath("/camera");
    await (await app.findControl(t("add.camera.capture"))).click({ trial: true });
    await app.captureState("viewfinder");
    await app.tapControl(t("add.camera.capture"));
    await app.waitForText(t("add.camera.reviewHint"));
    await app.captureState("review");
});

test("recorder", async ({ app, t }) => {
    await app.openPath("/recorder");
    await app.waitForText(t("add.recorder.phases.idle"));
    await app.captureState("idle");
    await app.tapControl(t("add.recorder.start"));
    await app.page
        .getByRole("timer")
        .filter({ hasNotText: /0:0[0-2]/ })
        .waitFor();
    await app.captureState("recording");
    await app.tapControl(t("add.recorder.pause"));
    await app.captureState("paused");
    await app.tapControl(t("add.recorder.discard"));
    await app.captureState("discard");
    await app.tapControl(t("add.recorder.discardConfirm"));
});
