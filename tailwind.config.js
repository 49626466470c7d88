const path = require("node:path");

// Tailwind loads this file through a transpiler, so it can import TypeScript.
const { COLORS } = require("./src/styles/colors");

const tokenColors = Object.fromEntries(Object.keys(COLORS.light).map((token) => [token, `var(--color-${token})`]));

module.exports = {
    content: [path.join(__dirname, "src/**/*.{ts,tsx}"), path.join(__dirname, "dev/**/*.tsx")],
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        colors: { ...tokenColors, transparent: "transparent" },
        extend: { borderRadius: { input: "12px", button: "14px", card: "16px", sheet: "24px" } },
    },
};
