export const CHAT_SCHEMA = `
    CREATE TABLE chatThreads (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        title TEXT NOT NULL,
        createdAt INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE chatMessages (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        threadId TEXT NOT NULL,
        role TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        text TEXT NOT NULL,
        segments TEXT NOT NULL,
        citations TEXT NOT NULL
    ) STRICT;
    CREATE INDEX chatMessagesByThread ON chatMessages (threadId, createdAt);
`;
