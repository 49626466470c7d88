import { File, Paths } from "expo-file-system";

import { createFileStore } from "@/services/files/createFileStore";

// These tests run on the in-memory file system that expo-file-system provides for Jest.

afterEach(() => jest.restoreAllMocks());

function createFile(...segments: ConstructorParameters<typeof File>): File {
    const file = new File(...segments);
    file.write("content");
    return file;
}

test("copies a file into its directory", async () => {
    const files = createFileStore("copy");

    await files.copyFile(createFile(Paths.cache, "picked.pdf").uri, "article.pdf");

    expect(await new File(await files.findFileUri("article.pdf")).text()).toBe("content");
});

test("lists only the files of its own directory", async () => {
    await createFileStore("release").writeFile("first.pdf", new Uint8Array(1));
    await createFileStore("development").writeFile("second.pdf", new Uint8Array(1));

    expect(await createFileStore("release").listFileRefs()).toEqual(["first.pdf"]);
});

test("reports a full disk and leaves no partial file", async () => {
    const files = createFileStore("full");
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
    jest.spyOn(File.prototype, "copy").mockImplementation(async (destination) => {
        destination.write("partial");
        throw new Error("Auf dem Volume ist nicht genügend Platz.");
    });

    const copy = files.copyFile(createFile(Paths.cache, "large.pdf").uri, "article.pdf");

    await expect(copy).rejects.toMatchObject({ code: "storageFull" });
    expect(await files.listFileRefs()).toEqual([]);
});

test("reports a missing source as unreadable", async () => {
    const copy = createFileStore("missing").copyFile(new File(Paths.cache, "missing.pdf").uri, "article.pdf");

    await expect(copy).rejects.toMatchObject({ code: "fileUnreadable" });
});

test.each([
    { directoryName: "cache", isKept: false },
    { directoryName: "document", isKept: true },
] as const)("treats only a cached file as temporary ($directoryName directory)", async ({ directoryName, isKept }) => {
    const file = createFile(Paths[directoryName], "recording.m4a");

    await createFileStore("temporary").deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(isKept);
});

test("reads an export back in chunks", async () => {
    const files = createFileStore("export");
    const writer = await files.createExportFile("backup.bin");
    await writer.writeChunk(Uint8Array.of(1));
    await writer.writeChunk(Uint8Array.of(2, 3));

    const reader = await files.openReader(await writer.finishFile());
    const chunks = [await reader.readChunk(2), await reader.readChunk(2), await reader.readChunk(2)];

    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});
