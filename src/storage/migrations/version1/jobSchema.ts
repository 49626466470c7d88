export const JOB_SCHEMA = `
    CREATE TABLE jobs (
        id TEXT PRIMARY KEY,
        articleId TEXT UNIQUE REFERENCES articles (id) ON DELETE CASCADE,
        conceptId TEXT UNIQUE REFERENCES concepts (id) ON DELETE CASCADE,
        step TEXT NOT NULL,
        state TEXT NOT NULL,
        priority INTEGER NOT NULL,
        outputLang TEXT,
        attemptCount INTEGER NOT NULL,
        nextAttemptAt INTEGER NOT NULL,
        errorCode TEXT,
        createdAt INTEGER NOT NULL,
        CHECK ((articleId IS NULL) <> (conceptId IS NULL))
    ) STRICT;

    CREATE TABLE jobResults (
        jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        key TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (jobId, key)
    ) STRICT;
`;
