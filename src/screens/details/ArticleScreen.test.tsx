import { screen } from "@testing-library/react-native";

import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { deleteFailedJobs } from "@/domain/pipeline/failedJobs";
import { ModelError } from "@/models/errors";
import { createTestServices } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const TIDE_TEXT = "A spring tide is the highest. A neap tide is the lowest. Both follow the Moon.";
const SIGN_IN_PAGE = '<title>Sign in</title><h1>Sign in to continue</h1><form><input type="password"></form>';

async function renderArticle({ text = TIDE_TEXT, excerpt = "" } = {}) {
    const services = createTestServices({
        systemAI: createFakeSystemAI({ conceptTitles: ["Spring tide", "Neap tide"] }),
        fetch: createFakeFetch({ "https://example.com/members": { body: SIGN_IN_PAGE } }),
    });
    const articleId = await saveProcessedArticle(await startTestApp(services), text);
    const { database } = await renderApp(services, `article/${articleId}?excerpt=${encodeURIComponent(excerpt)}`);
    return { services, database, articleId };
}

test("highlights the cited passage in the highlight color", async () => {
    await renderArticle({ excerpt: "A neap tide is the lowest." });

    const highlight = await screen.findByTestId("highlight");

    expect(highlight).toHaveTextContent("A neap tide is the lowest.");
    expect(highlight).toHaveStyle({ backgroundColor: "#F6E5AC" });
});

test("says so when the cited passage is no longer in the text", async () => {
    await renderArticle({ excerpt: "A sentence of an older version." });

    expect(await screen.findByText(/the cited passage is no longer in it/)).toBeOnTheScreen();
});

test("opens a concept that the article feeds", async () => {
    await renderArticle();

    await pressControl("Neap tide");

    expect(await screen.findByText("Summary of Neap tide.")).toBeOnTheScreen();
});

test("names the concepts that deleting the article removes", async () => {
    await renderArticle();

    await pressControl("More actions");
    await pressControl("Delete");

    expect(await screen.findByText("Also removes 2 concepts")).toBeOnTheScreen();
});

test("returns to the Library after the deletion is confirmed", async () => {
    await renderArticle();

    await pressControl("More actions");
    await pressControl("Delete");
    await pressControl("Delete article");

    expect(await screen.findByText("Nothing saved yet")).toBeOnTheScreen();
});

test("says that the article is gone when it is deleted elsewhere", async () => {
    const { database, articleId } = await renderArticle();
    await screen.findByText("Key points");

    await deleteArticle(database, articleId);

    expect(await screen.findByText("This article is gone")).toBeOnTheScreen();
});

test("organizes the pasted text of a page that needs a sign-in", async () => {
    await renderArticle({ text: "https://example.com/members" });
    await screen.findByText("This page needs a sign-in. Share it from Safari or paste its text.");

    await pressControl("Paste the text");
    await enterText("The article’s text", TIDE_TEXT);
    await pressControl("Save");

    expect(await screen.findByText("Both follow the Moon.")).toBeOnTheScreen();
});

test("renames the article", async () => {
    await renderArticle();

    await pressControl("More actions");
    await pressControl("Rename");
    await enterText("Title", "Tide tables");
    await pressControl("Save");

    expect(await screen.findByRole("heading", { name: "Tide tables" })).toBeOnTheScreen();
});

test("refuses a correction of 501 characters and keeps it in the field", async () => {
    await renderArticle();

    await pressControl("Correct");
    await enterText("Your correction", "a".repeat(501));
    await pressControl("Save");

    expect(await screen.findByText("That’s too long. The limit is 500 characters.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your correction")).toHaveDisplayValue("a".repeat(501));
});

test("keeps a typed correction when the user declines to discard it", async () => {
    await renderArticle();
    await pressControl("Correct");
    await enterText("Your correction", "The year is 1989");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(await screen.findByLabelText("Your correction")).toHaveDisplayValue("The year is 1989");
});

test("shows a correction as not applied after its failed job was deleted", async () => {
    const services = createTestServices();
    const app = await startTestApp(services);
    const articleId = await saveProcessedArticle(app, TIDE_TEXT);
    services.systemAI.tasks.extractConcepts = () => Promise.reject(new ModelError("refused", "Guardrail violation"));
    await addCorrection(app.database, articleId, "The Sun matters too");
    await app.worker.waitUntilIdle();

    await deleteFailedJobs(app.database);
    await renderApp(services, `article/${articleId}`);

    expect(await screen.findByText("Not applied")).toBeOnTheScreen();
});

test("keeps the current key points while a correction is waiting", async () => {
    const { services, database, articleId } = await renderArticle();
    services.systemAI.setAvailability("notEnabled");

    await addCorrection(database, articleId, "The Sun matters too");

    expect(await screen.findByText("Waiting")).toBeOnTheScreen();
    expect(screen.getByText("Both follow the Moon.")).toBeOnTheScreen();
});
