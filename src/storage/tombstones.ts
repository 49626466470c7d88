import type { Tombstone } from "@/models/record";
import type { RecordType } from "@/models/recordTypes";
import type { Queryable, Transaction } from "@/storage/database";

const TOMBSTONE_COLUMNS = "id, updatedAt, userUpdatedAt, mergedInto";

/** Returns the tombstones of those of `ids` that are deleted. */
export function listTombstones(queryable: Queryable, type: RecordType, ids: string[]): Promise<Tombstone[]> {
    return queryable.selectRows(
        `SELECT ${TOMBSTONE_COLUMNS} FROM tombstones WHERE recordType = ? AND id IN (SELECT value FROM json_each(?))`,
        [type, JSON.stringify(ids)],
    );
}

/** Returns a record's tombstone, or null when the record is not deleted. */
export async function findTombstone(queryable: Queryable, type: RecordType, id: string): Promise<Tombstone | null> {
    const [tombstone] = await listTombstones(queryable, type, [id]);
    return tombstone ?? null;
}

/** Returns the tombstones of the duplicates that were merged into one of `targetIds`. */
export function listTombstonesMergedInto(queryable: Queryable, targetIds: string[]): Promise<Tombstone[]> {
    return queryable.selectRows(
        `SELECT ${TOMBSTONE_COLUMNS} FROM tombstones WHERE mergedInto IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(targetIds)],
    );
}

/** Follows a chain of merges. Returns null when it ends in a deletion. The target may not have been pulled yet. */
export async function findMergeTargetId(
    queryable: Queryable,
    type: RecordType,
    { id, mergedInto }: Tombstone,
): Promise<string | null> {
    const visitedIds = new Set([id]);
    let targetId = mergedInto;
    while (targetId !== null && !visitedIds.has(targetId)) {
        visitedIds.add(targetId);
        const tombstone = await findTombstone(queryable, type, targetId);
        if (!tombstone) {
            return targetId;
        }
        targetId = tombstone.mergedInto;
    }
    return null;
}

/** Records the deletion of records. */
export async function saveTombstones(
    transaction: Transaction,
    type: RecordType,
    tombstones: Tombstone[],
): Promise<void> {
    await transaction.runStatement(
        `INSERT OR REPLACE INTO tombstones (recordType, ${TOMBSTONE_COLUMNS})
         SELECT ?, value ->> 'id', value ->> 'updatedAt', value ->> 'userUpdatedAt', value ->> 'mergedInto'
         FROM json_each(?)`,
        [type, JSON.stringify(tombstones)],
    );
}

/** Names the record that replaced a duplicate. Call it in the transaction that deletes the duplicate. */
export async function markTombstoneMerged(
    transaction: Transaction,
    type: RecordType,
    id: string,
    targetId: string,
): Promise<void> {
    // A tombstone that names a target has already been stamped, and possibly pushed, so it must not change.
    await transaction.runStatement(
        "UPDATE tombstones SET mergedInto = ? WHERE recordType = ? AND id = ? AND mergedInto IS NULL",
        [targetId, type, id],
    );
}

/** Removes and returns the tombstones of records that are being created again. */
export function removeTombstones(transaction: Transaction, type: RecordType, ids: string[]): Promise<Tombstone[]> {
    return transaction.selectRows(
        `DELETE FROM tombstones WHERE recordType = ? AND id IN (SELECT value FROM json_each(?))
         RETURNING ${TOMBSTONE_COLUMNS}`,
        [type, JSON.stringify(ids)],
    );
}
