import { test } from "../support/sceneTest";

test.use({ previewOptions: { scenario: "empty" } });

test("empty", async ({ app, t }) => {
    for (const path of [
        "library",
        "knowledge",
        "chat",
        "thread",
        "settings/tags",
        "settings/hidden",
        "settings/queue",
    ]) {
        await app.openPath(`/${path}`);
        await app.captureState(path.replace("/", "-"));
    }
    await app.openPath("/settings/import-export");
    await app.tapControl(t("transfer.backup.title"));
    await app.captureState("backup");
});

test("deleted", async ({ app }) => {
    for (const recordType of ["article", "concept", "thread"]) {
        await app.openPath(`/${recordType}/deleted-id`);
        await app.captureState(recordType);
    }
});

test("sync", async ({ app, t }) => {
    await app.openPath("/settings");
    await app.tapControl(t("sync.toggleLabel"));
    await app.page.getByText(t("sync.status.syncing")).waitFor({ state: "detached" });
    await app.captureScrollEnd("on");
    await app.changeOptions({ syncState: "quotaExceeded" });
    await app.waitForText(t("sync.disabledReason.quotaExceeded"));
    await app.captureScrollEnd("quota-exceeded");
    await app.changeOptions({ syncState: "signedOut" });
    await app.waitForText(t("sync.status.signedOut"));
    await app.captureScrollEnd("signed-out");
});

test("first-launch", async ({ app }) => {
    await app.changeOptions({ aiAvailability: "notEnabled" });
    await app.openPath("/library");
    await app.captureState("without-ai");
});
