import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueueList } from "@/components/queue/QueueList";
import { QueueSkeleton } from "@/components/skeletons/QueueSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useCountRemoteArticlesQuery, useGetQueueCountsQuery } from "@/store/queueApi";

/** The queue, or its loading, error or empty state. */
export function QueueContent({ failedJobActions }: { failedJobActions: ReactElement }): ReactNode {
    const { t } = useTranslation();
    const { data: counts, isError, refetch } = useGetQueueCountsQuery();
    const { data: remoteArticleCount = 0, isLoading } = useCountRemoteArticlesQuery();

    if (isError) {
        return <LoadErrorState onRetry={refetch} />;
    }
    if (!counts || isLoading) {
        return <QueueSkeleton />;
    }
    if (remoteArticleCount === 0 && Object.values(counts).every((count) => count === 0)) {
        return <EmptyState title={t("queue.empty.title")} message={t("queue.empty.message")} />;
    }
    return <QueueList counts={counts} remoteArticleCount={remoteArticleCount} failedJobActions={failedJobActions} />;
}
