import type { DetectedLanguage } from "@/models/systemAI";
import { callNativeModule } from "@/services/systemAI/callNativeModule";
import type { SystemAIModule } from "@modules/system-ai/systemAIModule.types";

/** Returns the most likely language of `text`, or null when the recognizer has no hypothesis. */
export async function detectLanguage(nativeModule: SystemAIModule, text: string): Promise<DetectedLanguage | null> {
    const [hypothesis] = Object.entries(await callNativeModule(nativeModule, () => nativeModule.detectLanguage(text)));
    return hypothesis ? { languageTag: hypothesis[0], confidence: hypothesis[1] } : null;
}
