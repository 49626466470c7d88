function getCountStatement(row: "old" | "new", increment: number): string {
    return `
        INSERT INTO jobCounts VALUES (${row}.state, ${row}.lane, ${row}.isRegeneration, ${increment})
        ON CONFLICT DO UPDATE SET jobCount = jobCount + excluded.jobCount;`;
}

export const JOB_SCHEMA = `
    CREATE TABLE jobs (
        id TEXT PRIMARY KEY,
        articleId TEXT UNIQUE REFERENCES articles (id) ON DELETE CASCADE,
        conceptId TEXT UNIQUE REFERENCES concepts (id) ON DELETE CASCADE,
        step TEXT NOT NULL,
        lane TEXT NOT NULL,
        state TEXT NOT NULL DEFAULT 'pending',
        priority INTEGER NOT NULL,
        outputLang TEXT,
        isRegeneration INTEGER NOT NULL DEFAULT 0,
        attemptCount INTEGER NOT NULL DEFAULT 0,
        nextAttemptAt INTEGER NOT NULL DEFAULT 0,
        errorCode TEXT,
        createdAt INTEGER NOT NULL,
        CHECK ((articleId IS NULL) <> (conceptId IS NULL))
    ) STRICT;
    CREATE INDEX jobsByRunOrder ON jobs (state, lane, nextAttemptAt, priority, articleId IS NULL, createdAt DESC);
    CREATE INDEX delayedJobs ON jobs (nextAttemptAt) WHERE nextAttemptAt > 0;
    CREATE INDEX jobsWithError ON jobs (state, createdAt) WHERE errorCode IS NOT NULL;

    CREATE TABLE jobResults (
        jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        key TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (jobId, key)
    ) STRICT;

    CREATE TABLE jobCounts (
        state TEXT NOT NULL,
        lane TEXT NOT NULL,
        isRegeneration INTEGER NOT NULL,
        jobCount INTEGER NOT NULL,
        PRIMARY KEY (state, lane, isRegeneration)
    ) STRICT, WITHOUT ROWID;
    CREATE TRIGGER countInsertedJob AFTER INSERT ON jobs BEGIN
        ${getCountStatement("new", 1)}
    END;
    CREATE TRIGGER countUpdatedJob AFTER UPDATE OF state, lane ON jobs BEGIN
        ${getCountStatement("old", -1)}
        ${getCountStatement("new", 1)}
    END;
    CREATE TRIGGER countDeletedJob AFTER DELETE ON jobs BEGIN
        ${getCountStatement("old", -1)}
    END;

    -- One row: the number of jobs that the latest "Regenerate all" enqueued.
    CREATE TABLE regeneration (totalCount INTEGER NOT NULL) STRICT;
    INSERT INTO regeneration VALUES (0);
`;
