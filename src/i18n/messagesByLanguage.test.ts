import { MESSAGES_BY_LANGUAGE } from "@/i18n/messagesByLanguage";
import { LANGUAGES } from "@/models/language";

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(messages, keyPrefix = "") {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === "string" ? [[keyPrefix + key, value]] : flattenMessages(value, `${keyPrefix}${key}.`),
    );
}

function getMessages(language) {
    return new Map(flattenMessages(MESSAGES_BY_LANGUAGE[language]));
}

function getExpectedKeys(language) {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = [...getMessages("en").keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    return new Set(keys);
}

function getPlaceholders(message = "") {
    return [...new Set(message.match(/{{.*?}}/g))].sort().join();
}

describe.each(LANGUAGES)("the %s messages", (language) => {
    test("have exactly the English keys, in each plural form of the language", () => {
        expect(new Set(getMessages(language).keys())).toEqual(getExpectedKeys(language));
    });

    test("have the placeholders of the English messages", () => {
        const englishMessages = getMessages("en");

        const mismatches = [...getMessages(language)].filter(
            ([key, message]) =>
                getPlaceholders(message) !== getPlaceholders(englishMessages.get(key.replace(/_many$/, "_other"))),
        );

        expect(mismatches).toEqual([]);
    });

    test("have no empty text", () => {
        expect([...getMessages(language)].filter(([, message]) => message.trim() === "")).toEqual([]);
    });
});
