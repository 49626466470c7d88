import { findLinkInText } from "@/utils/url/findLinkInText";
import { getDomain } from "@/utils/url/getDomain";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

describe("parseWebUrl", () => {
    test.each([
        [" https://example.com/a?utm_source=x#top\n", "https://example.com/a?utm_source=x#top"],
        ["HTTP://Example.com/A", "http://example.com/A"],
        ["example.com/article", "https://example.com/article"],
        ["example.com:8443", "https://example.com:8443/"],
        ["https://ja.example.com/潮", "https://ja.example.com/%E6%BD%AE"],
    ])("accepts %j", (input, expected) => {
        expect(parseWebUrl(input)).toBe(expected);
    });

    test.each([
        "",
        "tides",
        "3.14",
        "me@example.com",
        "https://",
        "https://example.com/a b",
        "file:///notes.txt",
        "javascript:void(0)",
        "ftp://example.com",
    ])("rejects %j", (input) => {
        expect(parseWebUrl(input)).toBeNull();
    });
});

describe("findLinkInText", () => {
    test.each([
        ["https://example.com/t", ""],
        ["Tides explained https://example.com/t", "Tides explained"],
        ["Tides explained – https://example.com/t.", "Tides explained"],
        ["Tides explained (https://example.com/t)", "Tides explained"],
        ["https://example.com/t\n\nTides explained", "Tides explained"],
        ["Tides explained https://example.com/t via @coast #tides", "Tides explained"],
        ["潮の満ち引きhttps://example.com/t。", "潮の満ち引き"],
    ])("finds the link and its caption in %j", (text, title) => {
        expect(findLinkInText(text)).toEqual({ url: "https://example.com/t", title });
    });

    test.each([
        ["https://example.com/Tide_(sea)", "https://example.com/Tide_(sea)"],
        ["Tides (https://example.com/Tide_(sea))", "https://example.com/Tide_(sea)"],
        ["https://example.com/1)tides", "https://example.com/1)tides"],
        ["https://example.com/Washington,_D.C.", "https://example.com/Washington,_D.C."],
        ["\u200Ehttps://example.com/t\uFFFC", "https://example.com/t"],
    ])("finds the end of the link in %j", (text, expected) => {
        expect(findLinkInText(text)?.url).toBe(expected);
    });

    test.each([
        ["no link", "Node.js"],
        ["two links", "https://example.com/a https://example.com/b"],
        ["a link in the middle of a sentence", "Read https://example.com/t before the exam"],
        ["several lines", "Milk\nEggs\nhttps://example.com/t"],
        ["a long text", `${"The Moon causes the tides. ".repeat(10)}https://example.com/t`],
    ])("treats a text with %s as a note", (_description, text) => {
        expect(findLinkInText(text)).toBeNull();
    });
});

test.each([
    ["https://www.example.com:8443/a", "example.com"],
    ["https://blog.example.com/", "blog.example.com"],
])("getDomain(%j) is %j", (url, expected) => {
    expect(getDomain(url)).toBe(expected);
});
