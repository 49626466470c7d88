export const CONCEPT_SCHEMA = `
    CREATE TABLE concepts (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        -- Device-local count of conceptSources rows, maintained by triggers.
        sourceCount INTEGER NOT NULL DEFAULT 0,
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
        summary TEXT NOT NULL
    ) STRICT;

    CREATE TABLE conceptSources (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        conceptId TEXT NOT NULL,
        articleId TEXT NOT NULL,
        ordinal INTEGER NOT NULL,
        excerpt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX conceptSourcesByConcept ON conceptSources (conceptId, ordinal, articleId);
    CREATE INDEX conceptSourcesByArticle ON conceptSources (articleId, conceptId);
    CREATE TRIGGER incrementSourceCount AFTER INSERT ON conceptSources BEGIN
        UPDATE concepts SET sourceCount = sourceCount + 1 WHERE id = new.conceptId;
    END;
    CREATE TRIGGER decrementSourceCount AFTER DELETE ON conceptSources BEGIN
        UPDATE concepts SET sourceCount = sourceCount - 1 WHERE id = old.conceptId;
    END;

    CREATE TABLE conceptLinks (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        fromId TEXT NOT NULL,
        toId TEXT NOT NULL,
        isModelProposed INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX conceptLinksByFromId ON conceptLinks (fromId);
    CREATE INDEX conceptLinksByToId ON conceptLinks (toId);
`;
