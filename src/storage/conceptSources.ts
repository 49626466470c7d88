import type { Concept, ConceptReference, ConceptSource, SourceWithArticle } from "@/models/concept";
import type { Queryable } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { selectCount } from "@/storage/selectValues";

/** Returns the source records of a concept by ordinal. */
export function listSourcesByConcept(queryable: Queryable, conceptId: string): Promise<ConceptSource[]> {
    return selectRecords(queryable, "conceptSource", "WHERE conceptId = ? ORDER BY ordinal, articleId", [conceptId]);
}

/** Returns the source records of an article, those of hidden concepts included. */
export function listSourcesByArticle(queryable: Queryable, articleId: string): Promise<ConceptSource[]> {
    return selectRecords(queryable, "conceptSource", "WHERE articleId = ? ORDER BY conceptId", [articleId]);
}

/** Returns the ID of every concept that an article feeds, hidden concepts included. */
export async function listConceptIdsByArticle(queryable: Queryable, articleId: string): Promise<string[]> {
    const sources = await listSourcesByArticle(queryable, articleId);
    return sources.map((source) => source.conceptId);
}

/** Returns the sources of a concept by ordinal. A source whose article has not been pulled yet is left out. */
export async function listSourcesWithArticles(queryable: Queryable, conceptId: string): Promise<SourceWithArticle[]> {
    // typeof() reads only the row header, so the article text stays on disk.
    const rows = await queryable.selectRows<Omit<SourceWithArticle, "isTranslated"> & { isTranslated: number }>(
        `SELECT articleId, ordinal, excerpt, title, kind, sourceUrl, audioDurationSeconds, originalLang, outputLang,
            createdAt, typeof(translatedText) = 'text' AS isTranslated
         FROM conceptSources JOIN articles ON articles.id = articleId
         WHERE conceptId = ? ORDER BY ordinal, articleId`,
        [conceptId],
    );
    return rows.map((row) => ({ ...row, isTranslated: row.isTranslated === 1 }));
}

/** Returns the sources of a concept whose excerpt is not a substring of their article's organized text. */
export function listMisalignedSources(queryable: Queryable, conceptId: string): Promise<ConceptSource[]> {
    return selectRecords(
        queryable,
        "conceptSource",
        `JOIN articles ON articles.id = articleId
         WHERE conceptId = ? AND instr(coalesce(translatedText, originalText), excerpt) = 0`,
        [conceptId],
    );
}

/** Returns the ordinal that sorts after every source of a concept. */
export async function getNextSourceOrdinal(queryable: Queryable, conceptId: string): Promise<number> {
    const row = await queryable.selectFirstRow<{ ordinal: number }>(
        "SELECT ordinal FROM conceptSources WHERE conceptId = ? ORDER BY ordinal DESC LIMIT 1",
        [conceptId],
    );
    return row ? row.ordinal + 1 : 0;
}

/** Returns true when at least one source record refers to `conceptId`. */
export async function hasSources(queryable: Queryable, conceptId: string): Promise<boolean> {
    const row = await queryable.selectFirstRow("SELECT 1 FROM conceptSources WHERE conceptId = ? LIMIT 1", [conceptId]);
    return row !== null;
}

/** Returns the visible concepts that an article feeds, in the order of their passages. */
export function listArticleConcepts(queryable: Queryable, articleId: string): Promise<ConceptReference[]> {
    return queryable.selectRows(
        `SELECT concepts.id, title, lang FROM conceptSources CROSS JOIN concepts ON concepts.id = conceptId
         WHERE articleId = ? AND isVisible = 1 ORDER BY blockIndex, title`,
        [articleId],
    );
}

/** Returns the number of visible concepts whose only source is `articleId`. */
export function countConceptsRemovedWithArticle(queryable: Queryable, articleId: string): Promise<number> {
    return selectCount(
        queryable,
        `SELECT count(*) FROM conceptSources CROSS JOIN concepts ON concepts.id = conceptId
         WHERE articleId = ? AND isVisible = 1 AND sourceCount = 1`,
        [articleId],
    );
}

/** Returns true when an article that `deviceId` processes is a source of `concept` but not of its summary. */
export async function hasUnsummarizedLocalSource(
    queryable: Queryable,
    concept: Concept,
    deviceId: string,
): Promise<boolean> {
    const row = await queryable.selectFirstRow(
        `SELECT 1 FROM conceptSources CROSS JOIN articles ON articles.id = articleId
         WHERE conceptId = ? AND articleId NOT IN (SELECT value FROM json_each(?)) AND processingDeviceId = ? LIMIT 1`,
        [concept.id, JSON.stringify(concept.summaryArticleIds), deviceId],
    );
    return row !== null;
}
