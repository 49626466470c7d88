import path from "node:path";

import { defineConfig } from "@playwright/test";

import { LANGUAGES } from "@/models/language";

import flowsConfig from "../../playwright.config";
import type { SceneOptions } from "./support/sceneTest";

/** The other languages capture only the banners and the concept page. */
const FULLY_CAPTURED_LANGUAGES = ["en", "de", "ja"];

export default defineConfig<object, SceneOptions>(flowsConfig, {
    testDir: "scenes",
    outputDir: path.resolve(__dirname, "../../screenshots/failures"),
    // The scenes of one file share a page, and some build on the changes of earlier ones.
    fullyParallel: false,
    timeout: 600_000,
    projects: [
        ...LANGUAGES.map((language) => ({
            name: language,
            testMatch: FULLY_CAPTURED_LANGUAGES.includes(language) ? "*.spec.ts" : "languages.spec.ts",
            use: { language, deviceScaleFactor: 1.5 },
        })),
        { name: "readme", testDir: ".", testMatch: "readmeImage.spec.ts", use: { deviceScaleFactor: 2 } },
    ],
});
