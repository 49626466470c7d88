import type { Article } from "@/models/article";
import type { Queryable, Transaction } from "@/storage/database";

/**
 * A passage's ID is `articleNumber * PASSAGE_ID_STRIDE + ordinal`, so a query derives the article from an index
 * entry without a join. Ordinal 0 is the passage that holds only the titles.
 */
export const PASSAGE_ID_STRIDE = 2 ** 18;

export type IndexedFields = Pick<Article, "title" | "originalTitle" | "originalText" | "translatedText" | "createdAt">;

export type PassageRow = {
    id: number;
    checksum: number;
    isTranslation: boolean;
    codePointOffset: number;
    codePointCount: number;
    /** Tokens separated by spaces. */
    titleTokens: string;
    bodyTokens: string;
};

/** Returns the fields of an article that the index is built from. */
export function findIndexedFields(queryable: Queryable, articleId: string): Promise<IndexedFields | null> {
    return queryable.selectFirstRow(
        "SELECT title, originalTitle, originalText, translatedText, createdAt FROM articles WHERE id = ?",
        [articleId],
    );
}

/** Assigns the article its range of passage IDs, unless it has one, and returns the first ID. */
export async function saveIndexedArticle(
    transaction: Transaction,
    articleId: string,
    createdAt: number,
): Promise<number> {
    const row = await transaction.selectFirstRow<{ articleNumber: number }>(
        `INSERT INTO indexedArticles (articleId, createdAt) VALUES (?, ?)
         ON CONFLICT (articleId) DO UPDATE SET createdAt = excluded.createdAt
         RETURNING articleNumber`,
        [articleId, createdAt],
    );
    if (!row) {
        throw new Error(`The upsert into indexedArticles returned no row for articleId "${articleId}"`);
    }
    return row.articleNumber * PASSAGE_ID_STRIDE;
}

/** Releases the article's range of passage IDs. Its passages must have been deleted. */
export async function deleteIndexedArticle(transaction: Transaction, articleId: string): Promise<void> {
    await transaction.runStatement("DELETE FROM indexedArticles WHERE articleId = ?", [articleId]);
}

/** Returns the first ID of the article's range, or null when the article is not indexed. */
export async function findTitlePassageId(queryable: Queryable, articleId: string): Promise<number | null> {
    const row = await queryable.selectFirstRow<{ articleNumber: number }>(
        "SELECT articleNumber FROM indexedArticles WHERE articleId = ?",
        [articleId],
    );
    return row && row.articleNumber * PASSAGE_ID_STRIDE;
}

/** Returns the checksum of each stored passage of one article, by passage ID. */
export async function getPassageChecksums(queryable: Queryable, titlePassageId: number): Promise<Map<number, number>> {
    const rows = await queryable.selectRows<Pick<PassageRow, "id" | "checksum">>(
        "SELECT id, checksum FROM passages WHERE id >= ? AND id < ?",
        [titlePassageId, titlePassageId + PASSAGE_ID_STRIDE],
    );
    return new Map(rows.map((row) => [row.id, row.checksum]));
}

/** Stores passages and their index entries. */
export async function insertPassages(transaction: Transaction, rows: PassageRow[]): Promise<void> {
    await transaction.runStatement(
        `INSERT INTO passages (id, checksum, isTranslation, codePointOffset, codePointCount, titleTokens, bodyTokens)
         VALUES ${rows.map(() => "(?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
        rows.flatMap((row) => [
            row.id,
            row.checksum,
            Number(row.isTranslation),
            row.codePointOffset,
            row.codePointCount,
            row.titleTokens,
            row.bodyTokens,
        ]),
    );
    await transaction.runStatement(
        `INSERT INTO passageIndex (rowid, title, body) VALUES ${rows.map(() => "(CAST(? AS INTEGER), ?, ?)").join(", ")}`,
        rows.flatMap((row) => [row.id, row.titleTokens, row.bodyTokens]),
    );
}

/** Deletes passages and their index entries. */
export async function deletePassages(transaction: Transaction, passageIds: number[]): Promise<void> {
    if (passageIds.length === 0) {
        return;
    }
    for (const tableName of ["passageIndex", "passages"]) {
        await transaction.runStatement(`DELETE FROM ${tableName} WHERE rowid IN (SELECT value FROM json_each(?))`, [
            JSON.stringify(passageIds),
        ]);
    }
}
