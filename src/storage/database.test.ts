import { getSettings, updateSettings } from "@/storage/settings";
import { createTestDatabase } from "@test/createTestDatabase";

async function writeAppearanceThenFail(transaction) {
    await updateSettings(transaction, { appearance: "dark" });
    throw new Error("operation failed");
}

test("rolls back a transaction whose operation rejects", async () => {
    const database = await createTestDatabase();

    await expect(database.runTransaction(writeAppearanceThenFail)).rejects.toThrow("operation failed");

    expect((await getSettings(database)).appearance).toBe("system");
});

test("hides uncommitted writes from a concurrent query", async () => {
    const database = await createTestDatabase();

    const [, settings] = await Promise.allSettled([
        database.runTransaction(writeAppearanceThenFail),
        getSettings(database),
    ]);

    expect(settings.value.appearance).toBe("system");
});

test("reports the changes of a commit to listeners", async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await database.runTransaction((transaction) => updateSettings(transaction, { appearance: "dark" }));

    expect(listener.mock.calls).toEqual([[[{ type: "settings", id: "appearance", operation: "update" }]]]);
});

test("reports no changes after a rollback", async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await Promise.allSettled([database.runTransaction(writeAppearanceThenFail)]);

    expect(listener).not.toHaveBeenCalled();
});
