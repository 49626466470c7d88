import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { KnowledgeContent } from "@/components/concept/KnowledgeContent";
import { TabScreen } from "@/components/layout/TabScreen";

/** The Knowledge tab. */
export function KnowledgeScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <TabScreen title={t("common.tabs.Knowledge")}>
            <KnowledgeContent />
        </TabScreen>
    );
}
