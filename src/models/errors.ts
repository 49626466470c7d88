/** Values that the translated message of an error interpolates, such as `limit`. */
export type ErrorDetails = Record<string, string | number>;

/** An error whose `code` selects the message that the user sees. `message` is technical and is never displayed. */
export class CodedError<Code extends string = string> extends Error {
    readonly code: Code;
    readonly details: ErrorDetails;

    constructor(code: Code, message: string, options: { details?: ErrorDetails; cause?: unknown } = {}) {
        super(message, { cause: options.cause });
        this.code = code;
        this.details = options.details ?? {};
    }
}

/** The reasons that an article or a concept refresh can fail with. They are stored in `errorCode`. */
export const PROCESSING_ERROR_CODES = [
    "pageUnreachable",
    "pageTimeout",
    "pageNotFound",
    "pageServerError",
    "pageTooLarge",
    "pageNeedsSignIn",
    "pageNeedsConsent",
    "pageBlocked",
    "pageNotArticle",
    "pageUndecodable",
    "pageUnsupportedType",
    "extractedTextTooLong",
    "pdfPasswordProtected",
    "pdfCorrupt",
    "pdfTooLarge",
    "pdfWithoutText",
    "photoWithoutText",
    "audioWithoutSpeech",
    "fileMissing",
    "modelRefused",
    "modelTimeout",
    "modelInvalidOutput",
    "languageUnsupported",
    "storageFull",
    "unexpected",
] as const;

export type ProcessingErrorCode = (typeof PROCESSING_ERROR_CODES)[number];

/** The failure of a pipeline step. */
export class ProcessingError extends CodedError<ProcessingErrorCode> {}

export type InputErrorCode =
    | "urlInvalid"
    | "textEmpty"
    | "textTooLong"
    | "fileTooLarge"
    | "fileUnreadable"
    | "audioTooLong"
    | "correctionsTooLong"
    | "storageFull";

/** The refusal of user input. Nothing has been written. `details.limit` holds the exceeded limit. */
export class InputError extends CodedError<InputErrorCode> {}

export type ModelErrorCode =
    | "contextExceeded"
    | "refused"
    /** Rate limit, concurrent request, or a refusal in the background. It does not count as an attempt. */
    | "deferred"
    | "unavailable"
    | "languageUnsupported"
    | "invalidOutput"
    | "timeout"
    | "aborted"
    | "unexpected";

/** The failure of a `SystemAI` call. */
export class ModelError extends CodedError<ModelErrorCode> {}

/** The serializable form of an error, which the store hands to screens. */
export type SerializedAppError = { code: string; details: ErrorDetails };

const STORAGE_FULL_MESSAGE = /database or disk is full|SQLITE_FULL/i;

/** Reduces any thrown value to the code and details of its user-facing message. */
export function serializeError(error: unknown): SerializedAppError {
    if (error instanceof CodedError) {
        return { code: error.code, details: error.details };
    }
    return { code: STORAGE_FULL_MESSAGE.test(String(error)) ? "storageFull" : "unexpected", details: {} };
}
