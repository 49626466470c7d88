const { withAppDelegate } = require("expo/config-plugins");

const { insertBeforeAnchor } = require("./insertBeforeAnchor");

const SESSION_CONFIGURATION = `    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      let configuration = URLSessionConfiguration.ephemeral
      configuration.urlCache = nil
      configuration.httpCookieStorage = nil
      return configuration
    }

`;

/** Stops expo/fetch from writing to disk. Its default session would keep a deleted article's page in the URL cache. */
module.exports = function withEphemeralFetchSession(config) {
    return withAppDelegate(config, (modConfig) => {
        insertBeforeAnchor(modConfig.modResults, "    let delegate = ReactNativeDelegate()", SESSION_CONFIGURATION);
        return modConfig;
    });
};
