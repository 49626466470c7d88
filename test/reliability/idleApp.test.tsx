import { screen } from "@testing-library/react-native";

import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { createFakeSyncStore } from "@dev/fakeSyncStore";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI, type FakeSystemAI } from "@test/fakes/fakeSystemAI";
import { pressControl, renderApp } from "@test/renderApp";
import { blockNextCall, TIDES_TEXT } from "@test/support/pipelineFixtures";

jest.useFakeTimers();

/** Renders every tab with sync on, and saves an article. */
async function renderAppWithArticle(systemAI: FakeSystemAI): Promise<void> {
    const { database } = await renderApp(createTestServices({ systemAI, syncStore: createFakeSyncStore() }));
    for (const label of [/^Knowledge/, /^Chat/, /^Settings/, /^Library/]) {
        await pressControl(label);
    }
    await setSyncEnabled(database, true);
    await saveTextArticle(database, TIDES_TEXT);
    await jest.advanceTimersByTimeAsync(6_000);
}

test("has no timer and no animation once its work is done", async () => {
    const systemAI = createFakeSystemAI({ conceptTitles: ["Moon"] });
    const { finishCall } = blockNextCall(systemAI, "summarizeText");
    await renderAppWithArticle(systemAI);
    // The timeout of the model call, and the next frame of the wave in the header.
    expect(jest.getTimerCount()).toBe(2);

    finishCall();
    await jest.advanceTimersByTimeAsync(6_000);

    expect(screen.getByText("Organized")).toBeOnTheScreen();
    expect(jest.getTimerCount()).toBe(0);
});

test("has only the timer of the availability poll while the AI is turned off", async () => {
    await renderAppWithArticle(createFakeSystemAI({ availability: "notEnabled" }));

    expect(jest.getTimerCount()).toBe(1);
});
