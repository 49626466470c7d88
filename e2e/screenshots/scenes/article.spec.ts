import { test } from "../support/sceneTest";

const ARTICLE_PATH = "/article/planned-forgetting";

const ARTICLE_IDS_BY_STATE = {
    translated: "planned-forgetting",
    "device-language": "sihwa",
    pdf: "classroom-spacing",
    audio: "walk-home",
    note: "weekend-loaf",
    failed: "storage-outlook",
};

test("article", async ({ app }) => {
    for (const [stateName, articleId] of Object.entries(ARTICLE_IDS_BY_STATE)) {
        await app.openPath(`/article/${articleId}`);
        await app.captureState(stateName);
    }
});

test("article-photo", async ({ app, t }) => {
    await app.openPath("/article/whiteboard");
    await app.captureState("page");
    await app.tapControl(t("add.attachment.viewPhoto"));
    await app.captureState("original");
});

test("reader", async ({ app }) => {
    await app.openPath(ARTICLE_PATH, { excerpt: "Students who split an hour across four days" });
    await app.captureState("passage");
    await app.openPath(ARTICLE_PATH, { excerpt: "A sentence of an earlier version." });
    await app.captureState("passage-missing");
    await app.openPath("/article/classroom-spacing");
    await app.captureScrollEnd("end");
});

test("article-menu", async ({ app, t }) => {
    await app.openPath(ARTICLE_PATH);
    await app.captureMenu(t("common.moreActions"), {
        correct: t("article.correct.action"),
        rename: t("common.rename"),
        "replace-text": t("article.replaceText.action"),
        delete: t("common.delete"),
    });
});

test("article-tags", async ({ app, t }) => {
    await app.openPath(ARTICLE_PATH);
    await app.tapControl(t("tags.addLabel"));
    await app.captureState("suggestions");
    await app.fillField(t("tags.findOrCreate"), "Exam");
    await app.captureState("new-tag");
});
