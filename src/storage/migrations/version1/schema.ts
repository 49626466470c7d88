import { ARTICLE_SCHEMA } from "@/storage/migrations/version1/articleSchema";
import { CHAT_SCHEMA } from "@/storage/migrations/version1/chatSchema";
import { CONCEPT_SCHEMA } from "@/storage/migrations/version1/conceptSchema";
import { JOB_SCHEMA } from "@/storage/migrations/version1/jobSchema";
import { SEARCH_SCHEMA } from "@/storage/migrations/version1/searchSchema";
import { SHARE_SCHEMA } from "@/storage/migrations/version1/shareSchema";
import { SYNC_SCHEMA } from "@/storage/migrations/version1/syncSchema";
import { TAG_SCHEMA } from "@/storage/migrations/version1/tagSchema";

const SETTINGS_SCHEMA = `
    CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;

// Tables of synced records have no foreign keys: a cascade would delete a record without writing its tombstone.
export const VERSION_1_SCHEMA = [
    SETTINGS_SCHEMA,
    ARTICLE_SCHEMA,
    CONCEPT_SCHEMA,
    TAG_SCHEMA,
    CHAT_SCHEMA,
    JOB_SCHEMA,
    SEARCH_SCHEMA,
    SHARE_SCHEMA,
    SYNC_SCHEMA,
].join("\n");
