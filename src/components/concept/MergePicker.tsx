import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PickerRow } from "@/components/controls/PickerRow";
import { SearchField } from "@/components/controls/SearchField";
import { RowListSkeleton } from "@/components/skeletons/RowListSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import type { MergeTarget } from "@/models/concept";
import { useListMergeCandidatesQuery } from "@/store/conceptApi";

type MergePickerProps = { conceptId: string; onSelect: (target: MergeTarget) => void };

/** A searchable list of the concepts that `conceptId` can be merged into, likely duplicates first. */
export function MergePicker({ conceptId, onSelect }: MergePickerProps): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState("");
    const { data: candidates, isError, refetch } = useListMergeCandidatesQuery({ conceptId, query });

    function renderCandidates(): ReactNode {
        if (isError) {
            return <LoadErrorState onRetry={refetch} />;
        }
        if (!candidates) {
            return <RowListSkeleton />;
        }
        if (candidates.length === 0) {
            const state = query.trim() === "" ? "merge.empty" : "noResults";
            return <EmptyState title={t(`concept.${state}.title`)} message={t(`concept.${state}.message`)} />;
        }
        return (
            <FlashList
                data={candidates}
                keyExtractor={(candidate) => candidate.id}
                renderItem={({ item }) => (
                    <PickerRow
                        title={item.title}
                        lang={item.lang}
                        description={t("concept.sourceCount", { count: item.sourceCount })}
                        suggestionLabel={item.isLikelyDuplicate ? t("concept.merge.likelyDuplicate") : undefined}
                        onPress={() => onSelect(item)}
                    />
                )}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
            />
        );
    }

    return (
        <View className="flex-1 gap-1">
            <View className="px-5">
                <SearchField value={query} onChangeText={setQuery} placeholder={t("concept.merge.searchPlaceholder")} />
            </View>
            {renderCandidates()}
        </View>
    );
}
