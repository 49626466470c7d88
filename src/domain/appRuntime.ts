import type { QueueActivity } from "@/models/job";
import type { Services } from "@/models/services";
import type { Settings } from "@/models/settings";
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
};

/** The running app without its interface. */
export interface AppRuntime {
    services: Services;
    database: Database;
    liveValues: { [Key in keyof LiveValues]: ObservableValue<LiveValues[Key]> };
    /** Stops all background work and closes the database. */
    stopApp(): Promise<void>;
}
