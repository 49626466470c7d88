import { createAdapter, TRANSLATION_REQUEST } from "@test/systemAIModule/adapterFixtures";
import { createNativeError } from "@test/systemAIModule/createFakeSystemAIModule";

const { signal } = new AbortController();

describe("translation", () => {
    test.each([
        [
            "the system for an installed pair",
            "installed",
            [],
            ["System translation of Ebbe", "System translation of Flut"],
        ],
        ["the model for a pair that is not installed", "downloadable", [], ["Ebb", "Flood"]],
        ["the model when a correction must apply", "installed", ["Flut means flood"], ["Ebb", "Flood"]],
    ] as const)("uses %s", async (_description, translationStatus, corrections, expectedTexts) => {
        const { nativeModule, systemAI } = createAdapter({ text2: "Flood", text1: "Ebb" });
        nativeModule.translationStatus = translationStatus;

        const texts = await systemAI.translateText({ ...TRANSLATION_REQUEST, corrections: [...corrections] }, signal);

        expect(texts).toEqual(expectedTexts);
    });

    test("falls back to the model when the system's translation fails", async () => {
        const { nativeModule, systemAI } = createAdapter({ text1: "Ebb", text2: "Flood" });
        nativeModule.translationStatus = "installed";
        jest.spyOn(nativeModule, "translateTexts").mockRejectedValue(createNativeError("unexpected"));

        expect(await systemAI.translateText(TRANSLATION_REQUEST, signal)).toEqual(["Ebb", "Flood"]);
    });

    test("retries when the model skips a text", async () => {
        const { systemAI } = createAdapter({ text1: "Ebb and flood" }, { text1: "Ebb", text2: "Flood" });

        expect(await systemAI.translateText(TRANSLATION_REQUEST, signal)).toEqual(["Ebb", "Flood"]);
    });

    test("keeps the order of texts across batches", async () => {
        const { nativeModule, systemAI } = createAdapter();

        const texts = await systemAI.translateText({ ...TRANSLATION_REQUEST, texts: [..."ABCDEFGHIJ"] }, signal);

        expect(texts.slice(7)).toEqual(["[en] H", "[en] I", "[en] J"]);
        expect(nativeModule.generations).toHaveLength(2);
    });

    test("keeps a text that the model leaves unchanged twice", async () => {
        const reference = "Pugh, D. Tides, surges and mean sea level: a handbook for engineers.";
        const { nativeModule, systemAI } = createAdapter({ text1: reference }, { text1: reference });

        const texts = await systemAI.translateText(
            { ...TRANSLATION_REQUEST, texts: [reference], targetLang: "ja" },
            signal,
        );

        expect(texts).toEqual([reference]);
        expect(nativeModule.generations).toHaveLength(2);
    });
});
