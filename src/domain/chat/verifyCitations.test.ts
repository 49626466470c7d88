import { verifyCitations } from "@/domain/chat/verifyCitations";
import type { AnswerSegment } from "@/models/systemAI";

type AnswerInput = Parameters<typeof verifyCitations>[1];

const BARRAGE_ARTICLE = { articleId: "barrage", articleTitle: "Rance at 60" };
const INPUT: AnswerInput = {
    question: "Did it open in 1970?",
    outputLang: "en",
    excerpts: [
        {
            ...BARRAGE_ARTICLE,
            languageTag: "en",
            text: "The barrage opened in 1966. Its turbines supply 225,000 people.",
        },
        {
            articleId: "kelp",
            articleTitle: "Coasts",
            languageTag: "en",
            text: "Otters eat urchins, which protects kelp forests.",
        },
        { ...BARRAGE_ARTICLE, languageTag: "de", text: "Die Turbinen im Staudamm stören Fische und Einwohner." },
    ],
    corrections: [{ articleId: "barrage", text: "It has 24 turbines" }],
};

function verifySegment(text: string, excerptIndexes: number[], input = INPUT): AnswerSegment | undefined {
    return verifyCitations([{ text, general: false, excerptIndexes }], input)[0];
}

test.each([
    ["restates", "Otters eat urchins."],
    ["paraphrases", "Kelp thrives wherever otters keep the urchins down."],
])("a segment that %s an uncited excerpt cites that excerpt", (_, text) => {
    expect(verifySegment(text, [0])).toEqual({ text, general: false, excerptIndexes: [1] });
});

test.each([
    ["no excerpt has", "The barrage opened in 1967.", [0]],
    ["only an uncited article has", "Otters have eaten urchins since 1966.", [1]],
])("a segment with a number that %s is general knowledge", (_, text, excerptIndexes) => {
    expect(verifySegment(text, excerptIndexes)).toEqual({ text, general: true, excerptIndexes: [] });
});

test.each([
    ["shares no word with its excerpt", "A dam powers a mid-sized town.", [0]],
    ["combines two excerpts", "Turbines supply people, and otters protect kelp.", [0, 1]],
    ["has a number from a correction", "There are 24 of them.", [0]],
    ["has a number from the question", "It opened in 1966, not in 1970.", [0]],
    ["has a number from the article's title", "It is 60 years old.", [0]],
])("a segment that %s keeps its citations", (_, text, excerptIndexes) => {
    expect(verifySegment(text, excerptIndexes)).toEqual({ text, general: false, excerptIndexes });
});

test.each([
    ["ja", "22万5千人に電力を供給する。"],
    ["de", "Der Staudamm versorgt mit seinen Turbinen viele Einwohner."],
] as const)("an answer in %s keeps its citation of an English excerpt", (outputLang, text) => {
    expect(verifySegment(text, [0], { ...INPUT, outputLang })).toEqual({ text, general: false, excerptIndexes: [0] });
});
