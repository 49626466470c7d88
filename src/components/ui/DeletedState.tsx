import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Replaces the content of a screen whose record no longer exists. */
export function DeletedState({ namespace }: { namespace: "article" | "concept" | "chat" }): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    return (
        <EmptyState title={t(`${namespace}.gone.title`)} message={t(`${namespace}.gone.message`)}>
            <Button variant="secondary" label={t("common.goBack")} onPress={goBack} />
        </EmptyState>
    );
}
