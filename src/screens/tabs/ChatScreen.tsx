import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/layout/TabScreen";

/** The Chat tab. */
export function ChatScreen(): ReactNode {
    const { t } = useTranslation();
    return <TabScreen title={t("common.tabs.Chat")}>{null}</TabScreen>;
}
