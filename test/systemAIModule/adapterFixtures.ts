import type { Language } from "@/models/language";
import { createSystemAI } from "@/services/systemAI/createSystemAI";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createFakeSystemAIModule } from "@test/systemAIModule/createFakeSystemAIModule";

export const ARTICLE = { title: "Tides", outputLang: "en" as Language, corrections: [] };
export const SUMMARY_REQUEST = {
    ...ARTICLE,
    text: "The Moon causes tides.",
    minPointCount: 1,
    maxPointCount: 2,
    needsTitle: false,
};
export const CONCEPT_REQUEST = {
    ...ARTICLE,
    sentences: ["Tides rise.", "Tides fall."],
    existingTitles: [],
    maxConceptCount: 4,
};
export const TRANSLATION_REQUEST = {
    texts: ["Ebbe", "Flut"],
    sourceLang: "de",
    targetLang: "en" as Language,
    corrections: [],
};

/** Creates the adapter over a native module that gives `responses` first. An object is sent as JSON. */
export function createAdapter(...responses: (object | string | Error)[]) {
    const nativeModule = createFakeSystemAIModule();
    nativeModule.queuedResponses = responses.map((response) =>
        typeof response === "string" || response instanceof Error ? response : JSON.stringify(response),
    );
    return { nativeModule, systemAI: createSystemAI({ nativeModule, isForeground: createObservableValue(true) }) };
}
