import type { SqliteDriver } from "@/models/sqliteDriver";

const WRITE_STATEMENT = /^\s*(?:INSERT|UPDATE|DELETE|REPLACE|COMMIT)/i;

/** "termination" also rejects every later statement, as if the process had ended. "diskFull" rejects one write. */
export type DatabaseFault = { type: "termination" | "diskFull"; writeIndex: number };

/** Wraps `driver` so that one of its writes can be made to fail. A commit counts as a write. */
export function createFaultyDriver(driver: SqliteDriver) {
    let fault: DatabaseFault | null = null;
    let writeCount = 0;

    function checkStatement(sql: string): void {
        if (fault?.type === "termination" && writeCount > fault.writeIndex) {
            throw new Error("The process was terminated");
        }
        if (WRITE_STATEMENT.test(sql) && writeCount++ === fault?.writeIndex) {
            throw new Error("database or disk is full");
        }
    }

    return {
        ...({
            async executeScript(sql) {
                checkStatement(sql);
                return driver.executeScript(sql);
            },
            async executeStatement(sql, parameters) {
                checkStatement(sql);
                return driver.executeStatement(sql, parameters);
            },
            closeConnection: () => driver.closeConnection(),
        } satisfies SqliteDriver),
        /** Sets or clears the fault, and restarts the count of writes. */
        setFault(nextFault: DatabaseFault | null): void {
            fault = nextFault;
            writeCount = 0;
        },
        getWriteCount: () => writeCount,
    };
}
