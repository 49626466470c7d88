import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";

/** Reduces a BCP 47 tag to its supported language, or else to its primary subtag, so that regions compare equal. */
export function normalizeLanguageTag(languageTag: string): string {
    return mapDeviceLanguage(languageTag) ?? languageTag.toLowerCase().replace(/[-_].*/, "");
}
