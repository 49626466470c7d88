import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { initializeApp } from "@/initializeApp";
import { findRecord } from "@/storage/records";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { createTestServices } from "@test/createTestServices";
import { startTestApp } from "@test/startTestApp";

const TEXT = "The Moon causes the tides. Most coasts see two tides a day. Spring tides are the highest.";

/** Starts the app with one article whose summary is in progress until `finishSummary` is called. */
async function startAppDuringSummary() {
    const services = createTestServices();
    const runtime = await startTestApp(services);
    const summaryStart = new Promise<() => void>((resolveStart) => {
        services.systemAI.tasks.summarizeText = () =>
            new Promise((resolve) => resolveStart(() => resolve({ points: TEXT.split(/(?<=\.) /), title: "Tides" })));
    });
    const { articleId } = await saveTextArticle(runtime.database, TEXT);

    async function getSettledStatus(): Promise<string | undefined> {
        await runtime.worker.waitUntilIdle();
        return (await findRecord(runtime.database, "article", articleId))?.status;
    }

    return { services, runtime, getSettledStatus, finishSummary: await summaryStart };
}

test("holds background time until the current step has finished", async () => {
    const { services, runtime, finishSummary } = await startAppDuringSummary();
    const releaseBackgroundTime = jest.fn();
    services.requestBackgroundTime = (work) => work.then(releaseBackgroundTime);

    services.isForeground.setValue(false);
    await waitForDelay(0);
    expect(releaseBackgroundTime).not.toHaveBeenCalled();

    finishSummary();
    await runtime.worker.waitUntilIdle();
    expect(releaseBackgroundTime).toHaveBeenCalledTimes(1);
});

test("starts no further step in the background", async () => {
    const { services, finishSummary, getSettledStatus } = await startAppDuringSummary();

    services.isForeground.setValue(false);
    finishSummary();

    expect(await getSettledStatus()).not.toBe("done");
    expect(services.systemAI.calls.at(-1)?.task).toBe("summarizeText");
});

test("continues when the app returns to the foreground", async () => {
    const { services, runtime, finishSummary, getSettledStatus } = await startAppDuringSummary();
    services.isForeground.setValue(false);
    finishSummary();
    await runtime.worker.waitUntilIdle();

    services.isForeground.setValue(true);

    expect(await getSettledStatus()).toBe("done");
});

test("imports and organizes a shared item in a background run", async () => {
    const services = createTestServices();
    const { database, backgroundController } = await startTestApp(services);
    services.isForeground.setValue(false);
    services.shareInbox.addEntry("item", { version: 1, createdAt: 1, kind: "text", text: TEXT });

    await backgroundController.runInBackground(new AbortController().signal);

    expect(await findRecord(database, "article", "item")).toMatchObject({ status: "done" });
});

test.each([
    { isForeground: false, isFinished: false },
    { isForeground: true, isFinished: true },
])(
    "stops the worker on expiration only in the background (isForeground: $isForeground)",
    async ({ isForeground, isFinished }) => {
        const { services, runtime, finishSummary, getSettledStatus } = await startAppDuringSummary();
        const expirationController = new AbortController();
        services.isForeground.setValue(false);
        const backgroundRun = runtime.backgroundController.runInBackground(expirationController.signal);
        await waitForDelay(0);
        services.isForeground.setValue(isForeground);

        expirationController.abort();
        await backgroundRun;
        finishSummary();

        expect((await getSettledStatus()) === "done").toBe(isFinished);
    },
);

test("gives a background run the worker of the running app", async () => {
    const services = createTestServices();

    const [appRuntime, backgroundRuntime] = await Promise.all([startTestApp(services), initializeApp(services)]);

    expect(backgroundRuntime.worker).toBe(appRuntime.worker);
});
