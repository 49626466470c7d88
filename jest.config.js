const iosPreset = require("jest-expo/ios/jest-preset");

const ES_MODULE_PACKAGES = [
    "@exodus",
    "@formatjs",
    "@gluestack-ui",
    "@reduxjs/toolkit",
    "@shopify/flash-list",
    "boolbase",
    "css-select",
    "css-what",
    "cssomnom",
    "dom-serializer",
    "domelementtype",
    "domhandler",
    "domutils",
    "encoding-sniffer",
    "entities",
    "htmlparser2",
    "immer",
    "linkedom",
    "nth-check",
    "react-redux",
    "sentencex",
];

const [nodeModulesPattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

const baseProject = {
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test", "<rootDir>/bench"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup/setUpTestFile.js"],
    moduleNameMapper: {
        "\\.css$": "<rootDir>/test/setup/emptyModule.js",
        "^@/(.*)$": "<rootDir>/src/$1",
        "^@(assets|modules|dev|test)/(.*)$": "<rootDir>/$1/$2",
        // Metro follows this entry's "react-native" field. Jest would take the CommonJS build, which has no worklets.
        "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    transformIgnorePatterns: [
        nodeModulesPattern.replace(".pnpm", ES_MODULE_PACKAGES.join("|")),
        ...otherIgnorePatterns,
    ],
};

module.exports = {
    // With a cold cache, a test also waits for Babel to transform the modules that it loads lazily.
    testTimeout: 240_000,
    // Each worker transforms the same modules at the start, so more workers gain little.
    maxWorkers: "50%",
    workerIdleMemoryLimit: "1500MB",
    globalSetup: "<rootDir>/test/setup/compileStyles.js",
    projects: [
        {
            ...baseProject,
            displayName: "ios",
            preset: "jest-expo/ios",
            testMatch: ["**/*.test.{ts,tsx}", "!**/*.android.test.tsx"],
        },
        { ...baseProject, displayName: "android", preset: "jest-expo/android", testMatch: ["**/*.android.test.tsx"] },
    ],
};
