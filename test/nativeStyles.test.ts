import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** A `className` attribute, or a constant or property whose name ends in "Class" or "Classes". */
const CLASS_EXPRESSION =
    /classname=(?:"[^"]*"|\{(?:[^{}]|\{[^{}]*\})*\})|class(?:es|name) = (?!"")[^;]*|class: "[^"]*"/gi;
const COMPARED_STRING = /[!=]== "[^"]*"/g;
const STRING_LITERAL = /"([^"]*)"/g;
const TEMPLATE_LITERAL = /`([^`]*)`/g;
const TEMPLATE_PLACEHOLDER = /\$\{[^}]*\}/g;

// test/setup/compileStyles.js writes this file with the compiler that Metro uses for a phone.
const { rules } = JSON.parse(readFileSync(".expo/jest-styles.json", "utf8"));

function listClassNames(source: string): string[] {
    const expressions = (source.match(CLASS_EXPRESSION) ?? []).join(" ").replace(COMPARED_STRING, "");
    const literals = [
        ...expressions.matchAll(STRING_LITERAL),
        ...expressions.replace(TEMPLATE_PLACEHOLDER, "").matchAll(TEMPLATE_LITERAL),
    ];
    return literals.flatMap(([, text]) => text.split(/\s+/)).filter(Boolean);
}

const usedClassNames = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((filePath) => /(?<!\.test)\.tsx$|^styles\/.*(?<!\.test)\.ts$/.test(filePath))
    .flatMap((filePath) => listClassNames(readFileSync(path.join("src", filePath), "utf8")));

test("finds the classes of attributes, templates and constants", () => {
    expect(usedClassNames).toEqual(expect.arrayContaining(["bg-scrim", "active:opacity-60", "bg-danger"]));
});

test("every class has a native style", () => {
    expect(usedClassNames.filter((name) => !rules[name])).toEqual([]);
});

test("no class has a declaration that NativeWind drops on a phone", () => {
    expect(usedClassNames.filter((name) => rules[name]?.warnings)).toEqual([]);
});

test("no class makes NativeWind remount the component that gains it", () => {
    const remountingFeatures = ["variables", "animation", "container"];

    expect(usedClassNames.filter((name) => remountingFeatures.some((feature) => rules[name]?.[feature]))).toEqual([]);
});
