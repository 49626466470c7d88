import type { Locator, Page } from "@playwright/test";

/** A string must equal the accessible name. A row's name lists its whole content, so match it with a RegExp. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
    return scope.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
    return page.getByRole("heading", { name, exact: true });
}

export function getSheet(page: Page): Locator {
    return page.getByRole("dialog");
}

/** Screens below the top of the stack stay in the DOM, so text locators must exclude hidden elements. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
    return page.getByText(text).filter({ visible: true });
}

export function getHighlight(page: Page): Locator {
    return page.getByTestId("highlight").filter({ visible: true });
}
