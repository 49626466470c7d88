import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { removeCorrection } from "@/domain/articles/removeCorrection";
import { renameArticle } from "@/domain/articles/renameArticle";
import { repairArticleJobs } from "@/domain/articles/repairArticleJobs";
import { replaceArticleText } from "@/domain/articles/replaceArticleText";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { ModelError } from "@/models/errors";
import { getArticle } from "@/storage/articles";
import { listArticleConcepts } from "@/storage/conceptSources";
import { listCorrections } from "@/storage/corrections";
import type { Database } from "@/storage/database";
import { findJobByArticleId } from "@/storage/jobs";
import { insertRecord, updateRecord } from "@/storage/records";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { startTestWorker } from "@test/startTestWorker";
import { blockNextCall, createArticleHtml, listRequests, TIDES_TEXT } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const PAGE_URL = "https://example.com/tides";

describe("reprocessArticle", () => {
    test("reuses the stored text", async () => {
        const services = createTestServices({ fetch: createFakeFetch({ [PAGE_URL]: { body: createArticleHtml() } }) });
        const app = await startTestWorker(services);
        const articleId = await saveProcessedArticle(app, PAGE_URL);

        await reprocessArticle(app.database, articleId);
        await app.worker.waitUntilIdle();

        expect(services.fetch.requestedUrls).toEqual([PAGE_URL]);
        expect(listRequests(services.systemAI, "summarizeText")).toHaveLength(2);
    });

    test("fetches an article without text again, without waiting for its backoff", async () => {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const articleId = await saveProcessedArticle(app, PAGE_URL);
        services.fetch.pagesByUrl[PAGE_URL] = { body: createArticleHtml() };

        await reprocessArticle(app.database, articleId);
        await app.worker.waitUntilIdle();

        expect(await getArticle(app.database, articleId)).toMatchObject({ status: "done", title: "Tides explained" });
    });

    test("keeps the published results when it fails", async () => {
        const systemAI = createFakeSystemAI({ conceptTitles: ["Moon"] });
        const app = await startTestWorker(createTestServices({ systemAI }));
        const articleId = await saveProcessedArticle(app, TIDES_TEXT);
        systemAI.tasks.summarizeText = async () => ({ points: ["A", "B", "C"], title: null });
        systemAI.tasks.extractConcepts = () => Promise.reject(new ModelError("refused", "Refused"));

        await reprocessArticle(app.database, articleId);
        await app.worker.waitUntilIdle();

        const article = await getArticle(app.database, articleId);
        expect([article.status, article.summaryPoints[0]]).toEqual(["failed", "The Moon causes the tides."]);
        expect(await listArticleConcepts(app.database, articleId)).toMatchObject([{ title: "Moon" }]);
    });

    test("takes over another device's article without counting as a user's edit", async () => {
        const database = await createTestDatabase();
        const { id, userUpdatedAt } = await insertTestArticle(database, { processingDeviceId: "other-device" });

        await reprocessArticle(database, id);

        const article = await getArticle(database, id);
        expect(article).toMatchObject({ status: "queued", userUpdatedAt });
        expect(article.processingDeviceId).not.toBe("other-device");
    });
});

describe("corrections", () => {
    test("a correction reaches every later model call, translation included", async () => {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const articleId = await saveProcessedArticle(app, "Der Mond ist nah. Das Meer steigt. Die Flut kommt.");

        await addCorrection(app.database, articleId, "The year is 1989");
        await app.worker.waitUntilIdle();

        const request = { corrections: ["The year is 1989"] };
        expect(services.systemAI.calls.slice(-4)).toMatchObject([
            { task: "translateText", request },
            { task: "summarizeText", request },
            { task: "suggestTags", request },
            { task: "extractConcepts", request },
        ]);
    });

    test("a correction added during the last step is applied by a new run", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        const { startedCall, finishCall } = blockNextCall(services.systemAI, "extractConcepts");
        const { articleId } = await saveTextArticle(database, TIDES_TEXT);
        await startedCall;

        await addCorrection(database, articleId, "The year is 1989");
        finishCall();
        await worker.waitUntilIdle();

        expect(listRequests(services.systemAI, "summarizeText")[1]?.corrections).toEqual(["The year is 1989"]);
        expect(await listCorrections(database, [articleId])).toMatchObject([{ applied: true }]);
    });

    test("an article's corrections are limited to 1,000 characters", async () => {
        const database = await createTestDatabase();
        const { id } = await insertTestArticle(database);
        await addCorrection(database, id, "a".repeat(500));
        await addCorrection(database, id, "b".repeat(500));

        await expect(addCorrection(database, id, "c")).rejects.toMatchObject({ code: "correctionsTooLong" });
    });

    test("removing a correction organizes the article without it", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        const { id } = await insertTestArticle(database);
        await addCorrection(database, id, "The year is 1989");
        await worker.waitUntilIdle();
        const [correction] = await listCorrections(database, [id]);

        await removeCorrection(database, correction!.id);
        await worker.waitUntilIdle();

        expect(listRequests(services.systemAI, "summarizeText")[1]?.corrections).toEqual([]);
    });
});

test("the generated title does not overwrite a rename during processing", async () => {
    const services = createTestServices();
    const { database, worker } = await startTestWorker(services);
    const { startedCall, finishCall } = blockNextCall(services.systemAI, "extractConcepts");
    const { articleId } = await saveTextArticle(database, TIDES_TEXT);
    await startedCall;

    await renameArticle(database, articleId, "My notes");
    finishCall();
    await worker.waitUntilIdle();

    expect(await getArticle(database, articleId)).toMatchObject({ status: "done", title: "My notes" });
});

test("replacing the text while the AI is off keeps the invariants", async () => {
    const systemAI = createFakeSystemAI({ conceptTitles: ["Moon"] });
    const app = await startTestWorker(createTestServices({ systemAI }));
    const articleId = await saveProcessedArticle(app, TIDES_TEXT);
    systemAI.setAvailability("notEnabled");

    await replaceArticleText(app.database, articleId, "Bread needs time to rise.");
    await app.worker.waitUntilIdle();

    expect(await findInvariantViolations(app.database)).toEqual([]);
});

test("deleting an article aborts its model call", async () => {
    const services = createTestServices();
    const { database, worker } = await startTestWorker(services);
    const { startedCall } = blockNextCall(services.systemAI, "summarizeText");
    const { articleId } = await saveTextArticle(database, TIDES_TEXT);
    const signal = await startedCall;

    await deleteArticle(database, articleId);
    await worker.waitUntilIdle();

    expect(signal.aborted).toBe(true);
});

describe("repairArticleJobs", () => {
    function pullCorrection(database: Database, articleId: string): Promise<void> {
        return database.runTransaction(async (transaction) => {
            const correction = { id: "pulled", articleId, text: "The year is 1989", applied: false, createdAt: 1 };
            await insertRecord(transaction, "correction", correction, "user");
            await repairArticleJobs(transaction, [articleId]);
        });
    }

    test.each([
        [{ status: "summarizing" }, "pending"],
        [{ status: "failed", errorCode: "pageBlocked" }, "failed"],
        [{ status: "done" }, undefined],
        [{ status: "queued", processingDeviceId: "other-device" }, undefined],
    ] as const)("an article with %j gets a job in state %s", async (fields, expectedState) => {
        const database = await createTestDatabase();
        const { id } = await insertTestArticle(database, fields);

        await database.runTransaction((transaction) => repairArticleJobs(transaction, [id]));

        expect((await findJobByArticleId(database, id))?.state).toBe(expectedState);
    });

    test("deletes the job of an article that another device has taken over", async () => {
        const database = await createTestDatabase();
        const { articleId } = await saveTextArticle(database, TIDES_TEXT);

        await database.runTransaction(async (transaction) => {
            await updateRecord(transaction, "article", articleId, { processingDeviceId: "other-device" }, "system");
            await repairArticleJobs(transaction, [articleId]);
        });

        expect(await findJobByArticleId(database, articleId)).toBeNull();
    });

    test("applies a pulled correction to an organized article", async () => {
        const { database, worker } = await startTestWorker();
        const { id } = await insertTestArticle(database);

        await pullCorrection(database, id);
        await worker.waitUntilIdle();

        expect(await listCorrections(database, [id])).toMatchObject([{ applied: true }]);
    });

    test("restarts a running job when a correction is pulled", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        const { startedCall } = blockNextCall(services.systemAI, "extractConcepts");
        const { articleId } = await saveTextArticle(database, TIDES_TEXT);
        await startedCall;

        await pullCorrection(database, articleId);
        await worker.waitUntilIdle();

        expect(listRequests(services.systemAI, "summarizeText")[1]?.corrections).toEqual(["The year is 1989"]);
    });
});
