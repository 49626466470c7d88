import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CurrentJobCard } from "@/components/queue/CurrentJobCard";
import { Notice } from "@/components/ui/Notice";
import { useLiveValue } from "@/hooks/useLiveValue";

/** What the queue is doing, or why its waiting items do not run. The availability banner explains paused items. */
export function QueueStatus({ hasWaitingJobs }: { hasWaitingJobs: boolean }): ReactNode {
    const { t } = useTranslation();
    const { currentJob, progress } = useLiveValue(({ queueActivity }) => queueActivity);
    const isOnline = useLiveValue((liveValues) => liveValues.isOnline);

    if (currentJob) {
        return <CurrentJobCard job={currentJob} progress={progress} />;
    }
    if (hasWaitingJobs && !isOnline) {
        return (
            <Notice
                tone="warning"
                icon="cloud-offline-outline"
                title={t("library.status.offline")}
                message={t("queue.offline")}
            />
        );
    }
    return null;
}
