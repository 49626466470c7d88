import { useTranslation } from "react-i18next";

import { getIntlFormatters } from "@/i18n/getIntlFormatters";

/** Returns a function that gives an unnamed file its title until the summary provides one, such as "Photo, Jan 6". */
export function useDatedTitle(): (kind: "pdf" | "photo" | "audio") => string {
    const { t, i18n } = useTranslation();
    return (kind) =>
        t(`add.${kind}.datedTitle`, { date: getIntlFormatters(i18n.language).monthAndDay.format(new Date()) });
}
