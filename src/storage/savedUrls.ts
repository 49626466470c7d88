import type { Queryable } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** Returns those of `normalizedUrls` under which an article is saved. */
export async function findSavedUrls(queryable: Queryable, normalizedUrls: string[]): Promise<Set<string>> {
    const savedUrls = await selectValues<string>(
        queryable,
        "SELECT normalizedUrl FROM articles WHERE normalizedUrl IN (SELECT value FROM json_each(?))",
        [JSON.stringify(normalizedUrls)],
    );
    return new Set(savedUrls);
}
