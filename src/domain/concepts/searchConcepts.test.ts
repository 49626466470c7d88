import { searchConcepts } from "@/domain/concepts/searchConcepts";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { insertTestConcept } from "@test/factories/conceptFactories";

test.each([
    ["", "lastUpdated", ["睡眠", "Grid storage", "Wärmepumpe"]],
    ["", "mostSources", ["Wärmepumpe", "睡眠", "Grid storage"]],
    ["WARME", "lastUpdated", ["Wärmepumpe"]],
    ["眠", "lastUpdated", ["睡眠"]],
    ["heat", "lastUpdated", ["Wärmepumpe", "Grid storage"]],
    ["grid sand", "lastUpdated", ["Grid storage"]],
    ["%", "lastUpdated", []],
] as const)("the query %j in the order %s lists %j", async (query, order, expectedTitles) => {
    let currentTime = 0;
    const database = await createTestDatabase({ getCurrentTime: () => ++currentTime });
    await insertTestArticle(database, { id: "first" });
    await insertTestArticle(database, { id: "second" });
    const keyPoints = [{ text: "Sand stores heat.", articleIds: ["first"] }];
    await insertTestConcept(database, {
        title: "Wärmepumpe",
        aliases: ["Heat pump"],
        sourceArticleIds: ["first", "second"],
    });
    await insertTestConcept(database, { title: "Grid storage", keyPoints, sourceArticleIds: ["first"] });
    await insertTestConcept(database, { title: "睡眠", sourceArticleIds: ["first"] });

    const concepts = await searchConcepts(database, { query, order, limit: 10 });

    expect(concepts.map(({ title }) => title)).toEqual(expectedTitles);
});
