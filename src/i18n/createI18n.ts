import "@/i18n/intlPolyfills";

import { createInstance, type i18n as I18n } from "i18next";

import { MESSAGES_BY_LANGUAGE } from "@/i18n/messagesByLanguage";
import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from "@/models/language";

/** Creates an i18next instance that is ready to translate into `language` when this function returns. */
export function createI18n(language: Language): I18n {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: FALLBACK_LANGUAGE,
        resources: Object.fromEntries(LANGUAGES.map((tag) => [tag, { translation: MESSAGES_BY_LANGUAGE[tag] }])),
        initAsync: false,
        // React Native renders strings as text, so HTML escaping would corrupt them.
        interpolation: { escapeValue: false },
    }).catch(console.error);
    return i18n;
}
