import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { TEST_IDENTIFIERS } from "./iosProjectChecks";
import { runExpoTool } from "../support/runExpoTool";

const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

/** Each check reads the generated project relative to the working directory. */
export const ANDROID_PROJECT_CHECKS = [
    checkShareIntents,
    checkShareRedelivery,
    checkBackupDisabled,
    checkMlKitExcluded,
];

function checkShareIntents(): void {
    const manifest = readFileSync(MANIFEST_PATH, "utf8");
    assert.match(manifest, /"android\.intent\.action\.SEND"/);
    assert.match(manifest, /"android\.intent\.action\.SEND_MULTIPLE"/);
}

function checkShareRedelivery(): void {
    const packagePath = TEST_IDENTIFIERS.BUNDLE_ID.replaceAll(".", "/");
    const activity = readFileSync(`android/app/src/main/java/${packagePath}/MainActivity.kt`, "utf8");
    assert.match(activity, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
}

function checkBackupDisabled(): void {
    assert.match(readFileSync(MANIFEST_PATH, "utf8"), /android:allowBackup="false"/);
}

function checkMlKitExcluded(): void {
    assert.match(readFileSync("android/gradle.properties", "utf8"), /^expo\.camera\.barcode-scanner-enabled=false$/m);
    const output = runExpoTool("expo-modules-autolinking", ["resolve", "--platform", "android", "--json"], ".");
    assert.deepEqual(JSON.parse(output).configuration.buildFromSource, ["expo-camera"]);
}
