import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeleteArticleSheet } from "@/components/article/DeleteArticleSheet";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/controls/FloatingButton";
import { SearchField } from "@/components/controls/SearchField";
import { TabList } from "@/components/layout/TabList";
import { LibraryRow } from "@/components/library/LibraryRow";
import { TagFilterRow } from "@/components/tag/TagFilterRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSheet } from "@/hooks/useSheet";
import type { LibraryFilter, LibraryItem } from "@/models/library";

type LibraryListProps = {
    items: LibraryItem[];
    /** The query that produced `items`. It lags behind `filter.query` while a search is running. */
    matchedQuery: string;
    filter: LibraryFilter;
    onChangeFilter: (changes: Partial<LibraryFilter>) => void;
    onEndReached: () => void;
};

/** The Library's rows below its search field and tag filter. */
export function LibraryList({
    items,
    matchedQuery,
    filter,
    onChangeFilter,
    onEndReached,
}: LibraryListProps): ReactNode {
    const { t } = useTranslation();
    const deleteSheet = useSheet<LibraryItem>();

    return (
        <>
            <TabList
                data={items}

                renderItem={({ item }) => (
                    <LibraryRow item={item} query={matchedQuery} onDelete={deleteSheet.openSheet} />
                )}
                onEndReached={onEndReached}
                bottomPadding={FLOATING_BUTTON_CLEARANCE}
                filters={
                    <View>
                        <View className="px-5 pb-1.5">
                            <SearchField
                                value={filter.query}
                                onChangeText={(query) => onChangeFilter({ query })}
                                placeholder={t("library.searchPlaceholder")}
                            />
                        </View>
                        <TagFilterRow selectedTagId={filter.tagId} onSelectTag={(tagId) => onChangeFilter({ tagId })} />
                    </View>
                }
                noResultsState={
                    <EmptyState
                        title={t("library.noResults.title")}
                        message={t(
                            filter.tagId === null ? "library.noResults.message" : "library.noResults.tagMessage",
                        )}
                    >
                        {filter.tagId !== null && (
                            <Button
                                variant="secondary"
                                label={t("library.noResults.searchAll")}
                                onPress={() => onChangeFilter({ tagId: null })}
                            />
                        )}
                    </EmptyState>
                }
            />
            {deleteSheet.value && <DeleteArticleSheet {...deleteSheet.sheetProps} article={deleteSheet.value} />}
        </>
    );
}
