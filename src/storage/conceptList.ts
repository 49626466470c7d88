import type { ConceptListItem, ConceptOrder } from "@/models/concept";
import type { JobState } from "@/models/job";
import type { Queryable, Transaction } from "@/storage/database";

type ListRow = Omit<ConceptListItem, "refreshJob"> & { state: JobState | null; attemptCount: number };

type ListOptions = { order: ConceptOrder; limit: number };

const ORDER_CLAUSES: Record<ConceptOrder, string> = {
    lastUpdated: "concepts.updatedAt DESC, concepts.id DESC",
    mostSources: "concepts.sourceCount DESC, concepts.updatedAt DESC, concepts.id DESC",
};

const SELECT_LIST_ROWS = `
    SELECT concepts.id, title, lang, sourceCount, updatedAt, jobs.state, jobs.attemptCount,
        coalesce(
            keyPoints ->> '$[0].text',
            (SELECT excerpt FROM conceptSources WHERE conceptId = concepts.id ORDER BY ordinal, articleId LIMIT 1)
        ) AS previewText`;

const CONCEPTS_WITH_JOBS = "concepts LEFT JOIN jobs ON jobs.conceptId = concepts.id";

/** Returns the first `limit` visible concepts. */
export async function listVisibleConcepts(
    queryable: Queryable,
    { order, limit }: ListOptions,
): Promise<ConceptListItem[]> {
    const rows = await queryable.selectRows<ListRow>(
        `${SELECT_LIST_ROWS} FROM ${CONCEPTS_WITH_JOBS} WHERE isVisible = 1 ORDER BY ${ORDER_CLAUSES[order]} LIMIT ?`,
        [limit],
    );
    return rows.map(decodeListRow);
}

/** Returns the visible concepts whose search text contains every term. Matches in names come first. */
export async function listMatchingConcepts(
    queryable: Queryable,
    terms: string[],
    { order, limit }: ListOptions,
): Promise<ConceptListItem[]> {
    const matchesAnyText = terms.map(() => "instr(namesText || ' ' || keyPointsText, ?)").join(" AND ");
    const matchesNames = terms.map(() => "instr(namesText, ?) > 0").join(" AND ");
    // CROSS JOIN fixes the join order, so that only the rows of matching concepts are read.
    const rows = await queryable.selectRows<ListRow>(
        `${SELECT_LIST_ROWS} FROM conceptSearchTexts CROSS JOIN ${CONCEPTS_WITH_JOBS}
         WHERE concepts.id = conceptSearchTexts.conceptId AND isVisible = 1 AND ${matchesAnyText}
         ORDER BY (${matchesNames}) DESC, ${ORDER_CLAUSES[order]} LIMIT ?`,
        [...terms, ...terms, limit],
    );
    return rows.map(decodeListRow);
}

/** Replaces the text that `listMatchingConcepts` searches. */
export async function saveConceptSearchText(
    transaction: Transaction,
    conceptId: string,
    { namesText, keyPointsText }: { namesText: string; keyPointsText: string },
): Promise<void> {
    await transaction.runStatement(
        "INSERT OR REPLACE INTO conceptSearchTexts (conceptId, namesText, keyPointsText) VALUES (?, ?, ?)",
        [conceptId, namesText, keyPointsText],
    );
}

function decodeListRow({ state, attemptCount, ...concept }: ListRow): ConceptListItem {
    return { ...concept, refreshJob: state === null ? null : { state, attemptCount } };
}
