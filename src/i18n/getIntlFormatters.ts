import "@/i18n/intlPolyfills";

type IntlFormatters = {
    monthAndDay: Intl.DateTimeFormat;
    fullDate: Intl.DateTimeFormat;
    time: Intl.DateTimeFormat;
    number: Intl.NumberFormat;
    languageName: Intl.DisplayNames;
};

// Constructing an Intl formatter is too slow to repeat for each list row.
const formattersByLanguage = new Map<string, IntlFormatters>();

/** Returns the cached Intl formatters of `language`. */
export function getIntlFormatters(language: string): IntlFormatters {
    const formatters = formattersByLanguage.get(language) ?? {
        monthAndDay: new Intl.DateTimeFormat(language, { month: "short", day: "numeric" }),
        fullDate: new Intl.DateTimeFormat(language, { year: "numeric", month: "short", day: "numeric" }),
        time: new Intl.DateTimeFormat(language, { hour: "numeric", minute: "2-digit" }),
        number: new Intl.NumberFormat(language),
        languageName: new Intl.DisplayNames(language, { type: "language" }),
    };
    formattersByLanguage.set(language, formatters);
    return formatters;
}
