const { readdirSync } = require("node:fs");
const path = require("node:path");

const { version } = require("./package.json");

// Set these two values before the first build. The App Group, the iCloud container and the share extension's bundle ID
// derive from them.
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const BUNDLE_ID = process.env.BUNDLE_ID ?? "app.tidefolio";

const BRAND_COLOR = "#23466E";
const IOS_DEPLOYMENT_TARGET = "16.4";
const SHARED_FILE_MIME_TYPES = ["application/pdf", "image/*", "audio/*"];

const languages = readdirSync(path.join(__dirname, "src/i18n/locales"), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const fontPaths = readdirSync(path.join(__dirname, "assets/fonts"))
    .filter((fileName) => fileName.endsWith(".ttf"))
    .map((fileName) => `./assets/fonts/${fileName}`);

function getUsageDescriptions(language) {
    return require(`./src/i18n/locales/${language}/infoPlist.json`);
}

function declareAccessedApi(category, reasons) {
    return {
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
    };
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
    name: "Tidefolio",
    slug: "tidefolio",
    scheme: "tidefolio",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: BRAND_COLOR,
    experiments: { reactCompiler: true },
    locales: Object.fromEntries(languages.map((language) => [language, { ios: getUsageDescriptions(language) }])),
    ios: {
        appleTeamId: APPLE_TEAM_ID,
        bundleIdentifier: BUNDLE_ID,
        deploymentTarget: IOS_DEPLOYMENT_TARGET,
        config: { usesNonExemptEncryption: false },
        infoPlist: { ...getUsageDescriptions("en"), CFBundleAllowMixedLocalizations: true },
        entitlements: {
            "com.apple.security.application-groups": [`group.${BUNDLE_ID}`],
            "com.apple.developer.icloud-container-identifiers": [`iCloud.${BUNDLE_ID}`],
            "com.apple.developer.icloud-services": ["CloudKit"],
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: [
                // Timestamps of files in the app's container and its App Group.
                declareAccessedApi("FileTimestamp", ["C617.1"]),
                // Telling a full disk from other write failures.
                declareAccessedApi("DiskSpace", ["E174.1"]),
                // React Native's timers and preferences.
                declareAccessedApi("SystemBootTime", ["35F9.1"]),
                declareAccessedApi("UserDefaults", ["CA92.1"]),
            ],
        },
    },
    android: {
        package: BUNDLE_ID,
        allowBackup: false,
        adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
        // Expo's template declares these, but the system pickers need no storage permission.
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.WRITE_EXTERNAL_STORAGE",
            "android.permission.SYSTEM_ALERT_WINDOW",
        ],
    },
    plugins: [
        // A plugin's changes to a native file are applied after those of the plugins that follow it.
        "./plugins/withoutBackgroundFetch",
        "expo-task-manager",
        "expo-background-task",
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_COLOR }],
        ["expo-font", { fonts: fontPaths }],
        ["expo-localization", { supportedLocales: languages }],
        ["expo-audio", { enableBackgroundRecording: true, enableBackgroundPlayback: false }],
        // The barcode scanner links ML Kit, which sends usage data to Google. The option takes effect only because
        // package.json lists expo-camera in expo.autolinking.buildFromSource.
        ["expo-camera", { barcodeScannerEnabled: false }],
        [
            "expo-share-intent",
            {
                disableIOS: true,
                androidIntentFilters: ["text/plain", ...SHARED_FILE_MIME_TYPES],
                androidMultiIntentFilters: SHARED_FILE_MIME_TYPES,
            },
        ],
        "./plugins/withoutShareRedelivery",
        "./plugins/withEphemeralFetchSession",
        "./plugins/withShareExtensionResources",
        "@bacons/apple-targets",
    ],
};
