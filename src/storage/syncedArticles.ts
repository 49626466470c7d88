import type { Queryable } from "@/storage/database";
import { selectCount, selectValues } from "@/storage/selectValues";
import { getSettings } from "@/storage/settings";

// A remote article is an unfinished one that another device processes, and that needs no file from that device.
const REMOTE_ARTICLES = `
    articles WHERE status NOT IN ('done', 'failed') AND processingDeviceId <> ?
    AND (fileRef IS NULL OR originalText <> '')`;

/** Returns the number of remote articles. */
export async function countRemoteArticles(queryable: Queryable): Promise<number> {
    const { deviceId } = await getSettings(queryable);
    return selectCount(queryable, `SELECT count(*) FROM ${REMOTE_ARTICLES}`, [deviceId]);
}

/** Returns the IDs of up to `limit` remote articles. */
export async function listRemoteArticleIds(queryable: Queryable, limit: number): Promise<string[]> {
    const { deviceId } = await getSettings(queryable);
    return selectValues(queryable, `SELECT id FROM ${REMOTE_ARTICLES} LIMIT ?`, [deviceId, limit]);
}

/** Returns the unfinished articles of `deviceId` that have a job in this database. */
export function listUnfinishedArticleIdsWithJob(queryable: Queryable, deviceId: string): Promise<string[]> {
    return selectValues(
        queryable,
        `SELECT articleId FROM jobs CROSS JOIN articles ON articles.id = articleId
         WHERE status <> 'done' AND processingDeviceId = ?`,
        [deviceId],
    );
}

/** Returns those of `articleIds` that `deviceId` processes. */
export function listArticleIdsByDevice(
    queryable: Queryable,
    articleIds: string[],
    deviceId: string,
): Promise<string[]> {
    return selectValues(
        queryable,
        "SELECT id FROM articles WHERE id IN (SELECT value FROM json_each(?)) AND processingDeviceId = ?",
        [JSON.stringify(articleIds), deviceId],
    );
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
