import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { deleteFailedJobs, retryFailedJobs } from "@/domain/pipeline/failedJobs";
import { ModelError } from "@/models/errors";
import { countArticles, getArticle } from "@/storage/articles";
import { getQueueCounts } from "@/storage/jobCounts";
import { findJobByArticleId } from "@/storage/jobs";
import { listQueueFailures } from "@/storage/queueItems";
import { selectRecords } from "@/storage/records";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { startTestWorker } from "@test/startTestWorker";
import { blockNextCall, createArticleHtml, listRequests, TIDES_TEXT } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const PAGE_URL = "https://example.com/tides";
const MINUTE_MS = 60_000;
const MODEL_TIMEOUT_MS = 4 * MINUTE_MS;

const refuseRequest = () => Promise.reject(new ModelError("refused", "Refused"));

beforeEach(() => jest.useFakeTimers({ now: 0 }));

describe("attempts", () => {
    test("retries a non-2xx response after 1, 5 and 30 minutes, then fails", async () => {
        const requestMinutes: number[] = [];
        const fetchPage = createFakeFetch({ [PAGE_URL]: { body: "Forbidden", status: 403 } });
        function fetch(url: string, signal: AbortSignal) {
            requestMinutes.push(Date.now() / MINUTE_MS);
            return fetchPage(url, signal);
        }
        const app = await startTestWorker(createTestServices({ fetch }));

        const articleId = await saveProcessedArticle(app, PAGE_URL);
        await jest.advanceTimersByTimeAsync(120 * MINUTE_MS);

        expect(requestMinutes).toEqual([0, 1, 6, 36]);
        expect(await getArticle(app.database, articleId)).toMatchObject({ status: "failed", errorCode: "pageBlocked" });
    });

    test("keeps the reason on the job while the article waits for its next attempt", async () => {
        const app = await startTestWorker();

        const articleId = await saveProcessedArticle(app, PAGE_URL);

        expect(await findJobByArticleId(app.database, articleId)).toMatchObject({ errorCode: "pageNotFound" });
        expect(await getArticle(app.database, articleId)).toMatchObject({ status: "queued", errorCode: null });
    });

    test("fails at once on a page that is not an article", async () => {
        const fetch = createFakeFetch({ [PAGE_URL]: { body: "<html><title>Home</title><body></body></html>" } });
        const app = await startTestWorker(createTestServices({ fetch }));

        const articleId = await saveProcessedArticle(app, PAGE_URL);

        expect(await getArticle(app.database, articleId)).toMatchObject({
            status: "failed",
            errorCode: "pageNotArticle",
            title: "example.com/tides",
        });
    });

    test.each([
        ["pageNeedsConsent", "We use cookies to improve your experience and to personalize advertising.", "Cookies"],
        ["pageBlocked", "Verify you are human by completing the action below.", "Human"],
        ["pageNeedsSignIn", "Please sign in to continue reading.", "Reading"],
        ["pageServerError", "Something went wrong. Please try again later.", "Something"],
    ])(
        "a 200 response with %s keeps its link and yields no title or concept",
        async (errorCode, message, conceptTitle) => {
            const body = `<html><title>The Coast Post</title><body><main><p>${message}</p></main></body></html>`;
            const fetch = createFakeFetch({ [PAGE_URL]: { body } });
            const systemAI = createFakeSystemAI({ conceptTitles: [conceptTitle] });
            const app = await startTestWorker(createTestServices({ fetch, systemAI }));

            const articleId = await saveProcessedArticle(app, PAGE_URL);

            expect(await getArticle(app.database, articleId)).toMatchObject({
                status: "failed",
                errorCode,
                sourceUrl: PAGE_URL,
                title: "example.com/tides",
                originalText: "",
            });
            expect(await selectRecords(app.database, "concept", "")).toEqual([]);
        },
    );

    test("a model call that never returns times out, and the next article completes", async () => {
        const services = createTestServices();
        const { database } = await startTestWorker(services);
        const { startedCall } = blockNextCall(services.systemAI, "summarizeText");
        const first = await saveTextArticle(database, TIDES_TEXT);
        await startedCall;
        const second = await saveTextArticle(database, "Test note");

        await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

        expect(await findJobByArticleId(database, first.articleId)).toMatchObject({
            attemptCount: 1,
            errorCode: "modelTimeout",
        });
        expect(await getArticle(database, second.articleId)).toMatchObject({ status: "done" });
    });
});

describe("conditions that are not an attempt", () => {
    test("a timeout that spans a suspension", async () => {
        const services = createTestServices();
        const { database } = await startTestWorker(services);
        const { startedCall } = blockNextCall(services.systemAI, "summarizeText");
        const { articleId } = await saveTextArticle(database, TIDES_TEXT);
        await startedCall;

        returnToForeground(services);
        await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

        expect(await findJobByArticleId(database, articleId)).toMatchObject({ state: "pending", attemptCount: 0 });
    });

    test("a connection that drops during a fetch", async () => {
        const services = createTestServices({ fetch: () => new Promise<never>(() => {}) });
        const { database } = await startTestWorker(services);
        const { articleId } = await saveTextArticle(database, PAGE_URL);
        await jest.advanceTimersByTimeAsync(0);

        services.isOnline.setValue(false);
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(await findJobByArticleId(database, articleId)).toMatchObject({ state: "pending", attemptCount: 0 });
    });

    test("a link saved offline stays queued until the connection returns", async () => {
        const services = createTestServices({ fetch: createFakeFetch({ [PAGE_URL]: { body: createArticleHtml() } }) });
        services.isOnline.setValue(false);
        const app = await startTestWorker(services);
        const articleId = await saveProcessedArticle(app, PAGE_URL);
        expect(await getArticle(app.database, articleId)).toMatchObject({ status: "queued" });

        services.isOnline.setValue(true);
        await app.worker.waitUntilIdle();

        expect(await getArticle(app.database, articleId)).toMatchObject({ status: "done" });
    });

    test.each(["deferred", "unavailable"] as const)(
        "model error %s stops all model calls for 10 seconds",
        async (code) => {
            const summarizeText = () => Promise.reject(new ModelError(code, "Not now"));
            const systemAI = createFakeSystemAI({ tasks: { summarizeText } });
            const app = await startTestWorker(createTestServices({ systemAI }));

            const articleId = await saveProcessedArticle(app, TIDES_TEXT);
            await saveProcessedArticle(app, TIDES_TEXT);
            await jest.advanceTimersByTimeAsync(25_000);

            expect(listRequests(systemAI, "summarizeText")).toHaveLength(3);
            expect(await findJobByArticleId(app.database, articleId)).toMatchObject({ attemptCount: 0 });
        },
    );
});

describe("failed jobs", () => {
    test("a failed translation names the article's language", async () => {
        const translateText = () => Promise.reject(new ModelError("languageUnsupported", "Unsupported"));
        const app = await startTestWorker(
            createTestServices({ systemAI: createFakeSystemAI({ tasks: { translateText } }) }),
        );

        await saveProcessedArticle(app, "Der Mond ist nah und das Meer steigt.");

        expect(await listQueueFailures(app.database, "failed", 10)).toMatchObject([
            { errorCode: "languageUnsupported", languageTag: "de" },
        ]);
    });

    test.each(["summarizeText", "summarizeConcept"] as const)("retryFailedJobs repeats a refused %s", async (task) => {
        const systemAI = createFakeSystemAI({ conceptTitles: ["Moon"] });
        jest.spyOn(systemAI.tasks, task).mockImplementationOnce(refuseRequest);
        const app = await startTestWorker(createTestServices({ systemAI }));
        await saveProcessedArticle(app, TIDES_TEXT);

        await retryFailedJobs(app.database);
        await app.worker.waitUntilIdle();

        expect(listRequests(systemAI, task)).toHaveLength(2);
        expect(await getQueueCounts(app.database)).toMatchObject({ pending: 0, failed: 0 });
    });

    test("deleteFailedJobs deletes only the articles that were never organized", async () => {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const organizedArticleId = await saveProcessedArticle(app, TIDES_TEXT);
        services.systemAI.tasks.summarizeText = refuseRequest;
        await reprocessArticle(app.database, organizedArticleId);
        await saveProcessedArticle(app, TIDES_TEXT);

        await deleteFailedJobs(app.database);

        expect(await countArticles(app.database)).toBe(1);
        expect(await getArticle(app.database, organizedArticleId)).toMatchObject({ status: "done", errorCode: null });
    });
});
