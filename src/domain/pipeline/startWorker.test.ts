import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { searchArticles } from "@/domain/search/searchArticles";
import { PRIORITIES } from "@/models/job";
import type { PageFetch } from "@/models/services";
import { getArticle } from "@/storage/articles";
import type { Database } from "@/storage/database";
import { getQueueCounts } from "@/storage/jobCounts";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { startTestWorker } from "@test/startTestWorker";
import {
    blockNextCall,
    createArticleHtml,
    createLongText,
    listRequests,
    TIDES_TEXT,
} from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const PAGE_URL = "https://example.com/tides";

/** Queues the bulk articles "Import 0", "Import 1" and so on, oldest first. Those without `text` are fetched. */
function importArticles(database: Database, articleCount: number, text?: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        for (let index = 0; index < articleCount; index++) {
            const fields = { title: `Import ${index}`, sourceUrl: `https://example.com/${index}`, createdAt: index };
            await insertQueuedArticle(transaction, { ...fields, kind: "url", text, priority: PRIORITIES.bulk });
        }
    });
}

beforeEach(() => jest.useFakeTimers());

test("runs the steps in order", async () => {
    const systemAI = createFakeSystemAI({ conceptTitles: ["Mond"] });
    const app = await startTestWorker(createTestServices({ systemAI }));

    await saveProcessedArticle(app, "Der Mond ist nah. Das Meer steigt. Die Flut kommt.");

    expect(systemAI.calls.map(({ task }) => task)).toEqual([
        "detectLanguage",
        "translateText",
        "summarizeText",
        "suggestTags",
        "extractConcepts",
        "summarizeConcept",
    ]);
});

test("an idle worker has no timer", async () => {
    await saveProcessedArticle(await startTestWorker(), TIDES_TEXT);

    expect(jest.getTimerCount()).toBe(0);
});

test("reports one period of work across all steps", async () => {
    const app = await startTestWorker();
    const workingStates: boolean[] = [];
    app.worker.activity.subscribe(({ isWorking }) => workingStates.push(isWorking));

    await saveProcessedArticle(app, TIDES_TEXT);

    expect(workingStates.filter((state, index) => state !== workingStates[index - 1])).toEqual([true, false]);
});

describe("availability", () => {
    test("pauses a note without any delay while the AI is off", async () => {
        const systemAI = createFakeSystemAI({ availability: "notEnabled" });
        const app = await startTestWorker(createTestServices({ systemAI }));

        const articleId = await saveProcessedArticle(app, "Test note");

        expect(await getArticle(app.database, articleId)).toMatchObject({ title: "Test note", status: "paused" });
    });

    test("pauses every job when the AI is turned off during a run", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        services.systemAI.setAvailability("notEnabled");

        await importArticles(database, 30, TIDES_TEXT);
        await worker.waitUntilIdle();

        expect(await getQueueCounts(database)).toEqual({ pending: 0, running: 0, paused: 30, failed: 0 });
    });

    test("resumes every paused job when the AI becomes available", async () => {
        const services = createTestServices({ systemAI: createFakeSystemAI({ availability: "notEnabled" }) });
        const { database, worker } = await startTestWorker(services);
        await importArticles(database, 30, TIDES_TEXT);
        await worker.waitUntilIdle();

        services.systemAI.setAvailability("available");
        returnToForeground(services);
        await worker.waitUntilIdle();

        expect(await getQueueCounts(database)).toEqual({ pending: 0, running: 0, paused: 0, failed: 0 });
    });
});

describe("scheduling", () => {
    test("fetches and indexes a page while a model call is in flight", async () => {
        const services = createTestServices({ fetch: createFakeFetch({ [PAGE_URL]: { body: createArticleHtml() } }) });
        const { database } = await startTestWorker(services);
        const { startedCall } = blockNextCall(services.systemAI, "summarizeText");
        await saveTextArticle(database, TIDES_TEXT);
        await startedCall;

        const { articleId } = await saveTextArticle(database, PAGE_URL);
        await jest.advanceTimersByTimeAsync(0);

        expect(await searchArticles(database, { query: "harbor", tagId: null, limit: 10 })).toEqual([articleId]);
    });

    test("runs a new save before bulk work, and bulk work newest first", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        await worker.suspendWorker();
        await saveTextArticle(database, "Test note");
        await importArticles(database, 2, TIDES_TEXT);

        worker.resumeWorker();
        await worker.waitUntilIdle();

        const titles = listRequests(services.systemAI, "suggestTags").map(({ title }) => title);
        expect(titles).toEqual(["Test note", "Import 1", "Import 0"]);
    });

    test("an article that a newer save has preempted is shown as queued", async () => {
        const services = createTestServices();
        const { database } = await startTestWorker(services);
        const olderCall = blockNextCall(services.systemAI, "summarizeText");
        const { articleId } = await saveTextArticle(database, TIDES_TEXT);
        await jest.advanceTimersByTimeAsync(100);
        const newerCall = blockNextCall(services.systemAI, "summarizeText");
        await saveTextArticle(database, TIDES_TEXT);
        await jest.advanceTimersByTimeAsync(100);

        olderCall.finishCall();
        await newerCall.startedCall;

        expect(await getArticle(database, articleId)).toMatchObject({ status: "queued" });
    });

    test("a new save preempts a long document, which repeats no chunk", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        const { finishCall } = blockNextCall(services.systemAI, "summarizeText");
        await saveTextArticle(database, `# Book\n${createLongText(300)}`);
        await jest.advanceTimersByTimeAsync(100);

        await saveTextArticle(database, `# Note\n${TIDES_TEXT}`);
        await jest.advanceTimersByTimeAsync(0);
        finishCall();
        await jest.advanceTimersByTimeAsync(100);
        await worker.waitUntilIdle();

        const requests = listRequests(services.systemAI, "summarizeText");
        expect(requests.slice(0, 3).map(({ title }) => title)).toEqual(["Book", "Note", "Book"]);
        expect(requests.filter(({ text }) => text.includes("Gauge 10 "))).toHaveLength(1);
    });

    test("refreshes a concept after every 20 articles of a bulk run, and at its end", async () => {
        const systemAI = createFakeSystemAI({ conceptTitles: ["Moon"] });
        const { database, worker } = await startTestWorker(createTestServices({ systemAI }));

        await importArticles(database, 25, TIDES_TEXT);
        await worker.waitUntilIdle();

        const tasks = systemAI.calls.map(({ task }) => task).filter((task) => task.includes("Concept"));
        expect(tasks.join(" ")).toMatch(
            /^(extractConcepts ){20}(summarizeConcept )+(extractConcepts ){5}(summarizeConcept ?)+$/,
        );
    });

    test("fetches three imported links at a time, and keeps a slot for a new save", async () => {
        const fetch = jest.fn<ReturnType<PageFetch>, Parameters<PageFetch>>(() => new Promise(() => {}));
        const { database } = await startTestWorker(createTestServices({ fetch }));
        await importArticles(database, 10);
        await jest.advanceTimersByTimeAsync(0);

        await saveTextArticle(database, PAGE_URL);
        await jest.advanceTimersByTimeAsync(0);

        expect(fetch.mock.calls.map(([url]) => new URL(url).pathname)).toEqual(["/9", "/8", "/7", "/tides"]);
    });
});

describe("suspension and termination", () => {
    test("suspends after the model call in flight", async () => {
        const services = createTestServices();
        const { database, worker } = await startTestWorker(services);
        const { startedCall, finishCall } = blockNextCall(services.systemAI, "summarizeText");
        await saveTextArticle(database, createLongText(150));
        await startedCall;

        const suspension = worker.suspendWorker();
        finishCall();
        await suspension;

        expect(listRequests(services.systemAI, "summarizeText")).toHaveLength(1);
        expect(await getQueueCounts(database)).toMatchObject({ pending: 1, running: 0 });
    });

    test("continues from the checkpoint after a restart", async () => {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const firstChunk = blockNextCall(services.systemAI, "summarizeText");
        await saveTextArticle(app.database, createLongText(150));
        await firstChunk.startedCall;
        const secondChunk = blockNextCall(services.systemAI, "summarizeText");
        firstChunk.finishCall();
        await secondChunk.startedCall;

        await app.stopTestWorker();
        await (await startTestWorker(services)).worker.waitUntilIdle();

        const texts = listRequests(services.systemAI, "summarizeText").map(({ text }) => text);
        expect(texts.filter((text) => text.includes("Gauge 10 "))).toHaveLength(1);
        expect(texts.filter((text) => text.includes("Gauge 100 "))).toHaveLength(2);
    });

    test("finishes three pending jobs after a termination", async () => {
        const services = createTestServices();
        const app = await startTestWorker(services);
        const { startedCall } = blockNextCall(services.systemAI, "summarizeText");
        await importArticles(app.database, 3, TIDES_TEXT);
        await startedCall;
        await app.stopTestWorker();

        const { database, worker } = await startTestWorker(services);
        await worker.waitUntilIdle();

        expect(await database.selectRows("SELECT id FROM articles WHERE status = 'done'")).toHaveLength(3);
    });
});
