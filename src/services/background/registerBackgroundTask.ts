import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "process-library";
const MINIMUM_INTERVAL_MINUTES = 15;

// iOS grants a processing task a few minutes, and expo-background-task 57 does not deliver its expiration event: the
// native observer requires a "url" value that the notification lacks. The run therefore also sets its own limit.
const RUN_TIMEOUT_MS = 4 * 60_000;

/**
 * Schedules `runTask` for the times at which the system grants background processing. Call it while the entry module
 * is evaluated, because a background launch runs the task without rendering the app.
 */
export async function registerBackgroundTask(runTask: (expirationSignal: AbortSignal) => Promise<void>): Promise<void> {
    defineTask(TASK_NAME, async () => {
        const expirationController = new AbortController();
        const expirationSubscription = addExpirationListener(() => expirationController.abort());
        const timeoutId = setTimeout(() => expirationController.abort(), RUN_TIMEOUT_MS);
        try {
            await runTask(expirationController.signal);
            return BackgroundTaskResult.Success;
        } catch (error) {
            console.error(`Background task "${TASK_NAME}" failed`, error);
            return BackgroundTaskResult.Failed;
        } finally {
            clearTimeout(timeoutId);
            expirationSubscription.remove();
        }
    });
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
