import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/layout/StackScreen";
import { DeleteFailedSheet } from "@/components/queue/DeleteFailedSheet";
import { FailedJobActions } from "@/components/queue/FailedJobActions";
import { KeepAwakeWhileWorking } from "@/components/queue/KeepAwakeWhileWorking";
import { QueueContent } from "@/components/queue/QueueContent";
import { useFailedJobActions } from "@/components/queue/useFailedJobActions";

/** Shows what is being organized, what waits and what has failed. */
export function ProcessingQueueScreen(): ReactNode {
    const { t } = useTranslation();
    const { retryJobs, requestDeletion, deleteJobs, deletionSheet } = useFailedJobActions();

    return (
        <StackScreen title={t("queue.title")}>
            <QueueContent failedJobActions={<FailedJobActions onRetry={retryJobs} onDelete={requestDeletion} />} />
            <DeleteFailedSheet
                {...deletionSheet.sheetProps}
                articleCount={deletionSheet.value ?? 0}
                onConfirm={deleteJobs}
            />
            <KeepAwakeWhileWorking />
        </StackScreen>
    );
}
