const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jsdoc = require("eslint-plugin-jsdoc");
const globals = require("globals");

const { hermesRules, hermesSyntaxRestrictions } = require("./scripts/eslint/hermesRules");
const { layerZones, frameworkImportRestriction } = require("./scripts/eslint/layerRules");
const { untranslatedTextRestrictions } = require("./scripts/eslint/translationRules");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

module.exports = defineConfig([
    { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "dev/public/", "test-results/", "coverage/"] },
    expoConfig,
    { rules: { curly: ["error", "all"], "no-empty": "error" } },
    { files: ["**/*.js"], languageOptions: { globals: globals.node } },
    { files: TEST_FILES, languageOptions: { globals: globals.jest } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        plugins: { jsdoc },
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/no-non-null-assertion": "error",
            "jsdoc/require-jsdoc": ["error", { publicOnly: true, enableFixer: false }],
        },
    },
    {
        files: ["src/**/*.{ts,tsx}", "modules/**/*.ts", "index.tsx"],
        ignores: TEST_FILES,
        rules: {
            ...hermesRules,
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": ["error", { basePath: __dirname, zones: layerZones }],
            "no-restricted-syntax": ["error", ...hermesSyntaxRestrictions, ...untranslatedTextRestrictions],
        },
    },
    {
        files: ["src/{domain,storage,models,utils}/**/*.ts", "src/initializeApp.ts"],
        ignores: TEST_FILES,
        rules: { "@typescript-eslint/no-restricted-imports": ["error", frameworkImportRestriction] },
    },
    {
        // The type checker reports the same faults as these rules, which parse every imported package again.
        files: ["**/*.{ts,tsx}"],
        rules: {
            "import/namespace": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
]);
