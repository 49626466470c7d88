import { z } from "zod";

export const LANGUAGES = ["ja", "zh-Hans", "zh-Hant", "en", "ko", "es", "de"] as const;

export const languageSchema = z.enum(LANGUAGES);

/** A language that the interface and the generated output support. */
export type Language = z.infer<typeof languageSchema>;

export const FALLBACK_LANGUAGE: Language = "en";

/** Each language's name in its own script. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
    ja: "日本語",
    "zh-Hans": "简体中文",
    "zh-Hant": "繁體中文",
    en: "English",
    ko: "한국어",
    es: "Español",
    de: "Deutsch",
};
