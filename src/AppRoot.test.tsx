import { render, screen } from "@testing-library/react-native";

import { AppRoot } from "@/AppRoot";
import * as domainModule from "@/utils/url/getDomain";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";

function createServicesThatFailToOpenOnce() {
    const services = createTestServices();
    jest.spyOn(services, "openSqliteDriver").mockRejectedValueOnce(new Error("disk I/O error"));
    jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
    return services;
}

test("opens the tab that a deep link names", async () => {
    await renderApp(createTestServices(), "knowledge");

    expect(await screen.findByRole("heading", { name: "Knowledge" })).toBeOnTheScreen();
});

test("shows the recovery screen when the database fails to open", async () => {
    render(<AppRoot services={createServicesThatFailToOpenOnce()} />);

    expect(await screen.findByText("Your library didn’t open")).toBeOnTheScreen();
});

test("opens the app when a retry on the recovery screen succeeds", async () => {
    const services = createServicesThatFailToOpenOnce();
    render(<AppRoot services={services} />);

    await pressControl("Retry");
    await startTestApp(services);

    expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
});

describe("after a rendering error", () => {
    afterEach(() => jest.mocked(domainModule.getDomain).mockRestore());

    async function renderLibraryThatThrows(): Promise<void> {
        const { services, database } = await startTestApp();
        await insertTestArticle(database, { kind: "url", title: "How tides work", sourceUrl: "https://example.com/" });
        jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
        jest.spyOn(domainModule, "getDomain").mockImplementation(() => {
            throw new Error("getDomain failed");
        });
        await renderApp(services);
    }

    test("shows the recovery screen", async () => {
        await renderLibraryThatThrows();

        expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    });

    test("returns to the Library on a retry", async () => {
        await renderLibraryThatThrows();
        await screen.findByText("Something went wrong");
        jest.mocked(domainModule.getDomain).mockReturnValue("example.com");

        await pressControl("Retry");

        expect(await screen.findByText("How tides work")).toBeOnTheScreen();
    });
});
