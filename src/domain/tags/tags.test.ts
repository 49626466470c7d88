import { deleteArticle } from "@/domain/articles/deleteArticle";
import { attachTag } from "@/domain/tags/attachTag";
import { detachTag } from "@/domain/tags/detachTag";
import { mergeTags } from "@/domain/tags/mergeTags";
import { moveArticleTags } from "@/domain/tags/moveArticleTags";
import { renameTag } from "@/domain/tags/renameTag";
import { setTagHidden } from "@/domain/tags/setTagHidden";
import { listArticleIdsByTag } from "@/storage/articleTags";
import type { Database } from "@/storage/database";
import { searchTags } from "@/storage/tags";
import { createTestDatabase } from "@test/createTestDatabase";
import {
    getTagId,
    insertTaggedArticle,
    listArticleTagNames,
    listTagCounts,
    proposeTags,
} from "@test/factories/tagFactories";

let database: Database;

beforeEach(async () => {
    database = await createTestDatabase();
});

describe("automatic tagging", () => {
    test.each([
        ["Baking", "baking"],
        ["Baking", "#Baking"],
        ["Ökologie", "ökologie"],
        ["Straße", "STRASSE"],
        ["AI", "ＡＩ"],
        ["Deep sleep", " deep \n sleep "],
    ])("reuses %j when the model proposes %j", async (existingName, proposedName) => {
        await insertTaggedArticle(database, [existingName]);

        await insertTaggedArticle(database, [proposedName]);

        expect(await listTagCounts(database)).toEqual([[existingName, 2]]);
    });

    test("attaches the first five distinct valid names", async () => {
        const articleId = await insertTaggedArticle(database, [
            "a",
            "A",
            "#",
            "x".repeat(41),
            "b",
            "C",
            "C#",
            "e",
            "f",
        ]);

        expect(await listArticleTagNames(database, articleId)).toEqual(["a", "b", "C", "C#", "e"]);
    });

    test("replaces earlier automatic tags and keeps manual ones", async () => {
        const articleId = await insertTaggedArticle(database, ["Baking"]);
        await attachTag(database, articleId, "Favorites");

        await proposeTags(database, articleId, ["Backen"]);

        expect(await listArticleTagNames(database, articleId)).toEqual(["Backen", "Favorites"]);
    });

    test("does not restore a removed tag, even after a run that did not propose it", async () => {
        const articleId = await insertTaggedArticle(database, ["Baking"]);
        await detachTag(database, articleId, "Baking");
        await proposeTags(database, articleId, []);

        await proposeTags(database, articleId, ["Baking"]);

        expect(await listArticleTagNames(database, articleId)).toEqual([]);
    });

    test("follows a rename and a later merge", async () => {
        await insertTaggedArticle(database, ["Baking", "Food"]);
        const tagId = await getTagId(database, "Baking");
        await renameTag(database, tagId, "Bread");
        await mergeTags(database, tagId, await getTagId(database, "Food"));

        const articleId = await insertTaggedArticle(database, ["baking", "bread"]);

        expect(await listArticleTagNames(database, articleId)).toEqual(["Food"]);
    });

    test("does not re-create a hidden tag", async () => {
        await insertTaggedArticle(database, ["Baking"]);
        await setTagHidden(database, await getTagId(database, "Baking"), true);

        await insertTaggedArticle(database, ["baking"]);

        expect(await listTagCounts(database)).toEqual([]);
    });

    test("adds articles to a hidden tag, so that it is complete when restored", async () => {
        await insertTaggedArticle(database, ["Baking"]);
        const tagId = await getTagId(database, "Baking");
        await setTagHidden(database, tagId, true);
        await insertTaggedArticle(database, ["Baking"]);

        await setTagHidden(database, tagId, false);

        expect(await listTagCounts(database)).toEqual([["Baking", 2]]);
    });
});

describe("adding a tag", () => {
    test("accepts a name of 40 supplementary characters", async () => {
        const articleId = await insertTaggedArticle(database, []);

        await attachTag(database, articleId, "𠮷".repeat(40));

        expect(await listArticleTagNames(database, articleId)).toEqual(["𠮷".repeat(40)]);
    });

    test.each([
        [" # ", "textEmpty"],
        ["x".repeat(41), "textTooLong"],
    ])("refuses %j with %s", async (name, code) => {
        const articleId = await insertTaggedArticle(database, []);

        await expect(attachTag(database, articleId, name)).rejects.toMatchObject({ code });
    });

    test("restores the hidden tag whose name was typed", async () => {
        const articleId = await insertTaggedArticle(database, ["Baking"]);
        await setTagHidden(database, await getTagId(database, "Baking"), true);

        await attachTag(database, articleId, "baking");

        expect(await listArticleTagNames(database, articleId)).toEqual(["Baking"]);
    });
});

describe("renaming and merging", () => {
    test("reports the tag that already has the new name", async () => {
        await insertTaggedArticle(database, ["Baking", "Food"]);

        const { conflictingTag } = await renameTag(database, await getTagId(database, "Baking"), "FOOD");

        expect(conflictingTag).toMatchObject({ name: "Food" });
    });

    test("changes only the case of a name", async () => {
        await insertTaggedArticle(database, ["nasa"]);

        await renameTag(database, await getTagId(database, "nasa"), "NASA");

        expect(await listTagCounts(database)).toEqual([["NASA", 1]]);
    });

    test("takes over the name of a tag without articles", async () => {
        await deleteArticle(database, await insertTaggedArticle(database, ["Food"]));
        await insertTaggedArticle(database, ["Baking"]);

        await renameTag(database, await getTagId(database, "Baking"), "Food");

        expect(await listTagCounts(database)).toEqual([["Food", 1]]);
    });

    test("counts an article with both merged tags once", async () => {
        await insertTaggedArticle(database, ["Baking", "Food"]);
        await insertTaggedArticle(database, ["Baking"]);

        await mergeTags(database, await getTagId(database, "Baking"), await getTagId(database, "Food"));

        expect(await listTagCounts(database)).toEqual([["Food", 2]]);
    });

    test("keeps a manual tag manual when it is merged into an automatic one", async () => {
        const articleId = await insertTaggedArticle(database, ["Food"]);
        await attachTag(database, articleId, "Baking");
        await mergeTags(database, await getTagId(database, "Baking"), await getTagId(database, "Food"));

        await proposeTags(database, articleId, []);

        expect(await listArticleTagNames(database, articleId)).toEqual(["Food"]);
    });

    test.each(["target", "duplicate"])(
        "keeps a tag that was removed from the %s article removed",
        async (articleId) => {
            const targetId = await insertTaggedArticle(database, ["Baking"], { id: "target" });
            const duplicateId = await insertTaggedArticle(database, ["Baking", "Food"], { id: "duplicate" });
            await detachTag(database, articleId, "Baking");

            await database.runTransaction((transaction) => moveArticleTags(transaction, duplicateId, targetId));

            expect(await listArticleTagNames(database, targetId)).toEqual(["Food"]);
        },
    );
});

describe("listing", () => {
    test("omits a tag whose last article was deleted", async () => {
        const articleId = await insertTaggedArticle(database, ["Baking", "Food"]);
        await insertTaggedArticle(database, ["Food"]);

        await deleteArticle(database, articleId);

        expect(await listTagCounts(database)).toEqual([["Food", 1]]);
    });

    test("returns the newest articles of a tag first", async () => {
        await insertTaggedArticle(database, ["Food"], { id: "second", createdAt: 2 });
        await insertTaggedArticle(database, ["Food"], { id: "third", createdAt: 3 });
        await insertTaggedArticle(database, ["Food"], { id: "first", createdAt: 1 });

        expect(await listArticleIdsByTag(database, await getTagId(database, "Food"), 2)).toEqual(["third", "second"]);
    });

    test.each([
        ["ÖKO", "Agrarökologie"],
        ["%", "100% rye"],
    ])("finds only the tag that contains %j", async (query, name) => {
        await insertTaggedArticle(database, ["Agrarökologie", "100% rye"]);

        expect(await searchTags(database, query, 10)).toMatchObject([{ name }]);
    });
});
