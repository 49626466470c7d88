// Usage: npm run dev [-- --port <number>] [other options of "expo start"]
import { spawn } from "node:child_process";
import { cpSync } from "node:fs";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

const DEV_DIRECTORY = path.dirname(__dirname);
const DEFAULT_PORT = 8081;

/** Files that public/index.html loads itself. Metro cannot bundle these libraries. */
const PUBLIC_FILES = [
    { source: "node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js", destination: "sqlite3.js" },
    { source: "node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm", destination: "sqlite3.wasm" },
    { source: "node_modules/unpdf/dist", destination: "unpdf" },
    { source: "assets/icon.png", destination: "icon.png" },
];

const EXPO_ENVIRONMENT = {
    // These three let Expo CLI start without a network.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    // Metro cannot serve a lazy bundle for a module outside the project root, and src/ is outside dev/.
    EXPO_NO_METRO_LAZY: "1",
};

function copyPublicFiles(): void {
    for (const { source, destination } of PUBLIC_FILES) {
        cpSync(path.join(DEV_DIRECTORY, "..", source), path.join(DEV_DIRECTORY, "public/vendor", destination), {
            recursive: true,
        });
    }
}

function findFreePort(port: number): Promise<number> {
    return new Promise((resolve, reject) => {
        const server = createServer();
        server.on("error", (error: NodeJS.ErrnoException) =>
            error.code === "EADDRINUSE" ? resolve(findFreePort(port + 1)) : reject(error),
        );
        server.listen(port, () => server.close(() => resolve(port)));
    });
}

function printAddresses(port: number): void {
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
    console.log(`\n  Browser preview  http://localhost:${port}`);
    console.log(`  Dev client       http://${lanInterface?.address ?? "localhost"}:${port}\n`);
}

async function startDevServer(): Promise<void> {
    const { values } = parseArgs({ options: { port: { type: "string" } }, strict: false });
    const port = Number(values.port ?? process.env.PORT ?? (await findFreePort(DEFAULT_PORT)));
    copyPublicFiles();
    printAddresses(port);

    const expoArguments = ["start", "--dev-client", "--port", String(port), ...process.argv.slice(2)];
    const expoProcess = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
        cwd: DEV_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, ...process.env },
        stdio: "inherit",
    });
    for (const signal of ["SIGINT", "SIGTERM"] as const) {
        process.on(signal, () => expoProcess.kill(signal));
    }
    expoProcess.on("exit", (exitCode) => process.exit(exitCode ?? 1));
}

startDevServer().catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
