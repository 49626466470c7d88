import type { KeyPoint } from "@/models/concept";
import type { Queryable, Transaction } from "@/storage/database";

/** The key points of one batch of excerpts. `articleIds` are all articles that the batch derives from, cited or not. */
type ConceptBatch = { batchKey: string; articleIds: string[]; keyPoints: KeyPoint[] };

/** Returns the stored key points of a concept's batches by batch key. */
export async function getBatchKeyPoints(queryable: Queryable, conceptId: string): Promise<Map<string, KeyPoint[]>> {
    const rows = await queryable.selectRows<{ batchKey: string; keyPoints: string }>(
        "SELECT batchKey, keyPoints FROM conceptBatches WHERE conceptId = ?",
        [conceptId],
    );
    return new Map(rows.map((row) => [row.batchKey, JSON.parse(row.keyPoints)]));
}

/** Stores the result of one batch. */
export async function insertConceptBatch(
    transaction: Transaction,
    conceptId: string,
    { batchKey, articleIds, keyPoints }: ConceptBatch,
): Promise<void> {
    await transaction.runStatement(
        "INSERT INTO conceptBatches (conceptId, articleIds, keyPoints, batchKey) VALUES (?, ?, ?, ?)",
        [conceptId, JSON.stringify(articleIds), JSON.stringify(keyPoints), batchKey],
    );
}

/** Deletes the batches of a concept, except those with one of `retainedBatchKeys`. */
export async function deleteConceptBatches(
    transaction: Transaction,
    conceptId: string,
    retainedBatchKeys: string[] = [],
): Promise<void> {
    await transaction.runStatement(
        "DELETE FROM conceptBatches WHERE conceptId = ? AND batchKey NOT IN (SELECT value FROM json_each(?))",
        [conceptId, JSON.stringify(retainedBatchKeys)],
    );
}

/** Deletes the batches of a concept that derive from an article that is no longer one of its sources. */
export async function deleteOrphanedBatches(transaction: Transaction, conceptId: string): Promise<void> {
    await transaction.runStatement(
        `DELETE FROM conceptBatches WHERE conceptId = ? AND EXISTS (
            SELECT 1 FROM json_each(articleIds)
            WHERE value NOT IN (SELECT articleId FROM conceptSources WHERE conceptId = ?)
         )`,
        [conceptId, conceptId],
    );
}
