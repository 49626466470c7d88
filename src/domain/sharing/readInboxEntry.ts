import { CodedError } from "@/models/errors";
import {
    MANIFEST_FILE_NAME,
    shareManifestSchema,
    type ItemManifest,
    type SharedItem,
    type ShareInbox,
    type ShareManifest,
} from "@/models/shareInbox";

/** Returns an entry's manifest, or null while the entry is incomplete. Throws `CodedError` when it is malformed. */
export async function readManifest(inbox: ShareInbox, entryId: string): Promise<ShareManifest | null> {
    const manifestJson = await inbox.readEntryFile(entryId, MANIFEST_FILE_NAME);
    try {
        return manifestJson === null ? null : shareManifestSchema.parse(JSON.parse(manifestJson));
    } catch (cause) {
        throw new CodedError("manifestInvalid", `The manifest of entryId "${entryId}" is malformed`, { cause });
    }
}

/** Resolves the attachment that `manifest` names. */
export async function readSharedItem(inbox: ShareInbox, entryId: string, manifest: ItemManifest): Promise<SharedItem> {
    const { title } = manifest;
    switch (manifest.kind) {
        case "text":
            return { kind: "text", title, text: manifest.text };
        case "url": {
            const html = manifest.fileName ? await inbox.readEntryFile(entryId, manifest.fileName) : null;
            return { kind: "url", title, url: manifest.url, html: html ?? undefined };
        }
        default: {
            const { kind, fileName, url, audioDurationSeconds } = manifest;
            return { kind, title, url, audioDurationSeconds, fileUri: inbox.getEntryFileUri(entryId, fileName) };
        }
    }
}
