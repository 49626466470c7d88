import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeSyncStore } from "@dev/fakeSyncStore";
import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";

function findToggle() {
    return screen.findByRole("switch", { name: "iCloud Sync" });
}

async function renderAndEnableSync(syncStore = createFakeSyncStore()) {
    const services = createTestServices({ syncStore });
    await renderApp(services, "settings");
    fireEvent(await findToggle(), "valueChange", true);
    return services;
}

test("shows the time of the last sync after sync is turned on", async () => {
    await renderAndEnableSync();

    expect(await screen.findByText(/^Synced to your private iCloud today at \d/)).toBeOnTheScreen();
    expect(await findToggle()).toBeChecked();
});

test("shows that it is syncing while the server has not answered", async () => {
    await renderAndEnableSync({ ...createFakeSyncStore(), pullRecords: () => new Promise(() => {}) });

    expect(await screen.findByText("Syncing with your private iCloud…")).toBeOnTheScreen();
});

test("shows that it waits for a connection while offline", async () => {
    const services = await renderAndEnableSync();

    await act(async () => services.isOnline.setValue(false));

    expect(await screen.findByText(/^Waiting for a connection/)).toBeOnTheScreen();
});

test("turns the toggle off with the reason after a refusal", async () => {
    await renderAndEnableSync(createFakeSyncStore({ errorCode: "quotaExceeded" }));

    expect(await screen.findByText(/because your iCloud storage is full/)).toBeOnTheScreen();
    expect(await findToggle()).not.toBeChecked();
});

test.each([
    ["while signed out", createFakeSyncStore({ accountId: null }), /^To sync, sign in to iCloud/],
    ["on a platform without iCloud", null, /^iCloud Sync isn’t available on Android/],
])("disables the toggle with the reason %s", async (_description, syncStore, expectedText) => {
    await renderApp(createTestServices({ syncStore }), "settings");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await findToggle()).toBeDisabled();
});
