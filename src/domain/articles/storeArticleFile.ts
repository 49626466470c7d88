import type { FileStore } from "@/models/fileStore";
import type { Database } from "@/storage/database";
import { reserveFile } from "@/storage/unreferencedFiles";

/**
 * Calls `writeAndCommit` with a new `fileRef`. It must write that file, then commit the article that refers to it.
 * The file is deleted when `writeAndCommit` rejects, and at the next launch when the app is terminated in between.
 */
export async function storeArticleFile<Result>(
    { database, files, extension }: { database: Database; files: FileStore; extension: string },
    writeAndCommit: (fileRef: string) => Promise<Result>,
): Promise<Result> {
    const fileRef = await database.runTransaction(async (transaction) => {
        const newFileRef = `${transaction.createId()}.${extension}`;
        await reserveFile(transaction, newFileRef);
        return newFileRef;
    });
    try {
        return await writeAndCommit(fileRef);
    } catch (error) {
        await files.deleteFile(fileRef);
        throw error;
    }
}
