import { expect } from "@playwright/test";

import { getButton, getHeading } from "../support/locators";
import { test } from "../support/previewTest";
import { closeSheet, openTab } from "../support/userActions";

test("restores a downloaded backup into an empty library", async ({ page, openPreview }) => {
    await openPreview("/settings/import-export");
    await getButton(page, /^Back up library/).click();
    const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, "Save or share…").click()]);
    const backupPath = await download.path();
    await openPreview("/settings/import-export", { scenario: "empty" });

    const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        getButton(page, /^Restore a backup/).click(),
    ]);
    await fileChooser.setFiles(backupPath);
    await getButton(page, "Restore").click();
    await getHeading(page, "Backup restored").waitFor();
    await closeSheet(page);
    await getButton(page, "Back").click();

    await expect(getButton(page, /^The case for forgetting on a schedule, .*Organized$/)).toBeVisible();
    await openTab(page, "Knowledge");
    await expect(getButton(page, /^Spaced repetition, .*4 sources/)).toBeVisible();
});
