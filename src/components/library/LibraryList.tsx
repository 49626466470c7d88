import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeleteArticleSheet } from "@/components/article/DeleteArticleSheet";
import { StatusBanners } from "@/components/banners/StatusBanners";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/controls/FloatingButton";
import { SearchField } from "@/components/controls/SearchField";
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

/** The Library's rows. The banners and filters scroll away with them, which keeps a small screen usable. */
export function LibraryList({
    items,
    matchedQuery,
    filter,
    onChangeFilter,
    onEndReached,
}: LibraryListProps): ReactNode {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<LibraryItem>>(null);
    const [isHeaderVisible, setIsHeaderVisible] = useState(true);
    const deleteSheet = useSheet<LibraryItem>();
    useScrollToTop(listRef);

    return (
        <>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => (
                    <LibraryRow item={item} query={matchedQuery} onDelete={deleteSheet.openSheet} />
                )}
                onEndReached={onEndReached}
                onEndReachedThreshold={1.5}
                onScroll={({ nativeEvent }) =>
                    setIsHeaderVisible(nativeEvent.contentOffset.y <= (listRef.current?.getFirstItemOffset() ?? 0))
                }
                // Anchoring to a row at the top would hide a new article, and move the search field while typing.
                maintainVisibleContentPosition={{ disabled: isHeaderVisible }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
                ListHeaderComponent={
                    <View>
                        <StatusBanners />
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
                ListEmptyComponent={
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
