import { ModelError } from "@/models/errors";
import type { AIAvailability, SystemAI } from "@/models/systemAI";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { extractConcepts, suggestTags, summarizeText } from "@dev/extractiveAI/articleTasks";
import { detectTextLanguage } from "@dev/extractiveAI/detectTextLanguage";
import { answerQuestion, summarizeConcept } from "@dev/extractiveAI/excerptTasks";
import {
    findPreparedAnswer,
    findPreparedConcepts,
    findPreparedConceptSummary,
    findPreparedSummary,
    findPreparedTags,
    findPreparedTranslation,
} from "@dev/extractiveAI/preparedOutput";
import { addUntranslatedMarker } from "@dev/extractiveAI/untranslatedMarker";

const RECOGNIZED_TEXT =
    "Text recognition runs only on an iPhone. The preview shows this note in place of the words in your image. " +
    "Everything after text recognition works as it does on the phone.";

const TRANSCRIPT =
    "Speech transcription runs only on an iPhone. The preview shows this note in place of the words in your recording. " +
    "Everything after speech transcription works as it does on the phone.";

/** Leaves time to see which articles are being read, and to tap Stop. */
const ANSWER_LATENCY_FACTOR = 6;

type ExtractiveSystemAIOptions = {
    getAvailability?: () => AIAvailability;
    /** Duration of each model call, which makes the progress of an article visible. */
    latencyMs?: number;
    /** Runs at the start of each model call, and can delay or reject it. */
    onModelCall?: () => Promise<void>;
};

/**
 * Creates a `SystemAI` without a language model. It returns prepared output for the sample library, and picks
 * sentences and frequent phrases from any other text.
 */
export function createExtractiveSystemAI({
    getAvailability = () => "available",
    latencyMs = 0,
    onModelCall,
}: ExtractiveSystemAIOptions = {}): SystemAI {
    function createModelTask<Request, Result>(
        computeResult: (request: Request) => Result,
        delayMs = latencyMs,
    ): (request: Request, signal: AbortSignal) => Promise<Result> {
        return async (request, signal) => {
            await onModelCall?.();
            if (delayMs > 0) {
                await waitForDelay(delayMs);
            }
            if (signal.aborted) {
                throw new ModelError("aborted", "signal was aborted during the model call");
            }
            if (getAvailability() !== "available") {
                throw new ModelError("unavailable", `The model was called with availability "${getAvailability()}"`);
            }
            return computeResult(request);
        };
    }

    return {
        getAvailability: async () => getAvailability(),
        async detectLanguage(text) {
            const languageTag = detectTextLanguage(text);
            return languageTag && { languageTag, confidence: 1 };
        },
        // One missing language pair makes Settings show how to install it.
        getTranslationStatus: async (sourceLang) => (sourceLang === "ko" ? "downloadable" : "installed"),
        translateText: createModelTask(({ texts, targetLang }) =>
            texts.map((text) => findPreparedTranslation(text, targetLang) ?? addUntranslatedMarker(text)),
        ),
        summarizeText: createModelTask((request) => findPreparedSummary(request) ?? summarizeText(request)),
        suggestTags: createModelTask((request) => findPreparedTags(request) ?? suggestTags(request)),
        extractConcepts: createModelTask((request) => findPreparedConcepts(request) ?? extractConcepts(request)),
        summarizeConcept: createModelTask(
            (request) => findPreparedConceptSummary(request) ?? summarizeConcept(request),
        ),
        answerQuestion: createModelTask(
            (request) => findPreparedAnswer(request) ?? answerQuestion(request),
            latencyMs * ANSWER_LATENCY_FACTOR,
        ),
        recognizeText: async () => RECOGNIZED_TEXT,
        transcribeAudio: async () => TRANSCRIPT,
    };
}
