import { createSystemAI } from "@/services/systemAI/createSystemAI";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createAdapter, SUMMARY_REQUEST } from "@test/systemAIModule/adapterFixtures";
import { createNativeError } from "@test/systemAIModule/createFakeSystemAIModule";

const { signal } = new AbortController();

describe("availability", () => {
    test.each([
        ["available", "available"],
        ["systemUnsupported", "deviceUnsupported"],
        ["deviceNotEligible", "deviceUnsupported"],
        ["appleIntelligenceNotEnabled", "notEnabled"],
        ["modelNotReady", "modelDownloading"],
        ["unknown", "unknown"],
    ] as const)("maps %s to %s", async (nativeAvailability, expectedAvailability) => {
        const { nativeModule, systemAI } = createAdapter();
        nativeModule.availability = nativeAvailability;

        expect(await systemAI.getAvailability()).toBe(expectedAvailability);
    });

    test("treats a platform without the module as an unsupported device", async () => {
        const systemAI = createSystemAI({ nativeModule: null, isForeground: createObservableValue(true) });

        expect(await systemAI.getAvailability()).toBe("deviceUnsupported");
    });

    test("rejects a task as unavailable on a platform without the module", async () => {
        const systemAI = createSystemAI({ nativeModule: null, isForeground: createObservableValue(true) });

        await expect(systemAI.summarizeText(SUMMARY_REQUEST, signal)).rejects.toMatchObject({ code: "unavailable" });
    });
});

describe("cancellation", () => {
    test("cancels the native request when the signal aborts", async () => {
        const { nativeModule, systemAI } = createAdapter();
        nativeModule.generateResponse = (requestId) =>
            new Promise((_resolve, reject) => {
                nativeModule.cancelRequest = async (cancelledId) => {
                    if (cancelledId === requestId) {
                        reject(createNativeError("cancelled"));
                    }
                };
            });
        const controller = new AbortController();

        const summary = systemAI.summarizeText(SUMMARY_REQUEST, controller.signal);
        controller.abort();

        await expect(summary).rejects.toMatchObject({ code: "aborted" });
    });

    test("starts no retry after the signal has aborted", async () => {
        const { nativeModule, systemAI } = createAdapter("{");
        const controller = new AbortController();

        const summary = systemAI.summarizeText(SUMMARY_REQUEST, controller.signal);
        controller.abort();

        await expect(summary).rejects.toMatchObject({ code: "aborted" });
        expect(nativeModule.generations).toHaveLength(1);
    });
});

describe("recognition and transcription", () => {
    test("recognizes the first page of a PDF as a page, not as an image", async () => {
        const { nativeModule, systemAI } = createAdapter();
        const recognizeText = jest.spyOn(nativeModule, "recognizeText");

        const text = await systemAI.recognizeText({ fileUri: "file:///scan.pdf", pdfPageIndex: 0 }, signal);

        expect(text).toBe("First line\nSecond line");
        expect(recognizeText).toHaveBeenCalledWith(expect.any(Number), "file:///scan.pdf", 0, 3000);
    });

    test.each([
        ["zh-Hant", "zh_TW"],
        ["en-GB", "en-GB"],
        ["fr", "fr"],
    ])("transcribes %s with the locale %s", async (languageTag, expectedLocale) => {
        const { nativeModule, systemAI } = createAdapter();
        const transcribeAudio = jest.spyOn(nativeModule, "transcribeAudio");

        await systemAI.transcribeAudio({ fileUri: "file:///memo.m4a", languageTag }, signal);

        expect(transcribeAudio).toHaveBeenCalledWith(expect.any(Number), "file:///memo.m4a", expectedLocale);
    });

    test("divides a long transcript into paragraphs", async () => {
        const { nativeModule, systemAI } = createAdapter();
        nativeModule.transcribeAudio = async () => Array(21).fill(" The tide was very high today.");

        const text = await systemAI.transcribeAudio({ fileUri: "file:///memo.m4a", languageTag: "en" }, signal);

        expect(text).toMatch(/today\. The tide was very high today\.\n\nThe tide was very high today\.$/);
    });
});
