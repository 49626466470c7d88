import type { ConceptListItem, ConceptOrder } from "@/models/concept";
import { listMatchingConcepts, listVisibleConcepts } from "@/storage/conceptList";
import type { Queryable } from "@/storage/database";
import { foldText } from "@/utils/text/foldText";

const MAX_TERM_COUNT = 8;

export type ConceptSearch = { query: string; order: ConceptOrder; limit: number };

/** Returns the visible concepts whose names or key points contain every term of `query`, or all for a blank query. */
export function searchConcepts(queryable: Queryable, { query, ...options }: ConceptSearch): Promise<ConceptListItem[]> {
    const terms = (foldText(query).match(/\S+/g) ?? []).slice(0, MAX_TERM_COUNT);
    return terms.length === 0
        ? listVisibleConcepts(queryable, options)
        : listMatchingConcepts(queryable, terms, options);
}
