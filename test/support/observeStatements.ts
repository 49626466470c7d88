import type { SqliteDriver } from "@/models/sqliteDriver";

/** Wraps `driver` so that `onStatement` runs before each statement. When it throws, the statement fails. */
export function observeStatements(driver: SqliteDriver, onStatement: (sql: string) => void): SqliteDriver {
    return {
        ...driver,
        async executeScript(sql) {
            onStatement(sql);
            return driver.executeScript(sql);
        },
        async executeStatement(sql, parameters) {
            onStatement(sql);
            return driver.executeStatement(sql, parameters);
        },
    };
}
