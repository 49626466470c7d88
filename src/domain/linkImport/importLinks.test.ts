import { importLinks } from "@/domain/linkImport/importLinks";
import { PRIORITIES } from "@/models/job";
import type { ImportedLink } from "@/models/linkImport";
import { countArticles } from "@/storage/articles";
import { listArticleTags } from "@/storage/articleTags";
import { findJobByArticleId } from "@/storage/jobs";
import { selectRecords } from "@/storage/records";
import { createTestDatabase } from "@test/createTestDatabase";

const CURRENT_TIME = 1_800_000_000_000;

function createLinks(linkCount: number, fields: Partial<ImportedLink> = {}): ImportedLink[] {
    return Array.from({ length: linkCount }, (_, index) => {
        const url = `https://example.com/${index}`;
        return { url, normalizedUrl: url, title: "Tides", tagNames: [], savedAt: null, ...fields };
    });
}

async function importOneLink(fields: Partial<ImportedLink> = {}) {
    const database = await createTestDatabase({ getCurrentTime: () => CURRENT_TIME });
    await importLinks({ database, links: createLinks(1, fields) });
    const [article] = await selectRecords(database, "article", "");
    return { database, article: article! };
}

test("keeps the title and the saved date", async () => {
    const { article } = await importOneLink({ savedAt: 1_767_323_045_000 });

    expect(article).toMatchObject({ title: "Tides", titleOrigin: "source", createdAt: 1_767_323_045_000 });
});

test.each([null, CURRENT_TIME + 1])("uses the current time for the saved date %j", async (savedAt) => {
    expect((await importOneLink({ savedAt })).article.createdAt).toBe(CURRENT_TIME);
});

test("attaches the tags", async () => {
    const { database, article } = await importOneLink({ tagNames: ["Moon", "Sea"] });

    expect(await listArticleTags(database, article.id)).toMatchObject([{ name: "Moon" }, { name: "Sea" }]);
});

test("queues the article as bulk work", async () => {
    const { database, article } = await importOneLink();

    expect(await findJobByArticleId(database, article.id)).toMatchObject({ priority: PRIORITIES.bulk });
});

test("reports progress after each batch", async () => {
    const onProgress = jest.fn();

    await importLinks({ database: await createTestDatabase(), links: createLinks(50), onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test("keeps the committed batches when it is cancelled", async () => {
    const database = await createTestDatabase();
    const controller = new AbortController();

    const result = await importLinks({
        database,
        links: createLinks(50),
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    expect(result).toEqual({ importedCount: 20, isCancelled: true });
    expect(await countArticles(database)).toBe(20);
});

test("skips links that were saved since the preview", async () => {
    const { database } = await importOneLink();

    expect(await importLinks({ database, links: createLinks(3) })).toEqual({ importedCount: 2, isCancelled: false });
});
