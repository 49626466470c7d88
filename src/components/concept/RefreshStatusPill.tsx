import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/StatusPill";
import type { RefreshStatus } from "@/domain/concepts/getRefreshStatus";
import { HALTED_APPEARANCES } from "@/styles/haltedAppearances";

export const REFRESH_STATUS_APPEARANCES = {
    updating: { tone: "primary" },
    waitingForAI: HALTED_APPEARANCES.paused,
    retrying: HALTED_APPEARANCES.retrying,
    failed: HALTED_APPEARANCES.failed,
} as const;

/** Says that a concept is updating, or why it is waiting. */
export function RefreshStatusPill({ status }: { status: RefreshStatus }): ReactNode {
    const { t } = useTranslation();
    return <StatusPill label={t(`concept.status.${status}`)} {...REFRESH_STATUS_APPEARANCES[status]} />;
}
