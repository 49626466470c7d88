import type { SystemAI, TranslationStatus } from "@/models/systemAI";
import { CONTEXT_TOKEN_LIMIT } from "@/models/tokenBudgets";
import type {
    GenerationRequest,
    NativeAvailability,
    NativeErrorCode,
    SystemAIModule,
} from "@modules/system-ai/systemAIModule.types";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { answerPrompt, getTaskName, type TaskName } from "@test/systemAIModule/answerPrompt";

export type Generation = GenerationRequest & { task: TaskName; promptTokenCount: number; exceedsContext: boolean };

export type FakeSystemAIModule = SystemAIModule & {
    availability: NativeAvailability;
    translationStatus: TranslationStatus;
    /** Every generation request, in call order. */
    generations: Generation[];
    /** The next generations return these texts or reject with these errors. Later ones are answered by `responder`. */
    queuedResponses: (string | Error)[];
};

/** Creates an error as Expo delivers it from Swift. */
export function createNativeError(code: NativeErrorCode): Error {
    return Object.assign(new Error(`Native error ${code}`), { code });
}

/** Counts at the pessimistic end of Apple's figures, independently of the app's estimate. */
export function countModelTokens(text: string): number {
    const latinCharacterCount = text.replace(/[^\0-\u024F]/g, "").length;
    return Math.ceil(latinCharacterCount / 3) + text.length - latinCharacterCount;
}

/** Stands in for the Swift module. It rejects a request whose input and output limit together exceed the context. */
export function createFakeSystemAIModule(responder: SystemAI = createFakeSystemAI()): FakeSystemAIModule {
    const nativeModule: FakeSystemAIModule = {
        availability: "available",
        translationStatus: "downloadable",
        generations: [],
        queuedResponses: [],

        async generateResponse(_requestId, request) {
            const promptTokenCount = countModelTokens(
                [request.instructions, request.schemaJson, request.prompt].join("\n"),
            );
            const exceedsContext = promptTokenCount + request.outputTokenLimit > CONTEXT_TOKEN_LIMIT;
            nativeModule.generations.push({ ...request, task: getTaskName(request), promptTokenCount, exceedsContext });
            if (nativeModule.availability !== "available") {
                throw createNativeError("assetsUnavailable");
            }
            if (exceedsContext) {
                throw createNativeError("contextSizeExceeded");
            }
            const queuedResponse = nativeModule.queuedResponses.shift();
            if (queuedResponse instanceof Error) {
                throw queuedResponse;
            }
            return queuedResponse ?? JSON.stringify(await answerPrompt(responder, request));
        },
        async detectLanguage(text) {
            const detected = await responder.detectLanguage(text);
            return detected ? { [detected.languageTag]: detected.confidence } : {};
        },
        getAvailability: async () => nativeModule.availability,
        getTranslationStatus: async () => nativeModule.translationStatus,
        translateTexts: async (_requestId, texts) => texts.map((text) => `System translation of ${text}`),
        recognizeText: async () => ["First line", "Second line"],
        transcribeAudio: async () => ["First sentence.", " Second sentence."],
        cancelRequest: async () => undefined,
        beginBackgroundTask: async () => 1,
        endBackgroundTask: async () => undefined,
    };
    return nativeModule;
}
