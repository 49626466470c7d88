import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "@/components/controls/PickerRow";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { SearchableTagList } from "@/components/tag/SearchableTagList";
import { EmptyState } from "@/components/ui/EmptyState";
import type { SheetProps } from "@/hooks/useSheet";
import type { TagSummary } from "@/models/tag";

type TagPickerSheetProps = SheetProps & {
    title: string;
    onSelectTag: (tag: TagSummary) => void;
    selectedTagId?: string | null;
    excludedTagId?: string;
};

/** A searchable picker for one tag. Choosing a tag closes the sheet. */
export function TagPickerSheet({
    onSelectTag,
    selectedTagId,
    excludedTagId,
    ...props
}: TagPickerSheetProps): ReactNode {
    const { t } = useTranslation();

    function selectTag(tag: TagSummary): void {
        props.onClose();
        onSelectTag(tag);
    }

    function renderTag(tag: TagSummary): ReactElement {
        return (
            <PickerRow
                title={tag.name}
                description={t("tags.articleCount", { count: tag.articleCount })}
                isSelected={selectedTagId === undefined ? undefined : tag.id === selectedTagId}
                onPress={() => selectTag(tag)}
            />
        );
    }

    return (
        <BottomSheet {...props} layout="list">
            <SearchableTagList
                excludedTagId={excludedTagId}
                renderTag={renderTag}
                emptyState={<EmptyState title={t("tags.merge.noTargetTitle")} message={t("tags.empty.message")} />}
            />
        </BottomSheet>
    );
}
