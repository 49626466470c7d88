import type { z } from "zod";

import { articleSchema, correctionSchema } from "@/models/article";
import { chatMessageSchema, chatThreadSchema } from "@/models/chat";
import { conceptLinkSchema, conceptSchema, conceptSourceSchema } from "@/models/concept";
import { articleTagSchema, tagSchema } from "@/models/tag";

/** The schema of every record type that is synced and backed up. `TRANSFER_ORDER` depends on the order of the keys. */
export const RECORD_SCHEMAS = {
    article: articleSchema,
    correction: correctionSchema,
    tag: tagSchema,
    articleTag: articleTagSchema,
    conceptSource: conceptSourceSchema,
    concept: conceptSchema,
    conceptLink: conceptLinkSchema,
    chatThread: chatThreadSchema,
    chatMessage: chatMessageSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

export type RecordByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** The record types, and the device-local data whose changes are also reported after a commit. */
export const ENTITY_TYPES = [...RECORD_TYPES, "job", "settings"] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];

export type EntityChange = {
    type: EntityType;
    /** The record's ID. For a job, the ID of its article or concept. For settings, the key. */
    id: string;
    operation: "insert" | "update" | "delete";
    /** The IDs of the records that a child record refers to, such as `articleId` and `tagId` of an ArticleTag. */
    parentIds?: string[];
};
