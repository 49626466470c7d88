module.exports = function getBabelConfig(api) {
    api.cache(true);
    return {
        presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
        // Jest runs CommonJS modules, in which import() is not available.
        env: { test: { plugins: ["dynamic-import-node"] } },
    };
};
