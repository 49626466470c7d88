import type { LinkRow } from "@/models/linkImport";

/** The number of characters that a reader parses between two calls of its `RowSink`. */
export const READ_CHUNK_LENGTH = 256 * 1024;

/** Receives the rows of each chunk of a file. `fraction` is the part that has been read. A rejection stops the reader. */
export type RowSink = (rows: LinkRow[], fraction: number) => Promise<void>;
