import type { ModelCall } from "@/domain/ai/stepContext";
import { ModelError } from "@/models/errors";
import type { Priority } from "@/models/job";
import type { SystemAI } from "@/models/systemAI";
import { runWithTimeout } from "@/utils/async/runWithTimeout";

/** The longest output takes about 70 seconds at 30 tokens a second, and one call can make three requests. */
const DEFAULT_TIMEOUT_MS = 240_000;

type ModelCallOptions = { priority: Priority; signal?: AbortSignal; timeoutMs?: number };

export interface ModelScheduler {
    /**
     * Runs `modelCall` when the model is free and no more urgent call waits. `timeoutMs` counts from that moment.
     * Rejects with `ModelError` "timeout" or "aborted", and frees the model, without waiting for `modelCall`.
     */
    runModelCall<Result>(modelCall: ModelCall<Result>, options: ModelCallOptions): Promise<Result>;
}

type WaitingCall = { priority: Priority; startCall(): void };

/** Creates the scheduler that runs model calls one at a time, by priority and then in call order. */
export function createModelScheduler(systemAI: SystemAI): ModelScheduler {
    const waitingCalls: WaitingCall[] = [];
    let isModelBusy = false;

    function acquireModel({ priority, signal }: ModelCallOptions): Promise<void> {
        if (signal?.aborted) {
            return Promise.reject(createInterruptionError("aborted"));
        }
        if (!isModelBusy) {
            isModelBusy = true;
            return Promise.resolve();
        }
        return new Promise((resolve, reject) => {
            const waitingCall = { priority, startCall };

            function startCall(): void {
                signal?.removeEventListener("abort", cancelCall);
                resolve();
            }

            function cancelCall(): void {
                waitingCalls.splice(waitingCalls.indexOf(waitingCall), 1);
                reject(createInterruptionError("aborted"));
            }

            const insertionIndex = waitingCalls.filter((otherCall) => otherCall.priority <= priority).length;
            waitingCalls.splice(insertionIndex, 0, waitingCall);
            signal?.addEventListener("abort", cancelCall);
        });
    }

    function releaseModel(): void {
        const nextCall = waitingCalls.shift();
        isModelBusy = nextCall !== undefined;
        nextCall?.startCall();
    }

    return {
        async runModelCall(modelCall, options) {
            await acquireModel(options);
            try {
                return await runWithTimeout((signal) => modelCall(systemAI, signal), {
                    timeoutMs: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
                    signal: options.signal,
                    createError: createInterruptionError,
                });
            } finally {
                releaseModel();
            }
        },
    };
}

function createInterruptionError(reason: "timeout" | "aborted"): ModelError {
    return new ModelError(reason, `The model call was interrupted with reason "${reason}"`);
}
