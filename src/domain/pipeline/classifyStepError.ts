import { StepInterruptedError } from "@/domain/pipeline/StepInterruptedError";
import {
    CodedError,
    ModelError,
    ProcessingError,
    serializeError,
    type ModelErrorCode,
    type ProcessingErrorCode,
} from "@/models/errors";

export type StepFailure =
    | { type: "interrupted" }
    /** The AI cannot be used at present. */
    | { type: "unavailable" }
    /** The lane's resource is exhausted, so any other job would fail too. It is not an attempt. */
    | { type: "deferred"; errorCode: ProcessingErrorCode | null }
    | { type: "transient" | "permanent"; errorCode: ProcessingErrorCode };

const FAILURES_BY_MODEL_ERROR: Record<ModelErrorCode, StepFailure> = {
    unavailable: { type: "unavailable" },
    deferred: { type: "deferred", errorCode: null },
    aborted: { type: "deferred", errorCode: null },
    refused: { type: "permanent", errorCode: "modelRefused" },
    languageUnsupported: { type: "permanent", errorCode: "languageUnsupported" },
    timeout: { type: "transient", errorCode: "modelTimeout" },
    invalidOutput: { type: "transient", errorCode: "modelInvalidOutput" },
    contextExceeded: { type: "transient", errorCode: "modelInvalidOutput" },
    unexpected: { type: "transient", errorCode: "unexpected" },
};

const TRANSIENT_PROCESSING_CODES: ProcessingErrorCode[] = [
    "pageUnreachable",
    "pageTimeout",
    "storageFull",
    "unexpected",
];

/** Decides how the queue treats a value that a step has thrown. */
export function classifyStepError(error: unknown): StepFailure {
    if (error instanceof StepInterruptedError) {
        return { type: "interrupted" };
    }
    if (error instanceof ModelError) {
        return FAILURES_BY_MODEL_ERROR[error.code];
    }
    if (error instanceof ProcessingError) {
        const isHttpError = "status" in error.details;
        const isTransient = isHttpError || TRANSIENT_PROCESSING_CODES.includes(error.code);
        return { type: isTransient ? "transient" : "permanent", errorCode: error.code };
    }
    if (serializeError(error).code === "storageFull") {
        // A file that does not fit concerns its own article. A database that cannot grow concerns every job.
        return { type: error instanceof CodedError ? "transient" : "deferred", errorCode: "storageFull" };
    }
    console.error("A pipeline step threw an unexpected error", error);
    return { type: "transient", errorCode: "unexpected" };
}
