import { ARTICLE, CONCEPT_REQUEST, createAdapter, SUMMARY_REQUEST } from "@test/systemAIModule/adapterFixtures";

const { signal } = new AbortController();

describe("output", () => {
    test("converts sentence numbers to distinct indexes in range", async () => {
        const { systemAI } = createAdapter({
            concepts: [{ title: "Tide", sentences: [2, 2, 9], aliases: [""], related: ["Moon"] }],
        });

        expect(await systemAI.extractConcepts(CONCEPT_REQUEST, signal)).toEqual([
            { title: "Tide", englishTitle: "Tide", aliases: [], relatedTitles: ["Moon"], sentenceIndexes: [1] },
        ]);
    });

    test("cuts a list that is longer than requested", async () => {
        const { systemAI } = createAdapter({ points: ["One.", "Two.", "Three."] });

        expect(await systemAI.summarizeText(SUMMARY_REQUEST, signal)).toEqual({
            points: ["One.", "Two."],
            title: null,
        });
    });

    test.each([
        ["truncated JSON", '{"points": ["The Moon'],
        ["a wrong type", '{"points": "The Moon causes tides."}'],
        ["no points", '{"points": [" "]}'],
    ])("rejects %s after one retry", async (_description, response) => {
        const { nativeModule, systemAI } = createAdapter(response, response);

        await expect(systemAI.summarizeText(SUMMARY_REQUEST, signal)).rejects.toMatchObject({ code: "invalidOutput" });
        expect(nativeModule.generations).toHaveLength(2);
    });

    test("labels an answer without excerpts as general knowledge", async () => {
        const { systemAI } = createAdapter({ text: "Lima." });

        const request = { ...ARTICLE, question: "What is the capital of Peru?", recentTurns: [], excerpts: [] };

        expect(await systemAI.answerQuestion(request, signal)).toEqual([
            { text: "Lima.", general: true, excerptIndexes: [] },
        ]);
    });
});

describe("output language", () => {
    test.each([
        ["en", "Chinese", "月球的引力引起潮汐。"],
        ["en", "German", "Die Flut ist hoch, weil der Mond sehr nah ist und das Wasser stark anzieht."],
        ["de", "English", "The Moon pulls on the oceans, and most coasts see two tides a day."],
        ["ja", "English", "The Moon pulls on the oceans."],
        ["ja", "Chinese", "月球的引力引起潮汐，大多数海岸每天都会出现两次高潮。"],
        ["zh-Hant", "Simplified Chinese", "月球的引力引起潮汐，大多数海岸每天都会出现两次高潮。"],
        ["ko", "Japanese", "月の引力が潮の満ち引きを起こす。"],
    ] as const)("rejects a summary for %s that is in %s twice", async (outputLang, _languageName, point) => {
        const { systemAI } = createAdapter({ points: [point] }, { points: [point] });

        await expect(systemAI.summarizeText({ ...SUMMARY_REQUEST, outputLang }, signal)).rejects.toMatchObject({
            code: "invalidOutput",
        });
    });

    test.each([
        ["ja", "Apple Vision ProとMicrosoft HoloLensとMeta Quest Proが競合する。"],
        ["ko", "The New York Times가 iPhone 판매량을 보도했다."],
        ["zh-Hans", "详见 https://example.com/the/full/report 与 README.md。"],
        ["en", "The word 潮汐 means tides."],
        ["de", "The New York Times berichtete darüber."],
    ] as const)("accepts names and quoted terms in a summary for %s", async (outputLang, point) => {
        const { systemAI } = createAdapter({ points: [point] });

        expect((await systemAI.summarizeText({ ...SUMMARY_REQUEST, outputLang }, signal)).points).toEqual([point]);
    });

    test("accepts Latin tags that a Japanese article uses", async () => {
        const expectedTags = ["npm", "webpack", "esbuild"].map((name) => ({ name, englishName: name }));
        const { systemAI } = createAdapter({ tags: expectedTags });
        const points = ["npmからwebpackとesbuildを導入する。"];

        const tags = await systemAI.suggestTags({ ...ARTICLE, outputLang: "ja", points, existingTagNames: [] }, signal);

        expect(tags).toEqual(expectedTags);
    });

    test("accepts the English name of a Japanese tag", async () => {
        const expectedTags = [{ name: "潮力", englishName: "tidal power generation" }];
        const { systemAI } = createAdapter({ tags: expectedTags });

        const tags = await systemAI.suggestTags(
            { ...ARTICLE, outputLang: "ja", points: [], existingTagNames: [] },
            signal,
        );

        expect(tags).toEqual(expectedTags);
    });
});
