type TimeoutOptions = {
    timeoutMs: number;
    signal?: AbortSignal;
    createError(reason: "timeout" | "aborted"): Error;
};

/**
 * Runs `operation` with a signal that aborts after `timeoutMs` or when `signal` aborts.
 * In both cases the promise rejects at once, even when `operation` ignores its signal and never settles.
 */
export async function runWithTimeout<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
    { timeoutMs, signal, createError }: TimeoutOptions,
): Promise<Result> {
    if (signal?.aborted) {
        throw createError("aborted");
    }
    const controller = new AbortController();
    const abortOperation = (): void => controller.abort();
    const interruption = new Promise<never>((_resolve, reject) => {
        controller.signal.addEventListener("abort", () => reject(createError(signal?.aborted ? "aborted" : "timeout")));
    });
    const timer = setTimeout(abortOperation, timeoutMs);
    signal?.addEventListener("abort", abortOperation);
    try {
        return await Promise.race([interruption, operation(controller.signal)]);
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener("abort", abortOperation);
    }
}
