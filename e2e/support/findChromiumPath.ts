import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
    const configuredPath = process.env.CHROMIUM_PATH;
    if (configuredPath) {
        if (!existsSync(configuredPath)) {
            throw new Error(`CHROMIUM_PATH must name an existing file, received "${configuredPath}"`);
        }
        return configuredPath;
    }
    const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    ).find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) {
        throw new Error(
            `PATH contains none of ${EXECUTABLE_NAMES.join(", ")}. ` +
                "Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.",
        );
    }
    return executablePath;
}
