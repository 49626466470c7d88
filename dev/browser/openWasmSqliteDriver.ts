import type { Database as WasmDatabase, PreparedStatement, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { get, set, type UseStore } from "idb-keyval";

import type { SqliteDriver } from "@/models/sqliteDriver";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

const SNAPSHOT_KEY = "snapshot";

/** A snapshot copies the whole database, so the delay before the next one grows with the size of the last. */
const SNAPSHOT_BYTES_PER_DELAY_MS = 20_000;

/** Opens an in-memory database from the snapshot in `store`, and writes a new snapshot shortly after each commit. */
export async function openWasmSqliteDriver(sqlite: Sqlite3Static, store: UseStore): Promise<SqliteDriver> {
    const connection = openConnection(sqlite, await get<Uint8Array>(SNAPSHOT_KEY, store));
    const statementsBySql = new Map<string, PreparedStatement>();
    const enqueueTask = createSerialQueue();
    let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
    let snapshotDelayMs = 0;

    async function saveSnapshot(): Promise<void> {
        clearTimeout(snapshotTimer);
        snapshotTimer = undefined;
        // An open transaction ends with COMMIT or ROLLBACK, and either schedules the next snapshot.
        if (!connection.isOpen() || sqlite.capi.sqlite3_txn_state(connection, "main") !== sqlite.capi.SQLITE_TXN_NONE) {
            return;
        }
        const bytes = sqlite.capi.sqlite3_js_db_export(connection);
        snapshotDelayMs = bytes.length / SNAPSHOT_BYTES_PER_DELAY_MS;
        await set(SNAPSHOT_KEY, bytes, store);
    }

    return {
        async executeScript(sql) {
            connection.exec(sql);
            snapshotTimer ??= setTimeout(() => enqueueTask(saveSnapshot).catch(console.error), snapshotDelayMs);
        },
        async executeStatement(sql, parameters) {
            const statement = statementsBySql.get(sql) ?? connection.prepare(sql);
            statementsBySql.set(sql, statement);
            // bind rejects an empty array.
            if (parameters.length > 0) {
                statement.bind(parameters);
            }
            const rows = [];
            try {
                while (statement.step()) {
                    rows.push(statement.get({}));
                }
            } finally {
                statement.reset();
            }
            return rows;
        },
        async closeConnection() {
            await enqueueTask(saveSnapshot);
            connection.close();
        },
    };
}

function openConnection({ oo1, capi, wasm }: Sqlite3Static, snapshot: Uint8Array | undefined): WasmDatabase {
    const connection = new oo1.DB(":memory:");
    if (snapshot) {
        const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
        const pointer = wasm.allocFromTypedArray(snapshot);
        connection.checkRc(
            capi.sqlite3_deserialize(connection, "main", pointer, snapshot.length, snapshot.length, flags),
        );
    }
    return connection;
}
