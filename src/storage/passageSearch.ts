import type { Excerpt } from "@/models/chat";
import type { Queryable } from "@/storage/database";
import { PASSAGE_ID_STRIDE } from "@/storage/passages";

const TITLE_WEIGHT = 2;
const BODY_WEIGHT = 1;
/** A passage gains this share of the best score of its article, because an answer often continues in another passage. */
const ARTICLE_SCORE_WEIGHT = 0.5;

export type MatchingPassage = { id: number; isTranslation: 0 | 1 };

/** Returns the articles in which every expression matches some passage: title matches first, then the newest. */
export async function listMatchingArticleIds(
    queryable: Queryable,
    { matchExpressions, tagId, limit }: { matchExpressions: string[]; tagId: string | null; limit: number },
): Promise<string[]> {
    const termQuery = `
        SELECT rowid / ${PASSAGE_ID_STRIDE} AS articleNumber, min(rowid) % ${PASSAGE_ID_STRIDE} = 0 AS isTitleMatch
        FROM passageIndex WHERE passageIndex MATCH ? GROUP BY articleNumber`;
    const tagCondition = "WHERE articleId IN (SELECT articleId FROM tagMemberships WHERE tagId = ?)";
    const rows = await queryable.selectRows<{ articleId: string }>(
        `SELECT articleId
         FROM (
             SELECT articleNumber, min(isTitleMatch) AS isTitleMatch
             FROM (${matchExpressions.map(() => termQuery).join(" UNION ALL ")})
             GROUP BY articleNumber HAVING count(*) = ${matchExpressions.length}
         ) CROSS JOIN indexedArticles USING (articleNumber)
         ${tagId === null ? "" : tagCondition}
         ORDER BY isTitleMatch DESC, createdAt DESC, articleId DESC LIMIT ?`,
        [...matchExpressions, ...(tagId === null ? [] : [tagId]), limit],
    );
    return rows.map((row) => row.articleId);
}

/** Returns the passages of one article that `matchExpression` matches, in text order. */
export function listMatchingPassages(
    queryable: Queryable,
    titlePassageId: number,
    matchExpression: string,
): Promise<MatchingPassage[]> {
    // A driver can bind a number as REAL, and FTS5 seeks only to an INTEGER rowid.
    return queryable.selectRows(
        `SELECT id, isTranslation FROM passageIndex CROSS JOIN passages ON id = passageIndex.rowid
         WHERE passageIndex MATCH ? AND passageIndex.rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
         ORDER BY passageIndex.rowid`,
        [matchExpression, titlePassageId, titlePassageId + PASSAGE_ID_STRIDE - 1],
    );
}

/** Returns the text passages with the best BM25 scores, best first. `tokens` holds the title and body tokens. */
export function rankPassages(
    queryable: Queryable,
    matchExpression: string,
    limit: number,
): Promise<{ id: number; tokens: string }[]> {
    return queryable.selectRows(
        `SELECT id, title || ' ' || body AS tokens
         FROM (
             SELECT rowid AS id, -bm25(passageIndex, ${TITLE_WEIGHT}, ${BODY_WEIGHT}) AS score FROM passageIndex
             WHERE passageIndex MATCH ? AND rowid % ${PASSAGE_ID_STRIDE} <> 0
             ORDER BY score DESC LIMIT ?
         ) CROSS JOIN passageIndex ON passageIndex.rowid = id
         ORDER BY score + ${ARTICLE_SCORE_WEIGHT} * max(score) OVER (PARTITION BY id / ${PASSAGE_ID_STRIDE}) DESC, id`,
        [matchExpression, limit],
    );
}

/** Reads the text of each passage from its article, in the order of `passageIds`. */
export function readPassages(queryable: Queryable, passageIds: number[]): Promise<Excerpt[]> {
    return queryable.selectRows(
        `SELECT articleId, title AS articleTitle,
                substr(iif(isTranslation, ifnull(translatedText, ''), originalText), codePointOffset + 1, codePointCount)
                    AS text
         FROM json_each(?) AS requested
         CROSS JOIN passages ON passages.id = requested.value
         CROSS JOIN indexedArticles ON articleNumber = passages.id / ${PASSAGE_ID_STRIDE}
         CROSS JOIN articles ON articles.id = articleId
         ORDER BY requested.key`,
        [JSON.stringify(passageIds)],
    );
}
