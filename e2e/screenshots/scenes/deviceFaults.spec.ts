import type { DevSession } from "@dev/session/startDevSession";

import { test } from "../support/sceneTest";

declare const devSession: DevSession;

test.use({ previewOptions: { scenario: "sample" } });

test("attachment", async ({ app }) => {
    await app.page.evaluate(() => devSession.services.files.deleteFile("whiteboard.png"));
    await app.openPath("/article/whiteboard");
    await app.captureState("on-another-device");
    await app.page.evaluate(() => {
        devSession.services.files.findFileUri = () => Promise.reject(new Error("Simulated file system error"));
    });
    await app.openPath("/article/walk-home");
    await app.captureState("unreadable");
});

test("device-busy", async ({ app, t }) => {
    await app.openPath("/recorder");
    await app.waitForText(t("add.recorder.phases.idle"));
    await app.page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = async ({ video }) => {
            // The camera's permission request has no constraints, unlike its viewfinder.
            if (video === true) {
                return new MediaStream();
            }
            throw new DOMException("Simulated busy device", "NotReadableError");
        };
    });
    await app.tapControl(t("add.recorder.start"));
    await app.waitForText(t("add.recorder.startFailed"));
    await app.captureState("microphone");
    await app.openPath("/camera");
    await app.waitForText(t("add.camera.unavailableTitle"));
    await app.captureState("camera");
});

test("permission-denied", async ({ app, t }) => {
    // Chromium's fake media flag grants every request, whatever the permission setting.
    await app.page.evaluate(() => {
        navigator.permissions.query = async () => ({ state: "denied" }) as PermissionStatus;
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
    });
    await app.openPath("/camera");
    await app.waitForText(t("add.denied.cameraTitle"));
    await app.captureState("camera");
    await app.openPath("/recorder");
    await app.waitForText(t("add.denied.microphoneTitle"));
    await app.captureState("microphone");
});
