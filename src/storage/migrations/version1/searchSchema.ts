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
        codePointCount INTEGER NOT NULL,
        -- Snippets and the ranking for chat read the tokens, which a contentless index does not return.
        titleTokens TEXT NOT NULL,
        bodyTokens TEXT NOT NULL
    ) STRICT;

    CREATE VIRTUAL TABLE passageIndex USING fts5 (
        title, body, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#%'", prefix = '1'
    );
`;
