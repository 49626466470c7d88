import type { Worker } from "@/domain/pipeline/startWorker";
import type { InboxImporter } from "@/domain/sharing/startInboxImporter";
import type { Services } from "@/models/services";

export interface BackgroundController {
    /** Imports the inbox, then works until the queue is idle or `expirationSignal` aborts, and stops at a checkpoint. */
    runInBackground(expirationSignal: AbortSignal): Promise<void>;
    stopController(): void;
}

type Dependencies = {
    services: Pick<Services, "isForeground" | "requestBackgroundTime">;
    worker: Pick<Worker, "suspendWorker" | "resumeWorker" | "waitUntilIdle">;
    inboxImporter: Pick<InboxImporter, "importInbox">;
};

/** Lets the app's one worker run in the foreground, and in the background only while the system grants time. */
export function startBackgroundController({ services, worker, inboxImporter }: Dependencies): BackgroundController {
    function suspendAtCheckpoint(): void {
        services.requestBackgroundTime(worker.suspendWorker()).catch(console.error);
    }

    const stopController = services.isForeground.subscribe((isForeground) => {
        if (isForeground) {
            worker.resumeWorker();
        } else {
            suspendAtCheckpoint();
        }
    });

    async function runInBackground(expirationSignal: AbortSignal): Promise<void> {
        await inboxImporter.importInbox();
        if (!expirationSignal.aborted) {
            const expiration = new Promise((resolve) => expirationSignal.addEventListener("abort", resolve));
            worker.resumeWorker();
            await Promise.race([worker.waitUntilIdle(), expiration]);
        }
        if (!services.isForeground.getValue()) {
            // The run does not wait for the checkpoint, which can be minutes away during a transcription.
            suspendAtCheckpoint();
        }
    }

    return { runInBackground, stopController };
}
