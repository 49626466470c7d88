import type { RecordType } from "@/models/recordTypes";
import { isSameKind, TRANSFER_ORDER, type VersionKind } from "@/models/recordVersion";
import type { Queryable, Transaction } from "@/storage/database";
import { getTableName } from "@/storage/recordRows";
import { selectValues } from "@/storage/selectValues";

export type OutboxEntry = { sequence: number; recordType: RecordType; recordId: string; deleted: boolean };

const INSERT_ENTRIES = "INSERT OR REPLACE INTO outbox (recordType, transferIndex, recordId)";

/** Marks records, or their tombstones, as not yet pushed. */
export async function addOutboxEntries(
    transaction: Transaction,
    kind: VersionKind,
    recordIds: string[],
): Promise<void> {
    await transaction.runStatement(`${INSERT_ENTRIES} SELECT ?, ?, value FROM json_each(?)`, [
        kind.type,
        TRANSFER_ORDER.findIndex((orderedKind) => isSameKind(orderedKind, kind)),
        JSON.stringify(recordIds),
    ]);
}

/** Marks every record and every tombstone as not yet pushed. */
export async function addAllOutboxEntries(transaction: Transaction): Promise<void> {
    for (const [transferIndex, { type, deleted }] of TRANSFER_ORDER.entries()) {
        const rowSource = deleted ? `tombstones WHERE recordType = '${type}'` : getTableName(type);
        await transaction.runStatement(`${INSERT_ENTRIES} SELECT ?, ?, id FROM ${rowSource}`, [type, transferIndex]);
    }
}

/** Returns the first `limit` entries in `TRANSFER_ORDER`. */
export async function listOutboxEntries(queryable: Queryable, limit: number): Promise<OutboxEntry[]> {
    const rows = await queryable.selectRows<Omit<OutboxEntry, "deleted"> & { transferIndex: number }>(
        "SELECT * FROM outbox ORDER BY transferIndex, sequence LIMIT ?",
        [limit],
    );
    return rows.map(({ transferIndex, ...entry }) => ({
        ...entry,
        deleted: TRANSFER_ORDER[transferIndex]?.deleted === true,
    }));
}

/** Returns those of `recordIds` that have a change that is not yet pushed. */
export function listUnpushedIds(queryable: Queryable, type: RecordType, recordIds: string[]): Promise<string[]> {
    return selectValues(
        queryable,
        "SELECT recordId FROM outbox WHERE recordType = ? AND recordId IN (SELECT value FROM json_each(?))",
        [type, JSON.stringify(recordIds)],
    );
}

/** Removes entries after their push. A record that changed meanwhile keeps its newer entry. */
export async function removePushedEntries(transaction: Transaction, entries: OutboxEntry[]): Promise<void> {
    await transaction.runStatement("DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))", [
        JSON.stringify(entries.map((entry) => entry.sequence)),
    ]);
}

/** Removes the entries of records whose local version is known to be on the server. */
export async function removeOutboxEntries(
    transaction: Transaction,
    type: RecordType,
    recordIds: string[],
): Promise<void> {
    await transaction.runStatement(
        "DELETE FROM outbox WHERE recordType = ? AND recordId IN (SELECT value FROM json_each(?))",
        [type, JSON.stringify(recordIds)],
    );
}
