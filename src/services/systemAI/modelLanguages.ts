import type { Language } from "@/models/language";

/** The English name that prompts use for each language, and the locale identifier that Apple's frameworks expect. */
export const MODEL_LANGUAGES: Record<Language, { name: string; localeIdentifier: string }> = {
    ja: { name: "Japanese", localeIdentifier: "ja_JP" },
    "zh-Hans": { name: "Simplified Chinese", localeIdentifier: "zh_CN" },
    "zh-Hant": { name: "Traditional Chinese", localeIdentifier: "zh_TW" },
    en: { name: "English", localeIdentifier: "en_US" },
    ko: { name: "Korean", localeIdentifier: "ko_KR" },
    es: { name: "Spanish", localeIdentifier: "es_ES" },
    de: { name: "German", localeIdentifier: "de_DE" },
};
