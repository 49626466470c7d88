import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View } from "react-native";

import { AvailabilityBanner } from "@/components/banners/AvailabilityBanner";
import { QueueCountsCard } from "@/components/queue/QueueCountsCard";
import { QueueFailureRow } from "@/components/queue/QueueFailureRow";
import { QueueStatus } from "@/components/queue/QueueStatus";
import { RegenerationProgress } from "@/components/queue/RegenerationProgress";
import { RemoteArticlesNotice } from "@/components/queue/RemoteArticlesNotice";
import { RetryingJobs } from "@/components/queue/RetryingJobs";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import type { QueueCounts } from "@/models/job";
import { useListQueueFailuresQuery } from "@/store/queueApi";

const PAGE_SIZE = 30;

type QueueListProps = { counts: QueueCounts; remoteArticleCount: number; failedJobActions: ReactElement };

/** The state of the queue, followed by the failed items, which load page by page. */
export function QueueList({ counts, remoteArticleCount, failedJobActions }: QueueListProps): ReactNode {
    const insets = useSafeAreaInsets();
    const [limit, setLimit] = useState(PAGE_SIZE);
    const { data: failures, isError, refetch } = useListQueueFailuresQuery({ state: "failed", limit });

    function loadNextPage(): void {
        if (failures?.length === limit) {
            setLimit(limit + PAGE_SIZE);
        }
    }

    if (isError) {
        return <LoadErrorState onRetry={refetch} />;
    }
    return (
        <FlashList
            data={failures}
            keyExtractor={(failure) => failure.jobId}
            renderItem={({ item }) => (
                <View className="px-5">
                    <QueueFailureRow failure={item} />
                </View>
            )}
            onEndReached={loadNextPage}
            // Anchoring the first row would push a card that appears in the header off the top of the screen.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingTop: 20, paddingBottom: insets.bottom + 20 }}
            ListHeaderComponent={
                <>
                    <AvailabilityBanner />
                    <View className="gap-6 px-5">
                        <QueueCountsCard counts={counts} />
                        <QueueStatus hasWaitingJobs={counts.pending > 0} />
                        {remoteArticleCount > 0 && <RemoteArticlesNotice articleCount={remoteArticleCount} />}
                        <RegenerationProgress />
                        <RetryingJobs />
                        {counts.failed > 0 && failedJobActions}
                    </View>
                </>
            }
        />
    );
}
