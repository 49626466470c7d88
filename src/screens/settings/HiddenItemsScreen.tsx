import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/layout/StackScreen";
import { HiddenItemList } from "@/components/settings/HiddenItemList";

/** Restores hidden concepts and tags. */
export function HiddenItemsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen title={t("settings.hidden.title")}>
            <HiddenItemList />
        </StackScreen>
    );
}
