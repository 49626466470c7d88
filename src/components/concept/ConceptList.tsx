import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusBanners } from "@/components/banners/StatusBanners";
import { ConceptCard } from "@/components/concept/ConceptCard";
import { Chip } from "@/components/controls/Chip";
import { SearchField } from "@/components/controls/SearchField";
import { EmptyState } from "@/components/ui/EmptyState";
import { CONCEPT_ORDERS, type ConceptListItem, type ConceptOrder } from "@/models/concept";

export type ConceptFilter = { query: string; order: ConceptOrder };

type ConceptListProps = {
    concepts: ConceptListItem[];
    totalCount: number;
    filter: ConceptFilter;
    onChangeFilter: (changes: Partial<ConceptFilter>) => void;
    onEndReached: () => void;
};

/** The concept cards. The banners, the search field and the order scroll away with them. */
export function ConceptList({
    concepts,
    totalCount,
    filter,
    onChangeFilter,
    onEndReached,
}: ConceptListProps): ReactNode {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<ConceptListItem>>(null);
    const [isHeaderVisible, setIsHeaderVisible] = useState(true);
    useScrollToTop(listRef);

    return (
        <FlashList
            ref={listRef}
            data={concepts}
            keyExtractor={(concept) => concept.id}
            renderItem={({ item }) => <ConceptCard concept={item} />}
            onEndReached={onEndReached}
            onEndReachedThreshold={1.5}
            onScroll={({ nativeEvent }) =>
                setIsHeaderVisible(nativeEvent.contentOffset.y <= (listRef.current?.getFirstItemOffset() ?? 0))
            }
            // Anchoring to a card at the top would hide a newly updated concept, and move the search field while typing.
            maintainVisibleContentPosition={{ disabled: isHeaderVisible }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: 14 }}
            ListHeaderComponent={
                <View>
                    <StatusBanners />
                    <View className="gap-1.5 px-5">
                        <SearchField
                            value={filter.query}
                            onChangeText={(query) => onChangeFilter({ query })}
                            placeholder={t("concept.searchPlaceholder", { count: totalCount })}
                        />
                        <View
                            role="radiogroup"
                            aria-label={t("concept.order.label")}
                            className="flex-row flex-wrap gap-x-2"
                        >
                            {CONCEPT_ORDERS.map((order) => (
                                <Chip
                                    key={order}
                                    label={t(`concept.order.${order}`)}
                                    isSelected={order === filter.order}
                                    onPress={() => onChangeFilter({ order })}
                                />
                            ))}
                        </View>
                    </View>
                </View>
            }
            ListEmptyComponent={
                <EmptyState title={t("concept.noResults.title")} message={t("concept.noResults.message")} />
            }
        />
    );
}
