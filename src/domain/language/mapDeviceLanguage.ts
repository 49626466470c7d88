import { LANGUAGES, type Language } from "@/models/language";

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

/** Maps a BCP 47 tag to a supported language, or to null. For Chinese, the script takes precedence over the region. */
export function mapDeviceLanguage(languageTag: string): Language | null {
    const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
    if (primarySubtag !== "zh") {
        return LANGUAGES.find((language) => language === primarySubtag) ?? null;
    }
    if (subtags.includes("hans")) {
        return "zh-Hans";
    }
    return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? "zh-Hant" : "zh-Hans";
}
