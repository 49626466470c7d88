import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { REFRESH_STATUS_APPEARANCES } from "@/components/concept/RefreshStatusPill";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/useToast";
import type { RefreshStatus } from "@/domain/concepts/getRefreshStatus";
import { useRetryConceptRefreshMutation } from "@/store/conceptApi";

/** Explains why a concept page is not up to date. Renders nothing while it is up to date or updating. */
export function RefreshNotice({ conceptId, status }: { conceptId: string; status: RefreshStatus | null }): ReactNode {
    const { t } = useTranslation();
    const { reportFailure } = useToast();
    const [retryRefresh] = useRetryConceptRefreshMutation();

    if (status === null || status === "updating") {
        return null;
    }
    const retryAction = { label: t("common.retry"), onPress: () => reportFailure(retryRefresh(conceptId)) };
    return (
        <Notice
            {...REFRESH_STATUS_APPEARANCES[status]}
            message={t(`concept.statusMessage.${status}`)}
            actions={status === "waitingForAI" ? [] : [retryAction]}
        />
    );
}
