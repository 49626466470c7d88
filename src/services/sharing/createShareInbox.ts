import { Directory, File, Paths } from "expo-file-system";

import type { ShareInbox } from "@/models/shareInbox";
import { deleteIfExists } from "@/services/files/fileOperations";
import { subscribeToShareIntents } from "@/services/sharing/subscribeToShareIntents";

// targets/share/Inbox.swift uses the same names.
const INBOX_DIRECTORY_NAME = "inbox";
const PREFERENCES_FILE_NAME = "share-preferences.json";

/** Creates the `ShareInbox` over the app's only App Group. Android has no App Group, so its inbox stays empty. */
export function createShareInbox(): ShareInbox {
    const [container = Paths.cache] = Object.values(Paths.appleSharedContainers);
    const inbox = new Directory(container, INBOX_DIRECTORY_NAME);

    return {
        async listEntryIds() {
            const entries = inbox.exists ? inbox.list() : [];
            return entries.filter((entry) => entry instanceof Directory).map((entry) => entry.name);
        },
        async readEntryFile(entryId, fileName) {
            const file = new File(inbox, entryId, fileName);
            return file.exists ? file.text() : null;
        },
        getEntryFileUri: (entryId, fileName) => new File(inbox, entryId, fileName).uri,
        getEntryModificationTime: async (entryId) => new Directory(inbox, entryId).info().modificationTime ?? null,
        deleteEntry: async (entryId) => deleteIfExists(new Directory(inbox, entryId)),
        writeExtensionPreferences: async (preferences) =>
            new File(container, PREFERENCES_FILE_NAME).write(JSON.stringify(preferences)),
        subscribeToShares: subscribeToShareIntents,
    };
}
