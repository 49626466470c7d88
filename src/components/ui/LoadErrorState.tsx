import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";

/** Replaces content whose query failed. */
export function LoadErrorState({ onRetry }: { onRetry: () => unknown }): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState title={t("common.loadError.title")} message={t("common.loadError.message")}>
            <Button label={t("common.retry")} icon="refresh-outline" onPress={onRetry} />
        </EmptyState>
    );
}
