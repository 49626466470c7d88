import BetterSqlite3 from "better-sqlite3";

import type { SqliteDriver } from "@/models/sqliteDriver";

/** Opens a database file, a serialized database, or by default an empty in-memory database. */
export function openNodeConnection(source: string | Buffer = ":memory:"): BetterSqlite3.Database {
    return new BetterSqlite3(source);
}

/**
 * Adapts a better-sqlite3 connection. Closing the driver leaves `connection` open, so that a second driver over the
 * same connection simulates a restart.
 */
export function createNodeSqliteDriver(connection = openNodeConnection()): SqliteDriver {
    return {
        executeScript: (sql) => rethrowInCurrentRealm(() => void connection.exec(sql)),
        executeStatement: (sql, parameters) =>
            rethrowInCurrentRealm(() => {
                const statement = connection.prepare(sql);
                if (statement.reader) {
                    return statement.all(parameters);
                }
                statement.run(parameters);
                return [];
            }),
        async closeConnection() {
            if (connection.inTransaction) {
                connection.exec("ROLLBACK");
            }
        },
    };
}

// The native addon keeps the Error class of the first Jest test file, which `rejects.toThrow` does not recognize.
async function rethrowInCurrentRealm<Result>(operation: () => Result): Promise<Result> {
    try {
        return operation();
    } catch (error) {
        throw new Error(String(error), { cause: error });
    }
}
