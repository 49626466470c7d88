import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ThreadList } from "@/components/chat/ThreadList";
import { TabScreen } from "@/components/layout/TabScreen";

/** The Chat tab. */
export function ChatScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <TabScreen title={t("common.tabs.Chat")}>
            <ThreadList />
        </TabScreen>
    );
}
