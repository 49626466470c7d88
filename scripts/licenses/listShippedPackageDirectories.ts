import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PACKAGE_DIRECTORY = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

/** Returns the packages whose code is in the app. The dependency tree would also list hundreds of build tools. */
export function listShippedPackageDirectories(): string[] {
    return [...new Set([...listBundledPackageDirectories(), ...listNativeModuleDirectories()])];
}

/** Reads the source maps of the production bundles. */
function listBundledPackageDirectories(): string[] {
    const outputDirectory = mkdtempSync(join(tmpdir(), "tidefolio-licenses-"));
    try {
        execFileSync(
            "npx",
            ["expo", "export", "--source-maps", "--no-bytecode", "--no-minify", "--output-dir", outputDirectory],
            { stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
        );
        return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
            .filter((filePath) => filePath.endsWith(".map"))
            .flatMap((filePath): string[] => JSON.parse(readFileSync(join(outputDirectory, filePath), "utf8")).sources)
            .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0].slice(0, -1) ?? []);
    } finally {
        rmSync(outputDirectory, { recursive: true, force: true });
    }
}

/** Autolinking compiles every installed Expo module, even one whose JavaScript is never imported. */
function listNativeModuleDirectories(): string[] {
    const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
    return Object.keys(packages).filter((directory) => existsSync(join(directory, "expo-module.config.json")));
}
