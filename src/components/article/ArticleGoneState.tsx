import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Replaces an article that was deleted, or merged into a duplicate, while its screen was open. */
export function ArticleGoneState(): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();

    return (
        <EmptyState title={t("article.gone.title")} message={t("article.gone.message")}>
            <Button variant="secondary" label={t("article.gone.goBack")} onPress={goBack} />
        </EmptyState>
    );
}
