import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchField } from "@/components/controls/SearchField";
import { RowListSkeleton } from "@/components/skeletons/RowListSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import type { TagSummary } from "@/models/tag";
import { useCountTagsQuery, useListTagsQuery } from "@/store/tagApi";

const FIRST_PAGE_SIZE = 60;

type SearchableTagListProps = {
    renderTag: (tag: TagSummary) => ReactElement;
    /** Replaces the search field and the list when there is no tag to search for. */
    emptyState: ReactNode;
    excludedTagId?: string;
    bottomInset?: number;
};

/** A search field above the visible tags, most used first. Each further page doubles the row limit. */
export function SearchableTagList({
    renderTag,
    emptyState,
    excludedTagId,
    bottomInset = 0,
}: SearchableTagListProps): ReactNode {
    const { t } = useTranslation();
    const [request, setRequest] = useState({ query: "", limit: FIRST_PAGE_SIZE });
    const { data: tagCount } = useCountTagsQuery();
    const { data, currentData, isError, refetch } = useListTagsQuery(request);
    const tags = data?.filter((tag) => tag.id !== excludedTagId);

    function loadMoreTags(): void {
        if (currentData?.length === request.limit) {
            setRequest({ ...request, limit: request.limit * 2 });
        }
    }

    function renderResults(): ReactNode {
        if (isError) {
            return <LoadErrorState onRetry={refetch} />;
        }
        if (!tags) {
            return <RowListSkeleton />;
        }
        if (tags.length === 0) {
            return <EmptyState title={t("tags.noResults.title")} message={t("tags.noResults.message")} />;
        }
        return (
            <FlashList
                data={tags}
                keyExtractor={(tag) => tag.id}
                renderItem={({ item }) => renderTag(item)}

                onEndReached={loadMoreTags}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottomInset + 20 }}
            />
        );
    }

    if (tagCount === (excludedTagId ? 1 : 0)) {
        return emptyState;
    }
    return (
        <View className="flex-1">
            <View className="px-5 pb-1">
                <SearchField
                    value={request.query}
                    onChangeText={(query) => setRequest({ query, limit: FIRST_PAGE_SIZE })}
                    placeholder={t("tags.search")}
                />
            </View>
            {renderResults()}
        </View>
    );
}
