import { randomUUID } from "node:crypto";

import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import type { Database } from "@/storage/database";
import { openDatabase } from "@/storage/openDatabase";
import { createNodeSqliteDriver } from "@test/createNodeSqliteDriver";

/** Opens a migrated in-memory database after its first launch, with English as the generation language. */
export async function createTestDatabase(
    overrides: Partial<Parameters<typeof openDatabase>[0]> = {},
): Promise<Database> {
    const database = await openDatabase({
        openSqliteDriver: async () => createNodeSqliteDriver(),
        createId: randomUUID,
        getCurrentTime: () => Date.now(),
        ...overrides,
    });
    await completeFirstLaunch(database, "en-US");
    return database;
}
