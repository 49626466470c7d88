import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/useToast";
import { useRuntime } from "@/context/RuntimeContext";
import { requeueRemoteArticles } from "@/domain/sync/requeueRemoteArticles";
import { serializeError } from "@/models/errors";

/** Offers to process the articles that wait for another device, which may no longer exist. */
export function RemoteArticlesNotice({ articleCount }: { articleCount: number }): ReactNode {
    const { t } = useTranslation();
    const { database } = useRuntime();
    const { showErrorToast } = useToast();

    function requeueArticles(): Promise<void> {
        return requeueRemoteArticles(database).catch((error: unknown) => {
            console.error(error);
            showErrorToast(serializeError(error));
        });
    }

    return (
        <Notice
            tone="primary"
            icon="phone-portrait-outline"
            message={t("queue.otherDevice.message", { count: articleCount })}
            actions={[{ label: t("queue.otherDevice.action"), onPress: requeueArticles }]}
        />
    );
}
