import type { Transaction } from "@/storage/database";
import { listOutboxEntries } from "@/storage/outbox";
import { deleteRecord, findRecord, insertRecord, updateRecord } from "@/storage/records";
import { findTombstone } from "@/storage/tombstones";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";

function insertThread(transaction: Transaction) {
    return insertRecord(transaction, "chatThread", { id: "thread", title: "Tides", createdAt: 1 }, "user");
}

async function createDatabaseWithClock() {
    const clock = { time: 1000 };
    return { clock, database: await createTestDatabase({ getCurrentTime: () => clock.time }) };
}

test("commits a change together with its outbox entry", async () => {
    const database = await createTestDatabase();

    await database.runTransaction(insertThread);

    expect(await listOutboxEntries(database, 10)).toMatchObject([{ recordType: "chatThread", recordId: "thread" }]);
});

test("rolls back the outbox entry together with its change", async () => {
    const database = await createTestDatabase();

    const commit = database.runTransaction(async (transaction) => {
        await insertThread(transaction);
        throw new Error("Simulated failure");
    });

    await expect(commit).rejects.toThrow("Simulated failure");
    expect(await listOutboxEntries(database, 10)).toEqual([]);
});

test("stamps an edit later than the version that it replaces when the clock is behind", async () => {
    const { clock, database } = await createDatabaseWithClock();
    await database.runTransaction(insertThread);
    clock.time = 500;

    await database.runTransaction((transaction) =>
        updateRecord(transaction, "chatThread", "thread", { title: "Waves" }, "user"),
    );

    expect(await findRecord(database, "chatThread", "thread")).toMatchObject({ updatedAt: 1001, userUpdatedAt: 1001 });
});

test("leaves a tombstone without the record's content", async () => {
    const { clock, database } = await createDatabaseWithClock();
    await database.runTransaction(insertThread);
    clock.time = 2000;

    await database.runTransaction((transaction) => deleteRecord(transaction, "chatThread", "thread", "user"));

    expect(await findTombstone(database, "chatThread", "thread")).toEqual({
        id: "thread",
        updatedAt: 2000,
        userUpdatedAt: 2000,
        mergedInto: null,
    });
});

test.each([
    [{ title: "Waves" }, "user", { userUpdatedAt: 2000, contentUpdatedAt: 1000, contentUserUpdatedAt: 1000 }],
    [
        { originalText: "Fetched." },
        "system",
        { userUpdatedAt: 1000, contentUpdatedAt: 2000, contentUserUpdatedAt: 1000 },
    ],
    [{ originalText: "Pasted." }, "user", { userUpdatedAt: 2000, contentUpdatedAt: 2000, contentUserUpdatedAt: 2000 }],
] as const)("stamps the article change %j of origin %s", async (changes, origin, expectedTimestamps) => {
    const { clock, database } = await createDatabaseWithClock();
    const { id } = await insertTestArticle(database);
    clock.time = 2000;

    await database.runTransaction((transaction) => updateRecord(transaction, "article", id, changes, origin));

    expect(await findRecord(database, "article", id)).toMatchObject({ updatedAt: 2000, ...expectedTimestamps });
});
