import { reloadPreview } from "../../support/previewTest";
import { test } from "../support/sceneTest";

test.use({ previewOptions: { scenario: "empty" } });

const PATHS_BY_SCREEN = {
    library: "/library",
    knowledge: "/knowledge",
    chat: "/chat",
    article: "/article/any-id",
    concept: "/concept/any-id",
    thread: "/thread/any-id",
    tags: "/settings/tags",
    hidden: "/settings/hidden",
    queue: "/settings/queue",
};

test("loading", async ({ app, t }) => {
    for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
        // Unmounting the Library drops its cached rows.
        await app.openPath(path === "/library" ? "/chat" : "/library");
        await app.changeOptions({ databaseState: "stalled" });
        await app.openPath(path);
        await app.captureState(`skeleton-${screenName}`);
        await app.changeOptions({ databaseState: "failing" });
        await app.waitForText(t("common.loadError.title"));
        await app.captureState(`error-${screenName}`);
        await app.changeOptions({ databaseState: "normal" });
    }
});

test("recovery", async ({ app, t }) => {
    // Settings formats language names while it renders, so this error reaches the error boundary.
    await app.page.evaluate(() => {
        Intl.DisplayNames.prototype.of = () => {
            throw new Error("Simulated rendering error");
        };
    });
    await app.openPath("/settings");
    await app.waitForText(t("common.recovery.crashTitle"));
    await app.captureState("crash");
    await app.changeOptions({ databaseState: "failing" });
    await reloadPreview(app.page);
    await app.waitForText(t("common.recovery.databaseTitle"));
    await app.captureState("database");
});
