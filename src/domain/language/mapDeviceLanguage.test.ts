import { mapDeviceLanguage } from "@/domain/language/mapDeviceLanguage";

test.each([
    ["en", "en"],
    ["en-GB", "en"],
    ["ja-JP", "ja"],
    ["ko-KR", "ko"],
    ["es-419", "es"],
    ["de-AT", "de"],
    ["DE_ch", "de"],
    ["zh", "zh-Hans"],
    ["zh-CN", "zh-Hans"],
    ["zh-SG", "zh-Hans"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-Hans-TW", "zh-Hans"],
    ["zh-TW", "zh-Hant"],
    ["zh-HK", "zh-Hant"],
    ["zh_MO", "zh-Hant"],
    ["zh-Hant-CN", "zh-Hant"],
    ["en-TW", "en"],
    ["fr-DE", null],
    ["kok-IN", null],
    ["jam", null],
    ["", null],
])("maps %j to %j", (languageTag, expectedLanguage) => {
    expect(mapDeviceLanguage(languageTag)).toBe(expectedLanguage);
});
