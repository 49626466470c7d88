// A receipt outlives its article, so that an entry whose deletion was interrupted cannot revive a deleted article.
export const SHARE_SCHEMA = `
    CREATE TABLE shareReceipts (
        itemId TEXT PRIMARY KEY,
        articleId TEXT NOT NULL,
        addedTagIds TEXT NOT NULL,
        tagRevision INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX shareReceiptsByArticle ON shareReceipts (articleId);
`;
