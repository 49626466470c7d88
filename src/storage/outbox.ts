import type { RecordType } from "@/models/recordTypes";
import type { Transaction } from "@/storage/database";

/** Marks a record, or its tombstone, as not yet pushed. */
export async function addOutboxEntry(transaction: Transaction, type: RecordType, recordId: string): Promise<void> {
    await transaction.runStatement("INSERT OR REPLACE INTO outbox (recordType, recordId) VALUES (?, ?)", [
        type,
        recordId,
    ]);
}
