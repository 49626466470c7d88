import { listCandidateKeys } from "@/domain/concepts/names/listCandidateKeys";
import type { ConceptWithSourceCount } from "@/models/concept";
import { listVisibleConceptsByName } from "@/storage/conceptNames";
import type { Queryable } from "@/storage/database";

/** Returns the visible concepts that `text` names, longest name first. The cost depends only on the length of `text`. */
export function findMentionedConcepts(
    queryable: Queryable,
    text: string,
    limit: number,
): Promise<ConceptWithSourceCount[]> {
    return listVisibleConceptsByName(queryable, listCandidateKeys(text), limit);
}
