import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { ModelError } from "@/models/errors";
import { PRIORITIES } from "@/models/job";
import { listTopConcepts } from "@/storage/concepts";
import { enqueueConceptRefresh, findJobByConceptId } from "@/storage/jobs";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const TIDE_ARTICLE = "At the coast\nThe sea is restless. Tides turn twice a day.";
const SECOND_TIDE_ARTICLE = "For sailors\nCheck the table. Spring tides run highest.";
const MOON_ARTICLE = "Night sky\nLook up. The Moon pulls on the sea.";

/** Organizes `texts`, then opens the Knowledge tab. */
async function renderKnowledge(texts: string[]) {
    const services = createTestServices({ systemAI: createFakeSystemAI({ conceptTitles: ["Tide", "Moon"] }) });
    const runtime = await startTestApp(services);
    const articleIds: string[] = [];
    for (const text of texts) {
        articleIds.push(await saveProcessedArticle(runtime, text));
    }
    await renderApp(services, "knowledge");
    return { runtime, database: runtime.database, systemAI: services.systemAI, articleIds };
}

async function selectConceptAction(cardLabel: RegExp, actionLabel: string) {
    await pressControl(cardLabel);
    await pressControl("More actions");
    await pressControl(actionLabel);
}

test("check 5: two articles on one topic make one concept with 2 sources and a visible key point", async () => {
    const { runtime } = await renderKnowledge([]);
    await screen.findByText("Concepts appear after your first articles are organized.");

    await saveProcessedArticle(runtime, TIDE_ARTICLE);
    await saveProcessedArticle(runtime, SECOND_TIDE_ARTICLE);

    expect(await screen.findByLabelText("Tide, Tides turn twice a day., 2 sources, Today")).toBeOnTheScreen();
    expect(screen.getByLabelText("Search 1 concept")).toBeOnTheScreen();
});

test("check 9: after merging A into B, A is gone and B lists the sources of both", async () => {
    await renderKnowledge([TIDE_ARTICLE, MOON_ARTICLE]);

    await selectConceptAction(/^Tide,/, "Merge into…");
    await pressControl("Moon, 1 source");
    await pressControl("Merge");

    expect(await screen.findByLabelText(/^Source 2, .*Tides turn twice a day/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Source 1, .*The Moon pulls on the sea/)).toBeOnTheScreen();
    await pressControl("Back");
    expect(await screen.findByLabelText(/^Moon, .*2 sources/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tide,/)).not.toBeOnTheScreen();
});

test("check 12: deleting the only source of a concept removes the concept", async () => {
    await renderKnowledge([TIDE_ARTICLE]);
    await pressControl(/^Tide,/);
    await pressControl(/^Source 1,/);
    await screen.findByTestId("highlight");

    await pressControl("More actions");
    await pressControl("Delete");
    await pressControl("Delete article");

    expect(await screen.findByText("This concept is gone")).toBeOnTheScreen();
    await pressControl("Go back");
    expect(await screen.findByText("No concepts yet")).toBeOnTheScreen();
});

test("two taps lead from a key point to its highlighted passage", async () => {
    await renderKnowledge([TIDE_ARTICLE, SECOND_TIDE_ARTICLE]);
    await pressControl(/^Tide,/);

    await pressControl("Spring tides run highest. Source 2");
    fireEvent.press(within(await screen.findByLabelText("Where this comes from")).getByLabelText(/^Source/));

    expect(await screen.findByTestId("highlight")).toHaveTextContent("Spring tides run highest.");
});

test("the sources of a key point show their article's correction", async () => {
    const { runtime, database, articleIds } = await renderKnowledge([TIDE_ARTICLE]);
    await addCorrection(database, articleIds[0], "Some coasts have one tide");
    await runtime.worker.waitUntilIdle();
    await pressControl(/^Tide,/);

    await pressControl("Tides turn twice a day. Source 1");

    expect(await screen.findByLabelText("Where this comes from")).toHaveTextContent(/Some coasts have one tide/);
});

test("the name of a related concept in the summary opens that concept", async () => {
    await renderKnowledge(["The Moon lifts tides.", "Tides follow the Moon."]);
    await selectConceptAction(/^Tide,/, "Edit title or summary");
    await enterText("Summary", "Caused by the moon.");
    await pressControl("Save");

    fireEvent.press(await screen.findByRole("link", { name: "moon" }));

    expect(await screen.findByText("Summary of Moon.")).toBeOnTheScreen();
});

test("a title that another concept has offers a merge that keeps the typed summary", async () => {
    await renderKnowledge([TIDE_ARTICLE, MOON_ARTICLE]);
    await selectConceptAction(/^Tide,/, "Edit title or summary");
    await enterText("Title", "moon");
    await enterText("Summary", "My own words.");

    await pressControl("Save");
    await pressControl("Merge the two…");
    await pressControl("Merge");

    expect(await screen.findByText("Also: Tide")).toBeOnTheScreen();
    expect(screen.getByText("My own words.")).toBeOnTheScreen();
});

test("Undo brings a hidden concept back", async () => {
    await renderKnowledge([TIDE_ARTICLE]);
    await selectConceptAction(/^Tide,/, "Hide");
    await screen.findByText("No concepts yet");

    await pressControl("Undo");

    expect(await screen.findByLabelText(/^Tide,/)).toBeOnTheScreen();
});

test("a failed refresh keeps the page, and Retry completes it", async () => {
    const { runtime, systemAI } = await renderKnowledge([TIDE_ARTICLE]);
    jest.spyOn(systemAI.tasks, "summarizeConcept").mockRejectedValueOnce(new ModelError("refused", "Guardrail"));
    await saveProcessedArticle(runtime, SECOND_TIDE_ARTICLE);
    await pressControl(/^Tide, .*Not updated$/);
    await screen.findByLabelText("Tides turn twice a day. Source 1");

    await pressControl("Retry");

    expect(await screen.findByLabelText("Spring tides run highest. Source 2")).toBeOnTheScreen();
});

test("a page says that it is waiting while the AI is off", async () => {
    const { database, systemAI, articleIds } = await renderKnowledge([TIDE_ARTICLE, SECOND_TIDE_ARTICLE]);
    systemAI.setAvailability("notEnabled");
    await deleteArticle(database, articleIds[0]);

    await pressControl(/^Tide, .*Waiting for AI$/);

    expect(await screen.findByText("This page will update once the system AI is available.")).toBeOnTheScreen();
});

test("opening a concept moves its refresh ahead of bulk work", async () => {
    const { runtime, database } = await renderKnowledge([TIDE_ARTICLE]);
    const [concept] = await listTopConcepts(database, 1);
    await runtime.worker.suspendWorker();
    await database.runTransaction((transaction) => enqueueConceptRefresh(transaction, concept.id, PRIORITIES.bulk));

    await pressControl(/^Tide, .*Updating$/);

    await waitFor(async () =>
        expect(await findJobByConceptId(database, concept.id)).toMatchObject({ priority: PRIORITIES.interactive }),
    );
});

test("a page in another language than the current one says so", async () => {
    const { database } = await renderKnowledge([TIDE_ARTICLE]);
    await pressControl(/^Tide,/);

    await changeGenerationLanguage(database, "de");

    expect(await screen.findByText("1 source · Written in English · Updated today")).toBeOnTheScreen();
});
