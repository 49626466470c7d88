import { screen, waitFor } from "@testing-library/react-native";

import { deleteArticle } from "@/domain/articles/deleteArticle";
import { addTagsByName } from "@/domain/tags/addTagsByName";
import type { Database } from "@/storage/database";
import { createTestServices } from "@test/createTestServices";
import { insertTaggedArticle } from "@test/factories/tagFactories";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";

/** Renders the app with the articles "Sourdough" and "Spring tides", whose IDs are "sourdough" and "tides". */
async function renderTaggedLibrary(path: string): Promise<Database> {
    const services = createTestServices();
    const { database } = await startTestApp(services);
    await insertTaggedArticle(database, ["Baking"], { id: "sourdough", title: "Sourdough" });
    await insertTaggedArticle(database, ["Ocean"], { id: "tides", title: "Spring tides" });
    await renderApp(services, path);
    return database;
}

function waitForControlRemoval(label: string | RegExp): Promise<void> {
    return waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));
}

test("check 10: a hidden tag leaves the filters and returns when it is restored", async () => {
    await renderTaggedLibrary("settings/tags");

    await pressControl("Baking, 1 article");
    await pressControl("Hide");
    await waitForControlRemoval("Close");
    await pressControl("Back");
    await screen.findByLabelText("Ocean");
    await waitForControlRemoval("Baking");

    await pressControl("Settings");
    await pressControl(/^Hidden items/);
    await pressControl("Restore Baking");
    await pressControl("Back");
    await pressControl("Library");

    expect(await screen.findByRole("radio", { name: "Baking" })).toBeOnTheScreen();
});

test("filters the Library by a tag from the picker", async () => {
    const database = await renderTaggedLibrary("library");
    await database.runTransaction((transaction) => addTagsByName(transaction, "sourdough", [..."ABCDEFGHIJKL"]));

    await pressControl("More tags");
    await enterText("Search tags", "oce");
    await pressControl("Ocean, 1 article");

    await waitForControlRemoval(/^Sourdough/);
    expect(await screen.findByRole("radio", { name: "Ocean" })).toBeChecked();
});

test("clears the filter when the selected tag loses its last article", async () => {
    const database = await renderTaggedLibrary("library");
    await pressControl("Ocean");
    await waitForControlRemoval(/^Sourdough/);

    await deleteArticle(database, "tides");

    expect(await screen.findByLabelText(/^Sourdough/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Ocean")).toBeNull();
});

test("adds a typed tag to an article on Done", async () => {
    await renderTaggedLibrary("article/tides");

    await pressControl("Add a tag");
    await enterText("Find or create a tag", "#Moon");
    await pressControl("Done");

    expect(await screen.findByLabelText("Moon, edit tags")).toBeOnTheScreen();
});

test("keeps a tag name that is too long in its field", async () => {
    await renderTaggedLibrary("article/tides");

    await pressControl("Add a tag");
    await enterText("Find or create a tag", "x".repeat(41));
    await pressControl("Done");

    expect(await screen.findByText("That’s too long. The limit is 40 characters.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("x".repeat(41))).toBeOnTheScreen();
});

test("removes a tag from an article", async () => {
    await renderTaggedLibrary("article/tides");

    await pressControl("Ocean, edit tags");
    await pressControl("Remove Ocean");

    await waitForControlRemoval("Remove Ocean");
    expect(screen.queryByLabelText("Ocean, edit tags")).toBeNull();
});

test("offers a merge when a tag is renamed to an existing name", async () => {
    await renderTaggedLibrary("settings/tags");

    await pressControl("Baking, 1 article");
    await pressControl("Rename");
    await enterText("Tag name", "ocean");
    await pressControl("Save");
    await pressControl("Merge");

    expect(await screen.findByLabelText("Ocean, 2 articles")).toBeOnTheScreen();
});

test("undoes hiding a tag", async () => {
    await renderTaggedLibrary("settings/tags");
    await pressControl("Baking, 1 article");
    await pressControl("Hide");
    await waitForControlRemoval("Baking, 1 article");

    await pressControl("Undo");

    expect(await screen.findByLabelText("Baking, 1 article")).toBeOnTheScreen();
});
