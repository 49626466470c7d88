import {
    MANIFEST_FILE_NAME,
    type SharedItem,
    type ShareExtensionPreferences,
    type ShareInbox,
    type ShareManifest,
} from "@/models/shareInbox";
import type { MemoryFileStore } from "@dev/standIns/createMemoryFileStore";

type ContentByFileName = Record<string, string | Uint8Array>;

export type MemoryShareInbox = ShareInbox & {
    /** Writes an entry as the iOS share extension does. The app imports it on its next foreground. */
    addEntry(entryId: string, manifest: ShareManifest, attachments?: ContentByFileName): void;
    /** Writes arbitrary files, to simulate an incomplete or malformed entry. */
    writeEntryFiles(entryId: string, contentByFileName: ContentByFileName): void;
    /** Delivers a share as Android does. The running app saves it and shows its "Saved" sheet. */
    deliverShare(items: SharedItem[]): void;
    getExtensionPreferences(): ShareExtensionPreferences | null;
};

/** Creates a `ShareInbox` that keeps the files of its entries in `files`, from where the app can copy them. */
export function createMemoryShareInbox({ bytesByUri }: Pick<MemoryFileStore, "bytesByUri">): MemoryShareInbox {
    const modificationTimesByEntryId = new Map<string, number>();
    const shareListeners = new Set<(items: SharedItem[]) => void>();
    let extensionPreferences: ShareExtensionPreferences | null = null;

    function writeEntryFiles(entryId: string, contentByFileName: ContentByFileName): void {
        modificationTimesByEntryId.set(entryId, Date.now());
        for (const [fileName, content] of Object.entries(contentByFileName)) {
            const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
            bytesByUri.set(getEntryFileUri(entryId, fileName), bytes);
        }
    }

    return {
        writeEntryFiles,
        addEntry: (entryId, manifest, attachments) =>
            writeEntryFiles(entryId, { ...attachments, [MANIFEST_FILE_NAME]: JSON.stringify(manifest) }),
        deliverShare: (items) => shareListeners.forEach((listener) => listener(items)),
        getExtensionPreferences: () => extensionPreferences,
        getEntryFileUri,
        listEntryIds: async () => [...modificationTimesByEntryId.keys()],
        getEntryModificationTime: async (entryId) => modificationTimesByEntryId.get(entryId) ?? null,
        async readEntryFile(entryId, fileName) {
            const bytes = bytesByUri.get(getEntryFileUri(entryId, fileName));
            return bytes ? new TextDecoder().decode(bytes) : null;
        },
        async deleteEntry(entryId) {
            modificationTimesByEntryId.delete(entryId);
            for (const uri of [...bytesByUri.keys()]) {
                if (uri.startsWith(getEntryFileUri(entryId, ""))) {
                    bytesByUri.delete(uri);
                }
            }
        },
        async writeExtensionPreferences(preferences) {
            extensionPreferences = preferences;
        },
        subscribeToShares(listener) {
            shareListeners.add(listener);
            return () => {
                shareListeners.delete(listener);
            };
        },
    };
}

function getEntryFileUri(entryId: string, fileName: string): string {
    return `file:///inbox/${entryId}/${fileName}`;
}
