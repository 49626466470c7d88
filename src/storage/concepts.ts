import type { Concept, ConceptWithSourceCount } from "@/models/concept";
import type { Queryable } from "@/storage/database";
import { findRecord, selectRecords } from "@/storage/records";
import { selectCount, selectValues } from "@/storage/selectValues";

/** Returns the concept with `conceptId`, also when it is hidden or merged. */
export function findConceptById(queryable: Queryable, conceptId: string): Promise<Concept | null> {
    return findRecord(queryable, "concept", conceptId);
}

/** Returns the records whose `mergedInto` is `targetConceptId`. */
export function listConceptRedirects(queryable: Queryable, targetConceptId: string): Promise<Concept[]> {
    return selectRecords(queryable, "concept", "WHERE mergedInto = ? ORDER BY id", [targetConceptId]);
}

/** Returns the visible concepts that have the most sources. */
export function listTopConcepts(queryable: Queryable, limit: number): Promise<ConceptWithSourceCount[]> {
    return queryable.selectRows(
        `SELECT id, title, lang, sourceCount FROM concepts WHERE isVisible = 1
         ORDER BY sourceCount DESC, updatedAt DESC, id DESC LIMIT ?`,
        [limit],
    );
}

/** Returns the hidden concepts in order of title. */
export function listHiddenConcepts(queryable: Queryable): Promise<ConceptWithSourceCount[]> {
    return queryable.selectRows(
        "SELECT id, title, lang, sourceCount FROM concepts WHERE hidden = 1 AND mergedInto IS NULL ORDER BY title",
    );
}

/** Returns the number of concepts that the Knowledge tab lists. */
export function countVisibleConcepts(queryable: Queryable): Promise<number> {
    return selectCount(queryable, "SELECT visibleCount FROM conceptCounts");
}

/** Returns those of `conceptIds` that exist and are not redirects. */
export function listUnmergedConceptIds(queryable: Queryable, conceptIds: string[]): Promise<string[]> {
    return selectValues(
        queryable,
        "SELECT id FROM concepts WHERE id IN (SELECT value FROM json_each(?)) AND mergedInto IS NULL",
        [JSON.stringify(conceptIds)],
    );
}
