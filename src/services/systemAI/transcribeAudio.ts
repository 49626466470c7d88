import { languageSchema } from "@/models/language";
import { callNativeModule } from "@/services/systemAI/callNativeModule";
import { MODEL_LANGUAGES } from "@/services/systemAI/modelLanguages";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";
import type { SystemAIModule } from "@modules/system-ai/systemAIModule.types";

const PARAGRAPH_TOKEN_LIMIT = 200;
const LANGUAGE_WITHOUT_SPACES = /^(ja|zh|yue)\b/;

/** Transcribes a recording, and groups its segments into paragraphs of a readable length. */
export async function transcribeAudio(
    nativeModule: SystemAIModule,
    { fileUri, languageTag }: { fileUri: string; languageTag: string },
    signal: AbortSignal,
): Promise<string> {
    // Speech locales have a region and no script, so "zh-Hant" alone could select a Simplified Chinese model.
    const language = languageSchema.safeParse(languageTag).data;
    const localeIdentifier = language ? MODEL_LANGUAGES[language].localeIdentifier : languageTag;
    const segments = await callNativeModule(
        nativeModule,
        (requestId) => nativeModule.transcribeAudio(requestId, fileUri, localeIdentifier),
        signal,
    );

    const separator = LANGUAGE_WITHOUT_SPACES.test(languageTag) ? "" : " ";
    const trimmedSegments = segments.map((segment) => segment.trim()).filter(Boolean);
    return groupByTokenLimit(trimmedSegments, PARAGRAPH_TOKEN_LIMIT, estimateTokenCount)
        .map((paragraphSegments) => paragraphSegments.join(separator))
        .join("\n\n");
}
