import { createHash } from "node:crypto";

import { startDevice, type Device, type StoredData } from "@test/reliability/startDevice";

const WRITE_STATEMENT = /^\s*(?:INSERT|UPDATE|DELETE|REPLACE|COMMIT)/i;

export type Operation = (device: Device) => Promise<unknown>;

/** `isOperationDone` is false when the user has not seen the operation succeed, and will repeat it. */
type Termination = { writeIndex: number; storedData: StoredData; isOperationDone: boolean };

/**
 * Runs `operation` and its background work without a fault. Before each write, records what a termination would leave:
 * the last committed database, the files and the cloud. Writes that would leave the same data yield one entry.
 */
export async function recordTerminations(initialData: StoredData, operation: Operation) {
    const device = await startDevice(initialData);
    const terminationsByKey = new Map<string, Termination>();
    let databaseBytes = device.connection.serialize();
    let isOperationDone = false;
    let writeCount = 0;
    device.listener.onStatement = (sql) => {
        if (sql.startsWith("BEGIN")) {
            databaseBytes = device.connection.serialize();
        } else if (WRITE_STATEMENT.test(sql)) {
            const storedData = { ...device.copyFilesAndCloud(), databaseBytes };
            terminationsByKey.set(getDataKey(storedData), { writeIndex: writeCount++, storedData, isOperationDone });
        }
    };
    await operation(device);
    isOperationDone = true;
    const { state } = await device.finishRun();
    return { state, writeCount, terminations: [...terminationsByKey.values()] };
}

/** Launches the app after `termination`, and returns the final state. */
export async function resumeAfterTermination({ storedData, isOperationDone }: Termination, operation: Operation) {
    const device = await startDevice(storedData);
    if (!isOperationDone) {
        await operation(device);
    }
    return (await device.finishRun()).state;
}

/** Fails the write at `writeIndex`, and returns the final state. The user repeats an operation that was rejected. */
export async function runWithFailingWrite(initialData: StoredData, operation: Operation, writeIndex: number) {
    const device = await startDevice(initialData);
    let writeCount = 0;
    device.listener.onStatement = (sql) => {
        if (WRITE_STATEMENT.test(sql) && writeCount++ === writeIndex) {
            throw new Error("database or disk is full");
        }
    };
    await operation(device).catch(() => operation(device));
    return (await device.finishRun()).state;
}

function getDataKey({ databaseBytes, bytesByUri, cloud }: Required<StoredData>): string {
    return [createHash("sha1").update(databaseBytes).digest("hex"), cloud.lastSequence, ...bytesByUri.keys()].join();
}
