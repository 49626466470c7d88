import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SwipeableRow } from "@/components/controls/SwipeableRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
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
            className="min-h-14 flex-row items-center gap-4 px-5 py-3"
        >
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="rowTitle" className="max-w-full">
                    {tag.name}
                </AppText>
                <AppText variant="metadata" color="foreground-muted">
                    {countText}
                </AppText>
            </View>
            <Icon name="ellipsis-horizontal" size={18} color="primary" />
        </SwipeableRow>
    );
}
