import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";
import { normalizeLanguageTag } from "@/domain/language/normalizeLanguageTag";
import type { Language } from "@/models/language";
import type { Settings } from "@/models/settings";

export type LanguageMismatch = {
    deviceLang: string;
    generationLang: Language;
    /** The generation language that matches the device, or null when the device language is unsupported. */
    suggestedLang: Language | null;
};

/** Returns what the language banner reports, or null when the languages agree or the user dismissed this pair. */
export function getLanguageMismatch(
    deviceLanguageTag: string,
    { generationLang, dismissedLanguagePair }: Pick<Settings, "generationLang" | "dismissedLanguagePair">,
): LanguageMismatch | null {
    const deviceLang = normalizeLanguageTag(deviceLanguageTag);
    const isDismissed =
        dismissedLanguagePair?.deviceLang === deviceLang && dismissedLanguagePair.generationLang === generationLang;
    if (deviceLang === generationLang || isDismissed) {
        return null;
    }
    return { deviceLang, generationLang, suggestedLang: mapDeviceLanguage(deviceLanguageTag) };
}
