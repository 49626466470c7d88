import type { Concept, ConceptWithSourceCount } from "@/models/concept";
import type { Queryable, Transaction } from "@/storage/database";

export type NameKind = "title" | "englishTitle" | "alias";

export type ConceptNameKey = { nameKey: string; kind: NameKind };

export type NameMatch = ConceptNameKey & Pick<Concept, "id" | "title" | "englishTitle" | "lang" | "hidden">;

/** Replaces the keys under which a concept is found. */
export async function replaceConceptNames(
    transaction: Transaction,
    conceptId: string,
    names: ConceptNameKey[],
): Promise<void> {
    await transaction.runStatement("DELETE FROM conceptNames WHERE conceptId = ?", [conceptId]);
    await transaction.runStatement(
        `INSERT OR IGNORE INTO conceptNames (nameKey, kind, conceptId)
         SELECT value ->> 'nameKey', value ->> 'kind', ? FROM json_each(?)`,
        [conceptId, JSON.stringify(names)],
    );
}

/** Returns each name with one of `nameKeys`, hidden concepts included, oldest concept first. */
export async function listNameMatches(queryable: Queryable, nameKeys: string[]): Promise<NameMatch[]> {
    const rows = await queryable.selectRows<Omit<NameMatch, "hidden"> & { hidden: number }>(
        `SELECT nameKey, kind, id, title, englishTitle, lang, hidden
         FROM conceptNames CROSS JOIN concepts ON id = conceptId
         WHERE nameKey IN (SELECT value FROM json_each(?)) ORDER BY createdAt, id`,
        [JSON.stringify(nameKeys)],
    );
    return rows.map((row) => ({ ...row, hidden: row.hidden === 1 }));
}

/** Returns the visible concepts that have a name with one of `nameKeys`, longest name first. */
export function listVisibleConceptsByName(
    queryable: Queryable,
    nameKeys: string[],
    limit: number,
): Promise<ConceptWithSourceCount[]> {
    return queryable.selectRows(
        `SELECT id, title, lang, sourceCount FROM conceptNames CROSS JOIN concepts ON id = conceptId
         WHERE nameKey IN (SELECT value FROM json_each(?)) AND isVisible = 1
         GROUP BY id ORDER BY max(length(nameKey)) DESC, sourceCount DESC, title LIMIT ?`,
        [JSON.stringify(nameKeys), limit],
    );
}
