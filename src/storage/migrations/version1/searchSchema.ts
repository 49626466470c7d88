// passageIndex stores its tokens, because secure-delete needs them to erase a row's entries. A contentless table
// only marks the row as deleted, and the words of a deleted article would stay in the file until a later merge.
export const SEARCH_SCHEMA = `
    CREATE TABLE indexedArticles (
        articleNumber INTEGER PRIMARY KEY,
        articleId TEXT NOT NULL UNIQUE,
        createdAt INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE passages (
        id INTEGER PRIMARY KEY,
        checksum INTEGER NOT NULL,
        isTranslation INTEGER NOT NULL,
        codePointOffset INTEGER NOT NULL,
        codePointCount INTEGER NOT NULL
    ) STRICT;

    CREATE VIRTUAL TABLE passageIndex USING fts5 (title, body, tokenize = "ascii tokenchars '+#%'", prefix = '1');
    INSERT INTO passageIndex (passageIndex, rank) VALUES ('secure-delete', 1);
`;
