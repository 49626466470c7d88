import { EXAM_CHAT } from "@dev/scenarios/sample/sampleChats";

import { test } from "../support/sceneTest";

test("chat", async ({ app, t }) => {
    await app.openPath("/chat");
    await app.captureState("list");
    await app.tapControl(EXAM_CHAT.title);
    await app.captureState("thread");
    await app.captureState("toast", () => app.tapControl(t("chat.copyAnswer")));
});

test("chat-menu", async ({ app, t }) => {
    await app.openPath("/chat");
    await app.tapControl(EXAM_CHAT.title);
    await app.captureMenu(t("common.moreActions"), { rename: t("common.rename"), delete: t("common.delete") });
});

test("new-chat", async ({ app, t }) => {
    await app.openPath("/thread");
    await app.captureState("suggestions");
    await app.fillField(t("chat.composer.label"), `${EXAM_CHAT.question} `.repeat(40));
    await app.captureState("too-long");
    await app.tapControl(t("common.back"));
    await app.captureState("discard");
    await app.tapControl(t("common.discard.confirm"));
});
