import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import { useRuntime } from "@/context/RuntimeContext";
import { deleteFailedJobs, retryFailedJobs } from "@/domain/pipeline/failedJobs";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import { serializeError } from "@/models/errors";
import { useLazyCountUnorganizedFailedArticlesQuery } from "@/store/queueApi";

type FailedJobActions = {
    retryJobs: () => Promise<void>;
    requestDeletion: () => Promise<void>;
    deleteJobs: () => Promise<void>;
    /** Its value is the number of articles that the deletion removes. */
    deletionSheet: SheetController<number>;
};

/** Retries or deletes all failed jobs. These are not mutations, because a pending mutation holds back live updates. */
export function useFailedJobActions(): FailedJobActions {
    const { t } = useTranslation();
    const { database } = useRuntime();
    const { showToast, showErrorToast } = useToast();
    const [countDeletableArticles] = useLazyCountUnorganizedFailedArticlesQuery();
    const deletionSheet = useSheet<number>();

    function reportError(error: unknown): void {
        console.error(error);
        showErrorToast(serializeError(error));
    }

    return {
        retryJobs: () =>
            retryFailedJobs(database).then(() => showToast({ message: t("queue.failed.retried") }), reportError),
        requestDeletion: () => countDeletableArticles().unwrap().then(deletionSheet.openSheet, showErrorToast),
        deleteJobs: () => deleteFailedJobs(database).catch(reportError),
        deletionSheet,
    };
}
