import type { FileChooser } from "@playwright/test";

import type { SceneDriver } from "../support/SceneDriver";
import { test } from "../support/sceneTest";

// Offline, the imported links are not fetched.
test.use({ previewOptions: { scenario: "sample", networkState: "offline" } });

const LINK_FILE = {
    name: "pocket.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(
        [
            "title,url,time_added,tags",
            "How harbors silt up,https://shoreline.example/silt,1700000000,Sea",
            "Rye without fear,https://crumb.example/rye,last week,Bread",
            "Keeping a starter,https://crumb.example/starter,1700000000,Bread",
            "Call the plumber,,1700000000,",
        ].join("\n"),
    ),
};

async function chooseFile(app: SceneDriver, label: string, file: Parameters<FileChooser["setFiles"]>[0]) {
    const [fileChooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapControl(label)]);
    await fileChooser.setFiles(file);
}

test("export", async ({ app, t }) => {
    await app.openPath("/settings/import-export");
    await app.captureState("menu");
    await app.changeOptions({ databaseState: "stalled" });
    await app.tapControl(t("transfer.markdown.title"));
    await app.captureState("progress");
    await app.changeOptions({ databaseState: "normal" });
    await app.waitForText(t("transfer.markdown.doneTitle"));
    await app.captureState("done");
});

test("backup", async ({ app, t }) => {
    await app.openPath("/settings/import-export");
    await app.tapControl(t("transfer.backup.title"));
    await app.waitForText(t("transfer.backup.doneTitle"));
    await app.captureState("done");
    const [download] = await Promise.all([app.page.waitForEvent("download"), app.tapControl(t("transfer.share"))]);
    await app.tapControl(t("common.done"));
    await chooseFile(app, t("transfer.restore.title"), await download.path());
    await (await app.findControl(t("common.restore"))).waitFor();
    await app.captureState("restore-preview");
    await app.tapControl(t("common.restore"));
    await app.waitForText(t("transfer.restore.doneTitle"));
    await app.captureState("restored");
    await app.tapControl(t("common.done"));
    await chooseFile(app, t("transfer.restore.title"), LINK_FILE);
    await app.waitForText(t("transfer.errors.backupInvalid"));
    await app.captureState("invalid");
});

test("link-import", async ({ app, t }) => {
    await app.openPath("/settings/import-export");
    await chooseFile(app, t("transfer.links.title"), LINK_FILE);
    await app.tapControl(t("transfer.links.showRows"));
    await app.captureState("preview");
    await app.tapControl(t("transfer.links.confirm", { count: 2 }));
    await app.waitForText(t("transfer.links.doneTitle"));
    await app.captureState("done");
});
