export const SYNC_SCHEMA = `
    CREATE TABLE tombstones (
        recordType TEXT NOT NULL,
        id TEXT NOT NULL,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        PRIMARY KEY (recordType, id)
    ) STRICT, WITHOUT ROWID;

    -- A later change replaces the entry with a higher sequence, so a push removes only the versions that it sent.
    CREATE TABLE outbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        recordType TEXT NOT NULL,
        recordId TEXT NOT NULL,
        UNIQUE (recordType, recordId)
    ) STRICT;
`;
