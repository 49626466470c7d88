import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueueFailureRow } from "@/components/queue/QueueFailureRow";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useListQueueFailuresQuery } from "@/store/queueApi";

/** They need no action, so a long run of them must not push the failed items out of reach. */
const MAX_ROW_COUNT = 5;

/** The newest items that will be tried again automatically. */
export function RetryingJobs(): ReactNode {
    const { t } = useTranslation();
    const { data: failures } = useListQueueFailuresQuery({ state: "pending", limit: MAX_ROW_COUNT });

    if (!failures?.length) {
        return null;
    }
    return (
        <View>
            <SectionLabel label={t("library.status.retrying")} className="mb-2.5" />
            {failures.map((failure) => (
                <QueueFailureRow key={failure.jobId} failure={failure} />
            ))}
        </View>
    );
}
