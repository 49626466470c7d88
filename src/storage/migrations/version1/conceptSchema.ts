// The long columns come last, so that a list query reads none of their overflow pages.
const RECORD_TABLES = `
    CREATE TABLE concepts (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        -- Device-local count of conceptSources rows, maintained by triggers.
        sourceCount INTEGER NOT NULL DEFAULT 0,
        isVisible INTEGER GENERATED ALWAYS AS (hidden = 0 AND mergedInto IS NULL AND sourceCount > 0) STORED,
        title TEXT NOT NULL,
        englishTitle TEXT NOT NULL,
        lang TEXT NOT NULL,
        hidden INTEGER NOT NULL,
        userEdited INTEGER NOT NULL,
        isSummaryUserWritten INTEGER NOT NULL,
        mergedInto TEXT,
        createdAt INTEGER NOT NULL,
        aliases TEXT NOT NULL,
        keyPoints TEXT NOT NULL,
        summary TEXT NOT NULL,
        absorbedConceptIds TEXT NOT NULL,
        summaryArticleIds TEXT NOT NULL
    ) STRICT;
    CREATE INDEX conceptsByUpdatedAt ON concepts (updatedAt, id) WHERE isVisible = 1;
    CREATE INDEX conceptsBySourceCount ON concepts (sourceCount, updatedAt, id) WHERE isVisible = 1;
    CREATE INDEX conceptsByMergeTarget ON concepts (mergedInto) WHERE mergedInto IS NOT NULL;
    CREATE INDEX hiddenConceptsByTitle ON concepts (title) WHERE hidden = 1 AND mergedInto IS NULL;

    CREATE TABLE conceptSources (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        conceptId TEXT NOT NULL,
        articleId TEXT NOT NULL,
        ordinal INTEGER NOT NULL,
        blockIndex INTEGER NOT NULL,
        excerpt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX conceptSourcesByConcept ON conceptSources (conceptId, ordinal, articleId);
    CREATE INDEX conceptSourcesByArticle ON conceptSources (articleId, conceptId);

    CREATE TABLE conceptLinks (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        fromId TEXT NOT NULL,
        toId TEXT NOT NULL,
        proposedByArticleIds TEXT NOT NULL
    ) STRICT;
    CREATE INDEX conceptLinksByFromId ON conceptLinks (fromId, toId);
    CREATE INDEX conceptLinksByToId ON conceptLinks (toId, fromId);
`;

// These tables are device-local and derived from the records.
const DERIVED_TABLES = `
    CREATE TABLE conceptNames (
        nameKey TEXT NOT NULL,
        kind TEXT NOT NULL,
        conceptId TEXT NOT NULL REFERENCES concepts (id) ON DELETE CASCADE,
        PRIMARY KEY (nameKey, kind, conceptId)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX conceptNamesByConcept ON conceptNames (conceptId);

    CREATE TABLE conceptSearchTexts (
        conceptId TEXT PRIMARY KEY REFERENCES concepts (id) ON DELETE CASCADE,
        namesText TEXT NOT NULL,
        keyPointsText TEXT NOT NULL
    ) STRICT;

    CREATE TABLE conceptBatches (
        conceptId TEXT NOT NULL REFERENCES concepts (id) ON DELETE CASCADE,
        articleIds TEXT NOT NULL,
        keyPoints TEXT NOT NULL,
        batchKey TEXT NOT NULL
    ) STRICT;
    CREATE INDEX conceptBatchesByConcept ON conceptBatches (conceptId);

    -- One row in each direction for every two concepts that share a source.
    CREATE TABLE conceptOverlaps (
        conceptId TEXT NOT NULL,
        otherConceptId TEXT NOT NULL,
        sharedSourceCount INTEGER NOT NULL,
        PRIMARY KEY (conceptId, otherConceptId)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE conceptCounts (visibleCount INTEGER NOT NULL) STRICT;
    INSERT INTO conceptCounts VALUES (0);
`;

const COUNT_TRIGGERS = `
    -- A pulled concept can arrive after its sources.
    CREATE TRIGGER countInsertedConcept AFTER INSERT ON concepts BEGIN
        UPDATE concepts SET sourceCount = (SELECT count(*) FROM conceptSources WHERE conceptId = new.id)
        WHERE id = new.id;
    END;
    CREATE TRIGGER countUpdatedConcept AFTER UPDATE ON concepts WHEN new.isVisible <> old.isVisible BEGIN
        UPDATE conceptCounts SET visibleCount = visibleCount + new.isVisible - old.isVisible;
    END;
    CREATE TRIGGER countDeletedConcept AFTER DELETE ON concepts BEGIN
        UPDATE conceptCounts SET visibleCount = visibleCount - old.isVisible;
    END;

    CREATE TRIGGER countInsertedSource AFTER INSERT ON conceptSources BEGIN
        UPDATE concepts SET sourceCount = sourceCount + 1 WHERE id = new.conceptId;
        INSERT INTO conceptOverlaps
        SELECT new.conceptId, conceptId, 1 FROM conceptSources
        WHERE articleId = new.articleId AND conceptId <> new.conceptId
        UNION ALL
        SELECT conceptId, new.conceptId, 1 FROM conceptSources
        WHERE articleId = new.articleId AND conceptId <> new.conceptId
        ON CONFLICT DO UPDATE SET sharedSourceCount = sharedSourceCount + 1;
    END;
    CREATE TRIGGER countDeletedSource AFTER DELETE ON conceptSources BEGIN
        UPDATE concepts SET sourceCount = sourceCount - 1 WHERE id = old.conceptId;
        UPDATE conceptOverlaps SET sharedSourceCount = sharedSourceCount - 1
        WHERE conceptId = old.conceptId
            AND otherConceptId IN (SELECT conceptId FROM conceptSources WHERE articleId = old.articleId);
        UPDATE conceptOverlaps SET sharedSourceCount = sharedSourceCount - 1
        WHERE otherConceptId = old.conceptId
            AND conceptId IN (SELECT conceptId FROM conceptSources WHERE articleId = old.articleId);
    END;
    CREATE TRIGGER deleteEmptyOverlap AFTER UPDATE ON conceptOverlaps WHEN new.sharedSourceCount = 0 BEGIN
        DELETE FROM conceptOverlaps WHERE conceptId = new.conceptId AND otherConceptId = new.otherConceptId;
    END;
`;

export const CONCEPT_SCHEMA = [RECORD_TABLES, DERIVED_TABLES, COUNT_TRIGGERS].join("\n");
