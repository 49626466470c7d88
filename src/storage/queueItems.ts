import type { QueueFailure } from "@/models/job";
import type { Queryable } from "@/storage/database";
import { selectCount, selectValues } from "@/storage/selectValues";

/** Returns the newest `limit` jobs in `state` whose last attempt failed: a "pending" one will be tried again. */
export function listQueueFailures(
    queryable: Queryable,
    state: "failed" | "pending",
    limit: number,
): Promise<QueueFailure[]> {
    return queryable.selectRows(
        `SELECT jobs.id AS jobId, articleId, conceptId, jobs.errorCode, nextAttemptAt,
                ifnull(articles.title, concepts.title) AS title,
                CASE step
                    WHEN 'recognize' THEN spokenLang
                    WHEN 'translate' THEN originalLang
                    ELSE ifnull(jobs.outputLang, concepts.lang)
                END AS languageTag
         FROM jobs INDEXED BY jobsWithError
         LEFT JOIN articles ON articles.id = articleId
         LEFT JOIN concepts ON concepts.id = conceptId
         WHERE state = ? AND jobs.errorCode IS NOT NULL
         ORDER BY jobs.createdAt DESC LIMIT ?`,
        [state, limit],
    );
}

/** Returns the title of the article or concept with `subjectId`, or null when it no longer exists. */
export async function findJobSubjectTitle(queryable: Queryable, subjectId: string): Promise<string | null> {
    const row = await queryable.selectFirstRow<{ title: string }>(
        "SELECT title FROM articles WHERE id = ? UNION ALL SELECT title FROM concepts WHERE id = ?",
        [subjectId, subjectId],
    );
    return row?.title ?? null;
}

/** Returns the ID of every failed job. */
export function listFailedJobIds(queryable: Queryable): Promise<string[]> {
    return selectValues(queryable, "SELECT id FROM jobs WHERE state = 'failed'");
}

/** Returns the number of articles that have a failed job and were never organized. */
export function countUnorganizedFailedArticles(queryable: Queryable): Promise<number> {
    return selectCount(
        queryable,
        `SELECT count(*) FROM jobs CROSS JOIN articles ON articles.id = articleId
         WHERE state = 'failed' AND articles.outputLang IS NULL`,
    );
}
