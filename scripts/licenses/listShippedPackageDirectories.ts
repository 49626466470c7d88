import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_DIRECTORY, runExpoTool } from "../support/runExpoTool";
import { withTemporaryDirectory } from "../support/withTemporaryDirectory";

const PACKAGE_DIRECTORY = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

/** Returns the packages whose code is in the app. The dependency tree would also list hundreds of build tools. */
export function listShippedPackageDirectories(): string[] {
    return [...new Set([...listBundledPackageDirectories(), ...listNativeModuleDirectories()])];
}

/** Reads the source maps of the production bundles. */
function listBundledPackageDirectories(): string[] {
    return withTemporaryDirectory((outputDirectory) => {
        const options = ["--source-maps", "--no-bytecode", "--no-minify", "--output-dir", outputDirectory];
        runExpoTool("expo", ["export", ...options], PROJECT_DIRECTORY);
        return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
            .filter((filePath) => filePath.endsWith(".map"))
            .flatMap((filePath): string[] => JSON.parse(readFileSync(join(outputDirectory, filePath), "utf8")).sources)
            .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0].slice(0, -1) ?? []);
    });
}

/** Autolinking compiles every installed Expo module, even one whose JavaScript is never imported. */
function listNativeModuleDirectories(): string[] {
    const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
    return Object.keys(packages).filter((directory) => existsSync(join(directory, "expo-module.config.json")));
}
