const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
    type: "share",
    name: "TidefolioShare",
    displayName: config.name,
    // Inbox.swift derives the App Group by removing this suffix from the extension's bundle ID.
    bundleIdentifier: ".share",
    deploymentTarget: config.ios.deploymentTarget,
    entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
