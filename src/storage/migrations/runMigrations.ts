import { CodedError } from "@/models/errors";
import type { SqliteDriver } from "@/models/sqliteDriver";
import { runAtomically } from "@/storage/database";
import { VERSION_1_SCHEMA } from "@/storage/migrations/version1/schema";

/** The script at index n migrates schema version n to n + 1. A released script must never change. */
const MIGRATION_SCRIPTS = [VERSION_1_SCHEMA];

/** Applies each missing migration in its own transaction, and refuses a database written by a newer release. */
export async function runMigrations(driver: SqliteDriver, scripts: string[] = MIGRATION_SCRIPTS): Promise<void> {
    const [row] = (await driver.executeStatement("PRAGMA user_version", [])) as [{ user_version: number }];
    const storedVersion = row.user_version;
    if (storedVersion > scripts.length) {
        throw new CodedError(
            "databaseTooNew",
            `user_version ${storedVersion} is above the latest supported version ${scripts.length}`,
        );
    }
    for (const [index, script] of scripts.entries()) {
        if (index >= storedVersion) {
            await runAtomically(driver, () => driver.executeScript(`${script}; PRAGMA user_version = ${index + 1}`));
        }
    }
}
