import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { serializeError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import type { RecordingDraft } from "@/models/settings";
import type { Database } from "@/storage/database";
import { getSettings, updateSettings } from "@/storage/settings";

/** Stores the recording that is in progress, or null once it has been saved or discarded. */
export function setRecordingDraft(database: Database, recordingDraft: RecordingDraft | null): Promise<void> {
    return database.runTransaction((transaction) => updateSettings(transaction, { recordingDraft }));
}

/**
 * Saves the recording during which the app was terminated, as iOS can do in a long phone call.
 * When saving fails, the draft stays for the next launch, unless its file is gone.
 */
export async function recoverRecordingDraft(database: Database, files: FileStore): Promise<void> {
    const { recordingDraft } = await getSettings(database);
    if (recordingDraft === null) {
        return;
    }
    try {
        await saveFileArticle(database, files, { kind: "audio", ...recordingDraft });
        await files.deleteTemporaryFile(recordingDraft.sourceUri);
    } catch (error) {
        if (serializeError(error).code !== "fileUnreadable") {
            throw error;
        }
    }
    await setRecordingDraft(database, null);
}
