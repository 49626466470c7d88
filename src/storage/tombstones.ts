import type { BaseRecord } from "@/models/record";
import type { RecordType } from "@/models/recordTypes";
import type { Queryable, Transaction } from "@/storage/database";

/** Returns the timestamps of a record's deletion, or null when the record was never deleted. */
export function findTombstone(queryable: Queryable, type: RecordType, id: string): Promise<BaseRecord | null> {
    return queryable.selectFirstRow(
        "SELECT id, updatedAt, userUpdatedAt FROM tombstones WHERE recordType = ? AND id = ?",
        [type, id],
    );
}

/** Records the deletion of a record. */
export async function saveTombstone(transaction: Transaction, type: RecordType, tombstone: BaseRecord): Promise<void> {
    await transaction.runStatement(
        "INSERT OR REPLACE INTO tombstones (recordType, id, updatedAt, userUpdatedAt) VALUES (?, ?, ?, ?)",
        [type, tombstone.id, tombstone.updatedAt, tombstone.userUpdatedAt],
    );
}

/** Removes and returns the tombstone of a record that is being created again. */
export function removeTombstone(transaction: Transaction, type: RecordType, id: string): Promise<BaseRecord | null> {
    return transaction.selectFirstRow(
        "DELETE FROM tombstones WHERE recordType = ? AND id = ? RETURNING id, updatedAt, userUpdatedAt",
        [type, id],
    );
}
