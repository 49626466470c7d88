import { ModelError, type ModelErrorCode } from "@/models/errors";
import type { ObservableValue } from "@/utils/async/createObservableValue";
import type { NativeErrorCode, SystemAIModule } from "@modules/system-ai/systemAIModule.types";

export type AdapterContext = { nativeModule: SystemAIModule; isForeground: ObservableValue<boolean> };

const MODEL_ERROR_CODES: Partial<Record<string, ModelErrorCode>> = {
    contextSizeExceeded: "contextExceeded",
    guardrailViolation: "refused",
    refusal: "refused",
    rateLimited: "deferred",
    concurrentRequests: "deferred",
    assetsUnavailable: "unavailable",
    systemUnsupported: "unavailable",
    unsupportedLanguageOrLocale: "languageUnsupported",
    decodingFailure: "invalidOutput",
    // A cancellation that the caller did not ask for must count as an attempt, or the job could repeat forever.
    cancelled: "unexpected",
    fileUnreadable: "unexpected",
    unexpected: "unexpected",
} satisfies Record<NativeErrorCode, ModelErrorCode>;

let lastRequestId = 0;

/** Runs one native request, cancels it when `signal` aborts, and converts its failure to a `ModelError`. */
export async function callNativeModule<Result>(
    nativeModule: SystemAIModule,
    sendRequest: (requestId: number) => Promise<Result>,
    signal?: AbortSignal,
): Promise<Result> {
    if (signal?.aborted) {
        throw new ModelError("aborted", "signal was aborted before the native request");
    }
    const requestId = ++lastRequestId;

    function cancelRequest(): void {
        nativeModule.cancelRequest(requestId).catch(console.error);
    }

    signal?.addEventListener("abort", cancelRequest);
    try {
        return await sendRequest(requestId);
    } catch (cause) {
        const nativeCode = getNativeErrorCode(cause);
        const code = signal?.aborted ? "aborted" : (MODEL_ERROR_CODES[nativeCode] ?? "unexpected");
        throw new ModelError(code, `Request ${requestId} failed with native code "${nativeCode}"`, { cause });
    } finally {
        signal?.removeEventListener("abort", cancelRequest);
    }
}

function getNativeErrorCode(error: unknown): string {
    return typeof error === "object" && error !== null && "code" in error ? String(error.code) : "unexpected";
}
