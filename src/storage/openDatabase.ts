import type { Services } from "@/models/services";
import { createDatabase, type Database } from "@/storage/database";
import { runMigrations } from "@/storage/migrations/runMigrations";

// secure_delete overwrites the content of deleted rows, so that a deleted article is not recoverable from the file.
// recursive_triggers makes INSERT OR REPLACE fire delete triggers, which maintain the cached counts.
const CONNECTION_PRAGMAS = `
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA recursive_triggers = ON;
`;

/** Opens and migrates the database. After a failure, the connection is closed and the stored data is unchanged. */
export async function openDatabase(
    services: Pick<Services, "openSqliteDriver" | "createId" | "getCurrentTime">,
): Promise<Database> {
    const driver = await services.openSqliteDriver();
    try {
        await driver.executeScript(CONNECTION_PRAGMAS);
        await runMigrations(driver);
    } catch (error) {
        await driver.closeConnection();
        throw error;
    }
    return createDatabase(driver, services);
}
