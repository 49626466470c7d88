export type SqlValue = string | number | null;

/** One SQLite connection. `Database` serializes all calls, so a driver needs no locking of its own. */
export interface SqliteDriver {
    /** Executes one or more statements without parameters. */
    executeScript(sql: string): Promise<void>;
    /** Executes one statement with positional parameters and returns its rows, if it produces any. */
    executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
    closeConnection(): Promise<void>;
}
