import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { InputError } from "@/models/errors";
import type { ExportFileWriter, FileChunkReader, FileStore } from "@/models/fileStore";
import { deleteCachedFile, deleteIfExists, runFileWrite } from "@/services/files/fileOperations";

const EXPORT_DIRECTORY_NAME = "exports";

/** Creates a `FileStore` in the subdirectory `directoryName` of the app's document directory. */
export function createFileStore(directoryName: string): FileStore {
    const directory = new Directory(Paths.document, directoryName);

    return {
        async copyFile(sourceUri, fileRef) {
            const source = getExistingFile(sourceUri);
            const destination = new File(directory, fileRef);
            await runFileWrite(destination, source.size, () => source.copy(destination, { overwrite: true }));
        },
        async writeFile(fileRef, bytes) {
            const destination = new File(directory, fileRef);
            await runFileWrite(destination, bytes.length, () => destination.write(bytes));
        },
        async findFileUri(fileRef) {
            const file = new File(directory, fileRef);
            return file.exists ? file.uri : null;
        },
        deleteFile: async (fileRef) => deleteIfExists(new File(directory, fileRef)),
        deleteTemporaryFile: async (uri) => deleteCachedFile(uri),
        listFileRefs: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
        getByteCount: async (uri) => getExistingFile(uri).size,
        openReader: async (uri) => openChunkReader(getExistingFile(uri)),
        createExportFile,
        shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    };
}

function getExistingFile(uri: string): File {
    const file = new File(uri);
    if (!file.exists) {
        throw new InputError("fileUnreadable", `No readable file exists at uri "${uri}"`);
    }
    return file;
}

function openChunkReader(file: File): FileChunkReader {
    const handle = file.open(FileMode.ReadOnly);
    return {
        byteCount: file.size,
        readChunk: async (maxByteCount) => handle.readBytes(maxByteCount),
        closeFile: async () => handle.close(),
    };
}

async function createExportFile(fileName: string): Promise<ExportFileWriter> {
    // The previous export is deleted only now, because its recipient may read it after the share sheet has closed.
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfExists(exportDirectory);

    const file = new File(exportDirectory, fileName);
    await runFileWrite(file, 0, () => file.create());
    const handle = file.open(FileMode.WriteOnly);
    return {
        writeChunk: (bytes) => runFileWrite(file, bytes.length, () => handle.writeBytes(bytes)),
        async finishFile() {
            handle.close();
            return file.uri;
        },
        async discardFile() {
            handle.close();
            deleteIfExists(file);
        },
    };
}
