import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";

import { useLiveValue } from "@/hooks/useLiveValue";
import { getIntlFormatters } from "@/i18n/getIntlFormatters";

/** Returns the sentence that explains the current state of sync. */
export function useSyncStatusText(): string {
    const { t, i18n } = useTranslation();
    const status = useLiveValue(({ syncStatus }) => syncStatus);

    if (status.state === "off" && status.disabledReason) {
        return t(`sync.disabledReason.${status.disabledReason}`);
    }
    if (status.state !== "synced") {
        return t(`sync.status.${status.state}`);
    }
    // A clock time stays correct without the timer that "2 minutes ago" needs.
    if (isToday(status.syncedAt)) {
        const timeFormat = new Intl.DateTimeFormat(i18n.language, { hour: "numeric", minute: "2-digit" });
        return t("sync.status.syncedToday", { time: timeFormat.format(status.syncedAt) });
    }
    return t("sync.status.syncedOnDate", { date: getIntlFormatters(i18n.language).fullDate.format(status.syncedAt) });
}
