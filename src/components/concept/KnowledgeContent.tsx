import { useState, type ReactNode } from "react";

import { ConceptList, type ConceptFilter } from "@/components/concept/ConceptList";
import { KnowledgeEmptyState } from "@/components/concept/KnowledgeEmptyState";
import { BannerScrollView } from "@/components/layout/BannerScrollView";
import { KnowledgeSkeleton } from "@/components/skeletons/KnowledgeSkeleton";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import type { ConceptSearch } from "@/domain/concepts/searchConcepts";
import { useListConceptsQuery } from "@/store/conceptApi";

const PAGE_SIZE = 40;

/** The body of the Knowledge tab in each of its states. */
export function KnowledgeContent(): ReactNode {
    const [search, setSearch] = useState<ConceptSearch>({ query: "", order: "lastUpdated", limit: PAGE_SIZE });
    const { data, isError, refetch } = useListConceptsQuery(search);

    if (isError) {
        return (
            <BannerScrollView>
                <LoadErrorState onRetry={refetch} />
            </BannerScrollView>
        );
    }
    if (!data || data.totalCount === 0) {
        return <BannerScrollView>{data ? <KnowledgeEmptyState /> : <KnowledgeSkeleton />}</BannerScrollView>;
    }

    function changeFilter(changes: Partial<ConceptFilter>): void {
        setSearch({ ...search, ...changes, limit: PAGE_SIZE });
    }

    function loadNextPage(): void {
        if (data?.concepts.length === search.limit) {
            setSearch({ ...search, limit: search.limit + PAGE_SIZE });
        }
    }

    return <ConceptList {...data} filter={search} onChangeFilter={changeFilter} onEndReached={loadNextPage} />;
}
