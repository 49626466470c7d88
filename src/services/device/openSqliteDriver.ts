import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteDriver } from "@/models/sqliteDriver";

/** Opens a database in the app's own container. In an App Group, iOS would terminate the app for holding its lock. */
export async function openSqliteDriver(databaseName: string): Promise<SqliteDriver> {
    const connection = await openDatabaseAsync(databaseName, {
        // With FTS5 tables, closeAsync otherwise frees statements twice (expo/expo#38168).
        finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
        executeScript: (sql) => connection.execAsync(sql),
        executeStatement: (sql, parameters) => connection.getAllAsync(sql, parameters),
        closeConnection: () => connection.closeAsync(),
    };
}
