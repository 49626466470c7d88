import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";

import { LANGUAGES } from "@/models/language";
import { LIMITS } from "@/models/limits";

import { runExpoTool } from "../support/runExpoTool";

/** Differ from the defaults, so that the checks prove that every other identifier is derived. */
export const TEST_IDENTIFIERS = { APPLE_TEAM_ID: "ABCDE12345", BUNDLE_ID: "com.example.reader" };

const APP_TARGET_NAME = "Tidefolio";
const EXTENSION_TARGET_NAME = "TidefolioShare";

/** Each check reads the generated project relative to the working directory. */
export const IOS_PROJECT_CHECKS = [
    checkExtensionTarget,
    checkEntitlements,
    checkActivationRule,
    checkExtensionResources,
    checkUsageDescriptions,
    checkBackgroundModes,
    checkLaunchRequirements,
    checkFetchSession,
    checkLocalModules,
];

function checkExtensionTarget(): void {
    const extension = getTarget(EXTENSION_TARGET_NAME);
    assert.equal(extension.props.productType, "com.apple.product-type.app-extension");
    assert.equal(extension.getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER"), "com.example.reader.share");
    assert.equal(extension.getDefaultBuildSetting("DEVELOPMENT_TEAM"), "ABCDE12345");
    assert.equal(String(extension.getDefaultBuildSetting("IPHONEOS_DEPLOYMENT_TARGET")), "16.4");

    const appBuildFiles = getTarget(APP_TARGET_NAME).props.buildPhases.flatMap((phase) => phase.props.files);
    const isEmbedded = appBuildFiles.some((file) => file.props.fileRef?.props.path === "TidefolioShare.appex");
    assert.ok(isEmbedded, "The app target must embed TidefolioShare.appex");
}

function checkEntitlements(): void {
    for (const targetName of [APP_TARGET_NAME, EXTENSION_TARGET_NAME]) {
        const entitlements = readTargetPlist(targetName, "CODE_SIGN_ENTITLEMENTS");
        assert.deepEqual(entitlements["com.apple.security.application-groups"], ["group.com.example.reader"]);
    }
    assert.deepEqual(
        { ...readTargetPlist(APP_TARGET_NAME, "CODE_SIGN_ENTITLEMENTS") },
        {
            "com.apple.security.application-groups": ["group.com.example.reader"],
            "com.apple.developer.icloud-container-identifiers": ["iCloud.com.example.reader"],
            "com.apple.developer.icloud-services": ["CloudKit"],
        },
    );
}

function checkActivationRule(): void {
    const attributes = readTargetPlist(EXTENSION_TARGET_NAME, "INFOPLIST_FILE").NSExtension.NSExtensionAttributes;
    assert.deepEqual(
        { ...attributes.NSExtensionActivationRule },
        {
            NSExtensionActivationDictionaryVersion: 2,
            NSExtensionActivationSupportsFileWithMaxCount: 20,
            NSExtensionActivationSupportsImageWithMaxCount: 20,
            NSExtensionActivationSupportsText: true,
            NSExtensionActivationSupportsWebPageWithMaxCount: 1,
            NSExtensionActivationSupportsWebURLWithMaxCount: 20,
        },
    );
    assertFileExists(`targets/share/${attributes.NSExtensionJavaScriptPreprocessingFile}.js`);
}

function checkExtensionResources(): void {
    const { limits, messages } = JSON.parse(readFileSync("targets/share/Generated/Resources.json", "utf8"));
    assert.deepEqual(limits, LIMITS);
    assert.deepEqual(Object.keys(messages).sort(), [...LANGUAGES].sort());
    // A missing limit would make the extension fail to decode its resources, and thus to open.
    const swiftSource = readFileSync("targets/share/Resources.swift", "utf8");
    for (const [, limitName = ""] of swiftSource.matchAll(/let (\w+): (?:Int|Double)$/gm)) {
        assert.ok(limitName in limits, `Resources.swift decodes "${limitName}", which LIMITS lacks`);
    }
    for (const fontFileName of readTargetPlist(EXTENSION_TARGET_NAME, "INFOPLIST_FILE").UIAppFonts) {
        assertFileExists(`targets/share/Generated/${fontFileName}`);
    }
}

function checkUsageDescriptions(): void {
    const infoPlist = readTargetPlist(APP_TARGET_NAME, "INFOPLIST_FILE");
    // expo-dev-launcher adds the local network description, and removes it from release builds.
    const keys = Object.keys(infoPlist).filter(
        (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
    );
    assert.ok(keys.includes("NSCameraUsageDescription") && keys.includes("NSMicrophoneUsageDescription"));
    for (const key of keys) {
        const translations = LANGUAGES.flatMap((language) => {
            const strings = readFileSync(`ios/Tidefolio/Supporting/${language}.lproj/InfoPlist.strings`, "utf8");
            return new RegExp(`^${key} = "([^"]+)";$`, "m").exec(strings)?.[1] ?? [];
        });
        assert.equal(new Set(translations).size, LANGUAGES.length, `${key} must be translated into every language`);
    }
}

function checkBackgroundModes(): void {
    const infoPlist = readTargetPlist(APP_TARGET_NAME, "INFOPLIST_FILE");
    assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ["audio", "processing"]);
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ["com.expo.modules.backgroundtask.processing"]);
}

function checkLaunchRequirements(): void {
    const infoPlist = readTargetPlist(APP_TARGET_NAME, "INFOPLIST_FILE");
    assert.ok(infoPlist.UIApplicationSceneManifest, "Without UIApplicationSceneManifest, an Xcode 27 build crashes");
    assert.deepEqual(
        infoPlist.UIAppFonts,
        readdirSync("assets/fonts").filter((fileName) => fileName.endsWith(".ttf")),
    );
    assertFileExists("ios/Tidefolio/PrivacyInfo.xcprivacy");
}

function checkFetchSession(): void {
    assert.match(readFileSync("ios/Tidefolio/AppDelegate.swift", "utf8"), /URLSessionConfiguration\.ephemeral/);
}

function checkLocalModules(): void {
    const output = runExpoTool("expo-modules-autolinking", ["resolve", "--platform", "apple", "--json"], ".");
    const linkedPackages: { modules: { class: string }[] }[] = JSON.parse(output).modules;
    const classNames = linkedPackages.flatMap(({ modules }) => modules.map((module) => module.class));
    for (const className of ["SystemAIModule", "CloudSyncModule"]) {
        assert.ok(classNames.includes(className), `Autolinking must find ${className}`);
    }
}

function getTarget(targetName: string): PBXNativeTarget {
    const project = XcodeProject.open(path.resolve("ios/Tidefolio.xcodeproj/project.pbxproj"));
    const target = project.rootObject.props.targets.find(({ props }) => props.name === targetName);
    assert.ok(target && PBXNativeTarget.is(target), `The Xcode project must have the target "${targetName}"`);
    return target;
}

function readTargetPlist(
    targetName: string,
    buildSetting: "INFOPLIST_FILE" | "CODE_SIGN_ENTITLEMENTS",
): ReturnType<typeof plist.parse> {
    const relativePath = String(getTarget(targetName).getDefaultBuildSetting(buildSetting));
    return plist.parse(readFileSync(path.join("ios", relativePath), "utf8"));
}

function assertFileExists(filePath: string): void {
    assert.ok(existsSync(filePath), `filePath "${filePath}" must exist`);
}
