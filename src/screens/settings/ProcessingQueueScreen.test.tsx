import { screen, waitFor } from "@testing-library/react-native";

import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { startRegeneration } from "@/domain/pipeline/regeneration";
import { ModelError } from "@/models/errors";
import { countArticles } from "@/storage/articles";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { pressControl, renderApp } from "@test/renderApp";
import { blockNextCall, TIDES_TEXT } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const mockDisplay = { isKeptAwake: false };

jest.mock("expo-keep-awake", () => ({
    useKeepAwake() {
        jest.requireActual("react").useEffect(() => {
            mockDisplay.isKeptAwake = true;
            return () => void (mockDisplay.isKeptAwake = false);
        }, []);
    },
}));

async function renderQueueWithRefusedArticle() {
    const services = createTestServices();
    jest.spyOn(services.systemAI.tasks, "summarizeText").mockRejectedValueOnce(new ModelError("refused", "Refused"));
    const runtime = await renderApp(services, "settings/queue");
    await saveProcessedArticle(runtime, TIDES_TEXT);
    return runtime;
}

test("shows the current item with its step and progress", async () => {
    const services = createTestServices();
    blockNextCall(services.systemAI, "summarizeText");
    const { database } = await renderApp(services, "settings/queue");

    await saveTextArticle(database, TIDES_TEXT);

    expect(await screen.findByText("The Moon causes the tides")).toBeVisible();
    expect(await screen.findByLabelText("Summarizing")).toHaveAccessibilityValue({ now: 45 });
});

test("keeps the screen awake only while the queue is working", async () => {
    const services = createTestServices();
    const { finishCall } = blockNextCall(services.systemAI, "summarizeText");
    const { database } = await renderApp(services, "settings/queue");

    await saveTextArticle(database, TIDES_TEXT);
    await waitFor(() => expect(mockDisplay.isKeptAwake).toBe(true));

    finishCall();
    await waitFor(() => expect(mockDisplay.isKeptAwake).toBe(false));
});

test("lists a failure with its reason", async () => {
    await renderQueueWithRefusedArticle();

    expect(await screen.findByText(/The system AI declined to organize this/)).toBeVisible();
});

test("Retry failed organizes the article", async () => {
    const { database } = await renderQueueWithRefusedArticle();

    await pressControl("Retry failed");

    expect(await screen.findByText("All caught up")).toBeVisible();
    expect(await countArticles(database)).toBe(1);
});

test("Delete failed names its consequence, then deletes the article", async () => {
    const { database } = await renderQueueWithRefusedArticle();

    await pressControl("Delete failed");
    await screen.findByText(/This deletes 1 article that was never organized/);
    await pressControl("Delete");

    await waitFor(async () => expect(await countArticles(database)).toBe(0));
});

test("a regeneration shows its progress and can be stopped", async () => {
    const services = createTestServices();
    blockNextCall(services.systemAI, "summarizeText");
    const { database } = await renderApp(services, "settings/queue");
    await insertTestArticle(database, { outputLang: "de" });
    await startRegeneration(database);
    await screen.findByText("0 of 1 done");

    await pressControl("Stop regenerating");

    expect(await screen.findByText("All caught up")).toBeVisible();
});
