const { copyFileSync, mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");
const tsx = require("tsx/cjs/api");

const OUTPUT_DIRECTORY = path.join(__dirname, "../targets/share/Generated");
const HEADLINE_FONT_PATH = path.join(__dirname, "../assets/fonts/Newsreader-Medium.ttf");

function getExtensionMessages(language) {
    const [add, common, errors, share, tags] = ["add", "common", "errors", "share", "tags"].map((namespace) =>
        require(`../src/i18n/locales/${language}/${namespace}.json`),
    );
    return {
        ...share.sheet,
        pdfTitle: add.pdf.datedTitle,
        photoTitle: add.photo.datedTitle,
        audioTitle: add.audio.datedTitle,
        saved: common.saved,
        done: common.done,
        close: common.close,
        findOrCreateTag: tags.findOrCreate,
        createTag: tags.create,
        unsupported: share.unsupported,
        textTooLong: errors.textTooLong,
        fileTooLarge: errors.fileTooLarge,
        fileUnreadable: errors.fileUnreadable,
        audioTooLong: errors.audioTooLong,
        storageFull: errors.storageFull,
    };
}

function rejectUndefined(key, value) {
    if (value === undefined) {
        throw new Error(`The share extension's resource "${key}" refers to a message that does not exist`);
    }
    return value;
}

function writeResources(languages) {
    const resources = {
        colors: tsx.require("../src/styles/colors.ts", __filename).COLORS,
        limits: tsx.require("../src/models/limits.ts", __filename).LIMITS,
        messages: Object.fromEntries(languages.map((language) => [language, getExtensionMessages(language)])),
    };
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, "Resources.json"), JSON.stringify(resources, rejectUndefined, 2));
    copyFileSync(HEADLINE_FONT_PATH, path.join(OUTPUT_DIRECTORY, path.basename(HEADLINE_FONT_PATH)));
}

/**
 * Bundles the app's colors, limits, messages and headline font with the share extension. Each is thus defined once,
 * and the extension works before the app's first launch.
 */
module.exports = function withShareExtensionResources(config) {
    return withDangerousMod(config, [
        "ios",
        (modConfig) => {
            writeResources(Object.keys(config.locales));
            return modConfig;
        },
    ]);
};
