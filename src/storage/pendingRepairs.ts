import type { Queryable, Transaction } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** In execution order. The search index is last, because it takes longest. */
export const REPAIR_KINDS = [
    "deletedArticle",
    "deletedThread",
    "tag",
    "concept",
    "orphanedSources",
    "duplicateArticle",
    "lostSources",
    "conceptRefresh",
    "searchIndex",
] as const;

export type RepairKind = (typeof REPAIR_KINDS)[number];

export type PendingRepair = { kind: RepairKind; recordId: string };

/** Adds the repairs that are not already pending. */
export async function addPendingRepairs(transaction: Transaction, repairs: PendingRepair[]): Promise<void> {
    await transaction.runStatement(
        "INSERT OR IGNORE INTO pendingRepairs SELECT value ->> 'kind', value ->> 'recordId' FROM json_each(?)",
        [JSON.stringify(repairs)],
    );
}

/** Adds a repair for each concept that has one of `articleIds` as a source. */
export async function addConceptRepairsForArticles(transaction: Transaction, articleIds: string[]): Promise<void> {
    await transaction.runStatement(
        `INSERT OR IGNORE INTO pendingRepairs
         SELECT 'concept', conceptId FROM conceptSources WHERE articleId IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(articleIds)],
    );
}

/** Returns the number of pending repairs of each of `kinds` that has any. */
export async function countPendingRepairs(
    queryable: Queryable,
    kinds: readonly RepairKind[],
): Promise<Map<RepairKind, number>> {
    const rows = await queryable.selectRows<{ kind: RepairKind; repairCount: number }>(
        `SELECT kind, COUNT(*) AS repairCount FROM pendingRepairs
         WHERE kind IN (SELECT value FROM json_each(?)) GROUP BY kind`,
        [JSON.stringify(kinds)],
    );
    return new Map(rows.map((row) => [row.kind, row.repairCount]));
}

/** Removes up to `limit` repairs of `kind` and returns their record IDs. */
export function takePendingRepairs(transaction: Transaction, kind: RepairKind, limit: number): Promise<string[]> {
    return selectValues(
        transaction,
        `DELETE FROM pendingRepairs
         WHERE kind = ? AND recordId IN (SELECT recordId FROM pendingRepairs WHERE kind = ? LIMIT ?)
         RETURNING recordId`,
        [kind, kind, limit],
    );
}
