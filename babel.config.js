module.exports = function getBabelConfig(api) {
    api.cache(true);
    return {
        // nativewind/babel adds the worklets plugin, so babel-preset-expo need not run it a second time.
        presets: [
            ["babel-preset-expo", { jsxImportSource: "nativewind", worklets: false, reanimated: false }],
            "nativewind/babel",
        ],
        // Jest runs CommonJS modules, in which import() is not available.
        env: { test: { plugins: ["dynamic-import-node"] } },
    };
};
