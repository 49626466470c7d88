import { screen } from "@testing-library/react-native";

import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";

async function addTextItem(text) {
    await pressControl("Add an item");
    await pressControl("Text");
    await enterText("A note or a passage", text);
    await pressControl("Save");
}

test("check 1: a note saved while the AI is off is paused, under a banner that says how to turn the AI on", async () => {
    await renderApp(createTestServices({ systemAI: createFakeSystemAI({ availability: "notEnabled" }) }));

    await addTextItem("Test note");

    expect(await screen.findByLabelText("Test note, Note, Today, Paused")).toBeOnTheScreen();
    expect(screen.getByText("Turn on the system AI in Settings")).toBeOnTheScreen();
});

test("check 2: a paused note is organized without a tap once the AI is turned on", async () => {
    const services = createTestServices({ systemAI: createFakeSystemAI({ availability: "notEnabled" }) });
    await renderApp(services);
    await addTextItem("Test note");
    await screen.findByText("Paused");

    services.systemAI.setAvailability("available");
    returnToForeground(services);

    expect(await screen.findByText("Organized")).toBeOnTheScreen();
});

test("check 4: a German text has an English summary, and the toggle reveals the original", async () => {
    const germanText = "Der Mond zieht das Meer an. Die Flut kommt zweimal am Tag. Das Watt ist bei Ebbe trocken.";
    const englishText = "The Moon pulls on the sea. High tide comes twice a day. The flats are dry at low tide.";
    await renderApp(
        createTestServices({ systemAI: createFakeSystemAI({ translations: { [germanText]: englishText } }) }),
    );
    await addTextItem(germanText);

    await pressControl(/, Organized$/);
    await pressControl("Original (German)");

    expect(screen.getByText("High tide comes twice a day.")).toBeOnTheScreen();
    expect(await screen.findByText(germanText)).toBeOnTheScreen();
});

test("check 8: a correction reprocesses the article and then shows as applied", async () => {
    const services = createTestServices();
    await renderApp(services);
    await addTextItem("The tool is called Anky. It schedules reviews. It is free to use.");
    await pressControl(/, Organized$/);
    services.systemAI.tasks.summarizeText = async ({ corrections }) => ({
        points: [`Rewritten for: ${corrections.join()}`, "It schedules reviews.", "It is free."],
        title: null,
    });

    await pressControl("Correct");
    await enterText("Your correction", "The tool name is misread");
    await pressControl("Save");

    expect(await screen.findByText("Applied")).toBeOnTheScreen();
    expect(screen.getByText("Rewritten for: The tool name is misread")).toBeOnTheScreen();
});
