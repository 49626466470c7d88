import fc from "fast-check";

import { normalizeUrl } from "@/utils/url/normalizeUrl";

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };
const webUrl = fc.webUrl({ withQueryParameters: true }).filter((url) => URL.canParse(url));

test.each([
    "Example.com/a/?utm_source=x&fbclid=1#top",
    "http://www.example.com/a",
    "https://reader:secret@example.com.:443/a",
    "https://example.com/%61?",
])("gives %s the key of the plain link", (url) => {
    expect(normalizeUrl(url)).toBe("https://example.com/a");
});

test.each([
    ["a parameter value", "https://example.com/p?id=1", "https://example.com/p?id=2"],
    ["the case of the path", "https://example.com/a", "https://example.com/A"],
    ["a route in the fragment", "https://example.com/#/posts/1", "https://example.com/#/posts/2"],
    ["the port", "https://example.com/a", "https://example.com:8443/a"],
    ["an escaped slash", "https://example.com/a/b", "https://example.com/a%2Fb"],
    ["a parameter in EUC-KR", "https://example.com/?q=%B0%A1", "https://example.com/?q=%B0%A2"],
    ["the order of a repeated parameter", "https://example.com/?v=1&v=2", "https://example.com/?v=2&v=1"],
])("distinguishes links by %s", (_description, firstUrl, secondUrl) => {
    expect(normalizeUrl(firstUrl)).not.toBe(normalizeUrl(secondUrl));
});

test("sorts parameters by name", () => {
    expect(normalizeUrl("https://example.com/p?page=2&id=1")).toBe("https://example.com/p?id=1&page=2");
});

test("is idempotent", () => {
    fc.assert(
        fc.property(webUrl, (url) => {
            expect(normalizeUrl(normalizeUrl(url))).toBe(normalizeUrl(url));
        }),
        PROPERTY_OPTIONS,
    );
});

test("ignores any tracking value and any anchor", () => {
    fc.assert(
        fc.property(webUrl, fc.string(), fc.webFragments(), (url, value, fragment) => {
            const separator = url.includes("?") ? "&" : "?";
            const trackedUrl = `${url}${separator}utm_campaign=${encodeURIComponent(value)}#section${fragment}`;

            expect(normalizeUrl(trackedUrl)).toBe(normalizeUrl(url));
        }),
        PROPERTY_OPTIONS,
    );
});

test("never drops another parameter", () => {
    fc.assert(
        fc.property(webUrl, fc.nat(), (url, id) => {
            const separator = url.includes("?") ? "&" : "?";

            expect(normalizeUrl(`${url}${separator}id=${id}`)).not.toBe(normalizeUrl(url));
        }),
        PROPERTY_OPTIONS,
    );
});
