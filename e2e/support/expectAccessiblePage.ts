import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const COLOR_RULES = ["color-contrast", "link-in-text-block"];

/** WCAG 2.5.5 exempts the two absent roles: a link is part of running text, and the system sizes a switch. */
const TARGET_ROLES = ["button", "checkbox", "radio", "searchbox", "slider", "tab", "textbox"] as const;

/** Waits for `loadedContent`, then checks the page in light and dark. A failure does not end the test. */
export async function expectAccessiblePage(stateName: string, loadedContent: Locator): Promise<void> {
    const page = loadedContent.page();
    await loadedContent.waitFor();
    expect.soft(await findSmallTargets(page), `small touch targets in ${stateName}`).toEqual([]);
    expect.soft(await findSeriousViolations(page), `violations in ${stateName}`).toEqual([]);

    // Only the colors differ in the dark appearance.
    await setColorScheme(page, "dark");
    expect.soft(await findSeriousViolations(page, COLOR_RULES), `violations in dark ${stateName}`).toEqual([]);
    await setColorScheme(page, "light");
}

/** Resolves when the app has rendered its text in `colorScheme`. */
async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
    const heading = page.getByRole("heading").first();
    const previousColor = await heading.evaluate((node) => getComputedStyle(node).color);
    await page.emulateMedia({ colorScheme });
    await expect(heading).not.toHaveCSS("color", previousColor);
}

/** Runs the axe rules with `ruleIds`, or all of them. */
async function findSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
    // The default mode opens a second page for each run to merge the results of frames, and the app has none.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ runOnly: ruleIds, resultTypes: ["violations"] })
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
