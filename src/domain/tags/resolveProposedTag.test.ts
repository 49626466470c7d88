import { applyAutomaticTags } from "@/domain/tags/applyAutomaticTags";
import { attachTag } from "@/domain/tags/attachTag";
import { detachTag } from "@/domain/tags/detachTag";
import { insertTag } from "@/domain/tags/insertTag";
import { mergeTags } from "@/domain/tags/mergeTags";
import { renameTag } from "@/domain/tags/renameTag";
import { repairTags } from "@/domain/tags/repairTags";
import { setTagHidden } from "@/domain/tags/setTagHidden";
import type { Database } from "@/storage/database";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { getTagId, listArticleTagNames, listTagCounts } from "@test/factories/tagFactories";

let database: Database;

beforeEach(async () => {
    database = await createTestDatabase();
    await insertTestArticle(database, { id: "first" });
    await insertTestArticle(database, { id: "second" });
});

function proposeTag(articleId: string, name: string, englishName = "Baking"): Promise<void> {
    return database.runTransaction((transaction) =>
        applyAutomaticTags(transaction, articleId, [{ name, englishName }]),
    );
}

describe.each([
    ["Baking", "Backen"],
    ["Backen", "Baking"],
    ["Backen", "パン作り"],
])("when %s is proposed again as %s", (oldName, newName) => {
    beforeEach(() => proposeTag("first", oldName));

    async function proposeNewName(): Promise<void> {
        await proposeTag("second", newName);
        await proposeTag("first", newName);
    }

    test("an untouched tag is replaced", async () => {
        await proposeNewName();

        expect(await listTagCounts(database)).toEqual([[newName, 2]]);
    });

    test("a hidden tag stays hidden", async () => {
        await setTagHidden(database, await getTagId(database, oldName), true);

        await proposeNewName();

        expect(await listTagCounts(database)).toEqual([]);
    });

    test("a renamed tag keeps the user's name", async () => {
        await renameTag(database, await getTagId(database, oldName), "Oven");

        await proposeNewName();

        expect(await listTagCounts(database)).toEqual([["Oven", 2]]);
    });

    test("a merged tag leads to its target", async () => {
        await proposeTag("second", "Food", "Food");
        await mergeTags(database, await getTagId(database, oldName), await getTagId(database, "Food"));

        await proposeNewName();

        expect(await listTagCounts(database)).toEqual([["Food", 2]]);
    });

    test("a removed tag stays off its article only", async () => {
        await detachTag(database, "first", oldName);

        await proposeNewName();

        expect(await listArticleTagNames(database, "first")).toEqual([]);
        expect(await listArticleTagNames(database, "second")).toEqual([newName]);
    });

    test("a manual tag is not duplicated in the new language", async () => {
        await attachTag(database, "first", oldName);

        await proposeNewName();

        expect(await listArticleTagNames(database, "first")).toEqual([oldName]);
    });
});

test("a merge target does not split into two languages", async () => {
    await proposeTag("first", "Baking");
    await proposeTag("second", "Food", "Food");
    await mergeTags(database, await getTagId(database, "Baking"), await getTagId(database, "Food"));

    await proposeTag("second", "Essen", "Food");

    expect(await listTagCounts(database)).toEqual([["Food", 2]]);
});

test("a tag that sync merged with its duplicate is still replaced", async () => {
    await proposeTag("first", "Baking");
    await database.runTransaction(async (transaction) => {
        const duplicate = await insertTag(transaction, "Baking", "Baking");
        await repairTags(transaction, [duplicate.id]);
    });

    await proposeTag("first", "Backen");

    expect(await listTagCounts(database)).toEqual([["Backen", 1]]);
});

test("a tag that was hidden in German stays hidden after a switch back to English", async () => {
    await proposeTag("first", "Baking");
    await proposeTag("first", "Backen");
    await setTagHidden(database, await getTagId(database, "Backen"), true);

    await proposeTag("first", "Baking");

    expect(await listTagCounts(database)).toEqual([]);
});

test("hiding one of two listed translations keeps the other in use", async () => {
    await proposeTag("first", "Baking");
    await proposeTag("second", "Backen");
    await setTagHidden(database, await getTagId(database, "Baking"), true);

    await proposeTag("second", "Backen");

    expect(await listTagCounts(database)).toEqual([["Backen", 1]]);
});

test("a manual tag gets its English name when the model proposes it", async () => {
    await attachTag(database, "first", "Backen");
    await proposeTag("second", "Backen");
    await detachTag(database, "second", "Backen");

    await proposeTag("second", "Baking");

    expect(await listArticleTagNames(database, "second")).toEqual([]);
});
