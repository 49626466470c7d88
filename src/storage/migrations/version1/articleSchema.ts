// The text columns come last, so that a query for the other columns reads none of their overflow pages.
export const ARTICLE_SCHEMA = `
    CREATE TABLE articles (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        kind TEXT NOT NULL,
        title TEXT NOT NULL,
        originalTitle TEXT,
        titleOrigin TEXT NOT NULL,
        sourceUrl TEXT,
        normalizedUrl TEXT,
        fileRef TEXT,
        audioDurationSeconds REAL,
        spokenLang TEXT,
        originalLang TEXT,
        outputLang TEXT,
        status TEXT NOT NULL,
        errorCode TEXT,
        organizedCharacterCount INTEGER,
        processingDeviceId TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        summaryPoints TEXT NOT NULL,
        originalText TEXT NOT NULL,
        translatedText TEXT
    ) STRICT;
    CREATE INDEX articlesByCreatedAt ON articles (createdAt, id);
    CREATE INDEX articlesByNormalizedUrl ON articles (normalizedUrl) WHERE normalizedUrl IS NOT NULL;

    CREATE TABLE corrections (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        articleId TEXT NOT NULL,
        text TEXT NOT NULL,
        applied INTEGER NOT NULL,
        createdAt INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX correctionsByArticle ON corrections (articleId, createdAt);
`;
