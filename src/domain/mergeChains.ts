import type { BaseRecord } from "@/models/record";
import type { RecordByType } from "@/models/recordTypes";
import type { Queryable } from "@/storage/database";
import { findRecord } from "@/storage/records";

type MergeableRecord = BaseRecord & { mergedInto: string | null };

/**
 * Returns `firstRecord`, followed by each record that it was merged into. After a pull, the last one can still have a
 * `mergedInto`: its target is missing, or is an earlier element.
 */
export async function listMergeChain<Type extends "concept" | "tag">(
    queryable: Queryable,
    type: Type,
    firstRecord: RecordByType[Type] | null,
): Promise<RecordByType[Type][]> {
    const chain: RecordByType[Type][] = [];
    let record = firstRecord;
    while (record) {
        chain.push(record);
        const targetId: string | null = record.mergedInto;
        const isEnd = targetId === null || chain.some(({ id }) => id === targetId);
        record = isEnd ? null : await findRecord(queryable, type, targetId);
    }
    return chain;
}

/** Opposite merges on two devices form a cycle. Returns its survivor, or null when `chain` does not end in a cycle. */
export function findCycleSurvivor<Item extends MergeableRecord>(chain: Item[]): Item | null {
    const cycleStartIndex = chain.findIndex(({ id }) => id === chain.at(-1)?.mergedInto);
    return cycleStartIndex === -1 ? null : chain.slice(cycleStartIndex).reduce(selectSurvivor);
}

/** Returns the record that every device keeps in a conflict: the one that the user changed last, else the lower ID. */
export function selectSurvivor<Item extends BaseRecord>(first: Item, second: Item): Item {
    if (first.userUpdatedAt !== second.userUpdatedAt) {
        return first.userUpdatedAt > second.userUpdatedAt ? first : second;
    }
    return first.id < second.id ? first : second;
}
