import type { RetrievedExcerpt } from "@/models/chat";
import type { Queryable } from "@/storage/database";
import { PASSAGE_ID_STRIDE } from "@/storage/passages";
import { selectValues } from "@/storage/selectValues";

const TITLE_WEIGHT = 2;
const BODY_WEIGHT = 1;

/** `tokens` holds the title and body tokens, separated by spaces. */
export type RankedPassage = { id: number; articleNumber: number; score: number; tokens: string };

export type MatchingPassage = { id: number; isTranslation: 0 | 1 };

/** Returns the articles in which every expression matches some passage: title matches first, then the newest. */
export function listMatchingArticleIds(
    queryable: Queryable,
    { matchExpressions, tagId, limit }: { matchExpressions: string[]; tagId: string | null; limit: number },
): Promise<string[]> {
    const termQuery = `
        SELECT rowid / ${PASSAGE_ID_STRIDE} AS articleNumber, min(rowid) % ${PASSAGE_ID_STRIDE} = 0 AS isTitleMatch
        FROM passageIndex WHERE passageIndex MATCH ? GROUP BY articleNumber`;
    const tagCondition = "WHERE articleId IN (SELECT articleId FROM tagMemberships WHERE tagId = ?)";
    return selectValues(
        queryable,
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
}

/**
 * Returns the passages of one article whose own tokens match `globPattern`, in text order. It scans the stored
 * tokens, because a prefix query reads the entries of the whole library even for one article.
 */
export function listMatchingPassages(
    queryable: Queryable,
    titlePassageId: number,
    globPattern: string,
): Promise<MatchingPassage[]> {
    return queryable.selectRows(
        `SELECT id, isTranslation FROM passages
         WHERE id >= ? AND id < ? AND ' ' || iif(id % ${PASSAGE_ID_STRIDE} = 0, titleTokens, bodyTokens) || ' ' GLOB ?
         ORDER BY id`,
        [titlePassageId, titlePassageId + PASSAGE_ID_STRIDE, globPattern],
    );
}

/** Returns the text passages with the best BM25 scores, best first. */
export function rankPassages(queryable: Queryable, matchExpression: string, limit: number): Promise<RankedPassage[]> {
    return queryable.selectRows(
        `SELECT id, id / ${PASSAGE_ID_STRIDE} AS articleNumber, score, titleTokens || ' ' || bodyTokens AS tokens
         FROM (
             SELECT rowid AS id, -bm25(passageIndex, ${TITLE_WEIGHT}, ${BODY_WEIGHT}) AS score FROM passageIndex
             WHERE passageIndex MATCH ? AND rowid % ${PASSAGE_ID_STRIDE} <> 0
             ORDER BY score DESC LIMIT ?
         ) CROSS JOIN passages USING (id)
         ORDER BY score DESC, id`,
        [matchExpression, limit],
    );
}

/** Reads the text of each passage from its article, in the order of `passageIds`. */
export function readPassages(queryable: Queryable, passageIds: number[]): Promise<RetrievedExcerpt[]> {
    return queryable.selectRows(
        `SELECT articleId, title AS articleTitle, iif(isTranslation, outputLang, originalLang) AS languageTag,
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
