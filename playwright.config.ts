import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./e2e/support/findChromiumPath";

const DEV_SERVER_PORT = 8391;

/** Without these flags, Chromium contacts update, metrics and time servers on its own. */
const OFFLINE_FLAGS = [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-domain-reliability",
    "--disable-quic",
    "--disable-sync",
    "--no-pings",
    "--no-proxy-server",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
];

const FAKE_MEDIA_FLAGS = ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"];

/** The address of a running `npm run dev`. Without it, Playwright starts and stops its own server. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl || `http://localhost:${DEV_SERVER_PORT}`;

export default defineConfig({
    testDir: "e2e/flows",
    globalSetup: require.resolve("./e2e/support/serveBundleSnapshot"),
    fullyParallel: true,
    workers: Math.ceil(availableParallelism() / 2),
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: findChromiumPath(),
            args: ["--disable-gpu", ...OFFLINE_FLAGS, ...FAKE_MEDIA_FLAGS],
        },
    },
    webServer: runningPreviewUrl
        ? undefined
        : {
              command: `npm run dev -- --localhost --port ${DEV_SERVER_PORT}`,
              url: `${baseURL}/status`,
              timeout: 180_000,
          },
});
