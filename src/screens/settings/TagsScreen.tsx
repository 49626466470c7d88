import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/layout/StackScreen";
import { TagManager } from "@/components/tag/TagManager";

/** The Tags manager. */
export function TagsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen title={t("tags.title")}>
            <TagManager />
        </StackScreen>
    );
}
