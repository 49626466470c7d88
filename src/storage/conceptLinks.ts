import type { ConceptLink, ConceptNames, ConceptWithSourceCount } from "@/models/concept";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { selectValues } from "@/storage/selectValues";

/** Two concept IDs with `fromId` < `toId`. */
export type ConceptPair = Pick<ConceptLink, "fromId" | "toId">;

export type PairState = ConceptPair & { sharedSourceCount: number; isLinked: boolean; proposedByArticleIds: string[] };

type RelatedConcept = ConceptWithSourceCount & ConceptNames & { weight: number };

/** Returns the link records with `conceptId` at either end. */
export function listConceptLinks(queryable: Queryable, conceptId: string): Promise<ConceptLink[]> {
    return selectRecords(queryable, "conceptLink", "WHERE fromId = ? OR toId = ?", [conceptId, conceptId]);
}

/** Returns the links that the model proposed for an article. One end of each is among `conceptIds`. */
export function listProposedLinks(
    queryable: Queryable,
    articleId: string,
    conceptIds: string[],
): Promise<ConceptLink[]> {
    const conceptIdsJson = JSON.stringify(conceptIds);
    return selectRecords(
        queryable,
        "conceptLink",
        `WHERE (fromId IN (SELECT value FROM json_each(?)) OR toId IN (SELECT value FROM json_each(?)))
            AND instr(proposedByArticleIds, ?)`,
        [conceptIdsJson, conceptIdsJson, JSON.stringify(articleId)],
    );
}

/** Returns the concepts that share at least `minSharedSourceCount` sources with `conceptId`. */
export function listOverlappingConceptIds(
    queryable: Queryable,
    conceptId: string,
    minSharedSourceCount: number,
): Promise<string[]> {
    return selectValues(
        queryable,
        "SELECT otherConceptId FROM conceptOverlaps WHERE conceptId = ? AND sharedSourceCount >= ?",
        [conceptId, minSharedSourceCount],
    );
}

/** Returns the shared source count and the stored link of each distinct pair. */
export async function listPairStates(queryable: Queryable, pairs: ConceptPair[]): Promise<PairState[]> {
    const rows = await queryable.selectRows<ConceptPair & { sharedSourceCount: number; proposersJson: string | null }>(
        `SELECT pairs.fromId, pairs.toId, coalesce(sharedSourceCount, 0) AS sharedSourceCount,
            proposedByArticleIds AS proposersJson
         FROM (SELECT DISTINCT value ->> 0 AS fromId, value ->> 1 AS toId FROM json_each(?)) AS pairs
         LEFT JOIN conceptOverlaps ON conceptId = pairs.fromId AND otherConceptId = pairs.toId
         LEFT JOIN conceptLinks ON conceptLinks.fromId = pairs.fromId AND conceptLinks.toId = pairs.toId`,
        [JSON.stringify(pairs.map(({ fromId, toId }) => [fromId, toId]))],
    );
    return rows.map(({ proposersJson, ...row }) => ({
        ...row,
        isLinked: proposersJson !== null,
        proposedByArticleIds: JSON.parse(proposersJson ?? "[]"),
    }));
}

/** Returns the visible concepts linked to `conceptId` by weight: shared sources divided by the larger source count. */
export async function listRelatedConcepts(
    queryable: Queryable,
    conceptId: string,
    limit: number,
): Promise<RelatedConcept[]> {
    const rows = await queryable.selectRows<Omit<RelatedConcept, "aliases"> & { aliases: string }>(
        `SELECT other.id, other.title, other.englishTitle, other.aliases, other.lang, other.sourceCount,
            coalesce(sharedSourceCount, 0) * 1.0 / max(concept.sourceCount, other.sourceCount) AS weight
         FROM concepts AS concept
         CROSS JOIN concepts AS other ON other.id IN (
            SELECT toId FROM conceptLinks WHERE fromId = concept.id
            UNION ALL SELECT fromId FROM conceptLinks WHERE toId = concept.id
         )
         LEFT JOIN conceptOverlaps ON conceptId = concept.id AND otherConceptId = other.id
         WHERE concept.id = ? AND other.isVisible = 1
         ORDER BY weight DESC, other.title LIMIT ?`,
        [conceptId, limit],
    );
    return rows.map((row) => ({ ...row, aliases: JSON.parse(row.aliases) }));
}

/** Returns the proposals for a concept's links whose article feeds neither end, where a tombstone shows why. */
export function listWithdrawnProposals(
    queryable: Queryable,
    conceptId: string,
): Promise<(ConceptPair & { articleId: string })[]> {
    const sourceIds = "(fromId || '_' || value, toId || '_' || value)";
    return queryable.selectRows(
        `SELECT fromId, toId, value AS articleId FROM conceptLinks, json_each(proposedByArticleIds)
         WHERE (fromId = ? OR toId = ?)
            AND NOT EXISTS (SELECT 1 FROM conceptSources WHERE conceptSources.id IN ${sourceIds})
            AND (
                EXISTS (SELECT 1 FROM tombstones WHERE recordType = 'article' AND tombstones.id = value)
                OR EXISTS (SELECT 1 FROM tombstones WHERE recordType = 'conceptSource' AND tombstones.id IN ${sourceIds})
            )`,
        [conceptId, conceptId],
    );
}
