import type { Evidence } from "@/domain/concepts/content/evidence";
import { validateConceptSummary } from "@/domain/concepts/content/validateConceptSummary";

const SUBJECT = { title: "Tidal barrage", lang: "en" } as const;
const EVIDENCE: Evidence[] = [
    { text: "The barrage opened in 1966.", corrections: [], lang: "en", articleIds: ["a"], correctionIds: [] },
    { text: "It supplies 225,000 people.", corrections: [], lang: "en", articleIds: ["b"], correctionIds: [] },
];

test.each([
    ["cites no excerpt", "It is old.", []],
    ["cites only indexes that are out of range", "It is old.", [-1, 0.5, 2]],
    ["has no text", " ", [0]],
    ["has a number that no excerpt has", "Work ended in 1967.", [0]],
    ["has a number from an excerpt that it does not cite", "Work ended around 1966.", [1]],
    ["has only a part of an excerpt's number", "About 225 homes benefit.", [1]],
    ["restates another excerpt than the one that it cites", "The barrage opened.", [1]],
])("drops a point that %s", (_, text, excerptIndexes) => {
    const result = validateConceptSummary({ summary: "", keyPoints: [{ text, excerptIndexes }] }, EVIDENCE, SUBJECT);

    expect(result.keyPoints).toEqual([]);
});

test.each([
    ["225000", "225,000"],
    ["225.000", "225 000"],
    ["２２５，０００", "225,000"],
    ["2.5", "2,50"],
    ["1989", "9.11.1989"],
    ["3", "three"],
    ["3つ", "三つ"],
])("accepts %s in a point for %s in its excerpt", (pointText, excerptText) => {
    const keyPoints = [{ text: pointText, excerptIndexes: [0] }];
    const evidence = EVIDENCE.map((item) => ({ ...item, text: excerptText }));

    expect(validateConceptSummary({ summary: "", keyPoints }, evidence, SUBJECT).keyPoints).toHaveLength(1);
});

test.each([
    [0, 0],
    [2, 1],
])("a paraphrase of excerpt 2 that cites excerpt %i leaves %i points", (excerptIndex, expectedPointCount) => {
    const text = "Silt built up in the estuary, and plaice disappeared.";
    const evidence: Evidence[] = [
        ...EVIDENCE,
        { text, corrections: [], lang: "en", articleIds: ["c"], correctionIds: [] },
    ];
    const keyPoints = [{ text: "Plaice left an estuary that had filled with silt.", excerptIndexes: [excerptIndex] }];

    const result = validateConceptSummary({ summary: "", keyPoints }, evidence, SUBJECT);

    expect(result.keyPoints).toHaveLength(expectedPointCount);
});

test("removes the excerpt numbers that the model wrote into its text", () => {
    const keyPoints = [{ text: "It opened in 1966 [1].", excerptIndexes: [0] }];

    expect(validateConceptSummary({ summary: "It is large [1, 2].", keyPoints }, EVIDENCE, SUBJECT)).toEqual({
        summary: "It is large.",
        keyPoints: [{ text: "It opened in 1966.", articleIds: ["a"] }],
    });
});

test("does not compare numbers across languages", () => {
    const keyPoints = [{ text: "22万5千人に電力を供給する。", excerptIndexes: [1] }];

    const result = validateConceptSummary({ summary: "", keyPoints }, EVIDENCE, { title: "潮力発電", lang: "ja" });

    expect(result.keyPoints).toHaveLength(1);
});

test("joins the citations of equal points", () => {
    const keyPoints = [
        { text: "A large, long-lived plant.", excerptIndexes: [0, 0] },
        { text: "A large, long-lived plant.", excerptIndexes: [1, 7] },
    ];

    const result = validateConceptSummary({ summary: "", keyPoints }, EVIDENCE, SUBJECT);

    expect(result.keyPoints).toEqual([{ text: "A large, long-lived plant.", articleIds: ["a", "b"] }]);
});

test("removes a summary sentence with a number that no excerpt has", () => {
    const summary = "It dates from 1966. It has 24 turbines. It still runs.";

    expect(validateConceptSummary({ summary, keyPoints: [] }, EVIDENCE, SUBJECT).summary).toBe(
        "It dates from 1966. It still runs.",
    );
});
