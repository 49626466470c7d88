import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import type { Database } from "@/storage/database";

/** Replaces a failed or waiting refresh with one that runs at once. Throws `ConceptError`. */
export function retryConceptRefresh(database: Database, conceptId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        await requestRefresh(transaction, await getMergeRoot(transaction, conceptId));
    });
}
