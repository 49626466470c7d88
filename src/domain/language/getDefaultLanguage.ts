import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";
import { FALLBACK_LANGUAGE, type Language } from "@/models/language";

/** Returns the supported language that a device set to `deviceLanguageTag` uses until the user picks one. */
export function getDefaultLanguage(deviceLanguageTag: string): Language {
    return mapDeviceLanguage(deviceLanguageTag) ?? FALLBACK_LANGUAGE;
}
