import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/StatusPill";
import type { RefreshStatus } from "@/domain/concepts/getRefreshStatus";

export const REFRESH_STATUS_APPEARANCES = {
    updating: { tone: "primary" },
    waitingForAI: { tone: "warning", icon: "pause-outline" },
    retrying: { tone: "warning", icon: "time-outline" },
    failed: { tone: "danger", icon: "alert-circle-outline" },
} as const;

/** Says that a concept is updating, or why it is waiting. */
export function RefreshStatusPill({ status }: { status: RefreshStatus }): ReactNode {
    const { t } = useTranslation();
    return <StatusPill label={t(`concept.status.${status}`)} {...REFRESH_STATUS_APPEARANCES[status]} />;
}
