import { CodedError } from "@/models/errors";

/** One entry of an import file, before validation. `rowNumber` starts at 1. */
export type LinkRow = { rowNumber: number; url: string; title: string; tagNames: string[]; savedDate: string };

export type ImportedLink = {
    url: string;
    normalizedUrl: string;
    /** Empty when the file has no title for the link. */
    title: string;
    tagNames: string[];
    savedAt: number | null;
};

/** What an import file contains. Creating it writes nothing. */
export type LinkImportPreview = {
    /** The links that are not in the library yet. */
    links: ImportedLink[];
    /** Links that are already saved, or that the file repeats. */
    duplicateCount: number;
    /** Rows without an HTTP(S) link. `text` is the start of the row. */
    unusableRows: { rowNumber: number; text: string }[];
    /** Rows whose date is malformed or ambiguous, such as "01/02/2024". */
    unreadableDateCount: number;
};

export type LinkImportResult = { importedCount: number; isCancelled: boolean };

/** The refusal of an import file. Nothing has been written. */
export class LinkImportError extends CodedError<
    "importTooManyLinks" | "importWithoutLinks" | "importNotUnicode" | "importWithoutHeader" | "importMalformedRow"
> {}
