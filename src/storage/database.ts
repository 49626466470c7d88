import type { EntityChange } from "@/models/recordTypes";
import type { Services } from "@/models/services";
import type { SqliteDriver, SqlValue } from "@/models/sqliteDriver";
import type { Unsubscribe } from "@/utils/async/createObservableValue";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

/** Read access. Both `Database` and `Transaction` provide it. */
export interface Queryable {
    selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
    selectFirstRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Queryable {
    /** The time at which the transaction began. */
    readonly timestamp: number;
    createId(): string;
    runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
    /** Adds `change` to the list that listeners receive after the commit. */
    reportChange(change: EntityChange): void;
}

type ChangeListener = (changes: EntityChange[]) => void;

export interface Database extends Queryable {
    /**
     * Commits when `operation` resolves and rolls back when it rejects.
     * `operation` must use only its `transaction`: a call on the `Database` waits for the commit and deadlocks.
     */
    runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    subscribeToChanges(listener: ChangeListener): Unsubscribe;
    closeConnection(): Promise<void>;
}

/** Wraps one connection in a queue, so that no query joins or observes another caller's open transaction. */
export function createDatabase(
    driver: SqliteDriver,
    services: Pick<Services, "createId" | "getCurrentTime">,
): Database {
    const enqueueTask = createSerialQueue();
    const listeners = new Set<ChangeListener>();

    async function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
        return (await driver.executeStatement(sql, parameters)) as Row[];
    }

    async function selectFirstRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null> {
        const rows = await selectRows<Row>(sql, parameters);
        return rows[0] ?? null;
    }

    async function runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
        await driver.executeStatement(sql, parameters);
    }

    async function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
        const changes: EntityChange[] = [];
        const result = await runAtomically(driver, () =>
            operation({
                timestamp: services.getCurrentTime(),
                createId: services.createId,
                selectRows,
                selectFirstRow,
                runStatement,
                reportChange: (change) => changes.push(change),
            }),
        );
        if (changes.length > 0) {
            notifyListeners(listeners, changes);
        }
        return result;
    }

    return {
        selectRows: (sql, parameters) => enqueueTask(() => selectRows(sql, parameters)),
        selectFirstRow: (sql, parameters) => enqueueTask(() => selectFirstRow(sql, parameters)),
        runTransaction: (operation) => enqueueTask(() => runTransaction(operation)),
        closeConnection: () => enqueueTask(() => driver.closeConnection()),
        subscribeToChanges(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}

/** Runs `operation` between BEGIN IMMEDIATE and COMMIT, and rolls back when it or the commit fails. */
export async function runAtomically<Result>(driver: SqliteDriver, operation: () => Promise<Result>): Promise<Result> {
    await driver.executeScript("BEGIN IMMEDIATE");
    try {
        const result = await operation();
        await driver.executeScript("COMMIT");
        return result;
    } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails. `error` is the cause.
        await Promise.allSettled([driver.executeScript("ROLLBACK")]);
        throw error;
    }
}

function notifyListeners(listeners: Set<ChangeListener>, changes: EntityChange[]): void {
    for (const listener of [...listeners]) {
        try {
            listener(changes);
        } catch (error) {
            // The transaction has committed, so its caller must not receive a rejection.
            console.error("A database change listener threw", error);
        }
    }
}
