import { isCjkLanguage, type CjkLanguage } from "@/styles/typography";

const KANA = /[\u3040-\u30FF]/;
const HANGUL = /[\uAC00-\uD7AF]/;
const CJK_CHARACTERS = /[\u3040-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]/g;
const MIN_CJK_FRACTION = 0.15;

/**
 * Selects the CJK font for `text`, or null for the Latin font. The script decides when `contentLang` is not a CJK
 * language, because the language of a title is unknown until detection has run.
 */
export function selectCjkLanguage(
    text: string,
    contentLang: string | null | undefined,
    interfaceLang: string,
): CjkLanguage | null {
    if (isCjkLanguage(contentLang)) {
        return contentLang;
    }
    const cjkCharacterCount = text.match(CJK_CHARACTERS)?.length ?? 0;
    if (cjkCharacterCount <= text.length * MIN_CJK_FRACTION) {
        return null;
    }
    if (KANA.test(text)) {
        return "ja";
    }
    if (HANGUL.test(text)) {
        return "ko";
    }
    return interfaceLang === "ja" || interfaceLang === "zh-Hant" ? interfaceLang : "zh-Hans";
}
