import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SearchableTagList } from "@/components/tag/SearchableTagList";
import { TagActionSheets } from "@/components/tag/TagActionSheets";
import { TagRow } from "@/components/tag/TagRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToast } from "@/components/ui/useToast";
import { useSheet } from "@/hooks/useSheet";
import type { TagSummary } from "@/models/tag";
import { useHideTagMutation, useRestoreTagMutation } from "@/store/tagApi";

/** Lists the tags with their counts, and renames, merges and hides them. */
export function TagManager(): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { reportResult } = useToast();
    const [hideTag] = useHideTagMutation();
    const [restoreTag] = useRestoreTagMutation();
    const menuSheet = useSheet<TagSummary>();

    async function hideTagWithUndo({ id, name }: TagSummary): Promise<void> {
        await reportResult(hideTag(id), t("tags.hide.done", { name }), () => restoreTag(id));
    }

    return (
        <View className="flex-1 pt-4">
            <SearchableTagList
                bottomInset={insets.bottom}
                renderTag={(tag) => <TagRow tag={tag} onOpenMenu={menuSheet.openSheet} onHide={hideTagWithUndo} />}
                emptyState={<EmptyState title={t("tags.empty.title")} message={t("tags.empty.message")} />}
            />
            {menuSheet.value && (
                <TagActionSheets {...menuSheet.sheetProps} tag={menuSheet.value} onHide={hideTagWithUndo} />
            )}
        </View>
    );
}
