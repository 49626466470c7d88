import type { Queryable } from "@/storage/database";

/** Returns those of `articleIds` that `deviceId` processes. */
export async function listArticleIdsByDevice(
    queryable: Queryable,
    articleIds: string[],
    deviceId: string,
): Promise<string[]> {
    const rows = await queryable.selectRows<{ id: string }>(
        "SELECT id FROM articles WHERE id IN (SELECT value FROM json_each(?)) AND processingDeviceId = ?",
        [JSON.stringify(articleIds), deviceId],
    );
    return rows.map((row) => row.id);
}

/** Among the articles at the URLs of `articleIds`, pairs each one with the first saved article that has its text. */
export function listDuplicatePairs(
    queryable: Queryable,
    articleIds: string[],
): Promise<{ duplicateId: string; targetId: string }[]> {
    return queryable.selectRows(
        `SELECT duplicateId, targetId FROM (
            SELECT id AS duplicateId,
                first_value(id) OVER (PARTITION BY normalizedUrl, originalText ORDER BY createdAt, id) AS targetId
            FROM articles
            WHERE originalText <> '' AND normalizedUrl IN (
                SELECT normalizedUrl FROM articles WHERE id IN (SELECT value FROM json_each(?))
            )
         ) WHERE duplicateId <> targetId`,
        [JSON.stringify(articleIds)],
    );
}
