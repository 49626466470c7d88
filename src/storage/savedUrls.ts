import type { Queryable } from "@/storage/database";

/** Returns those of `normalizedUrls` under which an article is saved. */
export async function findSavedUrls(queryable: Queryable, normalizedUrls: string[]): Promise<Set<string>> {
    const rows = await queryable.selectRows<{ normalizedUrl: string }>(
        "SELECT normalizedUrl FROM articles WHERE normalizedUrl IN (SELECT value FROM json_each(?))",
        [JSON.stringify(normalizedUrls)],
    );
    return new Set(rows.map((row) => row.normalizedUrl));
}
