import { EXAM_CHAT } from "@dev/scenarios/sample/sampleChats";

import { test } from "../support/sceneTest";

const PIXEL_SIZES = Array.from({ length: 29 }, (_, index) => index + 12);
const MAX_BODY_FONT_SIZE = 20;

/**
 * Approximates 200% Dynamic Type by matching the inline styles of `AppText`, with headlines and small icons at 150%.
 * A browser ignores `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, so text that sets them is smaller on a phone.
 */
const LARGE_TEXT_CSS = [
    "input, textarea { font-size: 32px !important }",
    ...PIXEL_SIZES.map(
        (size) => `
            [style*="font-size: ${size}px"][style*="line-height"] {
                --scale: ${size > MAX_BODY_FONT_SIZE ? 1.5 : 2};
                font-size: calc(${size}px * var(--scale)) !important;
            }
            [style*="font-size: ${size}px"][style*="ionicons"] { zoom: ${size > MAX_BODY_FONT_SIZE ? 1 : 1.5} }
            [style*="line-height: ${size}px"] { line-height: calc(${size}px * var(--scale, 1)) !important }`,
    ),
].join("\n");

const PATHS_BY_SCREEN = {
    library: "/library",
    knowledge: "/knowledge",
    article: "/article/sihwa",
    settings: "/settings",
    queue: "/settings/queue",
};

test("large-text", async ({ app }) => {
    const styleElement = await app.page.addStyleTag({ content: LARGE_TEXT_CSS });
    for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
        await app.openPath(path);
        await app.captureState(screenName);
    }
    await app.openPath("/library", { sheet: "add" });
    await app.captureState("add");
    await app.openConcept("Spaced repetition");
    await app.captureState("concept");
    await app.openPath("/chat");
    await app.tapControl(EXAM_CHAT.title);
    await app.captureState("thread");
    await styleElement.evaluate((element) => element.remove());
});
