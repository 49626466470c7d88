import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Locator, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;

/** WCAG 2.5.5 exempts the two absent roles: a link is part of running text, and the system sizes a switch. */
const TARGET_ROLES = ["button", "checkbox", "radio", "searchbox", "slider", "tab", "textbox"] as const;

/** Waits for `loadedContent`, then runs axe and measures the touch targets. A failure does not end the test. */
export async function expectAccessiblePage(stateName: string, loadedContent: Locator): Promise<void> {
    await test.step(stateName, async () => {
        const page = loadedContent.page();
        await loadedContent.waitFor();
        expect.soft(await findSeriousViolations(page), `axe violations in ${stateName}`).toEqual([]);
        expect.soft(await findSmallTargets(page), `small touch targets in ${stateName}`).toEqual([]);
    });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
    // The default mode opens a second page for each run to merge the results of frames, and the app has none.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function findSmallTargets(page: Page): Promise<string[]> {
    const targets = await TARGET_ROLES.map((role) => page.getByRole(role))
        .reduce((union, locator) => union.or(locator))
        .evaluateAll((elements: HTMLElement[]) =>
            elements.map((element) => ({
                name: element.ariaLabel ?? element.textContent,
                width: element.offsetWidth,
                height: element.offsetHeight,
            })),
        );
    return targets
        .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
        .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
}
