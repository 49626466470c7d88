import { ModelError } from "@/models/errors";
import type { AIAvailability, SystemAI } from "@/models/systemAI";
import { callNativeModule, type AdapterContext } from "@/services/systemAI/callNativeModule";
import { detectLanguage } from "@/services/systemAI/detectLanguage";
import { runModelTask } from "@/services/systemAI/runModelTask";
import { createAnswerTask } from "@/services/systemAI/tasks/createAnswerTask";
import { createConceptExtractionTask } from "@/services/systemAI/tasks/createConceptExtractionTask";
import { createConceptSummaryTask } from "@/services/systemAI/tasks/createConceptSummaryTask";
import { createSummaryTask } from "@/services/systemAI/tasks/createSummaryTask";
import { createTagTask } from "@/services/systemAI/tasks/createTagTask";
import { transcribeAudio } from "@/services/systemAI/transcribeAudio";
import { translateText } from "@/services/systemAI/translateText";
import type { NativeAvailability, SystemAIModule } from "@modules/system-ai/systemAIModule.types";

const AVAILABILITIES: Record<NativeAvailability, AIAvailability> = {
    available: "available",
    systemUnsupported: "deviceUnsupported",
    deviceNotEligible: "deviceUnsupported",
    appleIntelligenceNotEnabled: "notEnabled",
    modelNotReady: "modelDownloading",
    unknown: "unknown",
};

/** The long edge of a recognized image: about 250 dots per inch for an A4 page. */
const RECOGNITION_PIXEL_SIZE = 3000;

const UNSUPPORTED_SYSTEM_AI: SystemAI = {
    getAvailability: async () => "deviceUnsupported",
    detectLanguage: async () => null,
    getTranslationStatus: async () => "unsupported",
    translateText: rejectAsUnavailable,
    summarizeText: rejectAsUnavailable,
    suggestTags: rejectAsUnavailable,
    extractConcepts: rejectAsUnavailable,
    summarizeConcept: rejectAsUnavailable,
    answerQuestion: rejectAsUnavailable,
    recognizeText: rejectAsUnavailable,
    transcribeAudio: rejectAsUnavailable,
};

type SystemAIOptions = Pick<AdapterContext, "isForeground"> & { nativeModule: SystemAIModule | null };

/** Creates the `SystemAI` over Apple's on-device frameworks. Without `nativeModule`, the device is unsupported. */
export function createSystemAI({ nativeModule, isForeground }: SystemAIOptions): SystemAI {
    if (!nativeModule) {
        return UNSUPPORTED_SYSTEM_AI;
    }
    const context = { nativeModule, isForeground };

    return {
        getAvailability: () => getAvailability(nativeModule),
        detectLanguage: (text) => detectLanguage(nativeModule, text),
        getTranslationStatus: (sourceLang, targetLang) =>
            callNativeModule(nativeModule, () => nativeModule.getTranslationStatus(sourceLang, targetLang)),
        translateText: (request, signal) => translateText(context, request, signal),
        summarizeText: (request, signal) => runModelTask(context, createSummaryTask(request), signal),
        suggestTags: (request, signal) => runModelTask(context, createTagTask(request), signal),
        extractConcepts: (request, signal) => runModelTask(context, createConceptExtractionTask(request), signal),
        summarizeConcept: (request, signal) => runModelTask(context, createConceptSummaryTask(request), signal),
        answerQuestion: (request, signal) => runModelTask(context, createAnswerTask(request), signal),
        transcribeAudio: (request, signal) => transcribeAudio(nativeModule, request, signal),
        async recognizeText({ fileUri, pdfPageIndex }, signal) {
            const lines = await callNativeModule(
                nativeModule,
                (requestId) =>
                    nativeModule.recognizeText(requestId, fileUri, pdfPageIndex ?? null, RECOGNITION_PIXEL_SIZE),
                signal,
            );
            return lines.join("\n");
        },
    };
}

async function getAvailability(nativeModule: SystemAIModule): Promise<AIAvailability> {
    try {
        return AVAILABILITIES[await nativeModule.getAvailability()];
    } catch (error) {
        console.error("nativeModule.getAvailability failed", error);
        return "unknown";
    }
}

async function rejectAsUnavailable(): Promise<never> {
    throw new ModelError("unavailable", "nativeModule is null: this platform has no system AI");
}
