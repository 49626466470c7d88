import type { RefreshJob } from "@/models/concept";
import type { AIAvailability } from "@/models/systemAI";

export type RefreshStatus = "updating" | "waitingForAI" | "retrying" | "failed";

/** Returns whether a concept's refresh is under way, or why it is not. */
export function getRefreshStatus({ state, attemptCount }: RefreshJob, aiAvailability: AIAvailability): RefreshStatus {
    if (state === "failed") {
        return "failed";
    }
    if (state === "paused" || aiAvailability !== "available") {
        return "waitingForAI";
    }
    return state === "pending" && attemptCount > 0 ? "retrying" : "updating";
}
