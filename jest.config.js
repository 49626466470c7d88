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

const logicSetupFiles = ["<rootDir>/test/setup/setUpGlobals.js"];
const renderingSetupFiles = [...logicSetupFiles, "<rootDir>/test/setup/setUpRendering.js"];

module.exports = {
    testTimeout: 60000,
    globalSetup: "<rootDir>/test/setup/compileStyles.js",
    projects: [
        {
            ...baseProject,
            displayName: "logic",
            preset: "jest-expo/ios",
            testMatch: ["**/*.test.ts"],
            setupFilesAfterEnv: logicSetupFiles,
        },
        {
            ...baseProject,
            displayName: "ios",
            preset: "jest-expo/ios",
            testMatch: ["**/*.test.tsx", "!**/*.android.test.tsx"],
            setupFilesAfterEnv: renderingSetupFiles,
        },
        {
            ...baseProject,
            displayName: "android",
            preset: "jest-expo/android",
            testMatch: ["**/*.android.test.tsx"],
            setupFilesAfterEnv: renderingSetupFiles,
        },
    ],
};
