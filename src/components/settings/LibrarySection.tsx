import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormatters } from "@/hooks/useFormatters";
import type { QueueCounts } from "@/models/job";
import { useListHiddenConceptsQuery } from "@/store/conceptApi";
import { useGetQueueCountsQuery } from "@/store/queueApi";
import { useCountTagsQuery, useListHiddenTagsQuery } from "@/store/tagApi";

/** The Settings rows for tags, hidden items and the processing queue, with their live counts. */
export function LibrarySection(): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const { openScreen } = useAppNavigation();
    const { data: tagCount = 0 } = useCountTagsQuery();
    const { data: hiddenTags = [] } = useListHiddenTagsQuery();
    const { data: hiddenConcepts = [] } = useListHiddenConceptsQuery();
    const { data: queueCounts } = useGetQueueCountsQuery();

    function formatCount(count: number): string | undefined {
        return count > 0 ? formatNumber(count) : undefined;
    }

    function formatQueueCounts({ failed, pending, running, paused }: QueueCounts): string | undefined {
        if (failed > 0) {
            return t("settings.queue.failed", { count: failed });
        }
        const count = pending + running + paused;
        return count > 0 ? t("settings.queue.waiting", { count }) : undefined;
    }

    return (
        <CardRowGroup label={t("settings.sections.library")}>
            <CardRow
                icon="pricetags-outline"
                label={t("tags.title")}
                value={formatCount(tagCount)}
                onPress={() => openScreen("Tags")}
            />
            <CardRow
                icon="eye-off-outline"
                label={t("settings.hidden.title")}
                value={formatCount(hiddenConcepts.length + hiddenTags.length)}
                onPress={() => openScreen("HiddenItems")}
            />
            <CardRow
                icon="hourglass-outline"
                label={t("queue.title")}
                value={queueCounts && formatQueueCounts(queueCounts)}
                onPress={() => openScreen("ProcessingQueue")}
            />
        </CardRowGroup>
    );
}
