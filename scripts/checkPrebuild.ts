import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { ANDROID_PROJECT_CHECKS } from "./checks/androidProjectChecks";
import { IOS_PROJECT_CHECKS, TEST_IDENTIFIERS } from "./checks/iosProjectChecks";
import { PROJECT_DIRECTORY, runExpoTool } from "./support/runExpoTool";
import { withTemporaryDirectory } from "./support/withTemporaryDirectory";

// Generates the native projects and asserts on them. It runs on a copy, because `--clean` deletes ios/ and android/.

const PREBUILD_INPUTS = [
    "app.config.js",
    "package.json",
    "index.tsx",
    "assets",
    "modules",
    "plugins",
    "src",
    "targets",
];

withTemporaryDirectory((directory) => {
    for (const inputName of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, inputName), path.join(directory, inputName), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
    Object.assign(process.env, TEST_IDENTIFIERS);
    runExpoTool("expo", ["prebuild", "--clean", "--no-install"], directory);

    process.chdir(directory);
    for (const runCheck of [...IOS_PROJECT_CHECKS, ...ANDROID_PROJECT_CHECKS]) {
        runCheck();
        console.log(`${runCheck.name} passed`);
    }
});
