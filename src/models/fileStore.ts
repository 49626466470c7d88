/** Sequential reader that keeps memory bounded for large files. */
export interface FileChunkReader {
    byteCount: number;
    /** Returns up to `maxByteCount` bytes, and an empty array at the end of the file. */
    readChunk(maxByteCount: number): Promise<Uint8Array>;
    closeFile(): Promise<void>;
}

/** Sequential writer of a temporary file that is then handed to the share sheet. */
export interface ExportFileWriter {
    writeChunk(bytes: Uint8Array): Promise<void>;
    /** Closes the file and returns its URI. */
    finishFile(): Promise<string>;
    discardFile(): Promise<void>;
}

/**
 * The app's file storage. A `fileRef` is a path relative to it, because the container path changes on update.
 * A write rejects with `InputError("storageFull")` when the disk is full, and leaves no partial file.
 */
export interface FileStore {
    copyFile(sourceUri: string, fileRef: string): Promise<void>;
    writeFile(fileRef: string, bytes: Uint8Array): Promise<void>;
    /** Returns null when the file is not on this device. */
    findFileUri(fileRef: string): Promise<string | null>;
    /** Succeeds when the file does not exist. */
    deleteFile(fileRef: string): Promise<void>;
    /** Deletes the copy that a picker, the camera or the recorder left in the cache. Succeeds when there is none. */
    deleteTemporaryFile(uri: string): Promise<void>;
    listFileRefs(): Promise<string[]>;
    getByteCount(uri: string): Promise<number>;
    openReader(uri: string): Promise<FileChunkReader>;
    createExportFile(fileName: string): Promise<ExportFileWriter>;
    /** Opens the system share sheet for the file. */
    shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PdfReader {
    /**
     * Returns the text layer of each page, and an empty string for a page without one.
     * Rejects with `ProcessingError` "pdfPasswordProtected" or "pdfCorrupt".
     */
    readPageTexts(fileUri: string): Promise<string[]>;
}
