import { recoverRecordingDraft, setRecordingDraft } from "@/domain/articles/recordingDraft";
import { InputError } from "@/models/errors";
import { selectRecords } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";

const DRAFT = { sourceUri: "file:///cache/recording.aac", title: "Recording, Jan 6", spokenLang: "de" };

async function createDeviceWithDraft() {
    const database = await createTestDatabase();
    const files = createMemoryFileStore();
    files.bytesByUri.set(DRAFT.sourceUri, new Uint8Array([1, 2, 3]));
    await setRecordingDraft(database, DRAFT);
    return { database, files };
}

test("saves a draft once over two launches", async () => {
    const { database, files } = await createDeviceWithDraft();

    await recoverRecordingDraft(database, files);
    await recoverRecordingDraft(database, files);

    expect(await selectRecords(database, "article", "")).toMatchObject([{ kind: "audio", spokenLang: "de" }]);
});

test("keeps the draft when the disk is full", async () => {
    const { database, files } = await createDeviceWithDraft();
    jest.spyOn(files, "copyFile").mockRejectedValue(new InputError("storageFull", "The disk is full"));

    await expect(recoverRecordingDraft(database, files)).rejects.toThrow("The disk is full");

    expect((await getSettings(database)).recordingDraft).toEqual(DRAFT);
});

test("drops a draft whose file is gone", async () => {
    const { database, files } = await createDeviceWithDraft();
    files.bytesByUri.clear();

    await recoverRecordingDraft(database, files);

    expect((await getSettings(database)).recordingDraft).toBeNull();
});
