const { withInfoPlist } = require("expo/config-plugins");

/** Removes the "fetch" background mode. expo-task-manager always adds it, but the app's task uses "processing". */
module.exports = function withoutBackgroundFetch(config) {
    return withInfoPlist(config, (plistConfig) => {
        const { UIBackgroundModes = [] } = plistConfig.modResults;
        plistConfig.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== "fetch");
        return plistConfig;
    });
};
