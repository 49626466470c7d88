import type { FileStore } from "@/models/fileStore";
import type { Database } from "@/storage/database";
import { listUnreferencedFiles, removeUnreferencedFile } from "@/storage/unreferencedFiles";

/** Deletes the files of deleted articles. A file stays listed until it is gone, so termination leaves none behind. */
export async function deleteUnreferencedFiles(database: Database, files: FileStore): Promise<void> {
    for (const fileRef of await listUnreferencedFiles(database)) {
        await files.deleteFile(fileRef);
        await database.runTransaction((transaction) => removeUnreferencedFile(transaction, fileRef));
    }
}
