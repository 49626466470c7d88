// Writes assets/licenseNotices.json, which the Licenses screen shows. Run it after a change of dependencies.
// It does not cover native libraries that CocoaPods or Gradle download, such as Hermes and Folly.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { LicenseNotice } from "@/models/licenseNotice";

import { listShippedPackageDirectories } from "./listShippedPackageDirectories";

const OUTPUT_PATH = "assets/licenseNotices.json";
const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

type PackageManifest = { name: string; license?: string; author?: string | { name: string } };

/** These packages publish neither a license field nor a file. The values come from their repository's LICENSE. */
const GLUESTACK_LICENSE = { license: "MIT", author: "2020 GeekyAnts" };

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readNoticeText(filePath: string): string {
    const paragraphs = readFileSync(filePath, "utf8")
        .replace(/^\s*[-=]{4,}\s*$/gm, "")
        .split(/\n\s*\n/);
    return paragraphs
        .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
        .filter(Boolean)
        .join("\n\n");
}

/** Creates the notice of a work that names its license without publishing the license file. */
function createStandardNotice(name: string, license: string, copyrightHolder: string): LicenseNotice {
    const standardText = readNoticeText(join(__dirname, "standardTexts", `${license}.txt`));
    return { name, license, text: `Copyright (c) ${copyrightHolder}\n\n${standardText}` };
}

function readPackageNotice(packageDirectory: string): LicenseNotice {
    const manifest = JSON.parse(readFileSync(join(packageDirectory, "package.json"), "utf8")) as PackageManifest;
    const { name } = manifest;
    const { license, author } = name.startsWith("@gluestack-ui/") ? GLUESTACK_LICENSE : manifest;
    if (!license) {
        throw new Error(`${packageDirectory}/package.json has no license field`);
    }
    const texts = readdirSync(packageDirectory, { withFileTypes: true })
        .filter((entry) => entry.isFile() && NOTICE_FILE_NAME.test(entry.name))
        .map((entry) => readNoticeText(join(packageDirectory, entry.name)));
    if (texts.length > 0) {
        return { name, license, text: texts.join("\n\n") };
    }
    const authorName = typeof author === "string" ? author : author?.name;
    return createStandardNotice(name, license, authorName || `The ${name} authors`);
}

const fontNotices = [
    { name: "Newsreader", license: "OFL-1.1", text: readNoticeText("assets/fonts/LICENSE-Newsreader.txt") },
    {
        name: "Noto Serif JP, KR, SC, TC",
        license: "OFL-1.1",
        text: readNoticeText("assets/fonts/LICENSE-NotoSerif.txt"),
    },
    createStandardNotice("Ionicons", "MIT", "2016 Drifty (http://drifty.com/)"),
];
const packageNotices = listShippedPackageDirectories().map(readPackageNotice);
const distinctPackageNotices = [...new Map(packageNotices.map((notice) => [notice.name, notice])).values()];
distinctPackageNotices.sort((first, second) => first.name.localeCompare(second.name, "en"));

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...fontNotices, ...distinctPackageNotices], null, 2)}\n`);
console.log(`Wrote ${fontNotices.length + distinctPackageNotices.length} notices to ${OUTPUT_PATH}`);
