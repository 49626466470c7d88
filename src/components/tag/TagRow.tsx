import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SwipeableRow } from "@/components/controls/SwipeableRow";
import { Icon } from "@/components/ui/Icon";
import { RowText } from "@/components/ui/RowText";
import type { TagSummary } from "@/models/tag";

type TagRowProps = { tag: TagSummary; onOpenMenu: (tag: TagSummary) => void; onHide: (tag: TagSummary) => void };

/** One tag in the Tags manager. Tapping opens its menu, and swiping hides it. */
export function TagRow({ tag, onOpenMenu, onHide }: TagRowProps): ReactNode {
    const { t } = useTranslation();
    const countText = t("tags.articleCount", { count: tag.articleCount });

    return (
        <SwipeableRow
            itemId={tag.id}
            aria-label={`${tag.name}, ${countText}`}
            action={{ label: t("common.hide"), icon: "eye-off-outline", tone: "warning", onPress: () => onHide(tag) }}
            onPress={() => onOpenMenu(tag)}
            className="mx-5 flex-row items-center gap-3 border-b border-border py-3"
        >
            <RowText title={tag.name} description={countText} />
            <Icon name="ellipsis-horizontal" size={18} color="primary" />
        </SwipeableRow>
    );
}
