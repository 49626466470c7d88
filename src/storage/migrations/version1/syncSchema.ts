export const SYNC_SCHEMA = `
    CREATE TABLE tombstones (
        recordType TEXT NOT NULL,
        id TEXT NOT NULL,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        mergedInto TEXT,
        PRIMARY KEY (recordType, id)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX tombstonesByMergeTarget ON tombstones (mergedInto) WHERE mergedInto IS NOT NULL;

    -- A later change replaces the entry with a higher sequence, so a push removes only the versions that it sent.
    CREATE TABLE outbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        recordType TEXT NOT NULL,
        recordId TEXT NOT NULL,
        -- Index in TRANSFER_ORDER.
        transferIndex INTEGER NOT NULL,
        UNIQUE (recordType, recordId)
    ) STRICT;
    CREATE INDEX outboxByTransferIndex ON outbox (transferIndex);

    -- Work that a merge leaves for later transactions. It commits with the merged records, so it survives termination.
    CREATE TABLE pendingRepairs (
        kind TEXT NOT NULL,
        recordId TEXT NOT NULL,
        PRIMARY KEY (kind, recordId)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE syncState (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        accountId TEXT,
        changeToken TEXT,
        isPullIncomplete INTEGER NOT NULL DEFAULT 0,
        disabledReason TEXT
    ) STRICT;
    INSERT INTO syncState (id) VALUES (1);
`;
