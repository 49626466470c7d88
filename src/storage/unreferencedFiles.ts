import type { Queryable, Transaction } from "@/storage/database";
import { selectValues } from "@/storage/selectValues";

/** Records a file that is about to be written. A trigger removes the row when an article refers to the file. */
export async function reserveFile(transaction: Transaction, fileRef: string): Promise<void> {
    await transaction.runStatement("INSERT INTO unreferencedFiles (fileRef, isReserved) VALUES (?, 1)", [fileRef]);
}

/** Marks for deletion the files whose article never committed. Call it only at launch, when no write is in progress. */
export async function releaseFileReservations(transaction: Transaction): Promise<void> {
    await transaction.runStatement("UPDATE unreferencedFiles SET isReserved = 0 WHERE isReserved = 1");
}

/** Returns the files that are due for deletion. */
export function listUnreferencedFiles(queryable: Queryable): Promise<string[]> {
    return selectValues(queryable, "SELECT fileRef FROM unreferencedFiles WHERE isReserved = 0");
}

/** Removes the row of a file that has been deleted. */
export async function removeUnreferencedFile(transaction: Transaction, fileRef: string): Promise<void> {
    await transaction.runStatement("DELETE FROM unreferencedFiles WHERE fileRef = ?", [fileRef]);
}
