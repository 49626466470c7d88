import type { Services } from "@/models/services";
import type { AIAvailability } from "@/models/systemAI";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

const POLL_INTERVAL_MS = 5_000;

/** An unsupported device stays unsupported, and the loss of an available model is reported by the next call. */
const POLLED_AVAILABILITIES: AIAvailability[] = ["notEnabled", "modelDownloading", "unknown"];

export interface AvailabilityMonitor {
    availability: ObservableValue<AIAvailability>;
    /** Reads the availability again, publishes it and returns it. */
    refreshAvailability(): Promise<AIAvailability>;
    stopMonitor(): void;
}

/** Follows the AI's availability: on every foreground, and by polling while the AI can still become available. */
export async function createAvailabilityMonitor({
    systemAI,
    isForeground,
}: Pick<Services, "systemAI" | "isForeground">): Promise<AvailabilityMonitor> {
    const availability = createObservableValue<AIAvailability>("unknown");
    const enqueueTask = createSerialQueue();
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function readAvailability(): Promise<AIAvailability> {
        try {
            return await systemAI.getAvailability();
        } catch (error) {
            console.error("getAvailability rejected", error);
            return "unknown";
        }
    }

    function refreshAvailability(): Promise<AIAvailability> {
        return enqueueTask(async () => {
            availability.setValue(await readAvailability());
            schedulePoll();
            return availability.getValue();
        });
    }

    function schedulePoll(): void {
        clearTimeout(pollTimer);
        if (!isStopped && isForeground.getValue() && POLLED_AVAILABILITIES.includes(availability.getValue())) {
            pollTimer = setTimeout(refreshAvailability, POLL_INTERVAL_MS);
        }
    }

    await refreshAvailability();
    const unsubscribe = isForeground.subscribe((isNowForeground) => {
        clearTimeout(pollTimer);
        if (isNowForeground) {
            void refreshAvailability();
        }
    });

    return {
        availability,
        refreshAvailability,
        stopMonitor() {
            isStopped = true;
            clearTimeout(pollTimer);
            unsubscribe();
        },
    };
}
