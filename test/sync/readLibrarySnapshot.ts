import { RECORD_TYPES } from "@/models/recordTypes";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";

/** Returns every synced record, by type and in ID order. */
export async function readLibrarySnapshot(queryable: Queryable): Promise<Record<string, { id: string }[]>> {
    const snapshot: Record<string, { id: string }[]> = {};
    for (const type of RECORD_TYPES) {
        snapshot[type] = await selectRecords(queryable, type, "ORDER BY id");
    }
    return snapshot;
}
