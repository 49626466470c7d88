import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { BYTES_PER_MEGABYTE } from "@/models/limits";

import { sumValues } from "@/utils/lists/sumValues";
import { PROJECT_DIRECTORY, runExpoTool } from "./support/runExpoTool";
import { withTemporaryDirectory } from "./support/withTemporaryDirectory";

// Exports the production bundles, fails when one contains development code, and prints their sizes.

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|e2e)\/|^\/src\/.*\.test\.tsx?$/;
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/fonts");

// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

type PlatformExport = { bundle: string; assets: { path: string }[] };

function checkBundleSources(bundlePath: string): void {
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
    // Without this assertion, a change in the format of the paths would disable the next one.
    assert.ok(sources.includes("/src/AppRoot.tsx"), `The source map of "${bundlePath}" must list /src/AppRoot.tsx`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    assert.ok(developmentSources.length === 0, `"${bundlePath}" contains ${developmentSources.join(", ")}`);
}

function formatTotalSize(directory: string, relativePaths: string[]): string {
    const byteCounts = [...new Set(relativePaths)].map(
        (relativePath) => statSync(path.join(directory, relativePath)).size,
    );
    return `${(sumValues(byteCounts) / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

withTemporaryDirectory((outputDirectory) => {
    const options = [
        ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
        ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
        // By default, Metro uses one worker on two cores.
        `--max-workers=${availableParallelism()}`,
    ];
    runExpoTool("expo", ["export", ...options, "--source-maps", "--output-dir", outputDirectory], PROJECT_DIRECTORY);

    const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
    for (const platform of PLATFORMS) {
        const { bundle, assets }: PlatformExport = fileMetadata[platform];
        const assetPaths = assets.map((asset) => asset.path);
        checkBundleSources(path.join(outputDirectory, bundle));
        console.log(`${platform} bundle (${path.extname(bundle)}): ${formatTotalSize(outputDirectory, [bundle])}`);
        console.log(`${platform} assets: ${formatTotalSize(outputDirectory, assetPaths)}`);
    }
    const fontFileNames = readdirSync(FONT_DIRECTORY).filter((fileName) => fileName.endsWith(".ttf"));
    console.log(`embedded fonts: ${formatTotalSize(FONT_DIRECTORY, fontFileNames)}`);
});
