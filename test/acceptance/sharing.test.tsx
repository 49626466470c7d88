import { screen, waitFor } from "@testing-library/react-native";

import { LIMITS } from "@/models/limits";
import { updateSettings } from "@/storage/settings";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { insertTaggedArticle, listTagCounts } from "@test/factories/tagFactories";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { SHARED_PAGE_HTML } from "@test/support/sharedPage";

// As JSONEncoder writes targets/share/Manifest.swift: keys in any order, slashes escaped, nil properties omitted.
const PAGE_MANIFEST = String.raw`{"kind":"url","fileName":"attachment.html","version":1,"url":"https:\/\/example.com\/tides","createdAt":1767225600000,"title":"Tides explained"}`;
const TAGS_MANIFEST = `{"revision":1,"itemIds":["3f2b8c1e-5a47-4d09-9c63-0e1f7a2b4c55"],"version":1,"tagNames":["Ocean"],"kind":"tags","createdAt":1767225603000}`;

test("check 3: a page shared from the browser is in the Library", async () => {
    const services = createTestServices();
    await renderApp(services);

    services.shareInbox.writeEntryFiles("3f2b8c1e-5a47-4d09-9c63-0e1f7a2b4c55", {
        "attachment.html": SHARED_PAGE_HTML,
        "manifest.json": PAGE_MANIFEST,
    });
    services.shareInbox.writeEntryFiles("9d41e6a0-72c8-4b35-8f1a-6c0d3e5b7a92", { "manifest.json": TAGS_MANIFEST });
    returnToForeground(services);

    expect(await screen.findByLabelText(/^Tides explained, example\.com, .*Organized$/)).toBeOnTheScreen();
    expect(await screen.findByLabelText("Ocean")).toBeOnTheScreen();
    expect(services.fetch.requestedUrls).toEqual([]);
});

test("exports the tags and the interface language for the extension", async () => {
    const services = createTestServices();
    const { database } = await renderApp(services);

    await insertTaggedArticle(database, ["Ocean"]);
    await database.runTransaction((transaction) => updateSettings(transaction, { interfaceLang: "de" }));

    await waitFor(() =>
        expect(services.shareInbox.getExtensionPreferences()).toEqual({
            interfaceLang: "de",
            appearance: "system",
            tagNames: ["Ocean"],
        }),
    );
});

test("tags every item of an Android share from the Saved sheet", async () => {
    const services = createTestServices();
    const { database } = await renderApp(services);
    services.shareInbox.deliverShare([
        { kind: "text", text: "The first note." },
        { kind: "text", text: "The second note." },
    ]);
    await screen.findByText("Saved");

    await enterText("Find or create a tag", "Ocean");
    await pressControl("Add “Ocean”");

    await waitFor(async () => expect(await listTagCounts(database)).toEqual([["Ocean", 2]]));
});

test("explains why each item of an Android share was refused", async () => {
    const services = createTestServices();
    jest.spyOn(services.files, "getByteCount").mockResolvedValue(LIMITS.fileBytes + 1);
    await renderApp(services);

    services.shareInbox.deliverShare([{ kind: "unsupported" }, { kind: "pdf", fileUri: "content://documents/1" }]);

    expect(await screen.findByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByText(/but not this/)).toBeOnTheScreen();
    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
});

test("opens the guide from the empty Library", async () => {
    await renderApp();

    await pressControl("Save from other apps");

    expect(await screen.findByText("Choose Tidefolio")).toBeOnTheScreen();
});
