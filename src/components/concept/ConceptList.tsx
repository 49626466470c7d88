import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConceptCard } from "@/components/concept/ConceptCard";
import { Chip } from "@/components/controls/Chip";
import { SearchField } from "@/components/controls/SearchField";
import { TabList } from "@/components/layout/TabList";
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

/** The concept cards below their search field and sort order. */
export function ConceptList({
    concepts,
    totalCount,
    filter,
    onChangeFilter,
    onEndReached,
}: ConceptListProps): ReactNode {
    const { t } = useTranslation();

    return (
        <TabList
            data={concepts}

            renderItem={({ item }) => <ConceptCard concept={item} />}
            onEndReached={onEndReached}
            bottomPadding={14}
            filters={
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
            }
            noResultsState={
                <EmptyState title={t("concept.noResults.title")} message={t("concept.noResults.message")} />
            }
        />
    );
}
