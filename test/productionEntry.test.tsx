import NetInfo from "@react-native-community/netinfo";
import { render, screen } from "@testing-library/react-native";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { defineTask } from "expo-task-manager";
import { AppRegistry, Linking } from "react-native";

jest.mock("@react-native-community/netinfo", () =>
    jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-pdf-text-extract", () => ({}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
    addExpirationListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-sqlite", () => ({
    openDatabaseAsync: jest.fn(() => {
        const driver = jest.requireActual("@test/createNodeSqliteDriver").createNodeSqliteDriver();
        return { execAsync: driver.executeScript, getAllAsync: driver.executeStatement };
    }),
}));
jest.mock("@modules/system-ai", () => ({
    systemAIModule: jest.requireActual("@test/systemAIModule/createFakeSystemAIModule").createFakeSystemAIModule(),
}));

// Jest calls a factory when its module is first imported.
const mockEvaluatedPackages: string[] = [];
jest.mock("@exodus/bytes/encoding.js", () => mockRecordEvaluation("@exodus/bytes/encoding.js"));
jest.mock("@mozilla/readability", () => mockRecordEvaluation("@mozilla/readability"));
jest.mock("htmlparser2", () => mockRecordEvaluation("htmlparser2"));
jest.mock("linkedom", () => mockRecordEvaluation("linkedom"));

function mockRecordEvaluation(packageName: string): unknown {
    mockEvaluatedPackages.push(packageName);
    return jest.requireActual(packageName);
}

const appGroupContainer = new Directory(Paths.document, "app-group");
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

beforeAll(async () => {
    appGroupContainer.create();
    jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue({ "group.app.tidefolio": appGroupContainer });
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null);
    await import("../index");
});

function renderRegisteredComponent(): void {
    const [, getComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === "main");
    const App = getComponent();
    render(<App />);
}

function runBackgroundTask(): Promise<BackgroundTaskResult> {
    const [[, executeTask]] = jest.mocked(defineTask).mock.calls;
    return executeTask({});
}

test("turns off NetInfo's reachability requests before it subscribes", () => {
    const { configure, addEventListener } = jest.mocked(NetInfo);

    expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});

test("registers the background task without rendering the app", () => {
    expect(registerTaskAsync).toHaveBeenCalledWith("process-library", { minimumInterval: 15 });
});

test("shows an item that a background run imported from the App Group", async () => {
    const manifest = new File(appGroupContainer, "inbox", "entry", "manifest.json");
    manifest.create({ intermediates: true });
    manifest.write('{"version":1,"createdAt":1767225600000,"kind":"text","text":"The Moon causes the tides."}');
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);

    renderRegisteredComponent();

    expect(await screen.findByLabelText(/Shared text, .*Organized$/)).toBeOnTheScreen();
    expect(manifest.exists).toBe(false);
});

test("opens one database connection for the interface and a background run", async () => {
    renderRegisteredComponent();

    await runBackgroundTask();

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
        ["tidefolio.db", { finalizeUnusedStatementsBeforeClosing: false }],
    ]);
});

test("evaluates the HTML parser and the charset tables on first use, not at launch", async () => {
    renderRegisteredComponent();
    await screen.findByRole("heading", { name: "Library" });
    expect(mockEvaluatedPackages).toEqual([]);

    await import("@/domain/extraction/fetchPage");
    await import("@/domain/extraction/extractArticle");

    expect(mockEvaluatedPackages).toHaveLength(4);
});
