import type { Page } from "@playwright/test";

/** The level meter of a running recording never stops changing. */
const MAX_WAIT_MS = 4000;

/** Resolves when the fonts have loaded and the DOM has not changed for `debounceMs`. */
export function waitForStableDom(page: Page, debounceMs: number): Promise<void> {
    return page.evaluate(
        async ([debounceMs, maxWaitMs]) => {
            const deadline = performance.now() + maxWaitMs;
            let hasChanged = true;
            const observer = new MutationObserver(() => (hasChanged = true));
            observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
            while (hasChanged && performance.now() < deadline) {
                hasChanged = false;
                await new Promise(requestAnimationFrame);
                await document.fonts.ready;
                await new Promise((resolve) => setTimeout(resolve, debounceMs));
                await new Promise(requestAnimationFrame);
            }
            observer.disconnect();
        },
        [debounceMs, MAX_WAIT_MS] as const,
    );
}
