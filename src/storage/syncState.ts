import type { SyncDisabledReason } from "@/models/syncStore";
import type { Queryable, Transaction } from "@/storage/database";
import { encodeFieldValue } from "@/storage/recordRows";

type SyncState = {
    /** The cloud account that this library syncs with. Null until the first cycle after sync is turned on. */
    accountId: string | null;
    changeToken: string | null;
    /** True when the last merged page was not the last page of its pull. */
    isPullIncomplete: boolean;
    /** Null unless sync turned itself off. */
    disabledReason: SyncDisabledReason | null;
};

type SyncStateRow = Omit<SyncState, "isPullIncomplete"> & { isPullIncomplete: number };

/** Returns the device's sync state. */
export async function getSyncState(queryable: Queryable): Promise<SyncState> {
    const row = await queryable.selectFirstRow<SyncStateRow>(
        "SELECT accountId, changeToken, isPullIncomplete, disabledReason FROM syncState",
    );
    if (!row) {
        throw new Error("The syncState table has no row");
    }
    return { ...row, isPullIncomplete: row.isPullIncomplete === 1 };
}

/** Writes the given fields and leaves the others unchanged. */
export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
    const assignments = Object.keys(changes).map((columnName) => `${columnName} = ?`);
    await transaction.runStatement(
        `UPDATE syncState SET ${assignments.join(", ")}`,
        Object.values(changes).map(encodeFieldValue),
    );
}
