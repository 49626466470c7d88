import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { writeBackup } from "@/domain/backup/writeBackup";
import { InputError } from "@/models/errors";
import { countArticles } from "@/storage/articles";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices } from "@test/createTestServices";
import { insertTestArticle } from "@test/factories/articleFactories";
import { pressControl, renderApp } from "@test/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const LINKS_CSV = "title,url\nTides,https://example.com/t\nWaves,https://example.com/w\nLetter,mailto:a@example.com";

async function openScreen({ pickedFile = "" }: { pickedFile?: string | Uint8Array } = {}) {
    const services = createTestServices();
    const uri = "file:///picked/file";
    services.isOnline.setValue(false);
    services.files.bytesByUri.set(uri, new Uint8Array(Buffer.from(pickedFile)));
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: "file", lastModified: 0 }],
    });
    const { database } = await renderApp(services, "settings/import-export");
    return { database, files: services.files };
}

async function openScreenWithArticle() {
    const { database, files } = await openScreen();
    await act(() => insertTestArticle(database));
    return files;
}

async function createBackupOfOneArticle(): Promise<Uint8Array> {
    const database = await createTestDatabase();
    const files = createMemoryFileStore();
    await insertTestArticle(database);
    return files.bytesByUri.get((await writeBackup({ database, files })).uri)!;
}

test("shows what an import file contains before it saves anything", async () => {
    const { database } = await openScreen({ pickedFile: LINKS_CSV });

    await pressControl(/^Import links,/);
    await pressControl("Show rows without a link");

    expect(screen.getByText("Letter mailto:a@example.com")).toBeOnTheScreen();
    expect(await countArticles(database)).toBe(0);
});

test("imports the links after confirmation", async () => {
    const { database } = await openScreen({ pickedFile: LINKS_CSV });

    await pressControl(/^Import links,/);
    await pressControl("Import 2 links");

    expect(await screen.findByText("Links imported")).toBeOnTheScreen();
    expect(await countArticles(database)).toBe(2);
});

test.each([
    [/^Back up library,/, /\.jsonl$/],
    [/^Export as Markdown,/, /\.zip$/],
])("hands the file of %s to the share sheet", async (rowLabel, fileName) => {
    const files = await openScreenWithArticle();

    await pressControl(rowLabel);
    await pressControl("Save or share…");

    await waitFor(() => expect(files.sharedUris).toEqual([expect.stringMatching(fileName)]));
});

test("says that an empty library has nothing to export", async () => {
    await openScreen();

    await pressControl(/^Export as Markdown,/);

    expect(await screen.findByText(/Your library is still empty/)).toBeOnTheScreen();
});

test("closes without a file when an export is cancelled", async () => {
    const files = await openScreenWithArticle();
    const writer = await files.createExportFile("notes.zip");
    let resolveWriter = () => {};
    const pendingWriter = new Promise<typeof writer>((resolve) => (resolveWriter = () => resolve(writer)));
    jest.spyOn(files, "createExportFile").mockReturnValue(pendingWriter);
    await pressControl(/^Export as Markdown,/);

    await pressControl("Cancel");
    resolveWriter();

    await waitFor(() => expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen());
    expect(files.bytesByUri.has("file:///cache/notes.zip")).toBe(false);
});

test("retries a backup that failed on a full disk", async () => {
    const files = await openScreenWithArticle();
    jest.spyOn(files, "createExportFile").mockRejectedValueOnce(new InputError("storageFull", "The disk is full"));
    await pressControl(/^Back up library,/);
    await screen.findByText(/out of storage/);

    await pressControl("Retry");

    expect(await screen.findByText("Your backup is ready")).toBeOnTheScreen();
});

test("restores a backup after confirmation", async () => {
    const { database } = await openScreen({ pickedFile: await createBackupOfOneArticle() });

    await pressControl(/^Restore a backup,/);
    await pressControl("Restore");

    expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
    expect(await countArticles(database)).toBe(1);
});

test("explains why a truncated backup is refused", async () => {
    await openScreen({ pickedFile: (await createBackupOfOneArticle()).slice(0, -40) });

    await pressControl(/^Restore a backup,/);

    expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
});
