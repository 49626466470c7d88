function getCountStatement(row: "old" | "new", increment: number): string {
    return `
        INSERT INTO articleCounts VALUES (iif(${row}.status = 'done', ifnull(${row}.outputLang, ''), ''), ${increment})
        ON CONFLICT DO UPDATE SET articleCount = articleCount + excluded.articleCount;`;
}

// The text columns come last, so that a query for the other columns reads none of their overflow pages.
export const ARTICLE_SCHEMA = `
    CREATE TABLE articles (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        contentUpdatedAt INTEGER NOT NULL,
        contentUserUpdatedAt INTEGER NOT NULL,
        kind TEXT NOT NULL,
        title TEXT NOT NULL,
        originalTitle TEXT,
        titleOrigin TEXT NOT NULL,
        sourceUrl TEXT,
        normalizedUrl TEXT,
        -- Device-local: the normalized URL at which the fetch ended, when it was redirected.
        normalizedRedirectUrl TEXT,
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
    CREATE INDEX articlesByRedirectUrl ON articles (normalizedRedirectUrl) WHERE normalizedRedirectUrl IS NOT NULL;
    CREATE INDEX doneArticlesByOutputLang ON articles (outputLang, createdAt, id) WHERE status = 'done';
    CREATE INDEX unfinishedArticlesByDevice ON articles (processingDeviceId) WHERE status NOT IN ('done', 'failed');

    -- doneLang is the outputLang of an article whose status is 'done', and '' for every other article.
    CREATE TABLE articleCounts (doneLang TEXT PRIMARY KEY, articleCount INTEGER NOT NULL) STRICT, WITHOUT ROWID;
    CREATE TRIGGER countInsertedArticle AFTER INSERT ON articles BEGIN
        ${getCountStatement("new", 1)}
    END;
    CREATE TRIGGER countUpdatedArticle AFTER UPDATE OF status, outputLang ON articles BEGIN
        ${getCountStatement("old", -1)}
        ${getCountStatement("new", 1)}
    END;
    CREATE TRIGGER countDeletedArticle AFTER DELETE ON articles BEGIN
        ${getCountStatement("old", -1)}
    END;

    -- Files that the worker has to delete. A reserved file is being written, and its article is about to commit.
    CREATE TABLE unreferencedFiles (fileRef TEXT PRIMARY KEY, isReserved INTEGER NOT NULL) STRICT, WITHOUT ROWID;
    CREATE TRIGGER referenceInsertedFile AFTER INSERT ON articles WHEN new.fileRef IS NOT NULL BEGIN
        DELETE FROM unreferencedFiles WHERE fileRef = new.fileRef;
    END;
    CREATE TRIGGER referenceUpdatedFile AFTER UPDATE OF fileRef ON articles WHEN new.fileRef IS NOT old.fileRef BEGIN
        DELETE FROM unreferencedFiles WHERE fileRef = new.fileRef;
        INSERT INTO unreferencedFiles SELECT old.fileRef, 0 WHERE old.fileRef IS NOT NULL ON CONFLICT DO NOTHING;
    END;
    CREATE TRIGGER dereferenceDeletedFile AFTER DELETE ON articles WHEN old.fileRef IS NOT NULL BEGIN
        INSERT INTO unreferencedFiles VALUES (old.fileRef, 0) ON CONFLICT DO NOTHING;
    END;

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
