import { getLanguageMismatch } from "@/domain/language/getLanguageMismatch";
import { LANGUAGES } from "@/models/language";

describe.each([
    ["ja-JP", "ja", "ja"],
    ["zh-CN", "zh-Hans", "zh-Hans"],
    ["zh-Hans-HK", "zh-Hans", "zh-Hans"],
    ["zh-TW", "zh-Hant", "zh-Hant"],
    ["zh-Hant", "zh-Hant", "zh-Hant"],
    ["en-US", "en", "en"],
    ["en-IN", "en", "en"],
    ["ko-KR", "ko", "ko"],
    ["es-419", "es", "es"],
    ["de-AT", "de", "de"],
    ["fr-FR", "fr", null],
    ["pt-BR", "pt", null],
] as const)("with the device language %s", (deviceLanguageTag, deviceLang, suggestedLang) => {
    test.each(LANGUAGES.filter((language) => language !== suggestedLang))(
        "reports the generation language %s",
        (generationLang) => {
            const mismatch = getLanguageMismatch(deviceLanguageTag, { generationLang, dismissedLanguagePair: null });

            expect(mismatch).toEqual({ deviceLang, generationLang, suggestedLang });
        },
    );

    if (suggestedLang) {
        test(`does not report the generation language ${suggestedLang}`, () => {
            const settings = { generationLang: suggestedLang, dismissedLanguagePair: null };

            expect(getLanguageMismatch(deviceLanguageTag, settings)).toBeNull();
        });
    }
});
