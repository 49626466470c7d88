import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { countRegenerableArticles, startRegeneration, stopRegeneration } from "@/domain/pipeline/regeneration";
import { detachTag } from "@/domain/tags/detachTag";
import { ModelError } from "@/models/errors";
import type { Language } from "@/models/language";
import { getArticle } from "@/storage/articles";
import { listArticleTags } from "@/storage/articleTags";
import type { Database } from "@/storage/database";
import { getQueueCounts } from "@/storage/jobCounts";
import { findRegenerationProgress } from "@/storage/regenerationJobs";
import { updateSettings } from "@/storage/settings";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { startTestWorker } from "@test/startTestWorker";
import { blockNextCall, TIDES_TEXT } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

function setGenerationLanguage(database: Database, generationLang: Language): Promise<void> {
    return database.runTransaction((transaction) => updateSettings(transaction, { generationLang }));
}

test("counts the organized articles in other languages", async () => {
    const database = await createTestDatabase();
    await insertTestArticle(database, { outputLang: "en" });
    await insertTestArticle(database, { outputLang: "de" });
    await insertTestArticle(database, { outputLang: null, status: "failed" });

    expect(await countRegenerableArticles(database)).toBe(1);
});

test("regenerates from the stored text, without a user's edit", async () => {
    const services = createTestServices();
    const { database, worker } = await startTestWorker(services);
    const { id, userUpdatedAt } = await insertTestArticle(database, { sourceUrl: "https://example.com/tides" });
    await setGenerationLanguage(database, "de");

    await startRegeneration(database);
    await worker.waitUntilIdle();

    expect(await getArticle(database, id)).toMatchObject({
        outputLang: "de",
        title: "[de] How tides work",
        userUpdatedAt,
    });
    expect(services.fetch.requestedUrls).toEqual([]);
});

test("restores the original title and drops the translation in the article's own language", async () => {
    const { database, worker } = await startTestWorker();
    const { id } = await insertTestArticle(database, {
        outputLang: "de",
        title: "Gezeiten",
        originalTitle: "Tides",
        translatedText: "Der Mond.",
    });

    await startRegeneration(database);
    await worker.waitUntilIdle();

    expect(await getArticle(database, id)).toMatchObject({ title: "Tides", originalTitle: null, translatedText: null });
});

test("does not offer the model the tags of the previous language", async () => {
    const services = createTestServices();
    services.systemAI.tasks.suggestTags = async ({ existingTagNames, outputLang }) => [
        { name: existingTagNames[0] ?? `Tag ${outputLang}`, englishName: "Tag en" },
    ];
    const app = await startTestWorker(services);
    const articleId = await saveProcessedArticle(app, TIDES_TEXT);
    await setGenerationLanguage(app.database, "de");

    await startRegeneration(app.database);
    await app.worker.waitUntilIdle();

    expect(await listArticleTags(app.database, articleId)).toMatchObject([{ name: "Tag de" }]);
});

test("a tag that the user removed does not return in the new language", async () => {
    const services = createTestServices();
    services.systemAI.tasks.suggestTags = async ({ outputLang }) => [
        { name: outputLang === "de" ? "Meer" : "Sea", englishName: "Sea" },
    ];
    const app = await startTestWorker(services);
    const articleId = await saveProcessedArticle(app, TIDES_TEXT);
    await detachTag(app.database, articleId, "Sea");
    await setGenerationLanguage(app.database, "de");

    await startRegeneration(app.database);
    await app.worker.waitUntilIdle();

    expect(await getArticle(app.database, articleId)).toMatchObject({ outputLang: "de" });
    expect(await listArticleTags(app.database, articleId)).toEqual([]);
});

test("stopping leaves the article in progress unchanged", async () => {
    const services = createTestServices();
    const { database, worker } = await startTestWorker(services);
    const article = await insertTestArticle(database, { outputLang: "de" });
    const { startedCall } = blockNextCall(services.systemAI, "extractConcepts");
    await startRegeneration(database);
    await startedCall;

    await stopRegeneration(database);
    await worker.waitUntilIdle();

    expect(await getArticle(database, article.id)).toEqual(article);
    expect(await findRegenerationProgress(database)).toBeNull();
});

describe("a regeneration that is suspended after the first of two articles", () => {
    async function startSuspendedRegeneration() {
        const services = createTestServices();
        const app = await startTestWorker(services);
        await insertTestArticle(app.database, { outputLang: "de" });
        await insertTestArticle(app.database, { outputLang: "de" });
        const { startedCall, finishCall } = blockNextCall(services.systemAI, "extractConcepts");
        await startRegeneration(app.database);
        await startedCall;
        finishCall();
        await app.worker.suspendWorker();
        return { services, app };
    }

    test("reports its progress", async () => {
        const { app } = await startSuspendedRegeneration();

        expect(await findRegenerationProgress(app.database)).toEqual({ completedCount: 1, totalCount: 2 });
    });

    test("resumes after a restart", async () => {
        const { services, app } = await startSuspendedRegeneration();

        await app.stopTestWorker();
        const { database, worker } = await startTestWorker(services);
        await worker.waitUntilIdle();

        expect(await countRegenerableArticles(database)).toBe(0);
    });
});

test("a failure leaves the article organized", async () => {
    const services = createTestServices();
    services.systemAI.tasks.summarizeText = () => Promise.reject(new ModelError("refused", "Refused"));
    const { database, worker } = await startTestWorker(services);
    const article = await insertTestArticle(database, { outputLang: "de" });

    await startRegeneration(database);
    await worker.waitUntilIdle();

    expect(await getArticle(database, article.id)).toEqual(article);
    expect(await getQueueCounts(database)).toMatchObject({ failed: 1 });
});

describe("an article in progress when the language changes", () => {
    async function changeLanguageDuringSummary() {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const { startedCall, finishCall } = blockNextCall(services.systemAI, "summarizeText");
        const { articleId } = await saveTextArticle(app.database, TIDES_TEXT);
        await startedCall;
        await setGenerationLanguage(app.database, "de");
        return { ...app, articleId, finishCall };
    }

    test("finishes in the language that it started in", async () => {
        const { database, worker, articleId, finishCall } = await changeLanguageDuringSummary();

        finishCall();
        await worker.waitUntilIdle();

        expect(await getArticle(database, articleId)).toMatchObject({ status: "done", outputLang: "en" });
    });

    test("starts again in the new language with a regeneration", async () => {
        const { database, worker, articleId } = await changeLanguageDuringSummary();

        await startRegeneration(database);
        await worker.waitUntilIdle();

        expect(await getArticle(database, articleId)).toMatchObject({ status: "done", outputLang: "de" });
    });
});
