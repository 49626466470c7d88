import { File, Paths, type Directory } from "expo-file-system";

import { InputError } from "@/models/errors";
import { BYTES_PER_MEGABYTE } from "@/models/limits";

/** A file system refuses writes before its reported free space reaches zero. */
const RESERVED_DISK_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Deletes a file or a directory tree. Succeeds when it does not exist. */
export function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

/** Deletes the file at `uri` if it is in the cache directory. A file anywhere else is not the app's to delete. */
export function deleteCachedFile(uri: string): void {
    if (uri.startsWith(Paths.cache.uri)) {
        deleteIfExists(new File(uri));
    }
}

/** Runs `writeBytes`, which adds `byteCount` bytes to `destination`. A failure leaves no partial file. */
export async function runFileWrite(
    destination: File,
    byteCount: number,
    writeBytes: () => Promise<void> | void,
): Promise<void> {
    try {
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        await writeBytes();
    } catch (cause) {
        deleteIfExists(destination);
        // The native error has no code and a localized message, so only the free space identifies a full disk.
        if (Paths.availableDiskSpace < byteCount + RESERVED_DISK_BYTES) {
            throw new InputError("storageFull", `No disk space for byteCount ${byteCount}`, { cause });
        }
        throw cause;
    }
}
