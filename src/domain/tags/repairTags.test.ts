import { repairTags } from "@/domain/tags/repairTags";
import { saveArticleTag } from "@/domain/tags/saveArticleTag";
import type { Tag } from "@/models/tag";
import type { Database } from "@/storage/database";
import { insertRecord } from "@/storage/records";
import { listHiddenTags } from "@/storage/tags";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { listTagCounts } from "@test/factories/tagFactories";

let database: Database;

beforeEach(async () => {
    database = await createTestDatabase();
});

/** Writes a tag with one article as a pull can: children before their parents, and without device-local columns. */
async function pullTag(fields: Pick<Tag, "id" | "name"> & Partial<Tag>): Promise<void> {
    const articleId = `article-${fields.id}`;
    await database.runTransaction(async (transaction) => {
        await saveArticleTag(transaction, { articleId, tagId: fields.id, auto: true, removed: false }, "system");
        await insertRecord(
            transaction,
            "tag",
            { englishName: null, formerNames: [], hidden: false, mergedInto: null, ...fields },
            "system",
        );
    });
    await insertTestArticle(database, { id: articleId });
}

function runRepair(tagIds: string[]): Promise<void> {
    return database.runTransaction((transaction) => repairTags(transaction, tagIds));
}

test("merges tags whose names differ only in case", async () => {
    await pullTag({ id: "b", name: "baking" });
    await pullTag({ id: "a", name: "Baking" });

    await runRepair(["b", "a"]);

    expect(await listTagCounts(database)).toEqual([["Baking", 2]]);
});

test("keeps a tag hidden when another device created the same name", async () => {
    await pullTag({ id: "a", name: "Baking" });
    await pullTag({ id: "b", name: "Baking", hidden: true });

    await runRepair(["a", "b"]);

    expect(await listHiddenTags(database)).toEqual([{ id: "a", name: "Baking", articleCount: 2 }]);
});

test("leaves one tag after opposite merges", async () => {
    await pullTag({ id: "a", name: "Baking", mergedInto: "b" });
    await pullTag({ id: "b", name: "Food", mergedInto: "a" });

    await runRepair(["b", "a"]);

    expect(await listTagCounts(database)).toEqual([["Baking", 2]]);
});

test("completes a merge whose target arrives in a later pull", async () => {
    await pullTag({ id: "a", name: "Baking", mergedInto: "b" });
    await runRepair(["a", "b"]);
    await pullTag({ id: "b", name: "Food" });

    await runRepair(["b"]);

    expect(await listTagCounts(database)).toEqual([["Food", 2]]);
});

test("changes no record when it runs again", async () => {
    await pullTag({ id: "a", name: "Baking" });
    await pullTag({ id: "b", name: "Baking" });
    await runRepair(["a", "b"]);
    const changeListener = jest.fn();
    database.subscribeToChanges(changeListener);

    await runRepair(["a", "b"]);

    expect(changeListener).not.toHaveBeenCalled();
});
