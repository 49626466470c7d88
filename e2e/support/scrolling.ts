import { expect, type Locator } from "@playwright/test";

/** Less than the viewport's height, so that no row is skipped. */
const SCROLL_STEP = 600;

/** Scrolls a virtualized list down until it renders `element`, then centers `element`. */
export async function scrollToElement(element: Locator): Promise<void> {
    const page = element.page();
    await page.locator("#app-frame").hover();
    await expect(async () => {
        await page.mouse.wheel(0, SCROLL_STEP);
        await expect(element).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
    await expect(element).toBeInViewport({ ratio: 1 });
}

/** Expects all of `element` in the viewport. The reader is transparent until it has jumped to its position. */
export async function expectOnScreen(element: Locator): Promise<void> {
    await expect.poll(() => element.evaluate((node) => node.checkVisibility({ opacityProperty: true }))).toBe(true);
    await expect(element).toBeInViewport({ ratio: 1 });
}

/** Returns the distance of `element` from the top of the viewport, in whole points. */
export function getViewportOffset(element: Locator): Promise<number> {
    return element.evaluate((node) => Math.round(node.getBoundingClientRect().top));
}

/** Returns the content height of the scrolled list that contains `element`. */
export function getContentHeight(element: Locator): Promise<number> {
    return element
        .locator("xpath=ancestor::*")
        .evaluateAll((ancestors) => ancestors.findLast((node) => node.scrollTop > 0)?.scrollHeight ?? 0);
}
