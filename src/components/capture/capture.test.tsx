import { screen, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync, useAudioPlayer, useAudioRecorder } from "expo-audio";
import { Camera } from "expo-camera";

import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { InputError } from "@/models/errors";
import { selectRecords } from "@/storage/records";
import { createTestServices, returnToForeground } from "@test/createTestServices";
import { createFakePlayer, createFakeRecorder, RECORDING_URI } from "@test/fakes/fakeAudioDevices";
import { PHOTO_URI } from "@test/fakes/fakeCameraModule";
import { pressControl, renderApp } from "@test/renderApp";
import { startTestApp } from "@test/startTestApp";

jest.mock("expo-camera", () => jest.requireActual("@test/fakes/fakeCameraModule"));

async function openCaptureScreen(path: "camera" | "recorder") {
    const services = createTestServices();
    services.files.bytesByUri.set(path === "camera" ? PHOTO_URI : RECORDING_URI, Uint8Array.of(1));
    const { database } = await renderApp(services, path);
    return { services, files: services.files, listArticles: () => selectRecords(database, "article", "") };
}

async function startRecording() {
    const recorder = createFakeRecorder();
    (useAudioRecorder as jest.Mock).mockReturnValue(recorder);
    const app = await openCaptureScreen("recorder");
    await pressControl("Start recording");
    recorder.status.durationMillis = 65_000;
    await screen.findByText("1:05");
    return { ...app, recorder };
}

async function openFileArticle(kind: "pdf" | "photo" | "audio", { hasFile = true } = {}) {
    const services = createTestServices();
    const { database, worker } = await startTestApp(services);
    services.files.bytesByUri.set(PHOTO_URI, Uint8Array.of(1));
    const { articleId } = await saveFileArticle(database, services.files, {
        kind,
        sourceUri: PHOTO_URI,
        title: "File",
    });
    await worker.waitUntilIdle();
    if (!hasFile) {
        services.files.bytesByUri.clear();
    }
    await renderApp(services, `article/${articleId}`);
    return services;
}

test.each([
    ["camera", Camera.requestCameraPermissionsAsync, "Take photo"],
    ["recorder", requestRecordingPermissionsAsync, "Start recording"],
] as const)("the %s opens after a denied permission is granted in Settings", async (path, requestPermission, label) => {
    (requestPermission as jest.Mock).mockResolvedValueOnce({ granted: false });
    const { services } = await openCaptureScreen(path);
    await pressControl("Open Settings");

    returnToForeground(services);

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

describe("the camera", () => {
    test("saves the photo", async () => {
        const { listArticles } = await openCaptureScreen("camera");
        await screen.findByRole("button", { name: "Take photo", disabled: false });

        await pressControl("Take photo");
        await pressControl("Save");

        await waitFor(async () => expect(await listArticles()).toMatchObject([{ kind: "photo", status: "done" }]));
    });

    test("deletes the photo on a retake", async () => {
        const { files } = await openCaptureScreen("camera");
        await screen.findByRole("button", { name: "Take photo", disabled: false });

        await pressControl("Take photo");
        await pressControl("Retake");

        await waitFor(() => expect([...files.bytesByUri.keys()]).toEqual([]));
    });
});

describe("the recorder", () => {
    test("saves the recording and returns to the Library", async () => {
        const { listArticles } = await startRecording();

        await pressControl("Save");

        await waitFor(() => expect(screen.queryByText("New recording")).not.toBeOnTheScreen());
        expect(await listArticles()).toMatchObject([{ kind: "audio", audioDurationSeconds: 65, spokenLang: "en-US" }]);
    });

    test("stops and saves at 60 minutes", async () => {
        const { recorder, listArticles } = await startRecording();

        recorder.status.durationMillis = 3_600_080;

        await waitFor(async () => expect(await listArticles()).toMatchObject([{ audioDurationSeconds: 3600 }]));
    });

    test("saves a recording that the system ended", async () => {
        const { recorder, listArticles } = await startRecording();

        await recorder.stop();

        await waitFor(async () => expect(await listArticles()).toMatchObject([{ audioDurationSeconds: 65 }]));
    });

    test("can resume after a phone call", async () => {
        const { recorder } = await startRecording();
        recorder.isRecording = false;
        await screen.findByText("Interrupted. Everything so far is kept.");

        await pressControl("Resume recording");

        expect(recorder.isRecording).toBe(true);
    });

    test("stays paused when the end of a phone call resumes the native recorder", async () => {
        const { recorder } = await startRecording();
        await pressControl("Pause recording");

        recorder.record();

        await waitFor(() => expect(recorder.isRecording).toBe(false));
    });

    test("keeps the recording for another attempt when the disk is full", async () => {
        const { files, listArticles } = await startRecording();
        jest.spyOn(files, "copyFile").mockRejectedValueOnce(new InputError("storageFull", "Simulated full disk"));
        await pressControl("Save");
        await screen.findByText(/out of storage/);

        await pressControl("Save");

        await waitFor(async () => expect(await listArticles()).toMatchObject([{ audioDurationSeconds: 65 }]));
    });

    test("asks before Back discards the recording", async () => {
        const { files } = await startRecording();

        await pressControl("Back");
        await pressControl("Discard recording");

        await waitFor(() => expect(screen.queryByText("New recording")).not.toBeOnTheScreen());
        expect([...files.bytesByUri.keys()]).toEqual([]);
    });
});

describe("an article's attachment", () => {
    test("opens the PDF", async () => {
        const { files } = await openFileArticle("pdf");

        await pressControl("Open the PDF");

        expect(files.sharedUris).toEqual([expect.stringContaining("file:///documents/")]);
    });

    test("plays the recording", async () => {
        const player = createFakePlayer();
        (useAudioPlayer as jest.Mock).mockReturnValue(player);
        await openFileArticle("audio");

        await pressControl("Play the recording");

        await waitFor(() => expect(player.play).toHaveBeenCalled());
    });

    test("says when the file is on another device", async () => {
        await openFileArticle("photo", { hasFile: false });

        expect(await screen.findByText("The original file stays on the device that saved it.")).toBeOnTheScreen();
    });
});

test("saves a recording at the next launch when the app was terminated during it", async () => {
    const { services } = await startRecording();
    screen.unmount();
    await (await startTestApp(services)).stopApp();

    const { database } = await startTestApp(services);

    expect(await selectRecords(database, "article", "")).toMatchObject([{ kind: "audio" }]);
});
