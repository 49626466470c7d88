import { render, screen } from "@testing-library/react-native";

import { AppRoot } from "@/AppRoot";
import { createTestServices } from "@test/createTestServices";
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
