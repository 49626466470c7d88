import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal } from "react-native";

import { saveAnswer, saveQuestion } from "@/domain/chat/saveMessages";
import { EMPTY_MESSAGE_CONTENT } from "@/models/chat";
import { createTestServices } from "@test/createTestServices";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { insertTaggedArticle } from "@test/factories/tagFactories";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";

jest.mock("expo-camera", () => jest.requireActual("@test/fakes/fakeCameraModule"));

/** Renders a library with an article, a tag, a concept, a hidden concept and a chat, on a device without the AI. */
async function renderPopulatedApp(pathPattern: string): Promise<void> {
    const services = createTestServices({ systemAI: createFakeSystemAI({ availability: "deviceUnsupported" }) });
    const { database } = await startTestApp(services);
    const articleId = await insertTaggedArticle(database, ["Ocean"], { title: "How tides work" });
    const concept = await insertTestConcept(database, { title: "Tide", sourceArticleIds: [articleId] });
    await insertTestConcept(database, { title: "Moon", hidden: true, sourceArticleIds: [articleId] });
    const question = await saveQuestion(database, null, "What causes the tides?");
    const segment = { text: "The Moon does.", general: true, citationIndexes: [] };
    await saveAnswer(database, question, { ...EMPTY_MESSAGE_CONTENT, text: segment.text, segments: [segment] });
    const parameters = { articleId, conceptId: concept.id, threadId: question.threadId };
    await renderApp(
        services,
        pathPattern.replace(/:(\w+)/, (_match, name) => parameters[name]),
    );
}

test.each([
    ["library", "How tides work"],
    ["library", "This device can’t run the system AI"],
    ["library?sheet=add", "Add to your library"],
    ["knowledge", "Tide"],
    ["chat", "What causes the tides?"],
    ["settings", /^iCloud Sync isn’t available on Android/],
    ["article/:articleId", "Ocean"],
    ["concept/:conceptId", "How tides work"],
    ["thread/:threadId", "The Moon does."],
    ["camera", "Flash auto"],
    ["recorder", "0:00"],
    ["share-guide", "Tap Share"],
    ["settings/tags", "Ocean"],
    ["settings/hidden", "Moon"],
    ["settings/queue", "All caught up"],
    ["settings/import-export", "Back up library"],
    ["settings/about", "All AI work"],
    ["settings/licenses", "Newsreader"],
])("%s shows %s", async (pathPattern, expectedText) => {
    await renderPopulatedApp(pathPattern);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("the back button", () => {
    test("returns from an article to the Library", async () => {
        await renderPopulatedApp("article/:articleId");
        await screen.findByLabelText("More actions");

        act(() => DeviceEventEmitter.emit("hardwareBackPress"));

        expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
    });

    test("closes a sheet", async () => {
        await renderPopulatedApp("article/:articleId");
        await pressControl("More actions");
        await screen.findByText("Reprocess");

        fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

        await waitFor(() => expect(screen.queryByText("Reprocess")).not.toBeOnTheScreen());
    });

    test("asks before it closes a sheet with typed text", async () => {
        await renderPopulatedApp("library?sheet=add");
        await enterText("Link to an article", "example.com");

        fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

        expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
    });
});
