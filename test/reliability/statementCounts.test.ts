import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { mergeTags } from "@/domain/tags/mergeTags";
import { listTopConcepts } from "@/storage/concepts";
import { searchTags } from "@/storage/tags";
import { generateLargeLibrary, HUB_CONCEPT } from "@dev/scenarios/large/generateLargeLibrary";
import { createNodeSqliteDriver } from "@test/createNodeSqliteDriver";
import { createTestDatabase } from "@test/createTestDatabase";
import { observeStatements } from "@test/support/observeStatements";

// Each statement is an asynchronous native call on a phone, so a merge must not need one for each article.

async function createObservedLibrary(articleCount: number) {
    const onStatement = jest.fn();
    const openSqliteDriver = async () => observeStatements(createNodeSqliteDriver(), onStatement);
    const database = await createTestDatabase({ openSqliteDriver });
    await generateLargeLibrary(database, articleCount, () => []);
    onStatement.mockClear();
    return { database, onStatement };
}

test("merges a concept with 230 sources and 230 links in fewer than 60 statements", async () => {
    const { database, onStatement } = await createObservedLibrary(230);

    await mergeConcepts(database, HUB_CONCEPT.id, "concept-0");

    expect(onStatement.mock.calls.length).toBeLessThan(60);
    expect(await listTopConcepts(database, 1)).toMatchObject([{ id: "concept-0", sourceCount: 230 }]);
});

test("merges a tag with 10 articles in fewer than 20 statements", async () => {
    const { database, onStatement } = await createObservedLibrary(230);
    const [mergedTag, targetTag] = await searchTags(database, "", 2);

    await mergeTags(database, mergedTag.id, targetTag.id);

    expect(onStatement.mock.calls.length).toBeLessThan(20);
    expect(await searchTags(database, "", 1)).toMatchObject([{ id: targetTag.id, articleCount: 20 }]);
});
