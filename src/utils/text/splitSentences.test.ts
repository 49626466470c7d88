import fc from "fast-check";

import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { splitByTokenLimit } from "@/utils/text/splitByTokenLimit";
import { MAX_SENTENCE_TOKEN_COUNT, splitSentences } from "@/utils/text/splitSentences";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const FRAGMENTS = [
    "Tides rise",
    "Dr.",
    ". ",
    " ",
    "\n",
    "\n# ",
    '"',
    "(",
    "潮",
    "。",
    "𠮷",
    "조수 ",
    "[1]",
    "x".repeat(90),
    "𠮷".repeat(400),
    " ".repeat(800),
];
const textArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: "max" });

function joinWithoutWhitespace(items: { text: string }[]): string {
    return items.map(({ text }) => text.replace(/\s/g, "")).join("");
}

test.each([
    ["en", "Dr. Lee measured 3.5 metres. It was high!", ["Dr. Lee measured 3.5 metres.", "It was high!"]],
    ["en", "The sea rose. Did it fall? Yes.", ["The sea rose.", "Did it fall?", "Yes."]],
    ["de", "Am 3. Oktober kam die Flut. Sie blieb.", ["Am 3. Oktober kam die Flut.", "Sie blieb."]],
    ["ja", "潮が満ちる。月が引く！", ["潮が満ちる。", "月が引く！"]],
    ["zh-Hant", "潮水上漲。月亮升起。", ["潮水上漲。", "月亮升起。"]],
    [null, "# Tides\n- They rise\n> They fall.", ["Tides", "They rise", "They fall."]],
])("splits the %s text %j", (languageTag, text, expectedSentences) => {
    expect(splitSentences(text, languageTag).map((sentence) => sentence.text)).toEqual(expectedSentences);
});

test("cuts no sentence of a line that is longer than one window", () => {
    const sentences = splitSentences("The Moon causes the tides. ".repeat(500), "en");

    expect(sentences.map((sentence) => sentence.text)).toEqual(Array(500).fill("The Moon causes the tides."));
});

test("the sentences of any text contain all of its blocks' text, in order", () => {
    fc.assert(
        fc.property(textArbitrary, (text) => {
            expect(joinWithoutWhitespace(splitSentences(text, "en"))).toBe(joinWithoutWhitespace(parseBlocks(text)));
        }),
        PROPERTY_OPTIONS,
    );
});

test("every sentence of any text is well-formed and fits the sentence limit", () => {
    fc.assert(
        fc.property(textArbitrary, (text) => {
            for (const sentence of splitSentences(text, "en")) {
                expect(sentence.text.isWellFormed()).toBe(true);
                expect(estimateTokenCount(sentence.text)).toBeLessThanOrEqual(MAX_SENTENCE_TOKEN_COUNT);
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test("the pieces of any text fit the token limit and concatenate to the text", () => {
    fc.assert(
        fc.property(textArbitrary, fc.integer({ min: 10, max: 300 }), (text, tokenLimit) => {
            const pieces = splitByTokenLimit(text, tokenLimit);

            expect(pieces.join("")).toBe(text);
            expect(Math.max(...pieces.map(estimateTokenCount))).toBeLessThanOrEqual(tokenLimit);
        }),
        PROPERTY_OPTIONS,
    );
});

test("groups consecutive items up to the token limit, and a larger item alone", () => {
    expect(groupByTokenLimit([4, 6, 1, 20, 3, 3], 10, (tokenCount) => tokenCount)).toEqual([[4, 6], [1], [20], [3, 3]]);
});

test("the groups of any items keep their order, and only a single item can exceed the token limit", () => {
    fc.assert(
        fc.property(fc.array(fc.nat(60), { size: "medium" }), fc.integer({ min: 1, max: 100 }), (items, tokenLimit) => {
            const groups = groupByTokenLimit(items, tokenLimit, (tokenCount) => tokenCount);

            expect(groups.flat()).toEqual(items);
            for (const group of groups.filter(({ length }) => length !== 1)) {
                expect(group.reduce((sum, tokenCount) => sum + tokenCount)).toBeLessThanOrEqual(tokenLimit);
            }
        }),
        PROPERTY_OPTIONS,
    );
});
