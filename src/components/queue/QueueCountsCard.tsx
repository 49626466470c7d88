import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useFormatters } from "@/hooks/useFormatters";
import type { QueueCounts } from "@/models/job";

/** The numbers of waiting, paused and failed items. */
export function QueueCountsCard({ counts }: { counts: QueueCounts }): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    // A job is pending between two of its steps, so counting running jobs apart would make the numbers flicker.
    const columns = [
        { label: t("queue.counts.waiting"), count: counts.pending + counts.running, color: "foreground" },
        { label: t("queue.counts.paused"), count: counts.paused, color: "warning" },
        { label: t("queue.counts.failed"), count: counts.failed, color: "danger" },
    ] as const;

    return (
        <Card className="flex-row py-3.5">
            {columns.map(({ label, count, color }, index) => (
                <View
                    key={label}
                    accessible
                    className={`flex-1 items-center border-border px-1 ${index > 0 ? "border-l" : ""}`}
                >
                    <AppText
                        variant="sheetTitle"
                        color={count > 0 ? color : "foreground-muted"}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {formatNumber(count)}
                    </AppText>
                    <AppText variant="metadata" color="foreground-muted" numberOfLines={1} adjustsFontSizeToFit>
                        {label}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}
