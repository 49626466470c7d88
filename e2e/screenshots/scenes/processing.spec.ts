import type { TFunction } from "i18next";

import type { DisplayStatus } from "@/domain/library/getDisplayStatus";
import { EXAM_CHAT } from "@dev/scenarios/sample/sampleChats";

import type { SceneDriver } from "../support/SceneDriver";
import { test } from "../support/sceneTest";

test.use({ previewOptions: { scenario: "sample" } });

const SHARED_PAGE_TITLE = "Why the defrost cycle is nothing to worry about";

/** Captures the three screens that show the status of the article `title`. */
async function captureStatus(app: SceneDriver, t: TFunction, status: DisplayStatus, title: string) {
    await app.openPath("/library");
    await app.waitForText(t(`library.status.${status}`));
    await app.captureState(`${status}-library`);
    await app.tapControl(title);
    await app.captureState(`${status}-article`);
    await app.openPath("/settings/queue");
    await app.captureState(`${status}-queue`);
}

test.afterEach(({ app }) => app.changeOptions({ aiAvailability: "available", modelState: "normal" }));

test("answer", async ({ app, t }) => {
    await app.changeOptions({ modelState: "stalled" });
    await app.openPath("/thread");
    await app.fillField(t("chat.composer.label"), "Do heat pumps work in cold weather?");
    await app.tapControl(t("chat.composer.send"));
    await app.captureState("reading");
    await app.changeOptions({ modelState: "failing" });
    await app.waitForText(t("chat.unreliableTitle"));
    await app.captureState("failed");
    await app.changeOptions({ modelState: "stalled" });
    await app.fillField(t("chat.composer.label"), "Who designed zeppelins?");
    await app.tapControl(t("chat.composer.send"));
    await app.captureState("follow-up");
    await app.tapControl(t("chat.composer.stop"));
    await app.changeOptions({ modelState: "normal" });
    await app.waitForText(t("chat.interrupted.title"));
    await app.captureState("stopped");
    await app.openPath("/thread");
    await app.fillField(t("chat.composer.label"), "Zeppelins?");
    await app.tapControl(t("chat.composer.send"));
    await app.waitForText(t("chat.noSources"));
    await app.captureState("no-sources");
    await app.changeOptions({ aiAvailability: "notEnabled" });
    await app.captureState("unavailable");
});

test("hidden", async ({ app, t }) => {
    await app.openConcept("Forgetting curve");
    const conceptPath = new URL(app.page.url()).pathname;
    await app.tapControl(t("common.moreActions"));
    await app.tapControl(t("common.hide"));
    await app.openPath(conceptPath);
    await app.captureState("concept");
    await app.captureState("undo-toast", async () => {
        await app.openPath(conceptPath);
        await app.tapControl(t("common.restore"));
        await app.tapControl(t("common.moreActions"));
        await app.tapControl(t("common.hide"));
    });
    await app.openPath("/settings/tags");
    await app.tapControl("Learning");
    await app.tapControl(t("common.hide"));
    await app.openPath("/settings/hidden");
    await app.captureState("list");
});

test("source-deleted", async ({ app, t }) => {
    await app.changeOptions({ aiAvailability: "notEnabled", modelState: "stalled" });
    await app.openPath("/article/naps");
    await app.tapControl(t("common.moreActions"));
    await app.tapControl(t("common.delete"));
    await app.tapControl(t("article.delete.confirm"));
    const optionsByState = {
        waiting: { aiAvailability: "notEnabled" },
        updating: { aiAvailability: "available" },
        retrying: { modelState: "failing" },
    } as const;
    for (const [stateName, options] of Object.entries(optionsByState)) {
        await app.changeOptions(options);
        await app.openConcept("Spaced repetition");
        await app.captureState(`${stateName}-concept`);
        await app.tapControl(t("common.back"));
        await app.captureState(`${stateName}-knowledge`);
    }
    await app.openPath("/chat");
    await app.tapControl(EXAM_CHAT.title);
    await app.captureState("citation");
});

test("shared-page", async ({ app, t, language }) => {
    await app.changeOptions({ aiAvailability: "notEnabled", modelState: "stalled" });
    await app.openPath("/library");
    await app.simulateShare();
    await app.captureState("saved");
    await app.tapControl(t("common.done"));
    await captureStatus(app, t, "paused", SHARED_PAGE_TITLE);
    await app.changeOptions({ aiAvailability: "available" });
    await captureStatus(app, t, language === "en" ? "summarizing" : "translating", SHARED_PAGE_TITLE);
    await app.changeOptions({ modelState: "failing" });
    await captureStatus(app, t, "retrying", SHARED_PAGE_TITLE);
});

// The network stays off after this scene, so that the fictional link is never requested.
test("saved-link", async ({ app, t }) => {
    await app.changeOptions({ networkState: "offline" });
    await app.openPath("/library", { sheet: "add" });
    await app.fillField(t("add.url.label"), "shoreline.example/silt");
    await app.tapControl(t("common.save"));
    await captureStatus(app, t, "offline", "shoreline.example/silt");
});
