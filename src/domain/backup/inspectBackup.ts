import { readBackup, type BackupSource, type BackupSummary } from "@/domain/backup/readBackup";

/** Validates the whole file without touching the library, and returns what it holds. Rejects with a `BackupError`. */
export function inspectBackup(source: BackupSource): Promise<BackupSummary> {
    return readBackup(source);
}
