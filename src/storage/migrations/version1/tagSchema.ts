export const TAG_SCHEMA = `
    CREATE TABLE tags (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        name TEXT NOT NULL,
        formerNames TEXT NOT NULL,
        hidden INTEGER NOT NULL,
        mergedInto TEXT
    ) STRICT;

    CREATE TABLE articleTags (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        articleId TEXT NOT NULL,
        tagId TEXT NOT NULL,
        auto INTEGER NOT NULL,
        removed INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX articleTagsByArticle ON articleTags (articleId);
    CREATE INDEX articleTagsByTag ON articleTags (tagId);
`;
