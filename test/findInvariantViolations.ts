import { listNameKeys } from "@/domain/concepts/names/conceptNames";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import type { FileStore } from "@/models/fileStore";
import type { Database, Queryable } from "@/storage/database";
import { PASSAGE_ID_STRIDE } from "@/storage/passages";
import { selectRecords } from "@/storage/records";

const ARTICLE_IDS = "(SELECT id FROM articles)";
const DEVICE_ID = "(SELECT value ->> '$' FROM settings WHERE key = 'deviceId')";
const SOURCE_ARTICLE_IDS = "(SELECT articleId FROM conceptSources WHERE conceptId = concepts.id)";
const LINKABLE_CONCEPT_IDS = "(SELECT id FROM concepts WHERE mergedInto IS NULL AND sourceCount > 0)";
const ACTUAL_OVERLAPS = `
    SELECT first.conceptId AS fromId, second.conceptId AS toId, count(*) AS sharedSourceCount
    FROM conceptSources AS first JOIN conceptSources AS second USING (articleId)
    WHERE first.conceptId <> second.conceptId GROUP BY 1, 2`;
const SHARED_SOURCE_LINK_IDS = `
    SELECT fromId || '_' || toId AS id FROM (${ACTUAL_OVERLAPS}) WHERE fromId < toId AND sharedSourceCount >= 2`;

/** Each query selects the rows that violate one invariant. */
const QUERIES_BY_VIOLATION = {
    "Excerpt is not a substring of its article": `
        SELECT conceptSources.id, excerpt FROM conceptSources JOIN articles ON articles.id = articleId
        WHERE excerpt = '' OR instr(coalesce(translatedText, originalText), excerpt) = 0`,
    "Key point cites no article": `
        SELECT title, point.value FROM concepts, json_each(keyPoints) AS point
        WHERE json_array_length(point.value, '$.articleIds') = 0`,
    "Key point cites an article that is not a source": `
        SELECT title, point.value FROM concepts, json_each(keyPoints) AS point,
            json_each(point.value, '$.articleIds') AS citation
        WHERE citation.value NOT IN ${SOURCE_ARTICLE_IDS}`,
    "Summary used an article that is not a source": `
        SELECT title, value FROM concepts, json_each(summaryArticleIds) WHERE value NOT IN ${SOURCE_ARTICLE_IDS}`,
    "Batch used an article that is not a source": `
        SELECT title, value FROM conceptBatches JOIN concepts ON concepts.id = conceptId, json_each(articleIds)
        WHERE value NOT IN ${SOURCE_ARTICLE_IDS}`,
    "Concept that is not hidden has no source": `
        SELECT id, title FROM concepts WHERE hidden = 0 AND mergedInto IS NULL AND NOT EXISTS ${SOURCE_ARTICLE_IDS}`,
    "Merged concept leads to no concept": `
        WITH RECURSIVE reachable (id) AS (
            SELECT id FROM concepts WHERE mergedInto IS NULL
            UNION SELECT concepts.id FROM concepts JOIN reachable ON mergedInto = reachable.id
        )
        SELECT id, title FROM concepts WHERE id NOT IN reachable`,
    "Source has no article": `SELECT id FROM conceptSources WHERE articleId NOT IN ${ARTICLE_IDS}`,
    "Source has no concept or a merged one": `
        SELECT id FROM conceptSources WHERE conceptId NOT IN (SELECT id FROM concepts WHERE mergedInto IS NULL)`,
    "Link has an invalid end": `
        SELECT id FROM conceptLinks
        WHERE fromId >= toId OR fromId NOT IN ${LINKABLE_CONCEPT_IDS} OR toId NOT IN ${LINKABLE_CONCEPT_IDS}`,
    "Link was proposed by an article that feeds neither end": `
        SELECT conceptLinks.id, value FROM conceptLinks, json_each(proposedByArticleIds)
        WHERE NOT EXISTS (SELECT 1 FROM conceptSources WHERE articleId = value AND conceptId IN (fromId, toId))`,
    "Link has neither a proposal nor two shared sources": `
        SELECT id FROM conceptLinks WHERE proposedByArticleIds = '[]' EXCEPT ${SHARED_SOURCE_LINK_IDS}`,
    "Concepts with two shared sources have no link": `${SHARED_SOURCE_LINK_IDS} EXCEPT SELECT id FROM conceptLinks`,
    "Cached source count is wrong": `
        SELECT title, sourceCount FROM concepts WHERE sourceCount <> (SELECT count(*) FROM ${SOURCE_ARTICLE_IDS})`,
    "Cached overlap is wrong": `SELECT * FROM conceptOverlaps EXCEPT ${ACTUAL_OVERLAPS}`,
    "Cached concept count is wrong": `
        SELECT visibleCount FROM conceptCounts WHERE visibleCount <> (SELECT count(*) FROM concepts WHERE isVisible = 1)`,
    "Hidden or merged concept has a job": `
        SELECT title FROM jobs JOIN concepts ON concepts.id = conceptId WHERE hidden = 1 OR mergedInto IS NOT NULL`,
    "Job result refers to a deleted article": `
        SELECT jobId FROM jobResults JOIN tombstones ON recordType = 'article' AND instr(key || value, json_quote(tombstones.id))
        WHERE jobId IN (SELECT id FROM jobs WHERE conceptId IS NOT NULL)`,
    "Correction has no article": `SELECT id FROM corrections WHERE articleId NOT IN ${ARTICLE_IDS}`,
    "Article tag has no article": `SELECT id FROM articleTags WHERE articleId NOT IN ${ARTICLE_IDS}`,
    "Search index lists a deleted article": `SELECT articleId FROM indexedArticles WHERE articleId NOT IN ${ARTICLE_IDS}`,
    "Search index has a passage without an article": `
        SELECT rowid FROM passageIndex
        WHERE rowid / ${PASSAGE_ID_STRIDE} NOT IN (SELECT articleNumber FROM indexedArticles)`,
    "Unfinished article has no job on its device": `
        SELECT id, status FROM articles WHERE status NOT IN ('done', 'failed') AND processingDeviceId = ${DEVICE_ID}
            AND NOT EXISTS (SELECT 1 FROM jobs WHERE articleId = articles.id)`,
};

/**
 * Describes every violation of the library's invariants, on one consistent snapshot. Pass `files` only while the
 * worker is idle, because it deletes an article's file after the commit.
 */
export function findInvariantViolations(database: Database, files?: FileStore): Promise<string[]> {
    return database.runTransaction(async (transaction) => {
        const violations: string[] = [];
        for (const [violation, sql] of Object.entries(QUERIES_BY_VIOLATION)) {
            const rows = await transaction.selectRows(sql);
            violations.push(...rows.map((row) => `${violation}: ${JSON.stringify(row)}`));
        }
        violations.push(...(await findNameViolations(transaction)));
        violations.push(...(files ? await findFileViolations(transaction, files) : []));
        return violations;
    });
}

async function findNameViolations(queryable: Queryable): Promise<string[]> {
    const rows = await queryable.selectRows<{ entry: string }>(
        "SELECT conceptId || ' ' || kind || ' ' || nameKey AS entry FROM conceptNames",
    );
    const indexedEntries = new Set(rows.map((row) => row.entry));
    const titleKeys = new Set<string>();
    const violations: string[] = [];
    for (const concept of await selectRecords(queryable, "concept", "WHERE mergedInto IS NULL")) {
        if (titleKeys.has(getNameKey(concept.title))) {
            violations.push(`Two concepts share a title key: ${concept.title}`);
        }
        titleKeys.add(getNameKey(concept.title));
        if (
            !listNameKeys(concept).every(({ kind, nameKey }) => indexedEntries.has(`${concept.id} ${kind} ${nameKey}`))
        ) {
            violations.push(`Name index lacks a name: ${concept.title}`);
        }
    }
    return violations;
}

async function findFileViolations(queryable: Queryable, files: FileStore): Promise<string[]> {
    const rows = await queryable.selectRows<{ fileRef: string }>(
        "SELECT fileRef FROM articles WHERE fileRef IS NOT NULL",
    );
    const referencedFileRefs = new Set(rows.map((row) => row.fileRef));
    const fileRefs = await files.listFileRefs();
    return fileRefs
        .filter((fileRef) => !referencedFileRefs.has(fileRef))
        .map((fileRef) => `File has no article: ${fileRef}`);
}
