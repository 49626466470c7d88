import { CodedError } from "@/models/errors";
import { waitForDelay } from "@/utils/async/waitForDelay";

/** The means by which the caller follows and cancels a long task. `fraction` is from 0 to 1. */
export type TaskControls = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

/** Reports `fraction` and lets the interface handle input. Throws the code "cancelled" when the signal is aborted. */
export async function reportProgress({ signal, onProgress }: TaskControls, fraction: number): Promise<void> {
    onProgress?.(fraction);
    await waitForDelay(0);
    if (signal?.aborted) {
        throw new CodedError("cancelled", `signal was aborted at fraction ${fraction}`);
    }
}
