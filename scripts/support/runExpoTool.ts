import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs an installed command-line tool without network access, and returns its standard output. */
export function runExpoTool(toolName: string, toolArguments: string[], workingDirectory: string): string {
    return execFileSync(path.join(PROJECT_DIRECTORY, "node_modules/.bin", toolName), toolArguments, {
        cwd: workingDirectory,
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        encoding: "utf8",
        stdio: ["ignore", "pipe", "inherit"],
    });
}
