import type { SqlValue } from "@/models/sqliteDriver";
import { getQueueCounts } from "@/storage/jobCounts";
import { listQueueFailures } from "@/storage/queueItems";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { startTestWorker } from "@test/startTestWorker";
import { createArticleHtml } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const PAGE_URL = "https://example.com/tides";

/** Returns the query plan of each statement that runs while a link is saved, paused, resumed and organized. */
async function collectQueryPlans(): Promise<{ sql: string; plan: string }[]> {
    const connection = openNodeConnection();
    const driver = createNodeSqliteDriver(connection);
    const executeStatement = jest.spyOn(driver, "executeStatement");
    const services = createTestServices({
        openSqliteDriver: async () => driver,
        systemAI: createFakeSystemAI({ availability: "notEnabled", conceptTitles: ["Harbor"], tagNames: ["Sea"] }),
        fetch: createFakeFetch({ [PAGE_URL]: { body: createArticleHtml() } }),
    });
    const app = await startTestWorker(services);
    await saveProcessedArticle(app, PAGE_URL);
    services.systemAI.setAvailability("available");
    returnToForeground(services);
    await app.worker.waitUntilIdle();
    await getQueueCounts(app.database);
    await listQueueFailures(app.database, "failed", 1);

    return [...new Map<string, SqlValue[]>(executeStatement.mock.calls)].map(([sql, parameters]) => {
        const rows = connection.prepare<[SqlValue[]], { detail: string }>(`EXPLAIN QUERY PLAN ${sql}`).all(parameters);
        return { sql, plan: rows.map((row) => row.detail).join("\n") };
    });
}

test("processing an article scans neither the jobs nor the articles", async () => {
    const queryPlans = await collectQueryPlans();

    expect(queryPlans).not.toHaveLength(0);
    expect(queryPlans.filter(({ plan }) => /SCAN (jobs|jobResults|articles)\b/.test(plan))).toEqual([]);
});

test("selecting a job does not sort the backlog", async () => {
    const jobQueryPlans = (await collectQueryPlans()).filter(({ sql }) => sql.includes("FROM jobs"));

    expect(jobQueryPlans.length).toBeGreaterThan(5);
    expect(jobQueryPlans.filter(({ plan }) => plan.includes("TEMP B-TREE"))).toEqual([]);
});
