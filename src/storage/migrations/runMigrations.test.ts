import { runMigrations } from "@/storage/migrations/runMigrations";
import { createNodeSqliteDriver } from "@test/createNodeSqliteDriver";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

test("applies only the migrations above the stored version", async () => {
    const driver = createNodeSqliteDriver();
    await runMigrations(driver, [CREATE_NOTES]);

    await runMigrations(driver, [CREATE_NOTES, "ALTER TABLE notes ADD COLUMN rating INTEGER DEFAULT 3"]);

    expect(await driver.executeStatement("SELECT * FROM notes", [])).toEqual([{ text: "kept", rating: 3 }]);
});

test("leaves the data unchanged when a migration fails halfway", async () => {
    const driver = createNodeSqliteDriver();

    await expect(runMigrations(driver, [CREATE_NOTES, "DELETE FROM notes; INVALID SQL"])).rejects.toThrow("syntax");

    expect(await driver.executeStatement("SELECT * FROM notes", [])).toEqual([{ text: "kept" }]);
});

test("refuses a database written by a newer release", async () => {
    const driver = createNodeSqliteDriver();
    await driver.executeScript("PRAGMA user_version = 2");

    await expect(runMigrations(driver, [CREATE_NOTES])).rejects.toMatchObject({ code: "databaseTooNew" });
});
