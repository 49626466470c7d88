import { parseBlocks } from "@/utils/text/parseBlocks";

test.each([
    ["Plain text", "paragraph", "Plain text"],
    ["## Tides", "heading", "Tides"],
    ["#hashtag", "paragraph", "#hashtag"],
    ["- Neap tide", "listItem", "Neap tide"],
    ["  2. Spring tide", "listItem", "Spring tide"],
    ["> A quotation", "quote", "A quotation"],
    ["| Port | Range |", "tableRow", "| Port | Range |"],
    ["```js\n# first\n\nsecond\n```", "code", "# first\n\nsecond"],
])("parses %j as one %s block", (text, kind, expectedText) => {
    expect(parseBlocks(text)).toMatchObject([{ kind, text: expectedText }]);
});

test("locates each block's text in the parsed string", () => {
    const text = "# Tides\n\nTwice a day.  \n```\ncode\n```\n- Ebb";

    const locatedTexts = parseBlocks(text).map((block) => text.slice(block.start, block.end));

    expect(locatedTexts).toEqual(["Tides", "Twice a day.", "code", "Ebb"]);
});

test("treats a code fence that is never closed as text", () => {
    expect(parseBlocks("```\nStill prose").map((block) => block.kind)).toEqual(["paragraph", "paragraph"]);
});
