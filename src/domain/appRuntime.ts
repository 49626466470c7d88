import type { AvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import type { ModelScheduler } from "@/domain/ai/createModelScheduler";
import type { BackgroundController } from "@/domain/background/startBackgroundController";
import type { ChatRunner } from "@/domain/chat/createChatRunner";
import type { Worker } from "@/domain/pipeline/startWorker";
import type { InboxImporter } from "@/domain/sharing/startInboxImporter";
import type { SyncEngine } from "@/domain/sync/startSyncEngine";
import type { ChatActivity } from "@/models/chat";
import type { QueueActivity } from "@/models/job";
import type { Services } from "@/models/services";
import type { Settings } from "@/models/settings";
import type { SyncStatus } from "@/models/syncStore";
import type { AIAvailability } from "@/models/systemAI";
import type { Database } from "@/storage/database";
import type { ObservableValue } from "@/utils/async/createObservableValue";

/** State that screens read synchronously, from the first frame on. */
export type LiveValues = {
    settings: Settings;
    aiAvailability: AIAvailability;
    deviceLanguageTag: string;
    isOnline: boolean;
    queueActivity: QueueActivity;
    chatActivity: ChatActivity;
    syncStatus: SyncStatus;
};

/** The running app without its interface. */
export interface AppRuntime {
    services: Services;
    database: Database;
    modelScheduler: ModelScheduler;
    availabilityMonitor: AvailabilityMonitor;
    worker: Worker;
    chatRunner: ChatRunner;
    inboxImporter: InboxImporter;
    backgroundController: BackgroundController;
    syncEngine: SyncEngine;
    liveValues: { [Key in keyof LiveValues]: ObservableValue<LiveValues[Key]> };
    /** Stops all background work and closes the database. */
    stopApp(): Promise<void>;
}
