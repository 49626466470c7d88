import { readFileSync } from "node:fs";
import { createContext, runInContext } from "node:vm";

import { parseHTML } from "linkedom";

import { shareManifestSchema } from "@/models/shareInbox";

const PAGE_URL = "https://example.com/tides";

function runPreprocessor(bodyHtml: string): Record<string, string> {
    const { document } = parseHTML(`<html><head><title>Tides</title></head><body>${bodyHtml}</body></html>`);
    const page = createContext({ document: Object.assign(document, { URL: PAGE_URL, contentType: "text/html" }) });
    const completionFunction = jest.fn();
    runInContext(readFileSync("targets/share/PagePreprocessor.js", "utf8"), page);
    page.ExtensionPreprocessingJS.run({ completionFunction });
    return completionFunction.mock.calls[0][0];
}

test("the Safari script passes the page without its scripts and hidden fields", () => {
    const results = runPreprocessor('<p>Text</p><script>track()</script><input type="hidden" value="token">');

    expect(results.html).toBe("<html><head><title>Tides</title></head><body><p>Text</p></body></html>");
});

test("the Safari script passes only the address and title of an oversized page", () => {
    expect(runPreprocessor("x".repeat(5_000_000))).toEqual({ url: PAGE_URL, title: "Tides" });
});

test("the Swift manifest declares exactly the fields of the manifest schema", () => {
    const swiftSource = readFileSync("targets/share/Manifest.swift", "utf8");
    const swiftFieldNames = [...swiftSource.matchAll(/var (\w+)/g)].map(([, fieldName]) => fieldName);
    const schemaFieldNames = shareManifestSchema.options.flatMap((option) => Object.keys(option.shape));

    expect(new Set(swiftFieldNames)).toEqual(new Set(schemaFieldNames));
});
