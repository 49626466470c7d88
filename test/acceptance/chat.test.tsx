import { fireEvent, screen, within } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { deleteArticle } from "@/domain/articles/deleteArticle";
import { saveQuestion } from "@/domain/chat/saveMessages";
import type { SystemAI } from "@/models/systemAI";
import { COLORS } from "@/styles/colors";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { insertIndexedArticle } from "@test/factories/insertIndexedArticle";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const QUESTION = "What causes the tides?";
const TIDES_TEXT = "The Moon causes the tides.";
const CITED_SEGMENT = { text: "It is the Moon.", general: false, excerptIndexes: [0] };
const HIGHLIGHT_STYLE = { backgroundColor: COLORS.light.highlight };

/** Starts an app whose library has one article, "How tides work". */
async function startChatApp(answerQuestion: SystemAI["answerQuestion"] = async () => [CITED_SEGMENT]) {
    const services = createTestServices({ systemAI: createFakeSystemAI({ tasks: { answerQuestion } }) });
    const runtime = await startTestApp(services);
    await insertIndexedArticle(runtime.database, {
        id: "tides",
        title: "How tides work",
        originalText: TIDES_TEXT,
        summaryPoints: [],
    });
    return { ...runtime, services };
}

/** Renders the thread of a question that has just been asked. */
async function renderThread(answerQuestion?: SystemAI["answerQuestion"]) {
    const app = await startChatApp(answerQuestion);
    await renderApp(app.services, `thread/${await app.chatRunner.askQuestion(null, QUESTION)}`);
    return app;
}

async function sendQuestion(text: string): Promise<void> {
    await enterText("Question", text);
    await pressControl("Send");
}

function createPendingAnswer(): Promise<never> {
    return new Promise(() => {});
}

test("check 6: an answer contains [1], and tapping it opens the article", async () => {
    await renderApp((await startChatApp()).services, "chat");
    await pressControl("New chat");
    await sendQuestion(QUESTION);

    fireEvent.press(await screen.findByText("[1]"));

    expect(await screen.findByText(TIDES_TEXT)).toHaveStyle(HIGHLIGHT_STYLE);
});

test("check 7: a topic that was never saved finds no sources, and general content is labeled", async () => {
    const { services } = await startChatApp(async () => [
        { text: "Kimchi is fermented.", general: true, excerptIndexes: [] },
    ]);
    await renderApp(services, "thread");

    await sendQuestion("What is the best way to make kimchi?");

    expect(await screen.findByText("No sources were found in your library.")).toBeOnTheScreen();
    expect(within(screen.getByLabelText("General knowledge")).getByText("Kimchi is fermented.")).toBeOnTheScreen();
    expect(screen.getByText("General knowledge")).toBeOnTheScreen();
    expect(services.systemAI.calls.at(-1)?.request).toMatchObject({ excerpts: [] });
});

test("a citation opens its own passage when one article supplies two excerpts", async () => {
    const passages = ["Otters dive. ".repeat(45).trim(), "Otters float. ".repeat(45).trim()];
    const { services, database } = await startChatApp(async ({ excerpts }) =>
        passages.map((passage) => ({
            ...CITED_SEGMENT,
            excerptIndexes: [excerpts.findIndex(({ text }) => text === passage)],
        })),
    );
    await insertIndexedArticle(database, { title: "Otters", originalText: passages.join("\n\n") });
    await renderApp(services, "thread");
    await sendQuestion("What do otters do?");

    const [, secondMarker] = await screen.findAllByLabelText("Citation 1: Otters");
    fireEvent.press(secondMarker);

    expect(await screen.findByText(/^Otters float/)).toHaveStyle(HIGHLIGHT_STYLE);
});

test("a source-based segment without a citation, twice, shows that the answer is unreliable", async () => {
    await renderThread(async () => [{ ...CITED_SEGMENT, excerptIndexes: [] }]);

    expect(await screen.findByText("Couldn’t answer reliably.")).toBeOnTheScreen();
});

test("a citation of a deleted article shows that the source is deleted", async () => {
    const { database } = await renderThread();
    await screen.findByLabelText("Source 1: How tides work");

    await deleteArticle(database, "tides");

    expect(await screen.findByText("Source deleted")).toBeOnTheScreen();
});

test("a running answer names the articles that it reads", async () => {
    await renderThread(createPendingAnswer);

    expect(await screen.findByText("Reading 1 article…")).toBeOnTheScreen();
    expect(screen.getByText("How tides work")).toBeOnTheScreen();
});

test("Stop interrupts a running answer", async () => {
    await renderThread(createPendingAnswer);

    await pressControl("Stop answering");

    expect(await screen.findByText("This answer was interrupted.")).toBeOnTheScreen();
});

test("a question survives termination, and Retry answers it", async () => {
    const { services, chatRunner, stopApp } = await startChatApp(createPendingAnswer);
    const threadId = await chatRunner.askQuestion(null, QUESTION);
    await stopApp();
    services.systemAI.tasks.answerQuestion = async () => [CITED_SEGMENT];
    await renderApp(services, `thread/${threadId}`);

    await pressControl("Retry");

    expect(await screen.findByText("It is the Moon [1].")).toBeOnTheScreen();
});

test("Copy includes the citation numbers, the general knowledge label and the sources", async () => {
    await renderThread(async () => [CITED_SEGMENT, { text: "The Sun helps.", general: true, excerptIndexes: [] }]);

    await pressControl("Copy answer");

    await screen.findByText("Copied");
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
        "It is the Moon [1].\n\nGeneral knowledge\nThe Sun helps.\n\n[1] How tides work",
    );
});

test("without the AI, a thread stays readable and its input is disabled under the banner", async () => {
    const { services, chatRunner } = await renderThread();
    await chatRunner.waitUntilIdle();

    services.systemAI.setAvailability("notEnabled");
    returnToForeground(services);

    expect(await screen.findByText("Turn on the system AI in Settings")).toBeOnTheScreen();
    expect(screen.getByLabelText("Question")).toBeDisabled();
    expect(await screen.findByText("It is the Moon [1].")).toBeOnTheScreen();
});

test("a new thread suggests a question about the reader's own concept", async () => {
    const { services, database } = await startChatApp();
    await insertTestConcept(database, { title: "Lunar gravity", sourceArticleIds: ["tides"] });
    await renderApp(services, "thread");

    await pressControl("What do my articles say about “Lunar gravity”?");

    expect(await screen.findByLabelText("Source 1: How tides work")).toBeOnTheScreen();
});

test("a question above the limit is refused and stays in the field", async () => {
    await renderApp((await startChatApp()).services, "thread");

    await sendQuestion("x".repeat(501));

    expect(await screen.findByText("That’s too long. The limit is 500 characters.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Question")).toHaveDisplayValue("x".repeat(501));
});

test("leaving a thread asks before discarding an unsent question", async () => {
    await renderApp((await startChatApp()).services, "thread");
    await enterText("Question", QUESTION);

    await pressControl("Back");

    expect(await screen.findByText("Your question hasn’t been sent yet.")).toBeOnTheScreen();
});

test("a thread is renamed from the list", async () => {
    const { services, database } = await startChatApp();
    await saveQuestion(database, null, QUESTION);
    await renderApp(services, "chat");

    fireEvent(await screen.findByText(QUESTION), "longPress");
    await pressControl("Rename");
    await enterText("Chat title", "Moon notes");
    await pressControl("Save");

    expect(await screen.findByText("Moon notes")).toBeOnTheScreen();
});

test("deleting the open thread returns to the empty list", async () => {
    const { services, database } = await startChatApp();
    await saveQuestion(database, null, QUESTION);
    await renderApp(services, "chat");
    fireEvent.press(await screen.findByText(QUESTION));

    await pressControl("More actions");
    await pressControl("Delete");
    await pressControl("Delete chat");

    expect(await screen.findByText("Ask your library")).toBeOnTheScreen();
});
