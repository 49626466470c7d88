import path from "node:path";

import { expect } from "@playwright/test";

import { COLORS } from "@/styles/colors";
import { EXAM_CHAT } from "@dev/scenarios/sample/sampleChats";

import { test } from "./support/sceneTest";
import { REGULAR_PHONE } from "./support/variants";

const IMAGE_PATH = path.resolve(__dirname, "../../docs/images/screens.png");
const MAX_IMAGE_BYTES = 700_000;

function renderScreenRow(screenshots: Buffer[]): string {
    const figures = screenshots.map(
        (png) => `<figure><img src="data:image/png;base64,${png.toString("base64")}"><time>9:41</time></figure>`,
    );
    return `
        <style>
            main { display: flex; gap: 28px; width: max-content; padding: 44px; border-radius: 32px; background: ${COLORS.light.primary} }
            figure { position: relative; margin: 0 }
            img { display: block; width: ${REGULAR_PHONE.width}px; border-radius: 44px }
            time { position: absolute; top: 20px; left: 44px; font: 600 16px system-ui; color: ${COLORS.light.foreground} }
        </style>
        <main>${figures.join("")}</main>`;
}

test("readme-image", async ({ app, page }) => {
    const screenshots: Buffer[] = [];
    async function captureScreen(): Promise<void> {
        await app.applyVariant({ ...REGULAR_PHONE, colorScheme: "light" });
        screenshots.push(await app.page.screenshot());
    }

    await app.openPath("/library");
    await captureScreen();
    await app.openPath("/knowledge");
    await captureScreen();
    await app.openConcept("Spaced repetition");
    await captureScreen();
    await app.tapText("The case for forgetting on a schedule");
    await app.scrollBy(-120);
    await captureScreen();
    await app.openPath("/chat");
    await app.tapControl(EXAM_CHAT.title);
    await captureScreen();

    await page.setContent(renderScreenRow(screenshots));
    const image = await page.getByRole("main").screenshot({ path: IMAGE_PATH, omitBackground: true, scale: "css" });
    expect(image.length).toBeLessThan(MAX_IMAGE_BYTES);
});

test("desktop-window", async ({ app, t }) => {
    const desktopWindow = { width: 1280, height: 800, insets: { top: 0, bottom: 0 } };
    await app.openPath("/library");
    await app.applyVariant({ ...desktopWindow, colorScheme: "light" });
    await app.page.screenshot({ path: app.getOutputPath("library") });
    await app.tapControl(t("library.addItem"));
    await app.applyVariant({ ...desktopWindow, colorScheme: "dark" });
    await app.page.screenshot({ path: app.getOutputPath("sheet") });
});
