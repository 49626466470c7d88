const INSERT_MEMBERSHIP = `
    INSERT INTO tagMemberships (articleId, tagId, articleCreatedAt)
    SELECT id, NEW.tagId, createdAt FROM articles WHERE id = NEW.articleId AND NOT NEW.removed;
`;

const DELETE_MEMBERSHIP = "DELETE FROM tagMemberships WHERE articleId = OLD.articleId AND tagId = OLD.tagId;";

// Triggers maintain tagMemberships and tags.articleCount, because a pull writes the three tables in any order.
const MEMBERSHIP_SCHEMA = `
    CREATE TABLE tagMemberships (
        articleId TEXT NOT NULL REFERENCES articles (id) ON DELETE CASCADE,
        tagId TEXT NOT NULL,
        articleCreatedAt INTEGER NOT NULL,
        PRIMARY KEY (articleId, tagId)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX tagMembershipsByTag ON tagMemberships (tagId, articleCreatedAt, articleId);

    CREATE TRIGGER addTagMembership AFTER INSERT ON articleTags BEGIN ${INSERT_MEMBERSHIP} END;
    CREATE TRIGGER deleteTagMembership AFTER DELETE ON articleTags BEGIN ${DELETE_MEMBERSHIP} END;
    CREATE TRIGGER updateTagMembership AFTER UPDATE OF removed ON articleTags BEGIN
        ${DELETE_MEMBERSHIP}
        ${INSERT_MEMBERSHIP}
    END;
    CREATE TRIGGER addTagMembershipsOfArticle AFTER INSERT ON articles BEGIN
        INSERT INTO tagMemberships (articleId, tagId, articleCreatedAt)
        SELECT articleId, tagId, NEW.createdAt FROM articleTags WHERE articleId = NEW.id AND NOT removed;
    END;
    CREATE TRIGGER updateTagMembershipsOfArticle AFTER UPDATE OF createdAt ON articles BEGIN
        UPDATE tagMemberships SET articleCreatedAt = NEW.createdAt WHERE articleId = NEW.id;
    END;

    CREATE TRIGGER incrementTagArticleCount AFTER INSERT ON tagMemberships BEGIN
        UPDATE tags SET articleCount = articleCount + 1 WHERE id = NEW.tagId;
    END;
    CREATE TRIGGER decrementTagArticleCount AFTER DELETE ON tagMemberships BEGIN
        UPDATE tags SET articleCount = articleCount - 1 WHERE id = OLD.tagId;
    END;
    CREATE TRIGGER initializeTagArticleCount AFTER INSERT ON tags BEGIN
        UPDATE tags SET articleCount = (SELECT COUNT(*) FROM tagMemberships WHERE tagId = NEW.id) WHERE id = NEW.id;
    END;
`;

export const TAG_SCHEMA = `
    -- nameKey, englishNameKey and articleCount are device-local.
    CREATE TABLE tags (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        userUpdatedAt INTEGER NOT NULL,
        name TEXT NOT NULL,
        englishName TEXT,
        formerNames TEXT NOT NULL,
        hidden INTEGER NOT NULL,
        mergedInto TEXT,
        nameKey TEXT NOT NULL DEFAULT '',
        englishNameKey TEXT,
        articleCount INTEGER NOT NULL DEFAULT 0
    ) STRICT;
    CREATE INDEX tagsByNameKey ON tags (nameKey);
    CREATE INDEX tagsByEnglishNameKey ON tags (englishNameKey);
    CREATE INDEX tagsByMergeTarget ON tags (mergedInto) WHERE mergedInto IS NOT NULL;
    CREATE INDEX tagsByArticleCount ON tags (hidden, articleCount DESC, nameKey) WHERE mergedInto IS NULL;

    CREATE TABLE tagFormerNames (
        tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
        nameKey TEXT NOT NULL,
        PRIMARY KEY (tagId, nameKey)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX tagFormerNamesByNameKey ON tagFormerNames (nameKey);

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

    ${MEMBERSHIP_SCHEMA}
`;
