import { ModelError, type ModelErrorCode } from "@/models/errors";

/** Returns true when `error` is a `ModelError` with `code`. */
export function isModelError(error: unknown, code: ModelErrorCode): boolean {
    return error instanceof ModelError && error.code === code;
}
