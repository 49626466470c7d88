import type { Correction } from "@/models/article";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";

/** Returns the corrections of the given articles, oldest first. */
export function listCorrections(queryable: Queryable, articleIds: string[]): Promise<Correction[]> {
    return selectRecords(
        queryable,
        "correction",
        "WHERE articleId IN (SELECT value FROM json_each(?)) ORDER BY createdAt, id",
        [JSON.stringify(articleIds)],
    );
}
