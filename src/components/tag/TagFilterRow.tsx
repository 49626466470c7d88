import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { TagPickerSheet } from "@/components/tag/TagPickerSheet";
import { useSheet } from "@/hooks/useSheet";
import { useFindVisibleTagQuery, useListTagsQuery } from "@/store/tagApi";

const MAX_CHIP_COUNT = 12;

type TagFilterRowProps = { selectedTagId: string | null; onSelectTag: (tagId: string | null) => void };

/** The twelve most used tags, and a picker for the rest. A selected tag that is hidden, merged or emptied is cleared. */
export function TagFilterRow({ selectedTagId, onSelectTag }: TagFilterRowProps): ReactNode {
    const { t } = useTranslation();
    const pickerSheet = useSheet();
    const [pickedTagId, setPickedTagId] = useState<string | null>(null);
    const [pickCount, setPickCount] = useState(0);
    const { data: mostUsedTags = [] } = useListTagsQuery({ limit: MAX_CHIP_COUNT + 1 });
    const { currentData: selectedTag } = useFindVisibleTagQuery(selectedTagId ?? skipToken);

    useEffect(() => {
        if (selectedTag === null) {
            onSelectTag(null);
        }
    }, [selectedTag, onSelectTag]);

    function pickTag(tagId: string): void {
        setPickedTagId(tagId);
        setPickCount(pickCount + 1);
        onSelectTag(tagId);
    }

    if (mostUsedTags.length === 0) {
        return null;
    }
    const topTags = mostUsedTags.slice(0, MAX_CHIP_COUNT);
    const otherTags = topTags.filter((tag) => tag.id !== selectedTagId);
    // A tag from the picker leads the row, so that the active filter is in view.
    const isSelectionFirst = selectedTagId === pickedTagId || otherTags.length === topTags.length;
    const displayedTags = selectedTag && isSelectionFirst ? [selectedTag, ...otherTags] : topTags;

    return (
        <View>
            <ScrollView
                // A pick remounts the row at its start. Scrolling would be undone when the focus returns to "More".
                key={pickCount}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2 px-5"
            >
                <View role="radiogroup" aria-label={t("tags.filterByTag")} className="flex-row gap-2">
                    <Chip label={t("tags.all")} isSelected={selectedTagId === null} onPress={() => onSelectTag(null)} />
                    {displayedTags.map(({ id, name }) => (
                        <Chip
                            key={id}
                            label={name}
                            isSelected={id === selectedTagId}
                            onPress={() => onSelectTag(id === selectedTagId ? null : id)}
                        />
                    ))}
                </View>
                {mostUsedTags.length > MAX_CHIP_COUNT && (
                    <Chip
                        icon="search-outline"
                        label={t("tags.more")}
                        accessibilityLabel={t("tags.moreLabel")}
                        onPress={pickerSheet.openSheet}
                    />
                )}
            </ScrollView>
            <TagPickerSheet
                {...pickerSheet.sheetProps}
                title={t("tags.filterByTag")}
                selectedTagId={selectedTagId}
                onSelectTag={(tag) => pickTag(tag.id)}
            />
        </View>
    );
}
