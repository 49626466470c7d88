import type { Queryable, Transaction } from "@/storage/database";

/** In execution order. Equal concepts merge before duplicate articles do, which would leave one without sources. */
export const REPAIR_KINDS = [
    "searchIndex",
    "deletedArticle",
    "chatThread",
    "tag",
    "concept",
    "excerpts",
    "duplicateArticle",
    "lostSources",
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

/** Returns the number of pending repairs of each kind that has any. */
export async function countPendingRepairs(queryable: Queryable): Promise<Map<RepairKind, number>> {
    const rows = await queryable.selectRows<{ kind: RepairKind; repairCount: number }>(
        "SELECT kind, COUNT(*) AS repairCount FROM pendingRepairs GROUP BY kind",
    );
    return new Map(rows.map((row) => [row.kind, row.repairCount]));
}

/** Removes up to `limit` repairs of `kind` and returns their record IDs. */
export async function takePendingRepairs(transaction: Transaction, kind: RepairKind, limit: number): Promise<string[]> {
    const rows = await transaction.selectRows<{ recordId: string }>(
        `DELETE FROM pendingRepairs
         WHERE kind = ? AND recordId IN (SELECT recordId FROM pendingRepairs WHERE kind = ? LIMIT ?)
         RETURNING recordId`,
        [kind, kind, limit],
    );
    return rows.map((row) => row.recordId);
}
