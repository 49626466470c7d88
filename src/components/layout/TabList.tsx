import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { StatusBanners } from "@/components/banners/StatusBanners";
import { ScrollEdge } from "@/components/layout/ScrollEdge";

type TabListProps<Item> = Pick<FlashListProps<Item>, "data" | "renderItem" | "onEndReached"> & {
    bottomPadding: number;
    filters?: ReactNode;
    noResultsState?: ReactNode;
};

/** The list of a tab. The banners and `filters` scroll away with its rows, which keeps a small screen usable. */
export function TabList<Item extends { id: string }>({
    bottomPadding,
    filters,
    noResultsState,
    ...listProps
}: TabListProps<Item>): ReactNode {
    const listRef = useRef<FlashListRef<Item>>(null);
    const [isScrolled, setIsScrolled] = useState(false);
    const [isHeaderVisible, setIsHeaderVisible] = useState(true);
    useScrollToTop(listRef);

    function trackScrollOffset(offset: number): void {
        setIsScrolled(offset > 0);
        setIsHeaderVisible(offset <= (listRef.current?.getFirstItemOffset() ?? 0));
    }

    return (
        <ScrollEdge isScrolled={isScrolled}>
            <FlashList
                {...listProps}
                ref={listRef}
                keyExtractor={(item) => item.id}
                onEndReachedThreshold={1.5}
                onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.y)}
                // Anchoring to a row at the top would hide a new row, and move the search field while typing.
                maintainVisibleContentPosition={{ disabled: isHeaderVisible }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottomPadding }}
                ListHeaderComponent={
                    <View>
                        <StatusBanners />
                        {filters}
                    </View>
                }
                ListEmptyComponent={<View className="pt-6">{noResultsState}</View>}
            />
        </ScrollEdge>
    );
}
