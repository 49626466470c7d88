import { z } from "zod";

import type { Language } from "@/models/language";
import { timestampSchema } from "@/models/record";
import type { Appearance } from "@/models/settings";
import type { Unsubscribe } from "@/utils/async/createObservableValue";

export const MANIFEST_FILE_NAME = "manifest.json";

/** The name of a file in the entry's own directory. */
const fileNameSchema = z.string().regex(/^\w+(\.\w+)?$/);

const entrySchema = z.object({ version: z.literal(1), createdAt: timestampSchema });

const itemSchema = entrySchema.extend({ title: z.string().optional() });

const tagSelectionSchema = z.object({
    /** The entry IDs of the items that were shared together. */
    itemIds: z.array(z.string()),
    /** The complete selection. It replaces every selection of the same share that has a lower `revision`. */
    tagNames: z.array(z.string()),
    revision: z.int().positive(),
});

export type TagSelection = z.infer<typeof tagSelectionSchema>;

/**
 * The manifest of an inbox entry, as targets/share/Manifest.swift encodes it. An entry never changes once it has a
 * manifest, because the app may import and delete it at any time. Each change in the tag picker is a further entry.
 */
export const shareManifestSchema = z.discriminatedUnion("kind", [
    itemSchema.extend({ kind: z.literal("url"), url: z.string(), fileName: fileNameSchema.optional() }),
    itemSchema.extend({ kind: z.literal("text"), text: z.string() }),
    itemSchema.extend({
        kind: z.enum(["pdf", "photo", "audio"]),
        fileName: fileNameSchema,
        /** The address of a PDF that was shared from a browser. */
        url: z.string().optional(),
        audioDurationSeconds: z.number().nonnegative().optional(),
    }),
    entrySchema.extend({ kind: z.literal("tags"), ...tagSelectionSchema.shape }),
]);

export type ShareManifest = z.infer<typeof shareManifestSchema>;

export type ItemManifest = Exclude<ShareManifest, { kind: "tags" }>;

/** One thing that another app shared. */
export type SharedItem = { title?: string } & (
    | { kind: "url"; url: string; html?: string }
    | { kind: "text"; text: string }
    | { kind: "pdf" | "photo" | "audio"; fileUri: string; url?: string; audioDurationSeconds?: number }
    | { kind: "unsupported" }
);

/** What the share extension reads from the app. It mirrors targets/share/Preferences.swift. */
export type ShareExtensionPreferences = {
    /** Null while the interface follows the device language. */
    interfaceLang: Language | null;
    appearance: Appearance;
    /** The visible tags, most used first. */
    tagNames: string[];
};

/** The channel through which shared items reach the app. */
export interface ShareInbox {
    /** Returns the ID of each entry that the iOS share extension wrote, complete or not. */
    listEntryIds(): Promise<string[]>;
    /** Returns the content of a UTF-8 file of an entry, or null when the file does not exist. */
    readEntryFile(entryId: string, fileName: string): Promise<string | null>;
    getEntryFileUri(entryId: string, fileName: string): string;
    /** Returns milliseconds since the Unix epoch, or null when the time is unknown. */
    getEntryModificationTime(entryId: string): Promise<number | null>;
    deleteEntry(entryId: string): Promise<void>;
    writeExtensionPreferences(preferences: ShareExtensionPreferences): Promise<void>;
    /** Reports each share that Android delivers to the app itself, starting with the one that launched it. */
    subscribeToShares(listener: (items: SharedItem[]) => void): Unsubscribe;
}
