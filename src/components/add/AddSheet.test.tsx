import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { getStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { impactAsync } from "expo-haptics";
import { launchImageLibraryAsync } from "expo-image-picker";

import { saveUrlArticle } from "@/domain/articles/saveUrlArticle";
import type { AIAvailability } from "@/models/systemAI";
import { selectRecords } from "@/storage/records";
import { createTestServices } from "@test/createTestServices";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakePlayer } from "@test/fakes/fakeAudioDevices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { enterText, pressControl, renderApp } from "@test/renderApp";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => undefined),
}));

const URL_FIELD = "Link to an article";
const TEXT_FIELD = "A note or a passage";
const PAGE_URL = "https://example.com/tides";
const PAGE_TEXT = "The Moon raises the sea on two sides of the Earth, so most coasts see two tides a day. ".repeat(8);
const PICKED_URI = "file:///cache/picked";

async function openAddSheet(availability: AIAvailability = "available") {
    const services = createTestServices({
        systemAI: createFakeSystemAI({ availability }),
        fetch: createFakeFetch({ [PAGE_URL]: { body: PAGE_TEXT, contentType: "text/plain" } }),
    });
    const pickerResult = { canceled: false, assets: [{ uri: PICKED_URI, name: "Tide_tables.pdf" }] };
    services.files.bytesByUri.set(PICKED_URI, Uint8Array.of(1));
    (getDocumentAsync as jest.Mock).mockResolvedValue(pickerResult);
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue(pickerResult);
    const { database } = await renderApp(services, "library?sheet=add");
    return { database, files: services.files, listArticles: () => selectRecords(database, "article", "") };
}

async function saveDraft(kindLabel: string, fieldLabel: string, draft: string): Promise<void> {
    await pressControl(kindLabel);
    await enterText(fieldLabel, draft);
    await pressControl("Save");
}

async function chooseFile(kindLabel: string): Promise<void> {
    await pressControl(kindLabel);
    await pressControl(/^Choose /);
}

describe.each([
    ["available", "done"],
    ["notEnabled", "paused"],
] as const)("with AI availability %s", (availability, status) => {
    test.each([
        ["url", () => saveDraft("URL", URL_FIELD, PAGE_URL)],
        ["text", () => saveDraft("Text", TEXT_FIELD, "Test note")],
        ["pdf", () => chooseFile("PDF")],
        ["photo", () => chooseFile("Photo")],
        ["audio", () => chooseFile("Audio")],
    ])(`a %s article reaches "${status}"`, async (kind, saveInput) => {
        const { listArticles } = await openAddSheet(availability);

        await saveInput();

        await waitFor(async () => expect(await listArticles()).toMatchObject([{ kind, status }]));
    });
});

test("confirms a save with a toast and a light haptic", async () => {
    jest.mocked(impactAsync).mockClear();
    await openAddSheet();

    await saveDraft("Text", TEXT_FIELD, "Test note");

    expect(await screen.findByText("Saved", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledWith("light");
});

test("saves once when Save is tapped twice", async () => {
    const { listArticles } = await openAddSheet();
    await pressControl("Text");
    await enterText(TEXT_FIELD, "Test note");

    fireEvent.press(screen.getByLabelText("Save"));
    fireEvent.press(screen.getByLabelText("Save"));

    await waitFor(async () => expect(await listArticles()).toMatchObject([{ status: "done" }]));
});

test.each([
    ["URL", URL_FIELD, /doesn’t look like a web link/, "not a link"],
    ["Text", TEXT_FIELD, /The limit is 50,000 characters/, "a".repeat(50_001)],
])("keeps a refused %s draft beside the reason", async (kindLabel, fieldLabel, message, draft) => {
    await openAddSheet();

    await saveDraft(kindLabel, fieldLabel, draft);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(draft);
});

test("offers to open a link that is already saved", async () => {
    const { database } = await openAddSheet();
    await saveUrlArticle(database, PAGE_URL);

    await saveDraft("URL", URL_FIELD, "Example.com/tides/?utm_source=x&fbclid=1#top");
    await screen.findByText("Already saved – open?");
    await pressControl("Open");

    expect(await screen.findByText(PAGE_TEXT.trim())).toBeOnTheScreen();
});

test("pastes the clipboard into the field", async () => {
    jest.mocked(getStringAsync).mockResolvedValue(` ${PAGE_URL}\n`);
    await openAddSheet();

    await pressControl("Paste");

    await waitFor(() => expect(screen.getByLabelText(URL_FIELD).props.value).toBe("https://example.com/tides"));
});

test("keeps typed text when something else is saved first", async () => {
    await openAddSheet();
    await pressControl("Text");
    await enterText(TEXT_FIELD, "Half a thought");

    await chooseFile("PDF");
    await waitFor(() => expect(screen.queryByText("Add to your library")).not.toBeOnTheScreen());
    await pressControl("Add an item");

    expect(await screen.findByLabelText(TEXT_FIELD)).toHaveDisplayValue("Half a thought");
});

test("names a PDF after its file", async () => {
    await openAddSheet("notEnabled");

    await chooseFile("PDF");

    expect(await screen.findByText("Tide tables")).toBeOnTheScreen();
});

test("shows no error when the picker is cancelled", async () => {
    await openAddSheet();
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await chooseFile("PDF");
    await waitFor(() => expect(screen.getByLabelText("Choose a PDF")).not.toBeBusy());

    expect(screen.getByText("Up to 50 MB.")).toBeOnTheScreen();
});

test.each([
    ["is too long", { duration: 3601 }, /longer than 60 minutes/],
    ["cannot be decoded", { error: "Cannot Open" }, /couldn’t be read/],
])("leaves no article and no copy of an audio file that %s", async (_, playerStatus, message) => {
    const { files, listArticles } = await openAddSheet();
    (createAudioPlayer as jest.Mock).mockReturnValueOnce(createFakePlayer(playerStatus));

    await chooseFile("Audio");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await listArticles()).toEqual([]);
    expect([...files.bytesByUri.keys()]).toEqual([]);
});

test("saves an audio file with the selected spoken language", async () => {
    const { listArticles } = await openAddSheet();
    await pressControl("Audio");
    await pressControl("Spoken language, English");
    await pressControl("German");

    await pressControl("Choose an audio file");

    await waitFor(async () => expect(await listArticles()).toMatchObject([{ spokenLang: "de" }]));
});
