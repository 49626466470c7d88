import { useState } from "react";

import type { LibraryFilter, LibraryItem } from "@/models/library";
import { useListLibraryItemsQuery } from "@/store/libraryApi";

const FIRST_PAGE_SIZE = 40;

export type LibraryItemsState = {
    /** What the user has typed and selected. */
    filter: LibraryFilter;
    changeFilter: (changes: Partial<LibraryFilter>) => void;
    /** The latest loaded rows with the filter that produced them, or undefined before the first load. */
    result: { request: LibraryFilter; items: LibraryItem[] } | undefined;
    isError: boolean;
    reloadItems: () => unknown;
    loadMoreItems: () => void;
};

/** Holds the Library's search query and tag, and loads the matching rows. Each further page doubles the row limit. */
export function useLibraryItems(): LibraryItemsState {
    const [filter, setFilter] = useState<LibraryFilter>({ query: "", tagId: null });
    const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
    const { data, currentData, isError, refetch } = useListLibraryItemsQuery({
        query: filter.query.trim(),
        tagId: filter.tagId,
        limit,
    });

    return {
        filter,
        result: data,
        isError,
        reloadItems: refetch,
        changeFilter(changes) {
            setFilter((previous) => ({ ...previous, ...changes }));
            setLimit(FIRST_PAGE_SIZE);
        },
        loadMoreItems() {
            if (currentData?.items.length === limit) {
                setLimit(limit * 2);
            }
        },
    };
}
