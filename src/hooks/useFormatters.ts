import { isSameYear } from "date-fns/isSameYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useTranslation } from "react-i18next";

import { getIntlFormatters } from "@/i18n/getIntlFormatters";
import { NO_BREAK_SPACE } from "@/styles/typography";

type Formatters = {
    /** "Today", "Yesterday", "Jan 6", or "Dec 19, 2026" for another year. */
    formatDay: (timestamp: number) => string;
    formatTime: (timestamp: number) => string;
    formatNumber: (value: number) => string;
    /** The name of any BCP 47 language in the interface language. */
    formatLanguageName: (languageTag: string) => string;
    /** The same name outside a sentence, where Spanish capitalizes it too. */
    formatLanguageLabel: (languageTag: string) => string;
    /** Joins the non-empty items of a metadata line, as in "PDF · Today". */
    joinDetails: (details: (string | false | null)[]) => string;
};

/** Returns formatters for the interface language. */
export function useFormatters(): Formatters {
    const { t, i18n } = useTranslation();
    const formatters = getIntlFormatters(i18n.language);

    function formatDay(timestamp: number): string {
        if (isToday(timestamp)) {
            return t("common.today");
        }
        if (isYesterday(timestamp)) {
            return t("common.yesterday");
        }
        const dateFormat = isSameYear(timestamp, new Date()) ? formatters.monthAndDay : formatters.fullDate;
        return dateFormat.format(timestamp).replaceAll(" ", NO_BREAK_SPACE);
    }

    function formatLanguageName(languageTag: string): string {
        return formatters.languageName.of(languageTag) ?? languageTag;
    }

    return {
        formatDay,
        formatTime: (timestamp) => formatters.time.format(timestamp),
        formatNumber: (value) => formatters.number.format(value),
        formatLanguageName,
        formatLanguageLabel: (languageTag) =>
            formatLanguageName(languageTag).replace(/^./, (initial) => initial.toUpperCase()),
        joinDetails: (details) => details.filter(Boolean).join(t("common.detailSeparator")),
    };
}
