export const SEARCH_SCHEMA = `
    CREATE VIRTUAL TABLE passageIndex USING fts5 (
        title, body, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1'
    );
`;
