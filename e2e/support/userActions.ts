import type { Page } from "@playwright/test";

import { getButton, getSheet } from "./locators";

type TypedInputKind = "URL" | "Text";

export async function openTab(page: Page, name: "Library" | "Knowledge" | "Chat" | "Settings"): Promise<void> {
    await page.getByRole("tab", { name }).click();
}

/** Requires `DESKTOP_VIEWPORT`. */
export async function selectDeveloperOption(page: Page, label: string, value: string): Promise<void> {
    await page.getByRole("radiogroup", { name: label }).getByRole("radio", { name: value, exact: true }).click();
}

export async function closeSheet(page: Page): Promise<void> {
    await getButton(getSheet(page), "Close").click();
    await getSheet(page).waitFor({ state: "detached" });
}

export async function fillAddSheet(page: Page, kind: TypedInputKind, input: string): Promise<void> {
    await getButton(page, "Add an item").click();
    await getSheet(page).getByRole("radio", { name: kind }).click();
    await getSheet(page).getByRole("textbox").fill(input);
}

/** Saves a link or a text from the Library, and resolves when the Add sheet has closed. */
export async function saveArticle(page: Page, kind: TypedInputKind, input: string): Promise<void> {
    await fillAddSheet(page, kind, input);
    await getButton(page, "Save").click();
    await getSheet(page).waitFor({ state: "detached" });
}
