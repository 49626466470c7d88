import { isSameYear } from "date-fns/isSameYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useTranslation } from "react-i18next";

import { getIntlFormatters } from "@/i18n/getIntlFormatters";

type Formatters = {
    /** "Today", "Yesterday", "Jan 6", or "Dec 19, 2026" for another year. */
    formatDay: (timestamp: number) => string;
    formatNumber: (value: number) => string;
    /** The name of any BCP 47 language in the interface language. */
    formatLanguageName: (languageTag: string) => string;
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
        return (isSameYear(timestamp, new Date()) ? formatters.monthAndDay : formatters.fullDate).format(timestamp);
    }

    return {
        formatDay,
        formatNumber: (value) => formatters.number.format(value),
        formatLanguageName: (languageTag) => formatters.languageName.of(languageTag) ?? languageTag,
    };
}
