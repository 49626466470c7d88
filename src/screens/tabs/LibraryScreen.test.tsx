import { fireEvent, screen } from "@testing-library/react-native";

import { ArticleTile } from "@/components/library/ArticleTile";
import { updateRecord } from "@/storage/records";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

// Each render of a row renders its tile, so the mock's calls count the row renders.
jest.mock("@/components/library/ArticleTile", () => ({ ArticleTile: jest.fn(() => null) }));

const SEARCH_FIELD = "Search titles and text";

async function renderLibraryWithText(text) {
    const services = createTestServices();
    await saveProcessedArticle(await startTestApp(services), text);
    await renderApp(services);
}

test("opens a search result at the sentence that matched", async () => {
    await renderLibraryWithText("Harbours fill twice a day. The estuary drains slowly. Boats wait for water.");
    await enterText(SEARCH_FIELD, "estu");

    await pressControl(/The estuary drains slowly/);
    await screen.findByText("Key points");

    expect(await screen.findByTestId("highlight")).toHaveTextContent("The estuary drains slowly.");
});

test("says that nothing matches and keeps the query", async () => {
    await renderLibraryWithText("Harbours fill twice a day.");

    await enterText(SEARCH_FIELD, "volcano");

    expect(await screen.findByText("No matches")).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue("volcano");
});

test("shows that a link saved offline waits for a connection", async () => {
    const services = createTestServices();
    services.isOnline.setValue(false);

    await saveProcessedArticle(await renderApp(services), "https://example.com/tides");

    expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
});

test("offers a row's swipe action to the screen reader", async () => {
    await renderLibraryWithText("Harbours fill twice a day.");

    fireEvent(await screen.findByLabelText(/, Organized$/), "accessibilityAction", {
        nativeEvent: { actionName: "Delete" },
    });

    expect(await screen.findByText("Delete this article?")).toBeOnTheScreen();
});

test("renders only the row whose status changed", async () => {
    const services = createTestServices();
    const { database } = await startTestApp(services);
    await insertTestArticle(database, { kind: "pdf" });
    const photo = await insertTestArticle(database, { kind: "photo" });
    await renderApp(services);
    await screen.findAllByText("Organized");
    ArticleTile.mockClear();

    await database.runTransaction((transaction) =>
        updateRecord(transaction, "article", photo.id, { status: "failed" }, "system"),
    );
    await screen.findByText("Not organized");

    expect(ArticleTile.mock.calls.map(([props]) => props.kind)).toEqual(["photo"]);
});
