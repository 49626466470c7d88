import path from "node:path";

import { test, type CDPSession, type Locator, type Page } from "@playwright/test";

import type { Language } from "@/models/language";
import type { DevSession } from "@dev/session/startDevSession";

import { getSheet, getVisibleText } from "../../support/locators";
import type { PreviewOptions } from "../../support/previewTest";
import { listSelectedVariants, type Variant } from "./variants";
import { waitForStableDom } from "./waitForStableDom";

declare const devSession: DevSession;

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");

/** Longer than the interval between one sheet closing and the next one opening. */
const ACTION_DEBOUNCE_MS = 250;
const LAYOUT_DEBOUNCE_MS = 70;

/** Operates one loaded preview, and writes its screenshots. */
export class SceneDriver {
    private navigationCount = 0;
    private readonly variants = listSelectedVariants();

    constructor(
        readonly page: Page,
        private readonly cdpSession: CDPSession,
        private readonly language: Language,
    ) {}

    /** Replaces all screens and sheets with those of a path of src/navigation/linking.ts, without a page load. */
    async openPath(screenPath: string, parameters: Record<string, string> = {}): Promise<void> {
        // React Navigation restores the state of a known URL, and mounts new screens for an unknown one.
        const query = new URLSearchParams({ ...parameters, navigationId: String(++this.navigationCount) });
        await this.page.evaluate((url) => {
            history.replaceState(history.state, "", url);
            dispatchEvent(new PopStateEvent("popstate"));
        }, `${screenPath}?${query}`);
        // A toast outlives its screen.
        await this.page.getByRole("alert").last().waitFor({ state: "detached" });
        await waitForStableDom(this.page, LAYOUT_DEBOUNCE_MS);
    }

    /** Finds the control of the top sheet, or else of the screen, whose label is `label` or starts with `label,`. */
    async findControl(label: string): Promise<Locator> {
        const sheets = getSheet(this.page);
        const scope = (await sheets.count()) > 0 ? sheets.last() : this.page;
        const selector = `[aria-label=${JSON.stringify(label)}], [aria-label^=${JSON.stringify(`${label},`)}]`;
        return scope.locator(selector).filter({ visible: true }).first();
    }

    async tapControl(label: string): Promise<void> {
        await (await this.findControl(label)).click();
        await waitForStableDom(this.page, ACTION_DEBOUNCE_MS);
    }

    async tapText(text: string): Promise<void> {
        await getVisibleText(this.page, text).last().click();
        await waitForStableDom(this.page, ACTION_DEBOUNCE_MS);
    }

    async closeSheet(): Promise<void> {
        await this.page.keyboard.press("Escape");
        await getSheet(this.page).waitFor({ state: "detached" });
    }

    async fillField(label: string, text: string): Promise<void> {
        await (await this.findControl(label)).fill(text);
    }

    async fillSearchField(query: string): Promise<void> {
        await this.page.getByRole("searchbox").last().fill(query);
        await waitForStableDom(this.page, ACTION_DEBOUNCE_MS);
    }

    async openConcept(title: string): Promise<void> {
        await this.openPath("/knowledge");
        await this.fillSearchField(title);
        await this.tapControl(title);
    }

    async scrollBy(distance: number): Promise<void> {
        await this.page.mouse.move(10, 400);
        await this.page.mouse.wheel(0, distance);
        await waitForStableDom(this.page, ACTION_DEBOUNCE_MS);
    }

    async waitForText(text: string): Promise<void> {
        await getVisibleText(this.page, text).first().waitFor();
    }

    async changeOptions(changes: PreviewOptions): Promise<void> {
        await this.page.evaluate((changes) => devSession.changeOptions(changes), changes);
    }

    async simulateShare(): Promise<void> {
        await this.page.evaluate(() => devSession.simulateShare());
        await getSheet(this.page).waitFor();
    }

    async applyVariant({ width, height, insets, colorScheme }: Omit<Variant, "name">): Promise<void> {
        await Promise.all([
            this.cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets }),
            this.page.setViewportSize({ width, height }),
            this.page.emulateMedia({ colorScheme }),
        ]);
        await waitForStableDom(this.page, LAYOUT_DEBOUNCE_MS);
    }

    getOutputPath(fileName: string): string {
        return path.join(OUTPUT_DIRECTORY, this.language, `${test.info().title}.${fileName}.png`);
    }

    /** Captures each variant. `prepareVariant` restores what a resize or a delay loses, such as a toast. */
    async captureState(stateName: string, prepareVariant?: () => Promise<unknown>): Promise<void> {
        for (const variant of this.variants) {
            await this.applyVariant(variant);
            await prepareVariant?.();
            await this.page.screenshot({ path: this.getOutputPath(`${stateName}.${variant.name}`), caret: "initial" });
        }
        // The next capture starts with the variant that is already applied.
        this.variants.reverse();
    }

    /** Captures the menu that `menuLabel` opens, and the sheet of each item in `labelsByState`. */
    async captureMenu(menuLabel: string, labelsByState: Record<string, string>): Promise<void> {
        await this.tapControl(menuLabel);
        await this.captureState("items");
        for (const [stateName, itemLabel] of Object.entries(labelsByState)) {
            await this.tapControl(itemLabel);
            await this.captureState(stateName);
            await this.closeSheet();
            await this.tapControl(menuLabel);
        }
    }

    /** Captures the end of the scrolling content. */
    async captureScrollEnd(stateName: string): Promise<void> {
        await this.captureState(stateName, () => this.scrollBy(10_000));
    }
}
