import type { Queryable } from "@/storage/database";

export type RecordTitle = { id: string; title: string };

// Oldest first, so that a record keeps its file name when a later one has the same title.

/** Returns the title of every visible concept. */
export function listConceptTitles(queryable: Queryable): Promise<RecordTitle[]> {
    return queryable.selectRows("SELECT id, title FROM concepts WHERE isVisible = 1 ORDER BY createdAt, id");
}

/** Returns the title of every article. */
export function listArticleTitles(queryable: Queryable): Promise<RecordTitle[]> {
    return queryable.selectRows("SELECT id, title FROM articles ORDER BY createdAt, id");
}
