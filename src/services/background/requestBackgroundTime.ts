import { systemAIModule } from "@modules/system-ai";

/** Asks iOS to delay the app's suspension, by about 30 seconds at most, until `work` has settled. */
export async function requestBackgroundTime(work: Promise<void>): Promise<void> {
    if (!systemAIModule) {
        return work;
    }
    const taskId = await systemAIModule.beginBackgroundTask();
    try {
        await work;
    } finally {
        await systemAIModule.endBackgroundTask(taskId);
    }
}
