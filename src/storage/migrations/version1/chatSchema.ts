export const CHAT_SCHEMA = `
    CREATE TABLE chatThreads (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        title TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        -- Device-local sort key, maintained by triggers, so that a new message never conflicts with a rename.
        lastMessageAt INTEGER NOT NULL DEFAULT 0
    ) STRICT;
    CREATE INDEX chatThreadsByLastMessage ON chatThreads (lastMessageAt, id);

    CREATE TABLE chatMessages (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        threadId TEXT NOT NULL,
        role TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        lang TEXT,
        errorCode TEXT,
        text TEXT NOT NULL,
        segments TEXT NOT NULL,
        citations TEXT NOT NULL
    ) STRICT;
    CREATE INDEX chatMessagesByThread ON chatMessages (threadId, createdAt, id);

    CREATE TRIGGER advanceLastMessageAt AFTER INSERT ON chatMessages BEGIN
        UPDATE chatThreads SET lastMessageAt = max(lastMessageAt, new.createdAt) WHERE id = new.threadId;
    END;
    -- A sync can deliver the messages before their thread.
    CREATE TRIGGER initializeLastMessageAt AFTER INSERT ON chatThreads BEGIN
        UPDATE chatThreads
        SET lastMessageAt = ifnull((SELECT max(createdAt) FROM chatMessages WHERE threadId = new.id), new.createdAt)
        WHERE id = new.id;
    END;
`;
